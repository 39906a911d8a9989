from django.urls import include, path

urlpatterns = [
    path("", include("neighborly.api.urls")),
]

handler400 = "neighborly.api.errors.handle_bad_request"
handler404 = "neighborly.api.errors.handle_unknown_path"
handler500 = "neighborly.api.errors.handle_server_error"
