import json
from dataclasses import dataclass

from django.conf import settings

from neighborly.core.redis_client import get_redis_client

READ_TIMEOUT_SECONDS = 5


@dataclass(frozen=True)
class EmittedEvent:
    name: str
    payload: dict
    rooms: set[str]


class EventSubscriber:
    """Reads the Socket.IO events that are published to Redis after its creation."""

    def __init__(self):
        self._pubsub = get_redis_client().pubsub()
        self._pubsub.subscribe(settings.SOCKETIO_CHANNEL)
        self._pubsub.get_message(timeout=READ_TIMEOUT_SECONDS)

    def read_events(self):
        """Return the events published since the previous call."""
        # Redis confirms a repeated subscription after every message published before it.
        self._pubsub.subscribe(settings.SOCKETIO_CHANNEL)
        events = []
        while True:
            message = self._pubsub.get_message(timeout=READ_TIMEOUT_SECONDS)
            if message["type"] == "subscribe":
                return events
            data = json.loads(message["data"])
            events.append(EmittedEvent(data["event"], data["data"][0], set(data["room"])))

    def close(self):
        self._pubsub.close()
