from collections.abc import Mapping
from typing import IO, Any

from djangorestframework_camel_case.util import underscoreize
from rest_framework.exceptions import ParseError
from rest_framework.parsers import JSONParser


def convert_keys_to_snake_case(data: Any) -> Any:
    # Without the option, phoneE164 would become phone_e_164.
    return underscoreize(data, no_underscore_before_number=True)


class SnakeCaseJSONParser(JSONParser):
    """Unlike the camel-case package's parser, refuses NaN and excessive nesting with a 400."""

    def parse(
        self,
        stream: IO[Any],
        media_type: str | None = None,
        parser_context: Mapping[str, Any] | None = None,
    ) -> Any:
        try:
            return convert_keys_to_snake_case(super().parse(stream, media_type, parser_context))
        except RecursionError:
            raise ParseError("JSON body is nested too deeply") from None
