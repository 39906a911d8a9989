import factory

from neighborly.alerts.models import AlertSubscription
from neighborly.posts.models import PostCategory
from tests.factories.accounts import UserFactory
from tests.factories.notifications import EmailAddressFactory


class AlertSubscriptionFactory(factory.django.DjangoModelFactory):
    """A subscription that matches the default post of PostFactory."""

    class Meta:
        model = AlertSubscription

    user = factory.SubFactory(UserFactory, push_token=factory.Sequence("ios:subscriber{}".format))
    is_enabled = True
    categories = factory.List([PostCategory.MOVING])
    radius_km = 3


def create_subscriber(**subscription_fields):
    """Return a subscribed user with a push token and a confirmed email address."""
    subscriber = AlertSubscriptionFactory(**subscription_fields).user
    EmailAddressFactory(user=subscriber)
    return subscriber
