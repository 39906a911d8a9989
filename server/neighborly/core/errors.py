"""The errors that a client can receive, as an HTTP response or as a socket acknowledgement."""

from http import HTTPStatus
from typing import Any, ClassVar


class DomainError(Exception):
    """The message is technical English for logs, and must hold no personal data."""

    code: ClassVar[str]
    status_code: ClassVar[int]

    def to_dict(self) -> dict[str, Any]:
        return {"code": self.code, "message": str(self)}


class ValidationFailedError(DomainError):
    code = "validation_failed"
    status_code = HTTPStatus.BAD_REQUEST

    def __init__(self, message: str, *, field_errors: dict[str, list[str]] | None = None) -> None:
        super().__init__(message)
        self.field_errors = field_errors or {}

    def to_dict(self) -> dict[str, Any]:
        return {**super().to_dict(), "field_errors": self.field_errors}


class InvalidCodeError(DomainError):
    code = "invalid_code"
    status_code = HTTPStatus.BAD_REQUEST


class WrongCodeError(InvalidCodeError):
    """An invalid code that counted towards the lockout."""

    def __init__(self, message: str, *, remaining_attempts: int) -> None:
        super().__init__(message)
        self.remaining_attempts = remaining_attempts

    def to_dict(self) -> dict[str, Any]:
        return {**super().to_dict(), "remaining_attempts": self.remaining_attempts}


class NotAuthenticatedError(DomainError):
    code = "not_authenticated"
    status_code = HTTPStatus.UNAUTHORIZED


class PermissionDeniedError(DomainError):
    code = "permission_denied"
    status_code = HTTPStatus.FORBIDDEN


class ProfileIncompleteError(DomainError):
    code = "profile_incomplete"
    status_code = HTTPStatus.FORBIDDEN


class SelfOfferForbiddenError(DomainError):
    code = "self_offer_forbidden"
    status_code = HTTPStatus.FORBIDDEN


class UserBlockedError(DomainError):
    code = "user_blocked"
    status_code = HTTPStatus.FORBIDDEN


class AccountSuspendedError(DomainError):
    code = "account_suspended"
    status_code = HTTPStatus.FORBIDDEN


class NotFoundError(DomainError):
    code = "not_found"
    status_code = HTTPStatus.NOT_FOUND


class MethodNotAllowedError(DomainError):
    code = "method_not_allowed"
    status_code = HTTPStatus.METHOD_NOT_ALLOWED


class InvalidPostStatusError(DomainError):
    code = "invalid_post_status"
    status_code = HTTPStatus.CONFLICT


class AlreadyRatedError(DomainError):
    code = "already_rated"
    status_code = HTTPStatus.CONFLICT


class OpenPostLimitError(DomainError):
    code = "open_post_limit"
    status_code = HTTPStatus.CONFLICT


class RecipientDeletedError(DomainError):
    code = "recipient_deleted"
    status_code = HTTPStatus.CONFLICT


class PostRemovedError(DomainError):
    code = "post_removed"
    status_code = HTTPStatus.GONE


class PayloadTooLargeError(DomainError):
    code = "payload_too_large"
    status_code = HTTPStatus.REQUEST_ENTITY_TOO_LARGE


class RateLimitedError(DomainError):
    code = "rate_limited"
    status_code = HTTPStatus.TOO_MANY_REQUESTS

    def __init__(self, message: str, *, retry_after_seconds: int) -> None:
        super().__init__(message)
        self.retry_after_seconds = retry_after_seconds

    def to_dict(self) -> dict[str, Any]:
        return {**super().to_dict(), "retry_after_seconds": self.retry_after_seconds}


class VerificationLockedError(RateLimitedError):
    code = "verification_locked"


class InternalError(DomainError):
    code = "internal_error"
    status_code = HTTPStatus.INTERNAL_SERVER_ERROR


class ServiceUnavailableError(DomainError):
    code = "service_unavailable"
    status_code = HTTPStatus.SERVICE_UNAVAILABLE
