from datetime import date, datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from sadyba.core.db.pagination import Page
from sadyba.core.schemas import Schema


class DebtorResponse(Schema):
    house_id: UUID
    household_id: UUID
    house_number: str
    is_closed: Annotated[bool, Field(description="The account of an earlier owner.")]
    name: Annotated[str | None, Field(description="The owner, or else the register's contact.")]
    phone: str | None
    has_members: Annotated[bool, Field(description="Someone would receive a reminder.")]
    debt: Annotated[int, Field(description="What is past due, pending bills included.")]
    overdue_amount: Annotated[int, Field(description="The same as `debt`.")]
    overdue_count: int
    oldest_due_date: date
    reminded_at: datetime | None


class DebtorListResponse(Page[DebtorResponse]):
    total_debt: int
    debtor_count: int
    statement_imported_at: Annotated[
        datetime | None, Field(description="Transfers made since then are not counted yet.")
    ]


class DebtReminderCreate(Schema):
    house_id: Annotated[UUID | None, Field(description="By default, every debtor.")] = None


class DebtReminderResponse(Schema):
    reminded_count: Annotated[int, Field(description="Houses reminded today, earlier or now.")]
    unreachable_count: Annotated[int, Field(description="Debtors who do not use the app.")]
