from django.urls import path

from neighborly.api.users.views import UserProfileView

urlpatterns = [
    path("users/<uuid:user_id>", UserProfileView.as_view()),
]
