"""Error responses and post-processing hooks of the OpenAPI schema."""

from http import HTTPStatus
from typing import Any

from drf_spectacular.utils import OpenApiResponse, extend_schema_field
from rest_framework import serializers

from neighborly.core.camel_case import camelize_name
from neighborly.core.errors import DomainError

ERROR_CONTENT = {"application/json": {"schema": {"$ref": "#/components/schemas/Error"}}}


def _collect_error_codes(base_class: type[DomainError]) -> set[str]:
    codes: set[str] = set()
    for subclass in base_class.__subclasses__():
        codes |= {subclass.code, *_collect_error_codes(subclass)}
    return codes


ERROR_CODES = sorted(_collect_error_codes(DomainError))


@extend_schema_field({"type": "string", "enum": ERROR_CODES}, component_name="ErrorCode")
class ErrorCodeField(serializers.CharField):
    pass


class ErrorSerializer(serializers.Serializer):
    code = ErrorCodeField(help_text="Stable identifier by which a client selects its text.")
    message = serializers.CharField(help_text="Technical English, for logs.")
    field_errors = serializers.DictField(
        child=serializers.ListField(child=serializers.CharField()), required=False
    )
    retry_after_seconds = serializers.IntegerField(required=False)
    remaining_attempts = serializers.IntegerField(required=False)


def describe_errors(*status_codes: int) -> dict[int, Any]:
    """Return `responses` entries for errors beyond those of `add_common_error_responses`."""
    return {
        status_code: OpenApiResponse(ErrorSerializer, description=HTTPStatus(status_code).phrase)
        for status_code in status_codes
    }


def add_common_error_responses(result: dict[str, Any], **kwargs: Any) -> dict[str, Any]:
    for path, operations in result["paths"].items():
        for method, operation in operations.items():
            responses = {
                str(status.value): {"description": status.phrase, "content": ERROR_CONTENT}
                for status in _list_common_error_statuses(path, method, operation)
            }
            responses.update(operation["responses"])
            operation["responses"] = dict(sorted(responses.items()))
    return result


def camelize_parameters(result: dict[str, Any], **kwargs: Any) -> dict[str, Any]:
    """Rename query and path parameters, which drf-spectacular's camel-case hook leaves as is."""
    result["paths"] = {camelize_name(path): item for path, item in result["paths"].items()}
    for operations in result["paths"].values():
        for operation in operations.values():
            for parameter in operation.get("parameters", []):
                parameter["name"] = camelize_name(parameter["name"])
    return result


def _list_common_error_statuses(
    path: str, method: str, operation: dict[str, Any]
) -> list[HTTPStatus]:
    statuses = [
        HTTPStatus.BAD_REQUEST,
        HTTPStatus.INTERNAL_SERVER_ERROR,
        HTTPStatus.SERVICE_UNAVAILABLE,
    ]
    if any(operation.get("security", [])):
        statuses.append(HTTPStatus.UNAUTHORIZED)
    if "{" in path:
        statuses.append(HTTPStatus.NOT_FOUND)
    if method != "get":
        statuses += [HTTPStatus.REQUEST_ENTITY_TOO_LARGE, HTTPStatus.TOO_MANY_REQUESTS]
    return statuses
