from django.db import transaction

from neighborly.accounts.guards import lock_active_user
from neighborly.accounts.models import User
from neighborly.alerts.models import AlertSubscription, NearbyAlert
from neighborly.core.errors import ValidationFailedError


@transaction.atomic
def set_alert_subscription(
    *, user: User, is_enabled: bool, categories: list[str], radius_km: int
) -> AlertSubscription:
    user = lock_active_user(user.id)
    if is_enabled and not categories:
        raise ValidationFailedError(
            "categories must not be empty when isEnabled is true",
            field_errors={"categories": ["empty"]},
        )
    if is_enabled and user.home_point is None:
        raise ValidationFailedError(
            f"user {user.id} must have a homePoint when isEnabled is true",
            field_errors={"home_point": ["required"]},
        )

    unique_categories = list(dict.fromkeys(categories))
    subscription = AlertSubscription(
        user=user, is_enabled=is_enabled, categories=unique_categories, radius_km=radius_km
    )
    subscription.save()
    return subscription


def delete_alert_data(*, user: User) -> None:
    AlertSubscription.objects.filter(user=user).delete()
    NearbyAlert.objects.filter(user=user).delete()
