import socket

import pytest
from django.utils import timezone, translation
from rest_framework.test import APIClient

from neighborly.core.redis_client import get_redis_client
from tests.factories.accounts import UserFactory
from tests.factories.posts import PostFactory
from tests.support.api import create_api_client
from tests.support.events import EventSubscriber
from tests.support.network import find_free_port

pytest_plugins = [
    "tests.support.chat_fixtures",
    "tests.support.deferred_fields",
    "tests.support.process_fixtures",
]


@pytest.fixture(autouse=True)
def _isolate_test(db, settings, tmp_path):
    """Give each test the database, an empty Redis index, a media directory and inline tasks."""
    get_redis_client().flushdb()
    settings.MEDIA_ROOT = tmp_path / "media"
    settings.CELERY_TASK_ALWAYS_EAGER = True
    # LocaleMiddleware leaves the language of the last request active on this thread.
    translation.deactivate()


@pytest.fixture
def user():
    return UserFactory()


@pytest.fixture
def other_user():
    return UserFactory()


@pytest.fixture
def post(user):
    """An open post written by `user`."""
    return PostFactory(author=user)


@pytest.fixture
def api_client(user):
    """A client signed in as `user`."""
    return create_api_client(user)


@pytest.fixture
def other_client(other_user):
    """A client signed in as `other_user`."""
    return create_api_client(other_user)


@pytest.fixture
def anonymous_client():
    return APIClient()


@pytest.fixture
def run_on_commit(django_capture_on_commit_callbacks):
    """`with run_on_commit():` emits the events and runs the tasks that the block schedules."""
    return lambda: django_capture_on_commit_callbacks(execute=True)


@pytest.fixture
def event_subscriber():
    subscriber = EventSubscriber()
    yield subscriber
    subscriber.close()


@pytest.fixture
def redis_outage(settings):
    """Point rate limits, events and the health check at a closed port."""
    settings.REDIS_URL = f"redis://127.0.0.1:{find_free_port()}/0"


@pytest.fixture
def unresponsive_port():
    """A local port that accepts connections and never answers."""
    with socket.create_server(("127.0.0.1", 0)) as listener:
        yield listener.getsockname()[1]


@pytest.fixture
def clock(time_machine):
    """A stopped clock. `clock.shift(seconds)` advances it."""
    time_machine.move_to(timezone.now().replace(microsecond=0), tick=False)
    return time_machine
