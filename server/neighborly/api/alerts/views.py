from drf_spectacular.utils import extend_schema
from rest_framework.response import Response
from rest_framework.views import APIView

from neighborly.alerts.selectors import get_alert_subscription
from neighborly.alerts.services import set_alert_subscription
from neighborly.api.alerts.serializers import AlertSubscriptionSerializer
from neighborly.api.requests import AuthenticatedRequest, validate_body


class AlertSubscriptionView(APIView):
    @extend_schema(operation_id="getAlertSubscription", responses=AlertSubscriptionSerializer)
    def get(self, request: AuthenticatedRequest) -> Response:
        return Response(AlertSubscriptionSerializer(get_alert_subscription(request.user)).data)

    @extend_schema(
        operation_id="setAlertSubscription",
        request=AlertSubscriptionSerializer,
        responses=AlertSubscriptionSerializer,
    )
    def put(self, request: AuthenticatedRequest) -> Response:
        """An enabled subscription needs a category, and a home point in the caller's profile."""
        fields = validate_body(AlertSubscriptionSerializer, request)
        subscription = set_alert_subscription(user=request.user, **fields)
        return Response(AlertSubscriptionSerializer(subscription).data)
