from typing import Annotated, Literal
from uuid import UUID

from pydantic import AfterValidator, Field, StrictBool

from tallyday.field_types import WITHOUT_NUL_PATTERN, Instant, LongText, Name, ShortText
from tallyday.messaging.templates import validate_template
from tallyday.sync.rows.base import StoredSchema, SyncedRow

Channel = Literal["sms", "telegram", "whatsapp", "viber", "email"]
LeadTimeMinutes = Annotated[int, Field(strict=True, ge=30, le=7 * 24 * 60)]
TemplateText = Annotated[
    str,
    Field(min_length=1, max_length=500, pattern=WITHOUT_NUL_PATTERN),
    AfterValidator(validate_template),
]

# It omits {service}, since a phone may be shared.
DEFAULT_REMINDER_TEMPLATE = "Hi {client}, a reminder of your appointment on {date} at {time}."


class MessageRow(SyncedRow):
    """The defaults of the server-owned columns describe a hand-sent message."""

    client_id: UUID
    appointment_id: UUID | None = None
    channel: Channel
    body: LongText
    auto: bool = False
    status: Literal["queued", "sent", "delivered", "failed", "opened_external"] = "opened_external"
    error: ShortText | None = None
    kind: Literal["reminder", "booking_update"] | None = None
    appointment_start_at: Instant | None = Field(
        default=None, description="The start that an automatic message announces"
    )


class MessageTemplate(StoredSchema):
    name: Name
    text: TemplateText


DEFAULT_MESSAGE_TEMPLATES = [
    MessageTemplate(
        name="Booked", text="Hi {client}, you're booked for {service} on {date} at {time}."
    ),
    MessageTemplate(
        name="Running late", text="Hi {client}, I'm running about 10 minutes late. Sorry!"
    ),
    MessageTemplate(name="Thank you", text="Thank you for coming, {client}! See you next time."),
    MessageTemplate(
        name="Time to rebook", text="Hi {client}, it's been a while. Shall I book your next visit?"
    ),
]


class ReminderSettingsRow(SyncedRow):
    lead_times_min: list[LeadTimeMinutes] = Field(default=[1440], min_length=1, max_length=2)
    reminder_template: TemplateText = DEFAULT_REMINDER_TEMPLATE
    sms_enabled: StrictBool = False
    telegram_enabled: StrictBool = True
    sent_alerts_enabled: StrictBool = True
    message_templates: list[MessageTemplate] = Field(
        default=DEFAULT_MESSAGE_TEMPLATES, max_length=20
    )
