from django.urls import path

from neighborly.api.neighborhoods.views import NearestNeighborhoodView

urlpatterns = [
    path("neighborhoods/nearest", NearestNeighborhoodView.as_view()),
]
