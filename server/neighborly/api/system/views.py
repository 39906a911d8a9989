from django.conf import settings
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from neighborly.api.system.serializers import CapabilitiesSerializer, HealthSerializer
from neighborly.api.views import PublicAPIView
from neighborly.core.errors import ServiceUnavailableError
from neighborly.core.health import list_unavailable_dependencies


class HealthView(PublicAPIView):
    @extend_schema(operation_id="getHealth", responses=HealthSerializer)
    def get(self, request: Request) -> Response:
        """Check the database and Redis. The message of a 503 names those that failed."""
        if dependency_names := list_unavailable_dependencies():
            raise ServiceUnavailableError(f"unavailable: {', '.join(dependency_names)}")
        return Response(HealthSerializer({"status": "ok"}).data)


class CapabilitiesView(PublicAPIView):
    @extend_schema(operation_id="getCapabilities", responses=CapabilitiesSerializer)
    def get(self, request: Request) -> Response:
        """Report which optional notification channels this server has."""
        capabilities = {
            "is_push_available": settings.PUSH_SENDER is not None,
            "is_email_available": settings.IS_EMAIL_AVAILABLE,
        }
        return Response(CapabilitiesSerializer(capabilities).data)
