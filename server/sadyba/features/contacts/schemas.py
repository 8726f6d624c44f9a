from typing import Annotated
from uuid import UUID

from sadyba.core.db.ordering import OrderedIds
from sadyba.core.schemas import MAX_NAME_LENGTH, CreateSchema, Name, Phone, Schema, limit_text

ContactNote = Annotated[str, limit_text(MAX_NAME_LENGTH, min_length=0)]


class ContactCreate(CreateSchema):
    name: Name
    phone: Phone
    note: ContactNote = ""


class ContactUpdate(Schema):
    name: Name | None = None
    phone: Phone | None = None
    note: ContactNote | None = None


class ContactOrderUpdate(Schema):
    ids: OrderedIds


class TownContactResponse(Schema):
    id: UUID
    name: str
    phone: str
    note: str
