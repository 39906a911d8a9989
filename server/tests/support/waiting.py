import time

# Only a failing test reaches this timeout, so it allows for a heavily loaded computer.
WAIT_TIMEOUT_SECONDS = 60
POLL_INTERVAL_SECONDS = 0.02


def wait_until(predicate, interval_seconds=POLL_INTERVAL_SECONDS):
    """Call `predicate` until its result is truthy, and return that result."""
    deadline = time.monotonic() + WAIT_TIMEOUT_SECONDS
    while not (result := predicate()):
        if time.monotonic() > deadline:
            raise TimeoutError(f"predicate was still false after {WAIT_TIMEOUT_SECONDS} s")
        time.sleep(interval_seconds)
    return result
