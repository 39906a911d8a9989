from django.urls import path

from neighborly.api.me.views import BlockListView, BlockView, CurrentUserView, ProfilePhotoView

urlpatterns = [
    path("me", CurrentUserView.as_view()),
    path("me/photo", ProfilePhotoView.as_view()),
    path("me/blocks", BlockListView.as_view()),
    path("me/blocks/<uuid:user_id>", BlockView.as_view()),
]
