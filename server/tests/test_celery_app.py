from tallyday.celery_app import BEAT_SCHEDULE

TASKS_QUEUED_BY_OTHER_TASKS = {
    "tallyday.billing.tasks.check_purchase",
    "tallyday.messaging.tasks.plan_reminders",
    "tallyday.messaging.tasks.record_outcomes",
    "tallyday.messaging.tasks.send_deliveries",
}


def test_beat_schedules_every_task_that_no_other_task_queues(app):
    celery = app.extensions["celery"]
    celery.loader.import_default_modules()
    task_names = {name for name in celery.tasks if name.startswith("tallyday.")}

    scheduled_names = {entry["task"] for entry in BEAT_SCHEDULE.values()}

    assert scheduled_names == task_names - TASKS_QUEUED_BY_OTHER_TASKS
