from django.urls import path

from neighborly.api.me.views import CurrentUserView, ProfilePhotoView

urlpatterns = [
    path("me", CurrentUserView.as_view()),
    path("me/photo", ProfilePhotoView.as_view()),
]
