from typing import Literal, Self
from uuid import UUID

from pydantic import Field, StrictBool, model_validator

from tallyday.field_types import (
    AmountMinor,
    CurrencyCode,
    LongText,
    Name,
    PlainDate,
    Rate,
    SignedAmountMinor,
)
from tallyday.sync.rows.base import StoredSchema, SyncedRow


class AccountRow(SyncedRow):
    name: Name
    currency: CurrencyCode
    opening_balance_minor: SignedAmountMinor = 0
    archived: StrictBool = False


class TreeNodeRow(SyncedRow):
    parent_id: UUID | None = None
    name: Name
    sort_order: int = Field(default=0, strict=True, ge=0, le=1_000_000)
    archived: StrictBool = False


class CategoryRow(TreeNodeRow):
    kind: Literal["income", "expense"]
    default_for: Literal["services", "product_sales", "purchases", "tips"] | None = Field(
        default=None, description="The postings that use this category, whatever its name"
    )


class TypedRateRow(SyncedRow):
    currency: CurrencyCode
    date: PlainDate
    usd_rate: Rate


class TransactionSplit(StoredSchema):
    category_id: UUID | None = None
    project_id: UUID | None = None
    place_id: UUID | None = None
    amount_minor: SignedAmountMinor


class TransactionRow(SyncedRow):
    type: Literal["income", "expense", "transfer", "settlement"]
    scope: Literal["business", "personal"] = "business"
    date: PlainDate
    currency: CurrencyCode
    amount_minor: SignedAmountMinor
    usd_rate: Rate | None = None
    account_id: UUID
    account_amount_minor: SignedAmountMinor
    to_account_id: UUID | None = None
    to_amount_minor: AmountMinor | None = None
    client_id: UUID | None = None
    document_id: UUID | None = None
    appointment_id: UUID | None = None
    splits: list[TransactionSplit] = Field(default=[], max_length=100)
    note: LongText = ""

    @model_validator(mode="after")
    def validate_amounts(self) -> Self:
        if self.type == "transfer":
            if self.to_account_id in (None, self.account_id) or self.to_amount_minor is None:
                raise ValueError("a transfer requires to_amount_minor and another to_account_id")
        elif sum(split.amount_minor for split in self.splits) != self.amount_minor:
            raise ValueError("splits must sum to amount_minor")
        return self
