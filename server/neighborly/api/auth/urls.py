from django.urls import path

from neighborly.api.auth.views import LogoutView, RequestCodeView, VerifyCodeView

urlpatterns = [
    path("auth/request-code", RequestCodeView.as_view()),
    path("auth/verify", VerifyCodeView.as_view()),
    path("auth/logout", LogoutView.as_view()),
]
