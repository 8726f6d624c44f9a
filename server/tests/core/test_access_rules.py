import pytest
from flask import Flask

from sadyba.core.http.router import Router, check_access_rules


def list_secrets() -> None:
    pass


def test_view_outside_a_router_is_refused():
    app = Flask(__name__, static_folder=None)
    app.add_url_rule("/secrets", view_func=list_secrets)

    with pytest.raises(RuntimeError, match="list_secrets has no access rule"):
        check_access_rules(app)


def test_route_without_an_access_rule_is_refused():
    with pytest.raises(KeyError, match="access"):
        Router("secrets").get("/secrets")(list_secrets)
