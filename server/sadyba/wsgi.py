"""Entry point for `gunicorn sadyba.wsgi:app`."""

import gc

from sadyba.app import create_app
from sadyba.core.messaging.celery import preload_producer

app = create_app(socket_async_mode="gevent")

# A worker serves nothing while it imports a module or runs a full garbage collection. Each would
# take about 100 ms, so import now and exclude the objects made at startup from later collections.
preload_producer(app)
gc.collect()
gc.freeze()
