from django.urls import path

from neighborly.api.offers.views import OfferListView

urlpatterns = [
    path("posts/<uuid:post_id>/offers", OfferListView.as_view()),
]
