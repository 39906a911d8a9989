from typing import Any

from django.db import transaction

from neighborly.alerts.tasks import create_nearby_alerts
from neighborly.core.tasks import enqueue_durably
from neighborly.posts.models import Post
from neighborly.posts.services import create_post


@transaction.atomic
def publish_post(**post_fields: Any) -> tuple[Post, bool]:
    """Call `create_post` and return its result. A new post also alerts nearby subscribers."""
    post, is_created = create_post(**post_fields)
    if is_created:
        enqueue_durably(create_nearby_alerts, post_id=post.id)
    return post, is_created
