"""Converts exceptions to `ErrorResponse` JSON."""

import logging
from collections.abc import Mapping
from http import HTTPStatus

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from redis import RedisError
from sqlalchemy.exc import OperationalError
from starlette.exceptions import HTTPException

from wickline.core.errors import ApiError, ErrorResponse, FieldProblem

logger = logging.getLogger(__name__)

MAX_REPORTED_FIELDS = 20


def build_error_response(
    status: int,
    code: str,
    message: str,
    *,
    fields: list[FieldProblem] | None = None,
    headers: Mapping[str, str] | None = None,
) -> JSONResponse:
    body = ErrorResponse(code=code, message=message, fields=fields or [], limit=None)
    return JSONResponse(body.model_dump(mode="json"), status, headers)


def list_field_problems(error: RequestValidationError) -> list[FieldProblem]:
    """Return each invalid field's path and message. The input is omitted: it may be a secret."""
    return [
        FieldProblem(
            field=".".join(str(part) for part in detail["loc"][1:]) or detail["loc"][0],
            message=detail["msg"].removeprefix("Value error, "),
        )
        for detail in error.errors()[:MAX_REPORTED_FIELDS]
    ]


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_: Request, error: ApiError) -> JSONResponse:
        return JSONResponse(error.body.model_dump(mode="json"), error.status, error.headers)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_: Request, error: RequestValidationError) -> JSONResponse:
        fields = list_field_problems(error)
        message = f"{fields[0].field}: {fields[0].message}"
        return build_error_response(
            HTTPStatus.UNPROCESSABLE_ENTITY, "invalid_input", message, fields=fields
        )

    @app.exception_handler(HTTPException)
    async def handle_http_error(_: Request, error: HTTPException) -> JSONResponse:
        code = HTTPStatus(error.status_code).name.lower()
        return build_error_response(error.status_code, code, error.detail, headers=error.headers)

    @app.exception_handler(OperationalError)
    @app.exception_handler(RedisError)
    async def handle_storage_error(request: Request, error: Exception) -> JSONResponse:
        logger.error("Storage is unavailable for %s: %s", request.url.path, error)
        return build_error_response(
            HTTPStatus.SERVICE_UNAVAILABLE,
            "service_unavailable",
            "Wickline is briefly unavailable. Try again in a moment.",
        )

    @app.exception_handler(Exception)
    async def handle_unexpected_error(_: Request, __: Exception) -> JSONResponse:
        return build_error_response(
            HTTPStatus.INTERNAL_SERVER_ERROR, "internal_error", "Something went wrong on our side."
        )
