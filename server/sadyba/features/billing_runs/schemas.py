from typing import Annotated
from uuid import UUID

from pydantic import Field

from sadyba.core.schemas import Schema
from sadyba.features.bill_batches.schemas import BillBatchFields, BillBatchPreview
from sadyba.spreadsheets.problems import ProblemSeverity


class BillingRunCreate(BillBatchFields):
    dry_run: Annotated[bool, Field(description="Return the preview and publish nothing.")] = False


class BillingRunProblem(Schema):
    severity: ProblemSeverity
    code: str
    message: str
    hint: str
    house_id: UUID | None = None
    house_number: str | None = None
    meter_id: UUID | None = None


class BillingRunResponse(BillBatchPreview):
    is_published: bool
    error_count: int
    notice_count: int
    problems: Annotated[
        list[BillingRunProblem], Field(description="The first 200: errors, then notices.")
    ]
