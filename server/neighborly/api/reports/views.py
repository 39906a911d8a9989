from http import HTTPStatus

from drf_spectacular.utils import extend_schema
from rest_framework.response import Response
from rest_framework.views import APIView

from neighborly.api.reports.serializers import ReportSerializer
from neighborly.api.requests import AuthenticatedRequest, validate_body
from neighborly.api.schema import describe_errors
from neighborly.moderation.services.reports import create_report


class ReportListView(APIView):
    @extend_schema(
        operation_id="createReport",
        request=ReportSerializer,
        responses={200: ReportSerializer, 201: ReportSerializer, **describe_errors(403, 404)},
    )
    def post(self, request: AuthenticatedRequest) -> Response:
        """Answers 200 with the caller's earlier report on the target, while that one is open."""
        fields = validate_body(ReportSerializer, request)
        report, is_created = create_report(reporter=request.user, **fields)
        status = HTTPStatus.CREATED if is_created else HTTPStatus.OK
        return Response(ReportSerializer(report).data, status=status)
