import re
from datetime import date
from typing import Annotated, Any, Self
from uuid import UUID

from pydantic import BaseModel, BeforeValidator, EmailStr, Field, model_validator

from tallyday.field_types import Instant, Name
from tallyday.sync.rows.booking import OpenStatus

MAX_RANGE_DAYS = 62
MAX_NOTE_LENGTH = 1000
SLUG_PATTERN = r"^[a-z0-9][a-z0-9-]{1,38}[a-z0-9]$"
# Controls other than tab and line feed, and the overrides that reverse the text after them.
CONTROL_CHARACTERS = re.compile(r"[\x00-\x08\x0b-\x1f\x7f-\x9f\u202a-\u202e\u2066-\u2069]")


def clean_text(value: Any) -> Any:
    return CONTROL_CHARACTERS.sub("", value).strip() if isinstance(value, str) else value


def clean_line(value: Any) -> Any:
    return " ".join(clean_text(value).split()) if isinstance(value, str) else value


def clean_optional_line(value: Any) -> Any:
    line = clean_line(value)
    return None if line == "" else line


ServiceIds = Annotated[list[UUID], Field(min_length=1, max_length=50)]


class DateRange(BaseModel):
    start_date: date
    end_date: date = Field(description="Inclusive")

    @model_validator(mode="after")
    def validate_length(self) -> Self:
        if not 0 <= (self.end_date - self.start_date).days < MAX_RANGE_DAYS:
            raise ValueError(f"start_date to end_date must span 1 to {MAX_RANGE_DAYS} days")
        return self


class SlotsQuery(DateRange):
    service_id: ServiceIds


class SlotsResponse(BaseModel):
    time_zone: str
    slots: list[str] = Field(description="Start instants, in order")


class BookingSubmission(BaseModel):
    request_id: UUID = Field(description="A repeated value returns the first result")
    service_ids: ServiceIds
    start_at: Instant
    name: Annotated[Name, BeforeValidator(clean_line)]
    phone: Annotated[str, Field(max_length=50), BeforeValidator(clean_line)]
    email: Annotated[EmailStr | None, BeforeValidator(clean_optional_line)] = None
    note: Annotated[str | None, Field(max_length=MAX_NOTE_LENGTH), BeforeValidator(clean_text)] = (
        None
    )


class RescheduleRequest(BaseModel):
    start_at: Instant


class BookingResponse(BaseModel):
    status: OpenStatus
    self_service_url: str


class SelfServiceLinkResponse(BaseModel):
    url: str


class SlugRequest(BaseModel):
    slug: str = Field(pattern=SLUG_PATTERN)
