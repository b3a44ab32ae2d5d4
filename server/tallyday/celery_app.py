"""The Celery application and its periodic schedule."""

from datetime import timedelta
from typing import Any

from celery import Celery, Task
from celery.schedules import crontab
from flask import Flask

TASK_MODULES = ["tallyday.auth.tasks", "tallyday.rates.tasks"]

BEAT_SCHEDULE = {
    "prune-expired-credentials": {
        "task": "tallyday.auth.tasks.prune_expired_credentials",
        "schedule": timedelta(hours=1),
    },
    "refresh-rates": {
        "task": "tallyday.rates.tasks.refresh_rates",
        "schedule": crontab(hour=16, minute=30),
    },
}


def create_celery_app(app: Flask, broker_url: str) -> Celery:
    class AppContextTask(Task):  # type: ignore[type-arg]
        def __call__(self, *args: Any, **kwargs: Any) -> Any:
            with app.app_context():
                return self.run(*args, **kwargs)

    celery: Celery = Celery(
        app.name, task_cls=AppContextTask, broker=broker_url, include=TASK_MODULES
    )
    celery.conf.update(task_ignore_result=True, beat_schedule=BEAT_SCHEDULE)
    celery.set_default()
    return celery
