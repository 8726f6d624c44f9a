from datetime import date
from uuid import UUID

from pydantic import Field

from sadyba.core.schemas import CreateSchema, Day, Name, Schema
from sadyba.features.files.schemas import FileResponse
from sadyba.features.town_documents.models import DocumentGroup


class DocumentVersionCreate(CreateSchema):
    file_id: UUID
    dated_on: Day


class DocumentCreate(DocumentVersionCreate):
    title: Name
    group: DocumentGroup
    house_id: UUID | None = Field(None, description="Null for the whole town. It cannot change.")


class DocumentUpdate(Schema):
    title: Name | None = None
    group: DocumentGroup | None = None
    dated_on: Day | None = Field(None, description="Corrects the date of the current version.")


class DocumentVersionResponse(Schema):
    id: UUID
    dated_on: date
    file: FileResponse


class DocumentResponse(Schema):
    id: UUID
    title: str
    group: DocumentGroup
    house_id: UUID | None
    house_number: str | None
    is_for_former_household: bool = Field(description="The house has been sold since.")
    current_version: DocumentVersionResponse
    replaced_versions: list[DocumentVersionResponse] = Field(description="Newest first.")
