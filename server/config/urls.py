from django.urls import include, path

from neighborly.moderation.admin.site import operator_site

urlpatterns = [
    path("", include("neighborly.api.urls")),
    path("", include("neighborly.web.urls")),
    path("admin/", operator_site.urls),
]

handler400 = "neighborly.api.errors.handle_bad_request"
handler404 = "neighborly.api.errors.handle_unknown_path"
handler500 = "neighborly.api.errors.handle_server_error"
