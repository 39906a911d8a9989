from django.urls import include, path

urlpatterns = [
    path("", include("neighborly.api.conversations.urls")),
    path("", include("neighborly.api.offers.urls")),
    path("", include("neighborly.api.ratings.urls")),
    path("", include("neighborly.api.users.urls")),
]
