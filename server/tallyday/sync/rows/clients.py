from pydantic import Field, StrictBool

from tallyday.field_types import LongText, Name, Phone, ShortText
from tallyday.sync.rows.base import SyncedRow


class ClientRow(SyncedRow):
    name: Name
    phones: list[Phone] = Field(default=[], max_length=20)
    email: ShortText | None = None
    telegram_username: ShortText | None = None
    telegram_chat_id: str | None = None
    birthday: str | None = Field(
        default=None,
        pattern=r"^([0-9]{4}|-)-(0[1-9]|1[0-2])-(0[1-9]|[12][0-9]|3[01])$",
        description="YYYY-MM-DD, or --MM-DD when the year is unknown",
    )
    reminders_enabled: StrictBool = True
    note: LongText = ""
    contact_ref: ShortText | None = None
    archived: StrictBool = False
