import factory
from django.utils import timezone

from neighborly.notifications.models import EmailAddress
from tests.factories.accounts import UserFactory


class EmailAddressFactory(factory.django.DjangoModelFactory):
    """A confirmed address."""

    class Meta:
        model = EmailAddress

    user = factory.SubFactory(UserFactory)
    email = factory.Sequence(lambda index: f"user{index}@example.org")
    confirmed_at = factory.LazyFunction(timezone.now)
