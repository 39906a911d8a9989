"""Typed, validated access to the parts of a request."""

from typing import Any

from rest_framework.request import Request
from rest_framework.serializers import Serializer

from neighborly.accounts.models import User
from neighborly.api.parsers import convert_keys_to_snake_case


class AuthenticatedRequest(Request):
    """The type of a request that has passed the IsAuthenticated permission."""

    user: User


def validate_data(serializer_class: type[Serializer], data: Any) -> dict[str, Any]:
    serializer = serializer_class(data=data)
    serializer.is_valid(raise_exception=True)
    return dict(serializer.validated_data)


def validate_body(serializer_class: type[Serializer], request: Request) -> dict[str, Any]:
    return validate_data(serializer_class, request.data)


def validate_query(serializer_class: type[Serializer], request: Request) -> dict[str, Any]:
    return validate_data(serializer_class, convert_keys_to_snake_case(request.query_params))
