"""Publishes Socket.IO events through Redis to whichever process holds a user's sockets."""

import json
import logging
from collections.abc import Iterable, Mapping
from typing import Any
from uuid import UUID

import socketio
from django.conf import settings
from django.db import transaction
from redis import RedisError

from neighborly.core.redis_client import apply_circuit_breaker, get_redis_client

SESSION_REVOKED_EVENT = "session:revoked"

logger = logging.getLogger(__name__)


class RedisEmitter(socketio.PubSubManager):
    """Raises Redis errors, which socketio.RedisManager would hide from the circuit breaker."""

    def _publish(self, data: dict[str, Any]) -> None:
        get_redis_client().publish(self.channel, json.dumps(data))


_emitter = RedisEmitter(channel=settings.SOCKETIO_CHANNEL, write_only=True)


def get_user_room(user_id: UUID) -> str:
    return f"user:{user_id}"


def emit_event_on_commit(
    event: str, payload: Mapping[str, Any], *, user_ids: Iterable[UUID]
) -> None:
    """Emit the JSON `payload` as given. The event is dropped if Redis is down."""
    rooms = [get_user_room(user_id) for user_id in user_ids]
    # Socket.IO treats an empty recipient list as a broadcast.
    if not rooms:
        return

    def emit_event() -> None:
        try:
            with apply_circuit_breaker():
                _emitter.emit(event, payload, to=rooms)
        except RedisError:
            logger.error("Event %s was dropped: redis is unavailable", event)

    transaction.on_commit(emit_event, robust=True)


def disconnect_user(user_id: UUID) -> None:
    """Make every server process close the user's sockets, once the transaction commits."""
    emit_event_on_commit(SESSION_REVOKED_EVENT, {}, user_ids=[user_id])
