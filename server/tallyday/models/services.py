from sqlalchemy.orm import Mapped

from tallyday.models.base import SyncedModel


class Service(SyncedModel):
    __tablename__ = "services"

    name: Mapped[str]
    price_minor: Mapped[int]
    currency: Mapped[str]
    duration_min: Mapped[int]
    color: Mapped[str]
    archived: Mapped[bool]
