from http import HTTPStatus

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from neighborly.accounts.services.code_requests import RESEND_INTERVAL_SECONDS, request_code
from neighborly.accounts.services.sessions import revoke_session
from neighborly.accounts.services.sign_in import sign_in_with_code
from neighborly.api.auth.serializers import (
    CodeDeliverySerializer,
    SessionSerializer,
    SignInSerializer,
    VerificationCodeSerializer,
)
from neighborly.api.requests import AuthenticatedRequest, validate_body
from neighborly.api.schema import describe_errors
from neighborly.api.views import PublicAPIView
from neighborly.core.client_address import get_client_address


class RequestCodeView(PublicAPIView):
    @extend_schema(
        operation_id="requestCode",
        request=VerificationCodeSerializer,
        responses=CodeDeliverySerializer,
    )
    def post(self, request: Request) -> Response:
        """Send a sign-in code by SMS."""
        phone_e164 = validate_body(VerificationCodeSerializer, request)["phone_e164"]
        request_code(phone_e164=phone_e164, client_address=get_client_address(request))
        delivery = {"phone_e164": phone_e164, "resend_after_seconds": RESEND_INTERVAL_SECONDS}
        return Response(CodeDeliverySerializer(delivery).data)


class VerifyCodeView(PublicAPIView):
    @extend_schema(
        operation_id="verifyCode",
        request=SignInSerializer,
        responses={200: SessionSerializer, **describe_errors(403)},
    )
    def post(self, request: Request) -> Response:
        """Exchange a code for a token. A new account has an empty `displayName`."""
        body = validate_body(SignInSerializer, request)
        token = sign_in_with_code(
            phone_e164=body["phone"], code=body["code"], client_address=get_client_address(request)
        )
        return Response(SessionSerializer(token).data)


class LogoutView(APIView):
    @extend_schema(operation_id="revokeSession", request=None, responses={204: None})
    def post(self, request: AuthenticatedRequest) -> Response:
        """Sign out of every device."""
        revoke_session(request.user)
        return Response(status=HTTPStatus.NO_CONTENT)
