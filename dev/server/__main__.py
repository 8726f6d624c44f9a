"""Serves the console and the stand-ins.

They run on a second instance of the application, which gives them the database and the jobs.
"""

import logging
from ipaddress import ip_address
from pathlib import Path
from threading import Thread

from flask import Flask, Response, abort, request, send_from_directory
from werkzeug.serving import make_server

from dev.server import console
from dev.server.settings import get_dev_settings
from dev.server.stand_ins import load_stand_ins
from dev.server.stand_ins.mail import start_smtp_server
from sadyba.app import create_app
from sadyba.config import Settings, load_settings


def create_stand_in_app(settings: Settings) -> Flask:
    app = create_app(settings)
    app.template_folder = Path(__file__).parent / "templates"
    app.register_blueprint(console.blueprint)
    phone_endpoints: set[str] = set()
    for stand_in in load_stand_ins():
        app.register_blueprint(stand_in.blueprint)
        phone_endpoints.update(stand_in.phone_endpoints)

    @app.before_request
    def require_loopback() -> None:
        is_loopback = ip_address(str(request.remote_addr)).is_loopback
        if not is_loopback and request.endpoint not in phone_endpoints:
            abort(404)

    return app


def create_preview_app(directory: Path) -> Flask:
    app = Flask("preview", static_folder=None)

    @app.get("/")
    @app.get("/<path:path>")
    def send_asset(path: str = "") -> Response:
        return send_from_directory(
            directory, path if (directory / path).is_file() else "index.html"
        )

    return app


def main() -> None:
    logging.getLogger("werkzeug").setLevel(logging.WARNING)
    settings, dev_settings = load_settings(), get_dev_settings()
    start_smtp_server(settings.mail_port)
    if dev_settings.preview_directory:
        preview_app = create_preview_app(dev_settings.preview_directory)
        server = make_server("127.0.0.1", dev_settings.preview_port, preview_app, threaded=True)
        Thread(target=server.serve_forever, daemon=True).start()
    app = create_stand_in_app(settings)
    make_server(
        dev_settings.bind_host, dev_settings.stand_in_port, app, threaded=True
    ).serve_forever()


if __name__ == "__main__":
    main()
