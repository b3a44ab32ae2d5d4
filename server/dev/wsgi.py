"""Development entry for the API (`app`) and the worker (`celery`)."""

from celery import Celery

from dev.app import create_dev_app
from dev.settings import DevSettings

app = create_dev_app(DevSettings())
celery: Celery = app.extensions["celery"]
