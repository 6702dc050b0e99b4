"""Gives every failure the shape of ErrorResponse."""

import logging
from http import HTTPStatus

import psycopg
from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy.exc import OperationalError
from starlette.exceptions import HTTPException

from tillbook.errors import (
    ApiError,
    ErrorResponse,
    InvalidInputError,
    ServiceUnavailableError,
    describe_validation_errors,
)

logger = logging.getLogger(__name__)


def create_error_response(error: ApiError) -> JSONResponse:
    body = ErrorResponse(
        code=error.code, message=error.message, retry_after_seconds=error.retry_after_seconds
    )
    response = JSONResponse(body.model_dump(by_alias=True, exclude_none=True), error.status_code)
    if error.retry_after_seconds is not None:
        response.headers["Retry-After"] = str(error.retry_after_seconds)
    return response


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_request: Request, error: ApiError) -> JSONResponse:
        return create_error_response(error)

    @app.exception_handler(RequestValidationError)
    async def handle_invalid_request(
        _request: Request, error: RequestValidationError
    ) -> JSONResponse:
        message = describe_validation_errors(error.errors())
        return create_error_response(InvalidInputError("validation_failed", message))

    @app.exception_handler(HTTPException)
    async def handle_http_error(_request: Request, error: HTTPException) -> JSONResponse:
        body = {"code": HTTPStatus(error.status_code).name.lower(), "message": error.detail}
        return JSONResponse(body, error.status_code, error.headers)

    # COPY runs on the driver, whose errors SQLAlchemy does not wrap.
    @app.exception_handler(psycopg.OperationalError)
    @app.exception_handler(OperationalError)
    async def handle_database_outage(_request: Request, error: Exception) -> JSONResponse:
        logger.error("Database operation failed", exc_info=error)
        return create_error_response(ServiceUnavailableError("The database is unavailable."))

    @app.exception_handler(Exception)
    async def handle_unexpected_error(_request: Request, _error: Exception) -> JSONResponse:
        # Starlette raises the error again after this response, and Uvicorn logs it.
        body = {"code": "internal_error", "message": "The server failed unexpectedly."}
        return JSONResponse(body, HTTPStatus.INTERNAL_SERVER_ERROR)
