from typing import Any

from neighborly.alerts.tasks import create_nearby_alerts
from neighborly.core.task_queue import enqueue_on_commit
from neighborly.posts.models import Post
from neighborly.posts.services import create_post


def publish_post(**post_fields: Any) -> tuple[Post, bool]:
    """Call `create_post` and return its result. A new post also alerts nearby subscribers."""
    post, is_created = create_post(**post_fields)
    if is_created:
        enqueue_on_commit(create_nearby_alerts, post_id=post.id)
    return post, is_created
