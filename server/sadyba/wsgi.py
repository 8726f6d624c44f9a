"""Entry point for `gunicorn sadyba.wsgi:app`."""

from sadyba.app import create_app

app = create_app(socket_async_mode="gevent")
