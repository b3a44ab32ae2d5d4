"""Production worker entry: `celery --app tallyday.worker:celery worker`."""

from celery import Celery

from tallyday.wsgi import app

celery: Celery = app.extensions["celery"]
celery.conf.worker_hijack_root_logger = False
# With ack emulation, a Celery 5.7.0 worker that holds prefetched tasks crashes when Redis drops its
# connection. No task needs redelivery, because the periodic tasks queue unfinished work again.
celery.conf.broker_transport_options = {"ack_emulation": False}
