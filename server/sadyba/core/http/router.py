"""Declares HTTP routes: authentication, access rule, validation, rate limit and commit."""

import inspect
from collections.abc import Callable
from functools import partial, wraps
from typing import Any, NotRequired, TypedDict, TypeVar, Unpack, get_type_hints

from flask import Blueprint, Flask, Response, g, request
from flask_babel import gettext as _
from flask_jwt_extended import get_current_user, verify_jwt_in_request
from pydantic import BaseModel
from pydantic.alias_generators import to_camel
from spectree import Response as ResponseSpec
from werkzeug.exceptions import BadRequest, UnsupportedMediaType

from sadyba.core.access import Actor, Anonymous, Roles
from sadyba.core.db.database import db
from sadyba.core.db.transaction import commit_transaction
from sadyba.core.errors import ApiError, ForbiddenError, InvalidInputError, NotFoundError
from sadyba.core.http.deadline import (
    REQUEST_TIMEOUT_SECONDS,
    UPLOAD_TIMEOUT_SECONDS,
    enforce_deadline,
)
from sadyba.core.http.error_handlers import build_size_error
from sadyba.core.http.openapi import BEARER_SCHEME, spec
from sadyba.core.http.rate_limits import limit_user_requests

MAX_JSON_BYTES = 2**20
MAX_UPLOAD_BYTES = 15 * 2**20
MULTIPART_OVERHEAD_BYTES = 64 * 2**10

View = Callable[..., Any]
ViewT = TypeVar("ViewT", bound=View)


class RouteOptions(TypedDict):
    # The roles that may call the route.
    access: Roles | Anonymous
    # Called as `scope(actor, *path_parameters)` when `access` refuses the role. It raises
    # NotFoundError for a record that the actor cannot see; otherwise the answer is 403.
    scope: NotRequired[Callable[..., object]]
    # True for a route about the whole account. It still answers a request without
    # MEMBERSHIP_HEADER after the membership that the session signed in with has ended.
    is_account_route: NotRequired[bool]
    status: NotRequired[int]
    # True for a route on an alarm's path to the guard, which never queues behind other requests.
    is_emergency: NotRequired[bool]
    is_rate_limited: NotRequired[bool]
    timeout_seconds: NotRequired[int]


class Router:
    """A feature's routes.

    A view's annotations declare its contract. It takes `actor`, the path parameters, and `query`,
    `json` or `form` as pydantic models. It returns a pydantic model, a Flask Response, or None.
    """

    def __init__(self, name: str) -> None:
        self.blueprint = Blueprint(name, __name__)

    def get(self, path: str, **options: Unpack[RouteOptions]) -> Callable[[ViewT], ViewT]:
        return partial(self.add_route, "GET", path, options)

    def post(self, path: str, **options: Unpack[RouteOptions]) -> Callable[[ViewT], ViewT]:
        return partial(self.add_route, "POST", path, options)

    def put(self, path: str, **options: Unpack[RouteOptions]) -> Callable[[ViewT], ViewT]:
        return partial(self.add_route, "PUT", path, options)

    def patch(self, path: str, **options: Unpack[RouteOptions]) -> Callable[[ViewT], ViewT]:
        return partial(self.add_route, "PATCH", path, options)

    def delete(self, path: str, **options: Unpack[RouteOptions]) -> Callable[[ViewT], ViewT]:
        return partial(self.add_route, "DELETE", path, options)

    def add_route(self, method: str, path: str, options: RouteOptions, view: ViewT) -> ViewT:
        endpoint = build_endpoint(view, self.blueprint.name, options)
        self.blueprint.add_url_rule(path, view_func=endpoint, methods=[method])
        return view


def build_endpoint(view: View, tag: str, options: RouteOptions) -> View:
    access = options["access"]
    parameter_names = inspect.signature(view).parameters.keys()
    default_timeout = (
        UPLOAD_TIMEOUT_SECONDS if "form" in parameter_names else REQUEST_TIMEOUT_SECONDS
    )
    timeout_seconds = options.get("timeout_seconds", default_timeout)
    handler = add_validation(view, tag, options)
    if not isinstance(access, Anonymous) and options.get("is_rate_limited", True):
        handler = limit_user_requests(handler)

    @wraps(handler)
    def handle_request(**arguments: Any) -> Any:
        g.is_emergency = options.get("is_emergency", False)
        # A request body can arrive slowly, so none is read while a database connection is held.
        if "json" in parameter_names:
            read_json_body()
        if "form" in parameter_names:
            with enforce_deadline(REQUEST_TIMEOUT_SECONDS):
                authorize_request(options, arguments)
                db.session.close()
            read_multipart_body()
        with enforce_deadline(timeout_seconds):
            actor = authorize_request(options, arguments)
            if "json" in parameter_names:
                check_json_body()
            if "actor" in parameter_names:
                arguments["actor"] = actor
            response = handler(**arguments)
            # Also for a read: on a rollback, psycopg discards its prepared statements, and
            # planning a read again takes PostgreSQL longer than running it.
            commit_transaction()
        return response

    vars(handle_request)["access"] = access
    return handle_request


def add_validation(view: View, tag: str, options: RouteOptions) -> View:
    return_type = get_type_hints(view)["return"]
    status = options.get("status", 204 if return_type is type(None) else 200)
    response_model = return_type if issubclass(return_type, BaseModel) else None

    @wraps(view)
    def call_view(**arguments: Any) -> Any:
        result = view(**arguments)
        if isinstance(result, Response):
            # spectree buffers a returned Response; Flask runs a WSGI callable unbuffered.
            # Without an explicit status, spectree would turn a 206 or a 304 into a 200.
            return (lambda *wsgi_arguments: result(*wsgi_arguments)), result.status_code
        return ("" if result is None else result), status

    validate = spec.validate(
        resp=ResponseSpec(**{f"HTTP_{status}": response_model}),
        tags=[tag],
        security=[] if isinstance(options["access"], Anonymous) else {BEARER_SCHEME: []},
        operation_id=to_camel(view.__name__),
    )
    validated_view: View = validate(call_view)
    return validated_view


def authorize_request(options: RouteOptions, path_parameters: dict[str, Any]) -> Actor | None:
    access = options["access"]
    if isinstance(access, Anonymous):
        return None
    g.is_account_route = options.get("is_account_route", False)
    verify_jwt_in_request()
    actor: Actor = get_current_user()
    g.language = actor.language
    if actor.role in access:
        return actor
    if "scope" in options:
        options["scope"](actor, *path_parameters.values())
    elif path_parameters:
        raise NotFoundError
    raise ForbiddenError


def read_json_body() -> None:
    # Werkzeug silently cuts a chunked body at the limit, so one extra byte reveals an excess.
    request.max_content_length = MAX_JSON_BYTES + 1
    if len(request.get_data()) > MAX_JSON_BYTES:
        raise build_size_error(MAX_JSON_BYTES)


def check_json_body() -> None:
    """Refuse the bodies that spectree would otherwise treat as an empty object."""
    if not request.get_data():
        return
    try:
        body = request.get_json()
    except (BadRequest, UnsupportedMediaType, RecursionError):
        raise ApiError("malformed_json", _("The request couldn't be read.")) from None
    if not isinstance(body, dict):
        raise InvalidInputError("invalid_input", _("The request couldn't be read."))


def read_multipart_body() -> None:
    request.max_content_length = MAX_UPLOAD_BYTES + MULTIPART_OVERHEAD_BYTES
    if not request.files:
        raise InvalidInputError("file_missing", _("Choose a file."))


def check_access_rules(app: Flask) -> None:
    for endpoint, view in app.view_functions.items():
        if not hasattr(view, "access"):
            raise RuntimeError(f"Endpoint {endpoint} has no access rule; declare it on a Router")
