from django.urls import path

from neighborly.api.public.views import PublicPostView

urlpatterns = [
    path("public/posts/<slug:slug>", PublicPostView.as_view()),
]
