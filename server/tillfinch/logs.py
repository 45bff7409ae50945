"""JSON logs on standard error. They hold no URL, address, identifier or user text."""

import logging
import sys
import time
import traceback
from typing import Any

import structlog
from flask import Flask, Response, g, request

logger = structlog.get_logger()


def configure_logging() -> None:
    structlog.configure(
        processors=[
            structlog.processors.add_log_level,
            structlog.processors.TimeStamper(fmt="iso"),
            structlog.processors.JSONRenderer(),
        ],
        logger_factory=lambda: structlog.WriteLogger(sys.stderr),
    )
    # These libraries log complete URLs at the INFO level.
    for library_name in ("httpx", "werkzeug"):
        logging.getLogger(library_name).setLevel(logging.WARNING)


def describe_exception(error: BaseException) -> dict[str, Any]:
    """Return the type and stack of `error`. Its message may quote user data and is left out."""
    frames = traceback.extract_tb(error.__traceback__)
    return {
        "exception": f"{type(error).__module__}.{type(error).__qualname__}",
        "cause": type(error.__cause__).__qualname__ if error.__cause__ else None,
        "stack": [f"{frame.filename}:{frame.lineno} {frame.name}" for frame in frames],
    }


def _record_start_time() -> None:
    g.start_time = time.perf_counter()


def _log_request(response: Response) -> Response:
    logger.info(
        "request",
        method=request.method,
        route=request.url_rule.rule if request.url_rule else None,
        status=response.status_code,
        duration_ms=round((time.perf_counter() - g.start_time) * 1000, 1),
    )
    return response


def register_request_logging(app: Flask) -> None:
    app.before_request(_record_start_time)
    app.after_request(_log_request)
