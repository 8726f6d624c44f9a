"""Compares a spreadsheet's charges with the period's bills, and publishes the difference."""

from collections.abc import Iterable
from dataclasses import dataclass, field
from typing import NamedTuple
from uuid import UUID

from flask_babel import gettext as _
from sqlalchemy import select

from sadyba.core.access import Actor
from sadyba.core.concurrency import iterate_cooperatively
from sadyba.core.db.database import db
from sadyba.core.db.queries import fetch_rows
from sadyba.core.text.formatting import format_money
from sadyba.features.bill_imports.headings import BILL_FORMAT
from sadyba.features.bill_imports.layout import (
    BillTable,
    build_layout,
    check_layout,
)
from sadyba.features.bill_imports.rows import Charge, ChargeKey, ChargeReader, build_charge_key
from sadyba.features.bill_imports.schemas import (
    BillCorrection,
    BillImportForm,
    BillImportResponse,
)
from sadyba.features.ledger.announcements import (
    BILLS_PATH,
    build_new_bill_contents,
    get_charge_name,
)
from sadyba.features.ledger.charges import NewCharge, correct_charges, create_charges
from sadyba.features.ledger.locks import lock_ledger
from sadyba.features.ledger.models import Bill
from sadyba.features.ledger.status import BillStatus, select_bill_status
from sadyba.features.notifications.models import NotificationCategory
from sadyba.features.notifications.operations import NotificationContent, notify_houses
from sadyba.features.towns.models import House
from sadyba.spreadsheets.previews import accept_import, build_preview_fields, read_form_table
from sadyba.spreadsheets.problems import (
    MAX_LISTED_PROBLEMS,
    ImportProblem,
    build_error,
    build_notice,
    check_duplicate_columns,
)


class ExistingBill(NamedTuple):
    id: UUID
    amount: int
    status: BillStatus


@dataclass
class ImportPlan:
    new_charges: list[Charge] = field(default_factory=list)
    corrections: list[tuple[Charge, ExistingBill]] = field(default_factory=list)
    unchanged_count: int = 0
    notices: list[ImportProblem] = field(default_factory=list)


def read_charges(town_id: UUID, table: BillTable) -> tuple[list[Charge], list[ImportProblem]]:
    layout = build_layout(table)
    problems = check_layout(table, layout)
    if problems or check_duplicate_columns(table):
        return [], problems
    reader = ChargeReader(
        layout, db.session.scalars(select(House).where(House.town_id == town_id)).all()
    )
    for row in iterate_cooperatively(table.rows):
        reader.read_row(row)
    charges = list(reader.charges.values())
    problems += reader.problems
    if not problems and not any(charge.amount for charge in charges):
        message, hint = _("The table has no charges"), _("Check that this is the right file")
        problems.append(build_error(table.header_row_number, "no_charges", message, hint))
    return charges, problems


def load_existing_bills(actor: Actor, period: str) -> dict[ChargeKey, ExistingBill]:
    statement = (
        select(Bill.id, Bill.house_id, Bill.utility, Bill.label, Bill.amount)
        .add_columns(select_bill_status(actor.today).label("status"))
        .where(Bill.town_id == actor.town_id, Bill.period == period)
        # A later row replaces an earlier one of the same key, so a live bill hides void ones.
        .order_by(Bill.voided_at.nulls_last())
    )
    return {
        build_charge_key(row["house_id"], row["utility"], row["label"]): ExistingBill(
            row["id"], row["amount"], BillStatus(row["status"])
        )
        for row in fetch_rows(statement)
    }


def build_bill_notice(charge: Charge, bill: ExistingBill, code: str, hint: str) -> ImportProblem:
    message = _(
        "House %(number)s has a bill for “%(name)s” of %(amount)s",
        number=charge.house.address,
        name=get_charge_name(charge.utility, charge.label),
        amount=format_money(bill.amount),
    )
    return build_notice(charge.row, code, message, hint)


def plan_import(charges: Iterable[Charge], bills: dict[ChargeKey, ExistingBill]) -> ImportPlan:
    plan = ImportPlan()
    for charge in iterate_cooperatively(charges):
        bill = bills.get(charge.key)
        if bill is None or (bill.status is BillStatus.VOID and bill.amount != charge.amount):
            if charge.amount:
                plan.new_charges.append(charge)
        elif bill.status is BillStatus.VOID:
            hint = _("It was cancelled, so it isn't added again")
            plan.notices.append(build_bill_notice(charge, bill, "bill_void", hint))
        elif bill.amount == charge.amount:
            plan.unchanged_count += 1
        elif bill.status in (BillStatus.PAID, BillStatus.PENDING):
            hint = _(
                "It is paid or being paid, so it isn't changed to %(amount)s",
                amount=format_money(charge.amount),
            )
            plan.notices.append(build_bill_notice(charge, bill, "bill_locked", hint))
        elif charge.amount:
            plan.corrections.append((charge, bill))
        else:
            hint = _("The file charges nothing. Cancel the bill if it is wrong")
            plan.notices.append(build_bill_notice(charge, bill, "charge_removed", hint))
    return plan


def announce_import(town_id: UUID, plan: ImportPlan, charges: list[NewCharge]) -> None:
    corrected_houses = {charge.house for charge, _bill in plan.corrections}
    correction_content = NotificationContent(
        NotificationCategory.BILLS,
        BILLS_PATH,
        lambda: _("Bill corrected"),
        lambda: _("The management has changed an amount. Check it before you pay."),
    )
    contents = {house.id: correction_content for house in corrected_houses}
    notify_houses(town_id, contents | build_new_bill_contents(charge.id for charge in charges))


def publish_plan(actor: Actor, plan: ImportPlan, form: BillImportForm) -> None:
    charges = [
        NewCharge(
            house=charge.house,
            utility=charge.utility,
            label=charge.label,
            period=form.period,
            amount=charge.amount,
            due_date=form.due_date,
        )
        for charge in plan.new_charges
    ]
    create_charges(actor, charges)
    correct_charges(
        actor, {bill.id: {"amount": charge.amount} for charge, bill in plan.corrections}
    )
    announce_import(actor.town_id, plan, charges)


def describe_correction(charge: Charge, bill: ExistingBill) -> BillCorrection:
    return BillCorrection(
        row=charge.row,
        house_number=charge.house.address,
        utility=charge.utility,
        label=charge.label,
        previous_amount=bill.amount,
        amount=charge.amount,
    )


def import_bills(actor: Actor, form: BillImportForm) -> BillImportResponse:
    table = read_form_table(actor, form, BILL_FORMAT)
    if not form.dry_run:
        lock_ledger(actor.town_id)
    charges, problems = read_charges(actor.town_id, table)
    plan = plan_import(charges, load_existing_bills(actor, form.period))
    if not form.dry_run:
        accept_import(actor, table, problems)
        publish_plan(actor, plan, form)
    return BillImportResponse(
        **build_preview_fields(form, table, problems + plan.notices),
        total_amount=sum(charge.amount for charge in charges),
        new_bill_count=len(plan.new_charges),
        new_amount=sum(charge.amount for charge in plan.new_charges),
        house_count=len({charge.house.id for charge in plan.new_charges}),
        unchanged_count=plan.unchanged_count,
        correction_count=len(plan.corrections),
        corrections=[describe_correction(*pair) for pair in plan.corrections[:MAX_LISTED_PROBLEMS]],
    )
