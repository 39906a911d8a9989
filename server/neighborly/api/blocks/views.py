from http import HTTPStatus
from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.response import Response
from rest_framework.views import APIView

from neighborly.accounts.selectors import list_users_blocked_by
from neighborly.accounts.services.blocks import block_user, unblock_user
from neighborly.api.pagination import PageQuerySerializer
from neighborly.api.requests import AuthenticatedRequest, validate_query
from neighborly.api.users.serializers import PublicUserPageSerializer


class BlockListView(APIView):
    @extend_schema(
        operation_id="listBlockedUsers",
        parameters=[PageQuerySerializer],
        responses=PublicUserPageSerializer,
    )
    def get(self, request: AuthenticatedRequest) -> Response:
        cursor = validate_query(PageQuerySerializer, request).get("cursor")
        page = list_users_blocked_by(request.user, cursor=cursor)
        return Response(PublicUserPageSerializer(page).data)


class BlockView(APIView):
    @extend_schema(operation_id="blockUser", request=None, responses={204: None})
    def put(self, request: AuthenticatedRequest, user_id: UUID) -> Response:
        block_user(blocker=request.user, blocked_id=user_id)
        return Response(status=HTTPStatus.NO_CONTENT)

    @extend_schema(operation_id="unblockUser", responses={204: None})
    def delete(self, request: AuthenticatedRequest, user_id: UUID) -> Response:
        unblock_user(blocker=request.user, blocked_id=user_id)
        return Response(status=HTTPStatus.NO_CONTENT)
