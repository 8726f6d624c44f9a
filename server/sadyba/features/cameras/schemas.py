from datetime import datetime
from typing import Annotated
from uuid import UUID

from flask_babel import gettext as _
from pydantic import Field, StringConstraints

from sadyba.core.schemas import MAX_NAME_LENGTH, CreateSchema, Name, Schema, explain_pattern
from sadyba.features.cameras.models import CameraZone

# No path segment starts with a dot, so a name cannot leave the gateway's base URL.
STREAM_NAME_PATTERN = r"^[A-Za-z0-9_-][A-Za-z0-9_.-]*(/[A-Za-z0-9_-][A-Za-z0-9_.-]*)*$"

StreamName = Annotated[
    str,
    StringConstraints(
        strip_whitespace=True, min_length=1, max_length=MAX_NAME_LENGTH, pattern=STREAM_NAME_PATTERN
    ),
    explain_pattern(lambda: _("Use only Latin letters, digits and - _ . /, such as gate/main.")),
]


class CameraCreate(CreateSchema):
    zone: CameraZone
    name: Name
    stream_name: StreamName


class CameraUpdate(Schema):
    zone: CameraZone | None = None
    name: Name | None = None
    stream_name: StreamName | None = None


class CameraRow(Schema):
    id: UUID
    zone: CameraZone
    name: str
    stream_name: str


class CameraResponse(Schema):
    id: UUID
    zone: CameraZone
    name: str
    stream_name: str | None = Field(description="For managers only.")
    stream_ref: str = Field(description="An HLS URL that needs no header.")
    stream_ref_expires_at: datetime
    snapshot_url: str = Field(description="A JPEG that needs the bearer header.")


class CameraAvailabilityResponse(Schema):
    camera_count: int
    online_count: int
    zones: list[CameraZone]
