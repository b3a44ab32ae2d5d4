"""The free plan's monthly limit on appointments, sales and purchases."""

from datetime import datetime, timedelta
from functools import cached_property
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import func, select, union_all

from tallyday.accounts.queries import load_profile
from tallyday.extensions import db
from tallyday.models.appointments import Appointment
from tallyday.models.base import SyncedModel
from tallyday.models.stock import Document
from tallyday.models.users import User
from tallyday.sync.synced_table import Row

FREE_DOCUMENT_LIMIT = 20
LIMITED_DOCUMENT_KINDS = ("sale", "purchase")


def is_limited_document(model: type[SyncedModel], row: Row) -> bool:
    return model is Appointment or (model is Document and row["kind"] in LIMITED_DOCUMENT_KINDS)


def count_documents(user_id: UUID, month_start: datetime) -> int:
    month_end = (month_start + timedelta(days=31)).replace(day=1)
    appointments, documents = (
        select(model.id).where(
            model.user_id == user_id, model.created_at >= month_start, model.created_at < month_end
        )
        for model in (Appointment, Document)
    )
    rows = union_all(appointments, documents.where(Document.kind.in_(LIMITED_DOCUMENT_KINDS)))
    return db.session.execute(select(func.count()).select_from(rows.subquery())).scalar_one()


class DocumentQuota:
    """Tracks the room left in each month during one transaction."""

    def __init__(self, user: User) -> None:
        self.user = user
        self.counts_by_month: dict[datetime, int] = {}

    @cached_property
    def time_zone(self) -> ZoneInfo:
        return ZoneInfo(load_profile(self.user.id).time_zone)

    def is_exempt(self, created_at: datetime) -> bool:
        """A document from before a restore may have been accepted under a plan that was lost."""
        return self.user.has_paid_plan or self.user.is_restored_after(created_at)

    def reserve_document(self, created_at: datetime) -> bool:
        """Count one more document in the month of `created_at`, unless that month is full."""
        if self.is_exempt(created_at):
            return True
        local_time = created_at.astimezone(self.time_zone)
        month_start = datetime(local_time.year, local_time.month, 1, tzinfo=self.time_zone)
        if month_start not in self.counts_by_month:
            self.counts_by_month[month_start] = count_documents(self.user.id, month_start)
        if self.counts_by_month[month_start] >= FREE_DOCUMENT_LIMIT:
            return False
        self.counts_by_month[month_start] += 1
        return True
