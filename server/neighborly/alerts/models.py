from django.db import models
from django.utils import timezone

from neighborly.accounts.models import User
from neighborly.posts.feed import DEFAULT_RADIUS_KM
from neighborly.posts.models import Post


class AlertSubscription(models.Model):
    """The categories, and the radius around the home point, of the posts to alert a user to."""

    user = models.OneToOneField(
        User, on_delete=models.CASCADE, primary_key=True, related_name="alert_subscription"
    )
    is_enabled = models.BooleanField(default=False)
    categories = models.JSONField(default=list)
    radius_km = models.PositiveSmallIntegerField(default=DEFAULT_RADIUS_KM)

    def __str__(self) -> str:
        return f"Alert subscription of user {self.user_id}"


class NearbyAlert(models.Model):
    """One user's alert to one post. `due_at` is cleared once it is either sent or skipped."""

    # Database constraints would make the bulk insert lock users and the post out of order.
    # Neither kind of row is ever deleted.
    user = models.ForeignKey(
        User, on_delete=models.CASCADE, related_name="+", db_constraint=False, db_index=False
    )
    post = models.ForeignKey(
        Post, on_delete=models.CASCADE, related_name="+", db_constraint=False, db_index=False
    )
    created_at = models.DateTimeField(default=timezone.now, db_index=True)
    due_at = models.DateTimeField(null=True, db_index=True)
    sent_at = models.DateTimeField(null=True)
    is_push_sent = models.BooleanField(default=False)

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["post", "user"], name="nearby_alert_unique_recipient"),
        ]
        indexes = [models.Index(fields=["user", "sent_at"], name="nearby_alert_by_user")]

    def __str__(self) -> str:
        return f"Alert of user {self.user_id} to post {self.post_id}"
