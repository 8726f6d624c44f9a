"""Entry point for `celery -A sadyba.worker worker` and `celery -A sadyba.worker beat`."""

from sadyba.app import create_app

celery = create_app().extensions["celery"]
