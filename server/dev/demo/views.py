from django.http import HttpRequest, JsonResponse
from django.views.decorators.http import require_GET

from dev.demo.users import select_demo_users


@require_GET
def list_demo_logins(request: HttpRequest) -> JsonResponse:
    logins = [
        {"displayName": user.display_name, "phoneE164": user.phone_e164}
        for user in select_demo_users()
    ]
    return JsonResponse({"results": logins})
