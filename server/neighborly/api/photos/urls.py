from django.urls import path

from neighborly.api.photos.views import serve_photo

urlpatterns = [
    path("media/photos/<slug:file_stem>.jpg", serve_photo),
]
