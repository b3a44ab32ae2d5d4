"""Production worker entry: `celery --app tallyday.worker:celery worker`."""

from celery import Celery

from tallyday.wsgi import app

celery: Celery = app.extensions["celery"]
celery.conf.worker_hijack_root_logger = False
