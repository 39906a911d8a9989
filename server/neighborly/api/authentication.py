from rest_framework.authentication import TokenAuthentication
from rest_framework.exceptions import AuthenticationFailed

from neighborly.accounts.models import User
from neighborly.accounts.selectors import find_user_by_token


class CallerTokenAuthentication(TokenAuthentication):
    """Looks the token up as the socket handshake does, loading only a few of the user's columns."""

    def authenticate_credentials(self, key: str) -> tuple[User, str]:
        user = find_user_by_token(key)
        if user is None:
            raise AuthenticationFailed
        return user, key
