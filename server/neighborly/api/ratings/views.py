from http import HTTPStatus
from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.response import Response
from rest_framework.views import APIView

from neighborly.accounts.selectors import get_user
from neighborly.api.pagination import PageQuerySerializer
from neighborly.api.ratings.serializers import (
    CreateRatingSerializer,
    RatingPageSerializer,
    RatingSerializer,
)
from neighborly.api.requests import AuthenticatedRequest, validate_body, validate_query
from neighborly.api.schema import describe_errors
from neighborly.core.pagination import paginate_queryset
from neighborly.ratings.selectors import select_received_ratings
from neighborly.ratings.services import create_rating


class PostRatingListView(APIView):
    @extend_schema(
        operation_id="createRating",
        request=CreateRatingSerializer,
        responses={201: RatingSerializer, **describe_errors(403, 409)},
    )
    def post(self, request: AuthenticatedRequest, post_id: UUID) -> Response:
        body = validate_body(CreateRatingSerializer, request)
        rating = create_rating(post_id=post_id, rater=request.user, **body)
        return Response(RatingSerializer(rating).data, status=HTTPStatus.CREATED)


class UserRatingListView(APIView):
    @extend_schema(
        operation_id="listUserRatings",
        parameters=[PageQuerySerializer],
        responses=RatingPageSerializer,
    )
    def get(self, request: AuthenticatedRequest, user_id: UUID) -> Response:
        query = validate_query(PageQuerySerializer, request)
        ratings = select_received_ratings(get_user(user_id))
        page = paginate_queryset(ratings, cursor=query.get("cursor"))
        return Response(RatingPageSerializer(page).data)
