from uuid import UUID

from pydantic import BaseModel, ConfigDict

from tallyday.field_types import Instant


class StoredSchema(BaseModel):
    """A stored value. Its defaults apply on input, so every field is present on output."""

    model_config = ConfigDict(json_schema_serialization_defaults_required=True)


class SyncedRow(StoredSchema):
    id: UUID
    created_at: Instant
    updated_at: Instant
