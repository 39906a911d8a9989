from django.db.models import QuerySet

from neighborly.accounts.models import User
from neighborly.ratings.models import Rating


def select_received_ratings(ratee: User) -> QuerySet[Rating]:
    return Rating.objects.filter(ratee=ratee).select_related("rater")
