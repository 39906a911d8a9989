from django.urls import include, path

urlpatterns = [
    path("", include("neighborly.api.users.urls")),
]
