from drf_spectacular.utils import extend_schema
from rest_framework.response import Response
from rest_framework.views import APIView

from neighborly.api.email.serializers import EmailAddressSerializer, SetEmailAddressSerializer
from neighborly.api.requests import AuthenticatedRequest, validate_body
from neighborly.notifications.selectors import find_email_address
from neighborly.notifications.services import remove_email_address, set_email_address

NO_ADDRESS = {"email": None, "is_confirmed": False}


class EmailAddressView(APIView):
    @extend_schema(operation_id="getEmailAddress", responses=EmailAddressSerializer)
    def get(self, request: AuthenticatedRequest) -> Response:
        address = find_email_address(request.user.id)
        return Response(EmailAddressSerializer(address or NO_ADDRESS).data)

    @extend_schema(
        operation_id="setEmailAddress",
        request=SetEmailAddressSerializer,
        responses=EmailAddressSerializer,
    )
    def put(self, request: AuthenticatedRequest) -> Response:
        """Sends a confirmation mail, unless the caller has already confirmed this address."""
        fields = validate_body(SetEmailAddressSerializer, request)
        address = set_email_address(user=request.user, **fields)
        return Response(EmailAddressSerializer(address).data)

    @extend_schema(operation_id="removeEmailAddress", responses={200: EmailAddressSerializer})
    def delete(self, request: AuthenticatedRequest) -> Response:
        remove_email_address(user=request.user)
        return Response(EmailAddressSerializer(NO_ADDRESS).data)
