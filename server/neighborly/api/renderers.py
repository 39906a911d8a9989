from typing import Any

from rest_framework.renderers import JSONRenderer

from neighborly.core.camel_case import camelize_keys


class CamelCaseJSONRenderer(JSONRenderer):
    def render(self, data: Any, *args: Any, **kwargs: Any) -> Any:
        return super().render(camelize_keys(data), *args, **kwargs)
