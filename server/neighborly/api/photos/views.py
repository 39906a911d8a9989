from django.core.files.storage import default_storage
from django.http import FileResponse, Http404, HttpRequest
from django.views.decorators.cache import cache_control
from django.views.decorators.http import require_safe

from neighborly.accounts.models.user import PHOTO_DIRECTORY

# A new photo gets a new file name, so a cached file is never stale.
CACHE_MAX_AGE_SECONDS = 365 * 24 * 60 * 60


@require_safe
@cache_control(private=True, immutable=True, max_age=CACHE_MAX_AGE_SECONDS)
def serve_photo(request: HttpRequest, file_stem: str) -> FileResponse:
    file_name = f"{PHOTO_DIRECTORY}/{file_stem}.jpg"
    if not default_storage.exists(file_name):
        raise Http404
    return FileResponse(default_storage.open(file_name))
