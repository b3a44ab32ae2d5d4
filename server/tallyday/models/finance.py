import datetime
from uuid import UUID

from sqlalchemy import Index
from sqlalchemy.orm import Mapped

from tallyday.models.base import JsonList, SyncedModel


class Account(SyncedModel):
    __tablename__ = "accounts"

    name: Mapped[str]
    currency: Mapped[str]
    opening_balance_minor: Mapped[int]
    archived: Mapped[bool]


class TreeNode(SyncedModel):
    __abstract__ = True

    parent_id: Mapped[UUID | None]
    name: Mapped[str]
    sort_order: Mapped[int]
    archived: Mapped[bool]


class Category(TreeNode):
    __tablename__ = "categories"

    kind: Mapped[str]
    default_for: Mapped[str | None]


class Project(TreeNode):
    __tablename__ = "projects"


class Place(TreeNode):
    __tablename__ = "places"


class TypedRate(SyncedModel):
    """An exchange rate that the owner typed, in units of `currency` per USD."""

    __tablename__ = "typed_rates"

    currency: Mapped[str]
    date: Mapped[datetime.date]
    usd_rate: Mapped[str]


class Transaction(SyncedModel):
    __tablename__ = "transactions"

    type: Mapped[str]
    scope: Mapped[str]
    date: Mapped[datetime.date]
    currency: Mapped[str]
    amount_minor: Mapped[int]
    usd_rate: Mapped[str | None]
    account_id: Mapped[UUID]
    account_amount_minor: Mapped[int]
    to_account_id: Mapped[UUID | None]
    to_amount_minor: Mapped[int | None]
    client_id: Mapped[UUID | None]
    document_id: Mapped[UUID | None]
    appointment_id: Mapped[UUID | None]
    splits: Mapped[JsonList]
    note: Mapped[str]


Index(None, Transaction.user_id, Transaction.client_id)
