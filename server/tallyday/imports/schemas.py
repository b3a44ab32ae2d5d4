from typing import Literal

from apiflask.fields import UploadFile
from pydantic import BaseModel

Encoding = Literal["utf_8", "utf_16", "cp1252", "cp1251"]
SkipReason = Literal["missing_name", "name_too_long", "note_too_long", "heading"]


class ClientImportRequest(BaseModel):
    file: UploadFile
    encoding: Encoding | None = None


class ImportedClient(BaseModel):
    name: str
    phones: list[str]
    email: str | None
    telegram_username: str | None
    birthday: str | None
    note: str


class SkippedRow(BaseModel):
    row_number: int
    reason: SkipReason
    text: str


class ClientImportResponse(BaseModel):
    clients: list[ImportedClient]
    skipped_rows: list[SkippedRow]
    # The headers of columns that hold values but match no client field.
    ignored_columns: list[str]
    # None for an XLSX file.
    encoding: Encoding | None
