from http import HTTPStatus

from drf_spectacular.utils import extend_schema
from rest_framework.parsers import MultiPartParser
from rest_framework.response import Response
from rest_framework.views import APIView

from neighborly.accounts.images import convert_to_profile_jpeg
from neighborly.accounts.selectors import get_own_profile
from neighborly.accounts.services.photos import remove_photo, replace_photo
from neighborly.accounts.services.profile import update_profile
from neighborly.api.me.serializers import (
    CurrentUserSerializer,
    PhotoUploadSerializer,
    ProfileSerializer,
)
from neighborly.api.requests import AuthenticatedRequest, validate_body
from neighborly.workflows.accounts import delete_account


class CurrentUserView(APIView):
    @extend_schema(operation_id="getCurrentUser", responses=CurrentUserSerializer)
    def get(self, request: AuthenticatedRequest) -> Response:
        return Response(CurrentUserSerializer(get_own_profile(request.user.id)).data)

    @extend_schema(
        operation_id="updateCurrentUser", request=ProfileSerializer, responses=CurrentUserSerializer
    )
    def patch(self, request: AuthenticatedRequest) -> Response:
        user = update_profile(user=request.user, **validate_body(ProfileSerializer, request))
        return Response(CurrentUserSerializer(user).data)

    @extend_schema(operation_id="deleteAccount", responses={204: None})
    def delete(self, request: AuthenticatedRequest) -> Response:
        delete_account(user=request.user)
        return Response(status=HTTPStatus.NO_CONTENT)


class ProfilePhotoView(APIView):
    parser_classes = (MultiPartParser,)

    @extend_schema(
        operation_id="uploadPhoto", request=PhotoUploadSerializer, responses=CurrentUserSerializer
    )
    def put(self, request: AuthenticatedRequest) -> Response:
        upload = validate_body(PhotoUploadSerializer, request)["photo"]
        user = replace_photo(user=request.user, jpeg_bytes=convert_to_profile_jpeg(upload))
        return Response(CurrentUserSerializer(user).data)

    @extend_schema(operation_id="deletePhoto", responses={200: CurrentUserSerializer})
    def delete(self, request: AuthenticatedRequest) -> Response:
        return Response(CurrentUserSerializer(remove_photo(user=request.user)).data)
