from django.http import HttpRequest, JsonResponse
from django.views.decorators.http import require_GET

from dev.recorder import Recorder


@require_GET
def list_records(request: HttpRequest, recorder: Recorder) -> JsonResponse:
    recipient = request.GET.get(recorder.recipient_field)
    return JsonResponse({"results": recorder.list_records(recipient)})
