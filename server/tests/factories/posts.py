import factory
from django.utils import timezone

from neighborly.posts.models import Post, PostCategory, PostStatus
from tests.factories.accounts import UserFactory
from tests.factories.geo import TEL_AVIV


class PostFactory(factory.django.DjangoModelFactory):
    """An open post. `point` is stored as given, without fuzzing."""

    class Meta:
        model = Post

    class Params:
        removed = factory.Trait(
            status=PostStatus.CLOSED, removed_at=factory.LazyFunction(timezone.now)
        )

    author = factory.SubFactory(UserFactory)
    category = PostCategory.MOVING
    title = "Help carrying a sofa"
    body = "Second floor, no elevator."
    point = TEL_AVIV
