"""Previews a spreadsheet of charges, and publishes what differs from the month's bills."""

from uuid import UUID

from flask_babel import gettext as _
from sqlalchemy import select

from sadyba.core.access import Actor
from sadyba.core.concurrency import iterate_cooperatively
from sadyba.core.db.database import db
from sadyba.features.bill_batches.billed_month import load_billed_month
from sadyba.features.bill_batches.models import BatchSource
from sadyba.features.bill_batches.plans import build_plan_fields
from sadyba.features.bill_batches.publishing import publish_batch
from sadyba.features.bill_batches.sales import describe_buyer_charge, list_buyer_charges
from sadyba.features.bill_imports.headings import ServiceNames
from sadyba.features.bill_imports.layout import BillTable, build_layout, check_layout
from sadyba.features.bill_imports.planning import ImportPlanner
from sadyba.features.bill_imports.rows import ChargeReader
from sadyba.features.bill_imports.schemas import BillImportForm, BillImportResponse
from sadyba.features.ledger.locks import lock_ledger
from sadyba.features.tariffs.models import Tariff
from sadyba.features.towns.house_columns import HouseColumns
from sadyba.spreadsheets.dates import check_period
from sadyba.spreadsheets.previews import (
    accept_import,
    build_preview_fields,
    read_form_table,
)
from sadyba.spreadsheets.problems import build_error, build_notice, check_duplicate_columns
from sadyba.spreadsheets.sheet_files import get_file_name


def load_service_names(town_id: UUID) -> ServiceNames:
    statement = select(Tariff.label).where(Tariff.town_id == town_id).order_by(Tariff.valid_from)
    return ServiceNames(filter(None, db.session.scalars(statement)))


def read_charges(town_id: UUID, table: BillTable, names: ServiceNames) -> ChargeReader:
    layout = build_layout(table)
    reader = ChargeReader(layout, HouseColumns(town_id, table), names)
    reader.problems += check_layout(table, layout)
    if reader.problems or check_duplicate_columns(table):
        return reader
    for row in iterate_cooperatively(table.rows):
        reader.read_row(row)
    has_amounts = reader.credits or any(charge.amount for charge in reader.charges.values())
    if not reader.problems and not has_amounts:
        message, hint = _("The table has no charges"), _("Check that this is the right file")
        reader.problems.append(build_error(table.header_row_number, "no_charges", message, hint))
    return reader


def import_bills(actor: Actor, form: BillImportForm) -> BillImportResponse:
    names = load_service_names(actor.town_id)
    table = read_form_table(actor, form, names.build_format())
    if not form.dry_run:
        lock_ledger(actor.town_id)
    reader = read_charges(actor.town_id, table, names)
    month = load_billed_month(actor.town_id, form.period)
    planner = ImportPlanner(month, form.overwrite)
    planner.plan_charges(reader.charges, reader.credits)
    file_name = get_file_name(form.file)
    problems = check_period(table, file_name, form.period) + reader.problems + planner.notices
    problems += [
        build_notice(charge.row, "house_sold", *describe_buyer_charge(charge))
        for charge in list_buyer_charges(actor, form.period, planner.plan)
    ]
    batch_id = None
    if not form.dry_run:
        accept_import(actor, table, problems)
        batch_id = publish_batch(actor, BatchSource.IMPORT, form, planner.plan, file_name)
    return BillImportResponse(
        **build_preview_fields(form, table, problems),
        **build_plan_fields(actor.town_id, form.period, month, planner.plan),
        batch_id=batch_id,
    )
