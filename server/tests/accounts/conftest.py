from itertools import count

import pytest


@pytest.fixture(autouse=True)
def sequential_codes(monkeypatch):
    """Make codes distinct, so that a wrong or replaced code cannot match by chance."""
    codes = map(str, count(481902))
    monkeypatch.setattr(
        "neighborly.accounts.services.code_requests.generate_code", lambda: next(codes)
    )
