"""The state is in PostgreSQL, so a task that is lost, expires or runs twice does no harm."""

import logging
import math
from collections.abc import Callable
from uuid import UUID

from celery import shared_task

from tallyday.messaging.delivery_queue import count_due_deliveries
from tallyday.messaging.outcomes import list_users_with_outcomes, record_user_outcomes
from tallyday.messaging.planning import list_users_to_plan, plan_user_reminders
from tallyday.messaging.sending import send_due_deliveries

USERS_PER_TASK = 50
DELIVERIES_PER_SENDER = 10
MAX_SENDERS_PER_DISPATCH = 16
# The periodic tasks queue unfinished work again, so a stalled queue keeps no backlog.
TASK_EXPIRY_SECONDS = 15

logger = logging.getLogger(__name__)


def split_into_batches(user_ids: list[UUID]) -> list[list[UUID]]:
    offsets = range(0, len(user_ids), USERS_PER_TASK)
    return [user_ids[offset : offset + USERS_PER_TASK] for offset in offsets]


def run_for_each_user(action: Callable[[UUID], None], user_ids: list[UUID]) -> None:
    """Log a failure and continue, so that one user cannot block the rest of the batch."""
    for user_id in user_ids:
        try:
            action(user_id)
        except Exception:
            logger.exception("%s failed for user %s", action.__name__, user_id)


@shared_task
def enqueue_due_reminders() -> None:
    for user_ids in split_into_batches(list_users_to_plan()):
        plan_reminders.apply_async((user_ids,), expires=TASK_EXPIRY_SECONDS)


@shared_task
def plan_reminders(user_ids: list[UUID]) -> None:
    run_for_each_user(plan_user_reminders, user_ids)


@shared_task
def dispatch_deliveries(channel: str) -> None:
    """Runs on the channel's own queue, so a slow gateway delays no other channel."""
    sender_count = math.ceil(count_due_deliveries(channel) / DELIVERIES_PER_SENDER)
    for _ in range(min(sender_count, MAX_SENDERS_PER_DISPATCH)):
        send_deliveries.apply_async((channel,), queue=channel, expires=TASK_EXPIRY_SECONDS)


@shared_task
def send_deliveries(channel: str) -> None:
    send_due_deliveries(channel)


@shared_task
def dispatch_outcomes() -> None:
    for user_ids in split_into_batches(list_users_with_outcomes()):
        record_outcomes.apply_async((user_ids,), expires=TASK_EXPIRY_SECONDS)


@shared_task
def record_outcomes(user_ids: list[UUID]) -> None:
    run_for_each_user(record_user_outcomes, user_ids)
