from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.response import Response
from rest_framework.views import APIView

from neighborly.api.posts.responses import build_post_detail_response
from neighborly.api.posts.serializers import PostDetailSerializer
from neighborly.api.requests import AuthenticatedRequest, validate_body
from neighborly.api.schema import describe_errors
from neighborly.api.status_changes.serializers import AssignHelperSerializer
from neighborly.workflows.status_changes import (
    assign_helper,
    close_post,
    complete_post,
    unassign_helper,
)

RESPONSES = {200: PostDetailSerializer, **describe_errors(403, 409, 410)}


class PostHelperView(APIView):
    @extend_schema(operation_id="assignHelper", request=AssignHelperSerializer, responses=RESPONSES)
    def put(self, request: AuthenticatedRequest, post_id: UUID) -> Response:
        body = validate_body(AssignHelperSerializer, request)
        assign_helper(post_id=post_id, user=request.user, helper_id=body["helper_id"])
        return build_post_detail_response(request, post_id)

    @extend_schema(operation_id="unassignHelper", responses=RESPONSES)
    def delete(self, request: AuthenticatedRequest, post_id: UUID) -> Response:
        unassign_helper(post_id=post_id, user=request.user)
        return build_post_detail_response(request, post_id)


class CompletePostView(APIView):
    @extend_schema(operation_id="completePost", request=None, responses=RESPONSES)
    def post(self, request: AuthenticatedRequest, post_id: UUID) -> Response:
        complete_post(post_id=post_id, user=request.user)
        return build_post_detail_response(request, post_id)


class ClosePostView(APIView):
    @extend_schema(operation_id="closePost", request=None, responses=RESPONSES)
    def post(self, request: AuthenticatedRequest, post_id: UUID) -> Response:
        close_post(post_id=post_id, user=request.user)
        return build_post_detail_response(request, post_id)
