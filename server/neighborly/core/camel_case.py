"""Converts outgoing names to camelCase."""

from functools import lru_cache
from typing import Any

from djangorestframework_camel_case.util import camelize_re, underscore_to_camel

MAX_CACHED_NAME_COUNT = 1000


@lru_cache(MAX_CACHED_NAME_COUNT)
def camelize_name(name: str) -> str:
    return str(camelize_re.sub(underscore_to_camel, name))


def camelize_keys(data: Any) -> Any:
    """Unlike the camel-case package's `camelize`, convert each name once, not once a row."""
    if isinstance(data, dict):
        return {camelize_name(key): camelize_keys(value) for key, value in data.items()}
    if isinstance(data, list):
        return [camelize_keys(item) for item in data]
    return data
