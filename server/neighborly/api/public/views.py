from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from neighborly.api.public.serializers import PublicPostSerializer
from neighborly.api.schema import describe_errors
from neighborly.api.views import PublicAPIView
from neighborly.posts.public import get_public_post


class PublicPostView(PublicAPIView):
    @extend_schema(
        operation_id="getPublicPost",
        responses={200: PublicPostSerializer, **describe_errors(410)},
    )
    def get(self, request: Request, slug: str) -> Response:
        return Response(PublicPostSerializer(get_public_post(slug)).data)
