import factory
from django.utils import timezone

from neighborly.accounts.models import Block, User
from tests.factories.geo import TEL_AVIV


class UserFactory(factory.django.DjangoModelFactory):
    """A verified user with a display name and a home point at TEL_AVIV."""

    class Meta:
        model = User

    phone_e164 = factory.Sequence(lambda index: f"+9725230{index:05d}")
    phone_verified_at = factory.LazyFunction(timezone.now)
    display_name = factory.Sequence(lambda index: f"User {index}")
    home_lat = TEL_AVIV.lat
    home_lng = TEL_AVIV.lng


class BlockFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Block

    blocker = factory.SubFactory(UserFactory)
    blocked = factory.SubFactory(UserFactory)
