"""Errors that services raise, and the one JSON shape in which the API reports them."""

from enum import StrEnum
from http import HTTPStatus

from wickline.schema import ApiModel


class LimitName(StrEnum):
    LIVE_STRATEGIES = "liveStrategies"
    BACKTEST_MONTHS = "backtestMonths"
    FINDER_SEARCHES = "finderSearches"
    TIMEFRAME = "timeframe"


class FieldProblem(ApiModel):
    field: str
    message: str


class ErrorResponse(ApiModel):
    code: str
    message: str
    fields: list[FieldProblem]
    limit: LimitName | None


class ApiError(Exception):
    """A refusal with a stable `code`, and a `message` that the app shows to the user."""

    status = HTTPStatus.BAD_REQUEST

    def __init__(self, code: str, message: str) -> None:
        super().__init__(message)
        self.body = ErrorResponse(code=code, message=message, fields=[], limit=None)
        self.headers: dict[str, str] = {}


class UnauthorizedError(ApiError):
    status = HTTPStatus.UNAUTHORIZED


class ConflictError(ApiError):
    status = HTTPStatus.CONFLICT


class UnavailableError(ApiError):
    status = HTTPStatus.SERVICE_UNAVAILABLE


class NotFoundError(ApiError):
    status = HTTPStatus.NOT_FOUND

    def __init__(self, resource_name: str) -> None:
        super().__init__("not_found", f"This {resource_name} doesn't exist.")


class InvalidFieldError(ApiError):
    status = HTTPStatus.UNPROCESSABLE_ENTITY

    def __init__(self, field: str, message: str) -> None:
        super().__init__("invalid_input", f"{field}: {message}")
        self.body.fields.append(FieldProblem(field=field, message=message))


class PlanLimitError(ApiError):
    status = HTTPStatus.FORBIDDEN

    def __init__(self, limit: LimitName, explanation: str) -> None:
        super().__init__("limit_reached", f"Plan limit reached. {explanation}")
        self.body.limit = limit


class RateLimitError(ApiError):
    status = HTTPStatus.TOO_MANY_REQUESTS

    def __init__(self, retry_after_seconds: int) -> None:
        super().__init__(
            "rate_limited", f"Too many attempts. Try again in {retry_after_seconds} seconds."
        )
        self.headers["Retry-After"] = str(retry_after_seconds)
