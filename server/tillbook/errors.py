"""Expected refusals. Each has an HTTP status and a stable `code` that the app translates."""

from collections.abc import Sequence

from pydantic_core import ErrorDetails

from tillbook.schemas import Schema

MAX_REPORTED_ERROR_COUNT = 5


class ErrorResponse(Schema):
    code: str
    message: str
    retry_after_seconds: int | None = None


class ApiError(Exception):
    status_code = 400

    def __init__(self, code: str, message: str, retry_after_seconds: int | None = None) -> None:
        super().__init__(message)
        self.code = code
        self.message = message
        self.retry_after_seconds = retry_after_seconds


class UnauthenticatedError(ApiError):
    status_code = 401


class PermissionDeniedError(ApiError):
    status_code = 403

    def __init__(self, message: str) -> None:
        super().__init__("permission_denied", message)


class PlanRequiredError(ApiError):
    status_code = 403

    def __init__(self, message: str) -> None:
        super().__init__("plan_required", message)


class NotFoundError(ApiError):
    status_code = 404

    def __init__(self, message: str) -> None:
        super().__init__("not_found", message)


class ConflictError(ApiError):
    status_code = 409


class InvalidInputError(ApiError):
    status_code = 422


class RateLimitedError(ApiError):
    status_code = 429


class ServiceUnavailableError(ApiError):
    status_code = 503

    def __init__(self, message: str) -> None:
        super().__init__("service_unavailable", message)


def describe_validation_errors(errors: Sequence[ErrorDetails]) -> str:
    description = "; ".join(
        f"{'.'.join(map(str, error['loc']))}: {error['msg']}"
        for error in errors[:MAX_REPORTED_ERROR_COUNT]
    )
    # A location can repeat a key of the request, and a lone surrogate in it cannot be encoded.
    return description.encode(errors="replace").decode()
