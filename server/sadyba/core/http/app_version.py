"""Tells an app that it is older than MINIMUM_APP_VERSION.

No request is refused, so an outdated app can still sign in, raise a panic and empty its queue.
"""

import re

from flask import Flask, Response, request

from sadyba.config import get_settings

VERSION_HEADER = "App-Version"
UPDATE_HEADER = "App-Update-Required"
VERSION_PATTERN = re.compile(r"(\d{1,9})\.(\d{1,9})\.(\d{1,9})")


def parse_version(text: str | None) -> tuple[int, ...] | None:
    match = VERSION_PATTERN.match(text or "")
    return tuple(int(part) for part in match.groups()) if match else None


def add_update_header(response: Response) -> Response:
    minimum_version = parse_version(get_settings().minimum_app_version)
    app_version = parse_version(request.headers.get(VERSION_HEADER))
    if minimum_version and app_version and app_version < minimum_version:
        response.headers[UPDATE_HEADER] = "true"
    return response


def init_app_version_check(app: Flask) -> None:
    app.after_request(add_update_header)
