from uuid import UUID

from sadyba.core.schemas import CreateSchema, OptionalName, Schema, Upload


class FileUpload(CreateSchema):
    file: Upload
    # Overrides the part's filename, which React Native percent-encodes.
    name: OptionalName = None


class FileResponse(Schema):
    id: UUID
    name: str
    url: str
    mime: str
    size: int
    width: int | None
    height: int | None
