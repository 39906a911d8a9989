from django.urls import path

from neighborly.api.reports.views import ReportListView

urlpatterns = [
    path("reports", ReportListView.as_view()),
]
