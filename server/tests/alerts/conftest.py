import pytest

NOON_IN_JERUSALEM = "2030-01-09T12:00:00+02:00"


@pytest.fixture(autouse=True)
def _freeze_time_outside_quiet_hours(time_machine):
    time_machine.move_to(NOON_IN_JERUSALEM, tick=False)
