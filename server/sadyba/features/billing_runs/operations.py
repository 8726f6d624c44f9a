"""Previews and publishes a month's bills from tariffs and readings."""

from uuid import UUID

from flask_babel import gettext as _

from sadyba.core.access import Actor
from sadyba.core.db.bulk import insert_rows, match_ids
from sadyba.core.errors import InvalidInputError
from sadyba.features.bill_batches.billed_month import load_billed_month
from sadyba.features.bill_batches.models import BatchSource
from sadyba.features.bill_batches.plans import build_plan_fields
from sadyba.features.bill_batches.publishing import publish_batch
from sadyba.features.bill_batches.sales import list_buyer_charges
from sadyba.features.billing_runs.planning import ChargedUsage, RunPlanner
from sadyba.features.billing_runs.problems import report_buyer_charge
from sadyba.features.billing_runs.schemas import (
    BillingRunCreate,
    BillingRunProblem,
    BillingRunResponse,
)
from sadyba.features.ledger.locks import lock_ledger
from sadyba.features.meters.billing import release_readings
from sadyba.features.meters.models import BilledReading
from sadyba.spreadsheets.problems import MAX_LISTED_PROBLEMS, ProblemSeverity

# A town can have hundreds of these, so they come after the other notices.
LAST_NOTICE_CODE = "meter_missing"


def mark_readings_billed(batch_id: UUID, charged_usages: list[ChargedUsage]) -> None:
    rows = [
        {
            "reading_id": usage.reading_id,
            "bill_id": bill_id,
            "batch_id": batch_id,
            "rate": rates.day,
            "night_rate": rates.night,
        }
        for bill_id, rates, usages in charged_usages
        for usage in usages
    ]
    # With `overwrite`, some of them are still on a cancelled bill.
    reading_ids = (usage.reading_id for item in charged_usages for usage in item.usages)
    release_readings(match_ids(BilledReading.reading_id, reading_ids))
    insert_rows(BilledReading, rows)


def require_no_errors(errors: list[BillingRunProblem]) -> None:
    if errors:
        message = _("Nothing was billed. %(problem)s.", problem=errors[0].message)
        fields = {
            f"houses.{error.house_id}" if error.house_id else "period": error.message
            for error in errors[:MAX_LISTED_PROBLEMS]
        }
        raise InvalidInputError("run_has_errors", message, fields)


def run_billing(actor: Actor, fields: BillingRunCreate) -> BillingRunResponse:
    if not fields.dry_run:
        lock_ledger(actor.town_id)
    month = load_billed_month(actor.town_id, fields.period)
    planner = RunPlanner(actor.town_id, fields, month)
    planner.plan_month()
    errors = [item for item in planner.problems if item.severity is ProblemSeverity.ERROR]
    notices = list(map(report_buyer_charge, list_buyer_charges(actor, fields.period, planner.plan)))
    notices += [item for item in planner.problems if item.severity is ProblemSeverity.NOTICE]
    notices.sort(key=lambda notice: notice.code == LAST_NOTICE_CODE)
    batch_id = None
    if not fields.dry_run:
        require_no_errors(errors)
        if batch_id := publish_batch(actor, BatchSource.RUN, fields, planner.plan):
            mark_readings_billed(batch_id, planner.charged_usages)
    return BillingRunResponse(
        **build_plan_fields(actor.town_id, fields.period, month, planner.plan),
        batch_id=batch_id,
        is_published=not fields.dry_run,
        error_count=len(errors),
        notice_count=len(notices),
        problems=(errors + notices)[:MAX_LISTED_PROBLEMS],
    )
