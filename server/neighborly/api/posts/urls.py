from django.urls import path

from neighborly.api.posts.views import OwnPostListView, PinListView, PostDetailView, PostListView

urlpatterns = [
    path("posts", PostListView.as_view()),
    path("posts/pins", PinListView.as_view()),
    path("posts/<uuid:post_id>", PostDetailView.as_view()),
    path("me/posts", OwnPostListView.as_view()),
]
