"""Queues the reminders that are due, and stores when each user's next one is."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import func, select, union

from tallyday.accounts.queries import load_reminder_settings
from tallyday.clock import get_current_time
from tallyday.extensions import db
from tallyday.messaging.outbox import enqueue_messages
from tallyday.messaging.reminder_status import load_current_reminders, refresh_reminder_statuses
from tallyday.messaging.reminder_text import ReminderRenderer, build_reminder
from tallyday.messaging.restore_hold import find_hold_end, is_reminder_held
from tallyday.messaging.targets import ReminderTarget, list_targets
from tallyday.models.appointments import Appointment
from tallyday.models.messaging import Message
from tallyday.models.users import User
from tallyday.sync.writer import UserWriter, open_user_writer

MIN_NOTICE = timedelta(minutes=15)


def list_users_to_plan() -> list[UUID]:
    """Find, through two indexes on `users`, who has changed rows or a reminder due."""
    changed_users = select(User.id).where(User.revision > User.reminders_planned_revision)
    due_users = select(User.id).where(User.next_reminder_at <= get_current_time())
    return list(db.session.scalars(union(changed_users, due_users)))


def plan_user_reminders(user_id: UUID) -> None:
    with open_user_writer(user_id) as writer:
        now = get_current_time()
        settings = load_reminder_settings(user_id)
        lead_times = [timedelta(minutes=minutes) for minutes in settings.lead_times_min]

        targets = list_due_targets(writer.user, lead_times, now)
        queued_ids = enqueue_reminders(writer, targets) if targets else set()
        refresh_reminder_statuses(writer, queued_ids | find_changed_appointments(writer.user, now))

        writer.user.next_reminder_at = find_next_reminder_time(writer.user, lead_times, now)
        writer.user.reminders_planned_revision = writer.user.revision


def is_reminder_due(
    user: User,
    start_at: datetime,
    lead_times: list[timedelta],
    reminder: Message | None,
    now: datetime,
) -> bool:
    """Return whether a lead time has passed, and did so after `reminder` was queued."""
    return any(
        due_at <= now
        and (reminder is None or reminder.created_at < due_at)
        and not is_reminder_held(user, due_at, now)
        for due_at in (start_at - lead_time for lead_time in lead_times)
    )


def list_due_targets(
    user: User, lead_times: list[timedelta], now: datetime
) -> list[ReminderTarget]:
    targets = list_targets(user.id, after=now + MIN_NOTICE, until=now + max(lead_times))
    reminders = load_current_reminders(user.id, [target.appointment.id for target in targets])
    return [
        target
        for target in targets
        if is_reminder_due(
            user, target.appointment.start_at, lead_times, reminders.get(target.appointment.id), now
        )
    ]


def enqueue_reminders(writer: UserWriter, targets: list[ReminderTarget]) -> set[UUID]:
    """Queue a reminder for each target that a channel reaches, and return the appointment ids."""
    renderer = ReminderRenderer(writer, targets)
    reminders = [
        build_reminder(target, route, renderer.render_body(target))
        for target in targets
        if (route := target.find_telegram_route() or target.find_sms_route())
    ]
    enqueue_messages(writer, reminders)
    return {reminder.appointment_id for reminder in reminders}


def find_changed_appointments(user: User, now: datetime) -> set[UUID]:
    statement = select(Appointment.id).where(
        Appointment.user_id == user.id,
        Appointment.revision > user.reminders_planned_revision,
        Appointment.start_at > now,
    )
    return set(db.session.scalars(statement))


def find_next_reminder_time(
    user: User, lead_times: list[timedelta], now: datetime
) -> datetime | None:
    hold_end = find_hold_end(user, now)
    due_times = [hold_end] if hold_end else []
    for lead_time in lead_times:
        start_at = db.session.scalar(
            select(func.min(Appointment.start_at)).where(
                Appointment.user_id == user.id, Appointment.start_at > now + lead_time
            )
        )
        if start_at is not None:
            due_times.append(start_at - lead_time)
    return min(due_times, default=None)
