"""The files by which iOS and Android verify that the app may open this domain's post links."""

from django.conf import settings
from django.http import HttpRequest, JsonResponse
from django.views.decorators.http import require_safe


@require_safe
def get_apple_app_site_association(request: HttpRequest) -> JsonResponse:
    details = []
    if settings.IOS_APP_ID:
        details.append({"appIDs": [settings.IOS_APP_ID], "components": [{"/": "/p/*"}]})
    return JsonResponse({"applinks": {"details": details}})


@require_safe
def get_android_asset_links(request: HttpRequest) -> JsonResponse:
    statements = []
    if settings.ANDROID_PACKAGE and settings.ANDROID_CERT_FINGERPRINTS:
        statements.append(
            {
                "relation": ["delegate_permission/common.handle_all_urls"],
                "target": {
                    "namespace": "android_app",
                    "package_name": settings.ANDROID_PACKAGE,
                    "sha256_cert_fingerprints": settings.ANDROID_CERT_FINGERPRINTS,
                },
            }
        )
    return JsonResponse(statements, safe=False)
