"""The application factory."""

from typing import Literal

from flask import Flask
from flask_cors import CORS

from sadyba.cli import export_openapi, towns_commands
from sadyba.config import Settings, load_settings
from sadyba.core.db.database import init_database
from sadyba.core.db.idempotency import REPLAY_HEADER
from sadyba.core.http import health
from sadyba.core.http.app_version import UPDATE_HEADER, init_app_version_check
from sadyba.core.http.error_handlers import init_error_handlers
from sadyba.core.http.proxy import trust_proxies
from sadyba.core.http.rate_limits import init_rate_limits
from sadyba.core.http.requests import NormalizedRequest
from sadyba.core.http.router import MAX_JSON_BYTES, check_access_rules
from sadyba.core.http.transaction_limits import init_transaction_limits
from sadyba.core.logs import init_error_reports
from sadyba.core.messaging.celery import init_celery
from sadyba.core.messaging.realtime import init_realtime
from sadyba.core.text.i18n import init_i18n
from sadyba.features import register_features
from sadyba.features.accounts.authentication import init_authentication
from sadyba.features.alarms.sia.commands import sia_commands
from sadyba.integrations.mail import init_mail


def create_app(
    settings: Settings | None = None,
    socket_async_mode: Literal["gevent", "threading"] = "threading",
) -> Flask:
    settings = settings or load_settings()
    init_error_reports(settings.sentry_dsn)
    app = Flask("sadyba", static_folder=None)
    app.request_class = NormalizedRequest
    app.config.update(
        SETTINGS=settings, SECRET_KEY=settings.secret_key, MAX_CONTENT_LENGTH=MAX_JSON_BYTES
    )

    app.register_blueprint(health.routes.blueprint)
    register_features(app)
    check_access_rules(app)

    init_database(app, settings)
    init_transaction_limits(app)
    init_i18n(app)
    init_error_handlers(app)
    init_app_version_check(app)
    init_authentication(app)
    init_rate_limits(app, settings)
    init_mail(app, settings)
    init_celery(app, settings)
    init_realtime(app, settings, socket_async_mode)

    if settings.cors_origin_list:
        CORS(
            app,
            origins=settings.cors_origin_list,
            expose_headers=["Date", REPLAY_HEADER, UPDATE_HEADER],
            max_age=3600,
        )
    app.wsgi_app = trust_proxies(app.wsgi_app, settings.trusted_proxy_count)  # type: ignore[method-assign, assignment]

    app.cli.add_command(towns_commands)
    app.cli.add_command(sia_commands)
    app.cli.add_command(export_openapi)
    return app
