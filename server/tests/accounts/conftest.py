from itertools import count

import pytest
from django.utils import timezone


@pytest.fixture(autouse=True)
def sequential_codes(monkeypatch):
    """Make codes distinct, so that a wrong or replaced code cannot match by chance."""
    codes = map(str, count(481902))
    monkeypatch.setattr(
        "neighborly.accounts.services.code_requests.generate_code", lambda: next(codes)
    )


@pytest.fixture
def clock(time_machine):
    """A stopped clock. `clock.shift(seconds)` advances it."""
    time_machine.move_to(timezone.now().replace(microsecond=0), tick=False)
    return time_machine
