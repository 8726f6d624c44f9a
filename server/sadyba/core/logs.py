"""Logs failures without user data, and reports them to Sentry if SENTRY_DSN is set."""

import logging
import traceback
from collections.abc import Iterator

import sentry_sdk
from httpx import HTTPStatusError
from sentry_sdk.integrations.atexit import AtexitIntegration
from sentry_sdk.types import Event, Hint

# The attributes of OSError, psycopg's errors and smtplib's errors that hold a code.
ERROR_CODE_ATTRIBUTES = ("errno", "sqlstate", "smtp_code")

logger = logging.getLogger(__name__)


def iterate_causes(error: BaseException) -> Iterator[BaseException]:
    visited_ids = set()
    cause: BaseException | None = error
    while cause is not None and id(cause) not in visited_ids:
        visited_ids.add(id(cause))
        yield cause
        cause = cause.__cause__ or cause.__context__


def describe_error(error: BaseException) -> str:
    """Name the type and codes of `error`. Its text is omitted because it can quote user data."""
    parts = [type(error).__qualname__]
    for attribute in ERROR_CODE_ATTRIBUTES:
        if code := getattr(error, attribute, None):
            parts.append(f"{attribute}={code}")
    if isinstance(error, HTTPStatusError):
        parts.append(f"http_status={error.response.status_code}")
    return " ".join(parts)


def log_exception(context: str, error: BaseException) -> None:
    """Log the types, codes and stack of `error`. `context` must hold no user data."""
    summary = f"{context} raised " + ", caused by ".join(map(describe_error, iterate_causes(error)))
    logger.error("%s\n%s", summary, "".join(traceback.format_tb(error.__traceback__)))
    sentry_sdk.capture_exception(error, extras={"summary": summary})


def log_error(message: str) -> None:
    """Log a failure that has no exception. `message` must hold no user data."""
    logger.error("%s", message)
    sentry_sdk.capture_message(message, level="error")


def redact_event(event: Event, _hint: Hint) -> Event:
    for exception in event.get("exception", {}).get("values", []):
        exception["value"] = ""
    return event


def init_error_reports(dsn: str | None) -> None:
    if dsn:
        # The default integrations would attach requests, SQL statements and log records.
        sentry_sdk.init(
            dsn,
            default_integrations=False,
            integrations=[AtexitIntegration()],
            data_collection={"stack_frame_variables": False, "user_info": False},
            before_send=redact_event,
        )
