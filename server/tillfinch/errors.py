"""The one error shape of the API. A `message` is shown to the user as it is."""

from functools import partial
from typing import NoReturn

import kombu.exceptions
import sqlalchemy.exc
import structlog
from flask import Flask, Response
from pydantic import ValidationError
from werkzeug.exceptions import HTTPException

from tillfinch.logs import describe_exception
from tillfinch.schemas import ApiModel

logger = structlog.get_logger()

_HTTP_MESSAGES = {
    413: "That upload is too large.",
    429: "Too many attempts. Wait a few minutes and try again.",
}


class ErrorDetail(ApiModel):
    code: str
    message: str


class ErrorResponse(ApiModel):
    error: ErrorDetail


class ApiError(Exception):
    def __init__(self, status: int, code: str, message: str) -> None:
        super().__init__(message)
        self.status = status
        self.code = code
        self.message = message


def raise_validation_error(error: ValidationError) -> NoReturn:
    """Report the first invalid field. A validator's own `ValueError` text is used unchanged."""
    first_error = error.errors()[0]
    if first_error["type"] == "value_error" and "error" in first_error.get("ctx", {}):
        message = str(first_error["ctx"]["error"])
    else:
        field_name = ".".join(str(part) for part in first_error["loc"]) or "body"
        message = f"{field_name}: {first_error['msg']}"
    raise ApiError(422, "invalid_request", message)


def _build_response(status: int, code: str, message: str) -> Response:
    body = ErrorResponse(error=ErrorDetail(code=code, message=message))
    return Response(body.model_dump_json(), status, mimetype="application/json")


def _handle_api_error(error: ApiError) -> Response:
    return _build_response(error.status, error.code, error.message)


def _handle_http_exception(error: HTTPException) -> Response:
    status = error.code or 500
    code = error.name.lower().replace(" ", "_")
    response = _build_response(status, code, _HTTP_MESSAGES.get(status, f"{error.name}."))
    response.headers.extend(header for header in error.get_headers() if header[0] != "Content-Type")
    return response


def _handle_recursion_error(error: RecursionError) -> Response:
    """The JSON parser raises this for a body with thousands of nested arrays."""
    return _build_response(422, "invalid_request", "The request is nested too deeply.")


def _handle_unavailable_dependency(setting_name: str, error: Exception) -> Response:
    logger.error("dependency_unavailable", setting=setting_name, **describe_exception(error))
    return _build_response(503, "unavailable", "Tillfinch is unavailable. Try again in a moment.")


def _handle_unexpected_error(error: Exception) -> Response:
    logger.error("unhandled_exception", **describe_exception(error))
    return _build_response(500, "internal_error", "Something went wrong on our side.")


def register_error_handlers(app: Flask) -> None:
    app.register_error_handler(ApiError, _handle_api_error)
    app.register_error_handler(HTTPException, _handle_http_exception)
    app.register_error_handler(RecursionError, _handle_recursion_error)
    for exception_class, setting_name in (
        (sqlalchemy.exc.OperationalError, "DATABASE_URL"),
        (sqlalchemy.exc.TimeoutError, "DATABASE_POOL_SIZE"),
        (kombu.exceptions.OperationalError, "REDIS_URL"),
    ):
        handler = partial(_handle_unavailable_dependency, setting_name)
        app.register_error_handler(exception_class, handler)
    if not app.testing:
        app.register_error_handler(Exception, _handle_unexpected_error)
