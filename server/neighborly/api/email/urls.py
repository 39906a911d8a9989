from django.urls import path

from neighborly.api.email.views import EmailAddressView

urlpatterns = [
    path("me/email", EmailAddressView.as_view()),
]
