"""The rows that each user has exactly one of. Their `id` is the user's id."""

from uuid import UUID

from tallyday.extensions import db
from tallyday.models.messaging import ReminderSettings
from tallyday.models.users import Profile


def load_profile(user_id: UUID) -> Profile:
    return db.session.get_one(Profile, {"user_id": user_id, "id": user_id})


def load_reminder_settings(user_id: UUID) -> ReminderSettings:
    key = {"user_id": user_id, "id": user_id}
    return db.session.get_one(ReminderSettings, key, populate_existing=True)
