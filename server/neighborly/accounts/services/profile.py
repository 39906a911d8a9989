from typing import Any

from django.db import IntegrityError, transaction
from rest_framework.authtoken.models import Token

from neighborly.accounts.guards import lock_active_user, lock_users
from neighborly.accounts.models import User
from neighborly.core.errors import NotAuthenticatedError, ServiceUnavailableError
from neighborly.geo.points import Point, round_point
from neighborly.geo.selectors import find_nearest_locality

# A thousandth of a degree is about 100 m.
HOME_POINT_DECIMAL_PLACES = 3


@transaction.atomic
def update_profile(*, user: User, home_point: Point | None = None, **field_values: Any) -> User:
    """Set `field_values`, which are keyed by User field name, and the home point if given."""
    if push_token := field_values.get("push_token"):
        _transfer_push_token(push_token, new_owner=user)
    if home_point:
        field_values |= _get_home_field_values(home_point)

    user = lock_active_user(user.id)
    for field_name, value in field_values.items():
        setattr(user, field_name, value)
    user.save(update_fields=field_values.keys())
    return user


def _get_home_field_values(home_point: Point) -> dict[str, Any]:
    point = round_point(home_point, decimal_places=HOME_POINT_DECIMAL_PLACES)
    return {"home_lat": point.lat, "home_lng": point.lng, "locality": find_nearest_locality(point)}


def _transfer_push_token(push_token: str, *, new_owner: User) -> None:
    owner_ids = list(User.objects.filter(push_token=push_token).values_list("id", flat=True))
    lock_users(new_owner.id, *owner_ids)
    # A registration that lost a race with sign-out would send pushes to a signed-out phone.
    if not Token.objects.filter(user=new_owner).exists():
        raise NotAuthenticatedError(f"user {new_owner.id} has signed out")

    User.objects.filter(id__in=owner_ids, push_token=push_token).update(push_token=None)
    try:
        User.objects.filter(id=new_owner.id).update(push_token=push_token)
    except IntegrityError:
        raise ServiceUnavailableError("pushToken was registered by a parallel request") from None
