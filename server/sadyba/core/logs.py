"""Logs failures without user data."""

import logging
import traceback

logger = logging.getLogger(__name__)


def log_exception(context: str, error: BaseException) -> None:
    """Log the type and stack of `error`. Its text is omitted because it can quote user data."""
    stack = "".join(traceback.format_tb(error.__traceback__))
    logger.error("%s raised %s\n%s", context, type(error).__qualname__, stack)
