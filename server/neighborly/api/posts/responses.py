from http import HTTPStatus
from uuid import UUID

from rest_framework.response import Response

from neighborly.accounts.models import User
from neighborly.api.posts.serializers import PostDetailSerializer
from neighborly.api.requests import AuthenticatedRequest
from neighborly.posts.models import Post
from neighborly.posts.selectors import get_post, select_posts_for_display, set_distances
from neighborly.workflows.selectors import annotate_viewer_state


def get_post_detail(post_id: UUID, *, viewer: User) -> Post:
    return get_post(annotate_viewer_state(select_posts_for_display(), viewer), post_id)


def build_post_detail_response(
    request: AuthenticatedRequest, post_id: UUID, *, status: HTTPStatus = HTTPStatus.OK
) -> Response:
    """Answer a write to a post with its current PostDetail."""
    post = get_post_detail(post_id, viewer=request.user)
    set_distances([post], request.user.home_point)
    serializer = PostDetailSerializer(post, context={"viewer": request.user})
    return Response(serializer.data, status=status)
