from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.response import Response
from rest_framework.views import APIView

from neighborly.accounts.selectors import get_user
from neighborly.api.requests import AuthenticatedRequest
from neighborly.api.schema import describe_errors
from neighborly.api.users.serializers import UserProfileSerializer


class UserProfileView(APIView):
    @extend_schema(
        operation_id="getUserProfile",
        responses={200: UserProfileSerializer, **describe_errors(404)},
    )
    def get(self, request: AuthenticatedRequest, user_id: UUID) -> Response:
        user = get_user(user_id)
        return Response(UserProfileSerializer(user, context={"viewer": request.user}).data)
