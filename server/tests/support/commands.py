import os
import subprocess
import sys

from config.environment import BASE_DIR

COMMAND_TIMEOUT_SECONDS = 120


def run_python(*arguments, variables):
    """Run Python in the server directory, with `variables` added to the environment."""
    return subprocess.run(
        [sys.executable, *arguments],
        cwd=BASE_DIR,
        env={**os.environ, **variables},
        capture_output=True,
        text=True,
        timeout=COMMAND_TIMEOUT_SECONDS,
    )
