from uuid import uuid4

from django.db import models
from django.utils import timezone

from neighborly.accounts.models import User
from neighborly.posts.models import Post

MIN_STARS = 1
MAX_STARS = 5
COMMENT_MAX_LENGTH = 300


class Rating(models.Model):
    id = models.UUIDField(primary_key=True, default=uuid4)
    post = models.ForeignKey(Post, on_delete=models.CASCADE, related_name="ratings")
    rater = models.ForeignKey(User, on_delete=models.CASCADE, related_name="+")
    ratee = models.ForeignKey(User, on_delete=models.CASCADE, related_name="+")
    stars = models.PositiveSmallIntegerField()
    comment = models.CharField(max_length=COMMENT_MAX_LENGTH, blank=True)
    comment_hidden_at = models.DateTimeField(null=True, blank=True)
    created_at = models.DateTimeField(default=timezone.now)

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["post", "rater"], name="rating_unique_rater"),
            models.CheckConstraint(
                condition=models.Q(stars__range=(MIN_STARS, MAX_STARS)),
                name="rating_stars_in_range",
            ),
            models.CheckConstraint(
                condition=~models.Q(rater=models.F("ratee")), name="rating_distinct_users"
            ),
        ]
        indexes = [models.Index(fields=["ratee", "created_at"], name="rating_by_ratee")]

    def __str__(self) -> str:
        return f"Rating {self.id}"

    @property
    def public_comment(self) -> str:
        """The comment, or an empty string once a moderator has hidden it."""
        return "" if self.comment_hidden_at else self.comment
