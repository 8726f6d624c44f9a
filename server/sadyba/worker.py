"""Entry point for `celery -A sadyba.worker worker` and `celery -A sadyba.worker beat`."""

from celery.signals import after_task_publish

from sadyba.app import create_app
from sadyba.core.messaging.heartbeats import BEAT_SOURCE, record_heartbeat
from sadyba.core.messaging.jobs import RUN_JOB_TASK

flask_app = create_app()
celery = flask_app.extensions["celery"]


@after_task_publish.connect
def record_beat_heartbeat(sender: str, **_details: object) -> None:
    # Every other task is periodic, so only beat publishes it.
    if sender != RUN_JOB_TASK:
        with flask_app.app_context():
            record_heartbeat(BEAT_SOURCE)
