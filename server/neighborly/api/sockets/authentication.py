from dataclasses import dataclass
from typing import Any
from uuid import UUID

from rest_framework.authtoken.models import Token

from neighborly.accounts.selectors import find_user_by_token
from neighborly.api.sockets.serializers import HandshakeSerializer
from neighborly.core.errors import NotAuthenticatedError
from neighborly.core.redis_client import is_redis_available


@dataclass(frozen=True, slots=True)
class Credentials:
    user_id: UUID
    token_key: str


def authenticate_handshake(auth: Any) -> Credentials:
    serializer = HandshakeSerializer(data=auth)
    if not serializer.is_valid():
        raise NotAuthenticatedError("auth.token is missing or malformed")

    token_key = serializer.validated_data["token"]
    user = find_user_by_token(token_key)
    if user is None:
        raise NotAuthenticatedError("auth.token is invalid")
    return Credentials(user_id=user.id, token_key=token_key)


def require_unrevoked_token(credentials: Credentials) -> None:
    """While Redis is up, a revocation closes the socket at once, so no query is needed."""
    if not is_redis_available() and find_user_by_token(credentials.token_key) is None:
        raise NotAuthenticatedError("auth.token has been revoked")


def find_revoked_sids(credentials_by_sid: dict[str, Credentials]) -> list[str]:
    token_keys = {credentials.token_key for credentials in credentials_by_sid.values()}
    valid_keys = set(Token.objects.filter(key__in=token_keys).values_list("key", flat=True))
    return [
        sid
        for sid, credentials in credentials_by_sid.items()
        if credentials.token_key not in valid_keys
    ]
