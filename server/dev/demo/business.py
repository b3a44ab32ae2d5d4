from dataclasses import dataclass
from datetime import datetime
from random import Random

from sqlalchemy import select

from tallyday.extensions import db
from tallyday.sync.synced_table import Row
from tallyday.sync.writer import Model, UserWriter


@dataclass(frozen=True)
class DemoBusiness:
    """The state that each step of the demo data generator receives."""

    writer: UserWriter
    # The present, in the business's time zone.
    now: datetime
    random: Random

    def list_rows(self, model: Model) -> list[Row]:
        """Return the rows that earlier steps stored, in the order that they were written."""
        statement = (
            select(model.__table__)
            .where(model.user_id == self.writer.user.id)
            .order_by(model.revision)
        )
        return [dict(row) for row in db.session.execute(statement).mappings()]

    def index_rows_by_name(self, model: Model) -> dict[str, Row]:
        return {row["name"]: row for row in self.list_rows(model)}
