from django.db import transaction
from rest_framework.authtoken.models import Token

from neighborly.accounts.models import User
from neighborly.core.events import disconnect_user


@transaction.atomic
def revoke_session(user: User) -> None:
    """Sign the user out of every device: delete both tokens and close the sockets."""
    User.objects.filter(id=user.id).update(push_token=None)
    Token.objects.filter(user=user).delete()
    disconnect_user(user.id)
