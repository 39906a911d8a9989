from django.urls import include, path

from config.urls import handler400, handler404, handler500
from dev.demo.views import list_demo_logins
from dev.recorder import mail_recorder, push_recorder, sms_recorder
from dev.views import list_records

__all__ = ["handler400", "handler404", "handler500", "urlpatterns"]

urlpatterns = [
    path("", include("config.urls")),
    path("dev/logins", list_demo_logins),
    path("dev/sms", list_records, {"recorder": sms_recorder}),
    path("dev/push", list_records, {"recorder": push_recorder}),
    path("dev/mail", list_records, {"recorder": mail_recorder}),
]
