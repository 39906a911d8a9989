from django.urls import include, path

urlpatterns = [
    path("", include("neighborly.api.auth.urls")),
    path("", include("neighborly.api.me.urls")),
    path("", include("neighborly.api.neighborhoods.urls")),
    path("", include("neighborly.api.photos.urls")),
    path("", include("neighborly.api.posts.urls")),
    path("", include("neighborly.api.system.urls")),
    path("", include("neighborly.api.conversations.urls")),
    path("", include("neighborly.api.offers.urls")),
    path("", include("neighborly.api.ratings.urls")),
    path("", include("neighborly.api.status_changes.urls")),
    path("", include("neighborly.api.users.urls")),
    path("", include("neighborly.api.alerts.urls")),
    path("", include("neighborly.api.blocks.urls")),
    path("", include("neighborly.api.email.urls")),
    path("", include("neighborly.api.public.urls")),
    path("", include("neighborly.api.reports.urls")),
]
