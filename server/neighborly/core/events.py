"""Publishes Socket.IO events through Redis to whichever process holds a user's sockets."""

from collections.abc import Iterable, Mapping
from functools import cache
from typing import Any
from uuid import UUID

import socketio
from django.conf import settings
from django.db import transaction

SESSION_REVOKED_EVENT = "session:revoked"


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
        _create_emitter(settings.REDIS_URL).emit(event, payload, to=rooms)

    transaction.on_commit(emit_event, robust=True)


def disconnect_user(user_id: UUID) -> None:
    """Make every server process close the user's sockets, once the transaction commits."""
    emit_event_on_commit(SESSION_REVOKED_EVENT, {}, user_ids=[user_id])


@cache
def _create_emitter(redis_url: str) -> socketio.RedisManager:
    return socketio.RedisManager(
        redis_url,
        channel=settings.SOCKETIO_CHANNEL,
        write_only=True,
        redis_options=settings.REDIS_OPTIONS,
    )
