import factory

from neighborly.posts.models import PostStatus
from neighborly.ratings.models import Rating
from tests.factories.accounts import UserFactory
from tests.factories.posts import PostFactory


class RatingFactory(factory.django.DjangoModelFactory):
    """An author's rating of the helper of a done post. The ratee's counters are not updated."""

    class Meta:
        model = Rating

    rater = factory.SubFactory(UserFactory)
    ratee = factory.SubFactory(UserFactory)
    post = factory.SubFactory(
        PostFactory,
        author=factory.SelfAttribute("..rater"),
        helper=factory.SelfAttribute("..ratee"),
        status=PostStatus.DONE,
    )
    stars = 5
    comment = "On time and careful."
