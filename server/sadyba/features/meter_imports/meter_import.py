"""Registers the meters of a spreadsheet that the town does not have yet."""

from uuid import uuid4

from flask_babel import gettext as _

from sadyba.core.access import Actor
from sadyba.core.concurrency import iterate_cooperatively
from sadyba.core.db.audit import AuditChange, record_change
from sadyba.core.db.database import db
from sadyba.core.errors import InvalidFieldError
from sadyba.features.ledger.locks import lock_ledger
from sadyba.features.meter_imports.headings import METER_FORMAT
from sadyba.features.meter_imports.matching import find_meters, load_house_meters
from sadyba.features.meter_imports.rows import MeterEntry, read_entries
from sadyba.features.meter_imports.schemas import MeterImportForm, MeterImportResponse
from sadyba.features.meters.announcements import get_meter_name, publish_house_changes
from sadyba.features.meters.models import Meter
from sadyba.features.meters.operations import MAX_METERS_PER_HOUSE, build_meter
from sadyba.features.meters.schemas import MeterCreate
from sadyba.spreadsheets.previews import accept_import, build_preview_fields, read_form_table
from sadyba.spreadsheets.problems import ImportProblem, build_error, build_notice


def build_new_meter(actor: Actor, entry: MeterEntry, meter_count: int) -> Meter | ImportProblem:
    if entry.utility is None:
        message, hint = _("The utility is missing"), _("Write water, gas or electricity")
        return build_error(entry.row, "unknown_utility", message, hint)
    hint = _("Correct the row or delete it")
    if meter_count >= MAX_METERS_PER_HOUSE:
        message = _("A house can have up to %(count)s meters.", count=MAX_METERS_PER_HOUSE)
        return build_error(entry.row, "meter_limit", message.rstrip("."), hint)
    fields = MeterCreate(
        utility=entry.utility,
        name=entry.name,
        serial_number=entry.serial_number,
        has_night_zone=entry.has_night_zone,
        initial_value=entry.value,
        initial_night_value=entry.night_value,
    )
    try:
        return build_meter(actor, entry.house, fields, uuid4())
    except InvalidFieldError as error:
        return build_error(entry.row, "invalid_value", error.message.rstrip("."), hint)


def check_existing_meter(entry: MeterEntry, meter: Meter) -> list[ImportProblem]:
    if entry.value in (None, meter.initial_value):
        return []
    message = _(
        "House %(number)s already has “%(meter)s”",
        number=entry.house.address,
        meter=get_meter_name(meter),
    )
    hint = _("It keeps its values. To add readings, import them instead")
    return [build_notice(entry.row, "meter_exists", message, hint)]


def import_meters(actor: Actor, form: MeterImportForm) -> MeterImportResponse:
    table = read_form_table(actor, form, METER_FORMAT)
    if not form.dry_run:
        lock_ledger(actor.town_id)
    entries, problems = read_entries(actor.town_id, table)
    unmatched_meters = load_house_meters(actor.town_id)
    meter_counts = {house_id: len(meters) for house_id, meters in unmatched_meters.items()}
    new_meters: list[Meter] = []
    unchanged_count = 0
    for entry in iterate_cooperatively(entries):
        house_id = entry.house.id
        if matches := find_meters(entry, unmatched_meters[house_id]):
            unmatched_meters[house_id].remove(matches[0])
            problems += check_existing_meter(entry, matches[0])
            unchanged_count += 1
            continue
        meter = build_new_meter(actor, entry, meter_counts.get(house_id, 0))
        if isinstance(meter, ImportProblem):
            problems.append(meter)
        else:
            new_meters.append(meter)
            meter_counts[house_id] = meter_counts.get(house_id, 0) + 1
    if not form.dry_run:
        accept_import(actor, table, problems)
    if new_meters and not form.dry_run:
        db.session.add_all(new_meters)
        change = AuditChange(
            "meter.imported", lambda: _("Meters were imported: %(count)s", count=len(new_meters))
        )
        record_change(actor, change)
        publish_house_changes(actor.town_id, {entry.house for entry in entries})
    return MeterImportResponse(
        **build_preview_fields(form, table, problems),
        new_count=len(new_meters),
        unchanged_count=unchanged_count,
    )
