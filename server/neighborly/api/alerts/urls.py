from django.urls import path

from neighborly.api.alerts.views import AlertSubscriptionView

urlpatterns = [
    path("me/alerts", AlertSubscriptionView.as_view()),
]
