from http import HTTPStatus
from typing import Any
from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.response import Response
from rest_framework.views import APIView

from neighborly.accounts.guards import require_not_blocked
from neighborly.accounts.models import User
from neighborly.api.posts.input_serializers import (
    FeedFilterQuerySerializer,
    FeedQuerySerializer,
    OwnPostsQuerySerializer,
    PostChangesSerializer,
    PostCreationSerializer,
    ViewerPointQuerySerializer,
)
from neighborly.api.posts.responses import (
    build_post_detail_response,
    get_post_detail,
)
from neighborly.api.posts.serializers import (
    PinListSerializer,
    PostDetailPageSerializer,
    PostDetailSerializer,
    PostPageSerializer,
)
from neighborly.api.requests import AuthenticatedRequest, validate_body, validate_query
from neighborly.api.schema import describe_errors
from neighborly.core.errors import ValidationFailedError
from neighborly.core.pagination import paginate_queryset
from neighborly.core.rate_limits import RateLimit, enforce_rate_limit
from neighborly.core.serializers import serialize_instance
from neighborly.posts.feed import FeedFilter, get_feed_page, list_pins
from neighborly.posts.selectors import select_own_posts, set_distances
from neighborly.workflows.posts import edit_post, remove_post
from neighborly.workflows.publishing import publish_post
from neighborly.workflows.selectors import annotate_viewer_state

# A search without matches reads every open post in the radius.
SEARCH_LIMIT = RateLimit("search_posts", "60/minute")


class PostListView(APIView):
    @extend_schema(
        operation_id="listPosts",
        parameters=[FeedQuerySerializer],
        responses={200: PostPageSerializer, **describe_errors(429)},
    )
    def get(self, request: AuthenticatedRequest) -> Response:
        """List the open posts around `lat` and `lng`, or around the home point, newest first."""
        query = validate_query(FeedQuerySerializer, request)
        page = get_feed_page(_build_feed_filter(request.user, query), cursor=query.get("cursor"))
        return Response(serialize_instance(PostPageSerializer, page))

    @extend_schema(
        operation_id="createPost",
        request=PostCreationSerializer,
        responses={
            200: PostDetailSerializer,
            201: PostDetailSerializer,
            **describe_errors(403, 409, 410),
        },
    )
    def post(self, request: AuthenticatedRequest) -> Response:
        body = validate_body(PostCreationSerializer, request)
        post, is_created = publish_post(author=request.user, **body)
        status = HTTPStatus.CREATED if is_created else HTTPStatus.OK
        return build_post_detail_response(request, post.id, status=status)


class PinListView(APIView):
    @extend_schema(
        operation_id="listPins",
        parameters=[FeedFilterQuerySerializer],
        responses={200: PinListSerializer, **describe_errors(429)},
    )
    def get(self, request: AuthenticatedRequest) -> Response:
        query = validate_query(FeedFilterQuerySerializer, request)
        pins = list_pins(_build_feed_filter(request.user, query))
        return Response(serialize_instance(PinListSerializer, pins))


class PostDetailView(APIView):
    @extend_schema(
        operation_id="getPost",
        parameters=[ViewerPointQuerySerializer],
        responses={200: PostDetailSerializer, **describe_errors(403, 410)},
    )
    def get(self, request: AuthenticatedRequest, post_id: UUID) -> Response:
        query = validate_query(ViewerPointQuerySerializer, request)
        post = get_post_detail(post_id, viewer=request.user)
        require_not_blocked(request.user.id, post.author_id)
        set_distances([post], query["point"] or request.user.home_point)
        return Response(PostDetailSerializer(post, context={"viewer": request.user}).data)

    @extend_schema(
        operation_id="updatePost",
        request=PostChangesSerializer,
        responses={200: PostDetailSerializer, **describe_errors(403, 409, 410)},
    )
    def patch(self, request: AuthenticatedRequest, post_id: UUID) -> Response:
        changes = validate_body(PostChangesSerializer, request)
        edit_post(post_id=post_id, user=request.user, **changes)
        return build_post_detail_response(request, post_id)

    @extend_schema(operation_id="deletePost", responses={204: None, **describe_errors(403, 410)})
    def delete(self, request: AuthenticatedRequest, post_id: UUID) -> Response:
        remove_post(post_id=post_id, user=request.user)
        return Response(status=HTTPStatus.NO_CONTENT)


class OwnPostListView(APIView):
    @extend_schema(
        operation_id="listOwnPosts",
        parameters=[OwnPostsQuerySerializer],
        responses=PostDetailPageSerializer,
    )
    def get(self, request: AuthenticatedRequest) -> Response:
        query = validate_query(OwnPostsQuerySerializer, request)
        posts = select_own_posts(author=request.user, status=query.get("status"))
        page = paginate_queryset(
            annotate_viewer_state(posts, request.user), cursor=query.get("cursor")
        )
        set_distances(page.results, request.user.home_point)
        return Response(PostDetailPageSerializer(page, context={"viewer": request.user}).data)


def _build_feed_filter(viewer: User, query: dict[str, Any]) -> FeedFilter:
    center = query["point"] or viewer.home_point
    if center is None:
        raise ValidationFailedError(
            "lat and lng are required when the caller has no homePoint",
            field_errors={"lat": ["required"], "lng": ["required"]},
        )
    if query["search_query"]:
        enforce_rate_limit(SEARCH_LIMIT, viewer.id)
    return FeedFilter(
        viewer_id=viewer.id,
        center=center,
        radius_km=query["radius_km"],
        category=query.get("category"),
        search_query=query["search_query"],
    )
