from pydantic import BaseModel, Field

from tallyday.field_types import Instant, Name


class PushRegistrationRequest(BaseModel):
    token: Name = Field(description="Identifies the app's installation")


class PushRegistrationResponse(BaseModel):
    registered_at: Instant = Field(description="Older notifications raise no alert on the device")
