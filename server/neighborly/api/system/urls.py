from django.urls import path

from neighborly.api.system.views import CapabilitiesView, HealthView

urlpatterns = [
    path("health", HealthView.as_view()),
    path("capabilities", CapabilitiesView.as_view()),
]
