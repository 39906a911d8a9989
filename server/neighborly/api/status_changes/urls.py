from django.urls import path

from neighborly.api.status_changes.views import ClosePostView, CompletePostView, PostHelperView

urlpatterns = [
    path("posts/<uuid:post_id>/helper", PostHelperView.as_view()),
    path("posts/<uuid:post_id>/complete", CompletePostView.as_view()),
    path("posts/<uuid:post_id>/close", ClosePostView.as_view()),
]
