from sqlalchemy.orm import Mapped

from tallyday.models.base import JsonList, SyncedModel


class Service(SyncedModel):
    __tablename__ = "services"

    name: Mapped[str]
    price_minor: Mapped[int]
    currency: Mapped[str]
    duration_min: Mapped[int]
    color: Mapped[str]
    materials: Mapped[JsonList]
    archived: Mapped[bool]
