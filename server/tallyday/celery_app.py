"""The Celery application and its periodic schedule."""

from datetime import timedelta
from typing import Any

from celery import Celery, Task
from celery.schedules import crontab
from flask import Flask
from kombu import Queue

TASK_MODULES = [
    "tallyday.auth.tasks",
    "tallyday.billing.tasks",
    "tallyday.messaging.tasks",
    "tallyday.rates.tasks",
    "tallyday.telegram.tasks",
]

# Each channel has a queue of the same name. A worker without --queues consumes all of them.
CHANNELS = ["email", "sms", "telegram"]
QUEUE_NAMES = ["celery", *CHANNELS]

BEAT_SCHEDULE = {
    **{
        f"dispatch-{channel}-deliveries": {
            "task": "tallyday.messaging.tasks.dispatch_deliveries",
            "schedule": timedelta(seconds=2),
            "args": [channel],
            "options": {"queue": channel, "expires": 60},
        }
        for channel in CHANNELS
    },
    "dispatch-outcomes": {
        "task": "tallyday.messaging.tasks.dispatch_outcomes",
        "schedule": timedelta(seconds=5),
        "options": {"expires": 60},
    },
    "enqueue-due-reminders": {
        "task": "tallyday.messaging.tasks.enqueue_due_reminders",
        "schedule": timedelta(seconds=15),
        "options": {"expires": 60},
    },
    "enqueue-purchase-checks": {
        "task": "tallyday.billing.tasks.enqueue_purchase_checks",
        "schedule": timedelta(minutes=5),
    },
    "prune-expired-credentials": {
        "task": "tallyday.auth.tasks.prune_expired_credentials",
        "schedule": timedelta(hours=1),
    },
    "prune-telegram-records": {
        "task": "tallyday.telegram.tasks.prune_telegram_records",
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
    celery.conf.update(
        task_ignore_result=True,
        beat_schedule=BEAT_SCHEDULE,
        task_queues=[Queue(name, routing_key=name) for name in QUEUE_NAMES],
    )
    celery.set_default()
    return celery
