from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import Index
from sqlalchemy.orm import Mapped, mapped_column

from tallyday.clock import get_current_time
from tallyday.models.base import Base, JsonObject, SyncedModel, UserId


class User(Base):
    __tablename__ = "users"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    email: Mapped[str] = mapped_column(unique=True)
    plan: Mapped[str] = mapped_column(default="free")
    plan_expires_at: Mapped[datetime | None]
    plan_granted_until: Mapped[datetime | None]
    # The SubscriptionSummary of the longest-lasting purchase, so that a pull needs no second query.
    subscription: Mapped[JsonObject | None]
    telegram_chat_id: Mapped[str | None] = mapped_column(index=True)
    booking_slug: Mapped[str] = mapped_column(unique=True)
    # The highest revision given to any of this user's rows.
    revision: Mapped[int] = mapped_column(default=0)
    # Reminders are planned again when `revision` passes the first or the second has come.
    reminders_planned_revision: Mapped[int] = mapped_column(default=0)
    next_reminder_at: Mapped[datetime | None] = mapped_column(index=True)
    # When the account was last restored from a backup.
    restored_at: Mapped[datetime | None]
    # The device session and source that may create contacts. See contacts/lease.py.
    contact_lease_holder: Mapped[str | None]
    contact_lease_expires_at: Mapped[datetime | None]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)

    @property
    def telegram_bot_linked(self) -> bool:
        return self.telegram_chat_id is not None

    @property
    def has_paid_plan(self) -> bool:
        is_expired = self.plan_expires_at is not None and self.plan_expires_at <= get_current_time()
        return self.plan == "paid" and not is_expired

    def is_restored_after(self, instant: datetime) -> bool:
        """Return whether a restore may have lost what happened at `instant`."""
        return self.restored_at is not None and instant < self.restored_at


Index(
    "ix_users_unplanned", User.id, postgresql_where=User.revision > User.reminders_planned_revision
)


class DeletedAccount(Base):
    """The id of a user who deleted their account, as opposed to one that a restore lost."""

    __tablename__ = "deleted_accounts"

    id: Mapped[UUID] = mapped_column(primary_key=True)


class Profile(SyncedModel):
    __tablename__ = "profiles"

    business_name: Mapped[str]
    business_address: Mapped[str]
    time_zone: Mapped[str]
    region: Mapped[str]
    locale: Mapped[str]
    base_currency: Mapped[str]


class SignInCode(Base):
    __tablename__ = "sign_in_codes"

    email: Mapped[str] = mapped_column(primary_key=True)
    purpose: Mapped[str] = mapped_column(primary_key=True)
    code_hash: Mapped[str]
    expires_at: Mapped[datetime]
    attempt_count: Mapped[int]


class DeviceSession(Base):
    """One signed-in device. Deleting the row revokes its access and refresh tokens."""

    __tablename__ = "device_sessions"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UserId] = mapped_column(index=True)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
    last_active_at: Mapped[datetime] = mapped_column(default=get_current_time)
    expires_at: Mapped[datetime] = mapped_column(index=True)
    device_name: Mapped[str | None]
