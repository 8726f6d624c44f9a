"""Turns every exception into the one error shape."""

import errno

from flask import Flask, Response, current_app, request
from flask_babel import format_decimal
from flask_babel import gettext as _
from flask_limiter import RateLimitExceeded
from psycopg.errors import DeadlockDetected
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from werkzeug.exceptions import HTTPException, NotFound, RequestEntityTooLarge

from sadyba.core.access import Anonymous
from sadyba.core.errors import (
    ApiError,
    ConflictError,
    NotFoundError,
    PayloadTooLargeError,
    RateLimitError,
    UnavailableError,
)
from sadyba.core.logs import log_exception
from sadyba.core.schemas import ErrorResponse


def build_error_response(error: ApiError, status_code: int | None = None) -> Response:
    body = ErrorResponse(code=error.code, message=error.message, fields=error.fields)
    return Response(
        body.model_dump_json(exclude_none=True),
        status_code or error.status_code,
        mimetype="application/json",
    )


def build_size_error(max_bytes: int) -> PayloadTooLargeError:
    size = format_decimal(max_bytes // 2**20)
    return PayloadTooLargeError(
        "too_large", _("This is too large. The limit is %(size)s MB.", size=size)
    )


def handle_http_error(error: HTTPException) -> Response:
    if isinstance(error, NotFound):
        return build_error_response(NotFoundError())
    if isinstance(error, RequestEntityTooLarge):
        return build_error_response(build_size_error(request.max_content_length or 0))
    if isinstance(error, RateLimitExceeded):
        message = _(
            "Too many requests: the limit is %(count)s. Wait a little and try again.",
            count=error.limit.limit.amount,
        )
        return build_error_response(RateLimitError("rate_limited", message))
    code = error.name.lower().replace(" ", "_")
    response = build_error_response(ApiError(code, _("The request couldn't be read.")), error.code)
    response.headers.extend(header for header in error.get_headers() if header[0] == "Allow")
    return response


def is_signed_route() -> bool:
    view = current_app.view_functions.get(request.endpoint or "")
    return getattr(view, "access", None) is Anonymous.SIGNED


def handle_database_error(error: Exception) -> Response:
    log_exception(f"Endpoint {request.endpoint}", error)
    is_deadlock = isinstance(error, OperationalError) and isinstance(error.orig, DeadlockDetected)
    # The sender of a webhook retries after a 503, but may take a 409 as final.
    if is_deadlock and not is_signed_route():
        message = _("Someone changed this at the same moment. Try again.")
        return build_error_response(ConflictError("concurrent_update", message))
    return build_error_response(UnavailableError())


def handle_unexpected_error(error: Exception) -> Response:
    log_exception(f"Endpoint {request.endpoint}", error)
    message = _("Something went wrong on our side. Try again.")
    return build_error_response(ApiError("internal_error", message), 500)


def handle_system_error(error: OSError) -> Response:
    if error.errno not in (errno.ENOSPC, errno.EDQUOT):
        return handle_unexpected_error(error)
    log_exception(f"Endpoint {request.endpoint}", error)
    message = _("The server has run out of storage. Tell the management and try again later.")
    return build_error_response(ApiError("storage_full", message), 507)


def init_error_handlers(app: Flask) -> None:
    app.register_error_handler(ApiError, build_error_response)
    app.register_error_handler(HTTPException, handle_http_error)
    app.register_error_handler(OperationalError, handle_database_error)
    app.register_error_handler(PoolTimeoutError, handle_database_error)
    app.register_error_handler(OSError, handle_system_error)
    app.register_error_handler(Exception, handle_unexpected_error)
