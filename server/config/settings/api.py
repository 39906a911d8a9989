"""Django REST framework and the OpenAPI schema."""

DATA_UPLOAD_MAX_MEMORY_SIZE = 64 * 1024
MAX_UPLOAD_BYTES = 10 * 1024 * 1024

REST_FRAMEWORK = {
    "DEFAULT_AUTHENTICATION_CLASSES": ["neighborly.api.authentication.CallerTokenAuthentication"],
    "DEFAULT_PERMISSION_CLASSES": ["rest_framework.permissions.IsAuthenticated"],
    "DEFAULT_THROTTLE_CLASSES": ["neighborly.api.throttling.WriteRateThrottle"],
    "DEFAULT_PARSER_CLASSES": ["neighborly.api.parsers.SnakeCaseJSONParser"],
    "DEFAULT_RENDERER_CLASSES": ["neighborly.api.renderers.CamelCaseJSONRenderer"],
    "DEFAULT_METADATA_CLASS": None,
    "DEFAULT_SCHEMA_CLASS": "drf_spectacular.openapi.AutoSchema",
    "EXCEPTION_HANDLER": "neighborly.api.errors.handle_api_exception",
    "URL_FORMAT_OVERRIDE": None,
}

SPECTACULAR_SETTINGS = {
    "TITLE": "Neighborly Help API",
    "VERSION": "1.0.0",
    "COMPONENT_SPLIT_REQUEST": True,
    "ENUM_GENERATE_CHOICE_DESCRIPTION": False,
    "ENUM_NAME_OVERRIDES": {
        "DeviceLanguage": "neighborly.accounts.models.DeviceLanguage",
        "Language": "neighborly.accounts.models.Language",
        "MessageType": "neighborly.chat.models.MessageType",
        "PostCategory": "neighborly.posts.models.PostCategory",
        "PostStatus": "neighborly.posts.models.PostStatus",
        "Presence": "neighborly.chat.presence.Presence",
        "ReportTargetType": "neighborly.moderation.models.ReportTargetType",
    },
    "POSTPROCESSING_HOOKS": [
        "drf_spectacular.contrib.djangorestframework_camel_case.camelize_serializer_fields",
        "drf_spectacular.hooks.postprocess_schema_enums",
        "neighborly.api.schema.camelize_parameters",
        "neighborly.api.schema.add_common_error_responses",
    ],
}
