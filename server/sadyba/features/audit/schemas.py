from datetime import datetime
from typing import Any
from uuid import UUID

from sadyba.core.db.pagination import PageQuery
from sadyba.core.schemas import Schema


class AuditEntryListQuery(PageQuery):
    house_id: UUID | None = None
    record_id: UUID | None = None


class AuditEntryResponse(Schema):
    id: UUID
    actor_id: UUID | None
    actor_name: str | None
    action: str
    record_id: UUID | None
    house_id: UUID | None
    member_id: UUID | None
    text: str
    before: dict[str, Any]
    after: dict[str, Any]
    created_at: datetime
