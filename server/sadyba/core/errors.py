"""Errors that become an HTTP response of the shape `{code, message, fields?}`."""

from flask_babel import gettext as _


class ApiError(Exception):
    """`code` identifies the error for programs and logs; `message` is localized for the user."""

    status_code = 400

    def __init__(self, code: str, message: str, fields: dict[str, str] | None = None) -> None:
        super().__init__(code)
        self.code = code
        self.message = message
        self.fields = fields


class UnauthorizedError(ApiError):
    status_code = 401

    def __init__(self) -> None:
        super().__init__("unauthorized", _("Please sign in again."))


class ForbiddenError(ApiError):
    status_code = 403

    def __init__(self, code: str = "forbidden", message: str | None = None) -> None:
        super().__init__(code, message or _("You don't have permission to do this."))


class NotFoundError(ApiError):
    status_code = 404

    def __init__(self, code: str = "not_found", message: str | None = None) -> None:
        super().__init__(code, message or _("We couldn't find this. It may have been removed."))


class ConflictError(ApiError):
    status_code = 409


class PayloadTooLargeError(ApiError):
    status_code = 413


class InvalidFieldError(ApiError):
    """`field` is the camelCase name of the request field that `message` is shown beside."""

    status_code = 422

    def __init__(self, field: str, message: str, code: str = "invalid_input") -> None:
        super().__init__(code, message, {field: message})


class InvalidInputError(ApiError):
    status_code = 422


class RateLimitError(ApiError):
    status_code = 429


class UpstreamError(ApiError):
    status_code = 502


class UnavailableError(ApiError):
    status_code = 503

    def __init__(self) -> None:
        super().__init__("unavailable", _("The service is unavailable. Try again in a minute."))


class UpstreamTimeoutError(ApiError):
    status_code = 504
