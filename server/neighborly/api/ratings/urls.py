from django.urls import path

from neighborly.api.ratings.views import PostRatingListView, UserRatingListView

urlpatterns = [
    path("posts/<uuid:post_id>/ratings", PostRatingListView.as_view()),
    path("users/<uuid:user_id>/ratings", UserRatingListView.as_view()),
]
