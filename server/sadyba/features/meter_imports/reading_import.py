"""Records a month's readings from a spreadsheet, by the rules of a single reading."""

from uuid import uuid4

from flask_babel import gettext as _

from sadyba.core.access import Actor
from sadyba.core.concurrency import iterate_cooperatively
from sadyba.core.db.audit import AuditChange, record_changes
from sadyba.core.db.database import db
from sadyba.core.errors import InvalidFieldError
from sadyba.core.text.formatting import format_period, format_quantity
from sadyba.core.time.clock import get_now
from sadyba.features.ledger.locks import lock_ledger
from sadyba.features.meter_imports.headings import READING_FORMAT
from sadyba.features.meter_imports.matching import find_meters, load_house_meters
from sadyba.features.meter_imports.rows import MeterEntry, build_duplicate_error, read_entries
from sadyba.features.meter_imports.schemas import ReadingImportForm, ReadingImportResponse
from sadyba.features.meters import announcements, billing, plausibility, readings
from sadyba.features.meters.history import MeterHistory, load_histories
from sadyba.features.meters.models import Meter, MeterReading
from sadyba.features.notifications.operations import notify_houses
from sadyba.spreadsheets.dates import check_period
from sadyba.spreadsheets.previews import (
    accept_import,
    build_preview_fields,
    read_form_table,
)
from sadyba.spreadsheets.problems import ImportProblem, build_error, build_notice
from sadyba.spreadsheets.sheet_files import get_file_name


def describe_meter(entry: MeterEntry, meter: Meter) -> str:
    name = announcements.get_meter_name(meter)
    return _("House %(number)s, “%(meter)s”", number=entry.house.address, meter=name)


def match_entries(
    actor: Actor, entries: list[MeterEntry], problems: list[ImportProblem]
) -> dict[Meter, MeterEntry]:
    house_meters = load_house_meters(actor.town_id)
    matches: dict[Meter, MeterEntry] = {}
    for entry in iterate_cooperatively(entries):
        if entry.value is None and entry.night_value is None:
            continue
        meters = find_meters(entry, house_meters[entry.house.id])
        if not meters:
            message = _("House %(number)s has no such meter", number=entry.house.address)
            hint = _("Add the meter or correct the row")
            problems.append(build_error(entry.row, "unknown_meter", message, hint))
        elif len(meters) > 1:
            message = _("House %(number)s has several such meters", number=entry.house.address)
            hint = _("Add a column with the serial number")
            problems.append(build_error(entry.row, "ambiguous_meter", message, hint))
        elif meters[0] in matches:
            problems.append(build_duplicate_error(entry.row, matches[meters[0]].row))
        else:
            matches[meters[0]] = entry
    return matches


class ReadingImport:
    """Changes the loaded histories in memory. Only `publish` adds the new readings."""

    def __init__(
        self, actor: Actor, form: ReadingImportForm, problems: list[ImportProblem]
    ) -> None:
        self.actor = actor
        self.form = form
        self.problems = problems
        self.new_readings: list[tuple[MeterHistory, MeterReading]] = []
        self.corrections: list[tuple[MeterHistory, MeterReading, dict[str, object]]] = []
        self.unchanged_count = 0
        self.conflict_count = 0

    def add_entry(self, history: MeterHistory, entry: MeterEntry) -> None:
        meter, period = history.meter, self.form.period
        reading = history.find_reading(period)
        if reading is None:
            reading = readings.build_reading(self.actor, meter, entry.house, period, uuid4())
            if self.apply_entry(history, reading, entry):
                self.new_readings.append((history, reading))
        elif (reading.value, reading.night_value) == (entry.value, entry.night_value):
            self.unchanged_count += 1
        else:
            self.conflict_count += 1
            before = announcements.get_audited_values(reading)
            if not self.form.overwrite:
                hint = _(
                    "Its reading %(value)s stays unless you choose the file's",
                    value=format_quantity(reading.value),
                )
                message = describe_meter(entry, meter)
                self.problems.append(build_notice(entry.row, "reading_exists", message, hint))
            elif self.apply_entry(history, reading, entry):
                self.corrections.append((history, reading, before))

    def apply_entry(self, history: MeterHistory, reading: MeterReading, entry: MeterEntry) -> bool:
        """Return False after reporting an error."""
        message = describe_meter(entry, history.meter)
        if entry.value is None or (history.meter.has_night_zone and entry.night_value is None):
            hint = _("It needs a value for each of its zones")
            self.problems.append(build_error(entry.row, "zone_missing", message, hint))
            return False
        reading.value, reading.night_value = entry.value, entry.night_value
        try:
            plausibility.check_zones(history.meter, reading)
            plausibility.check_replacement(reading)
            history.put_reading(reading)
        except InvalidFieldError as error:
            self.problems.append(build_error(entry.row, error.code, message, error.message))
            return False
        if question := plausibility.describe_unusual_consumption(history, reading):
            self.problems.append(build_notice(entry.row, "unusual_consumption", message, question))
        return True

    def list_audit_changes(self) -> list[AuditChange]:
        changes = [
            announcements.build_reading_change(
                history.meter, reading, before, announcements.get_audited_values(reading)
            )
            for history, reading, before in self.corrections
        ]
        if self.new_readings:
            import_change = AuditChange(
                "meter_reading.imported",
                lambda: _(
                    "Readings for %(month)s were imported: %(count)s",
                    month=format_period(self.form.period),
                    count=len(self.new_readings),
                ),
            )
            changes.append(import_change)
        return changes

    def publish(self) -> None:
        town_id, period = self.actor.town_id, self.form.period
        db.session.add_all(reading for _history, reading in self.new_readings)
        billing.join_next_bills(
            (reading, next_reading)
            for history, reading in self.new_readings
            if (next_reading := history.find_next(period))
        )
        corrected = [(history, reading) for history, reading, _before in self.corrections]
        for _history, reading in corrected:
            reading.corrected_at = get_now()
        affected_ids = (
            item.id
            for history, reading in self.new_readings + corrected
            for item in (reading, history.find_next(period))
            if item
        )
        billing.reprice_bills(self.actor, billing.list_bill_ids(affected_ids))
        record_changes(town_id, self.actor.id, self.list_audit_changes())
        house_ids = (reading.house_id for _history, reading in corrected)
        notify_houses(town_id, dict.fromkeys(house_ids, announcements.CORRECTION_CONTENT))


def import_readings(actor: Actor, form: ReadingImportForm) -> ReadingImportResponse:
    readings.check_not_future(actor, form.period)
    table = read_form_table(actor, form, READING_FORMAT)
    if not form.dry_run:
        lock_ledger(actor.town_id)
    entries, problems = read_entries(actor.town_id, table)
    problems += check_period(table, get_file_name(form.file), form.period)
    matches = match_entries(actor, entries, problems)
    histories = load_histories(list(matches), form.period)
    reading_import = ReadingImport(actor, form, problems)
    for meter, entry in iterate_cooperatively(matches.items()):
        reading_import.add_entry(histories[meter.id], entry)
    if form.dry_run:
        # A preview discards what it changed in memory.
        db.session.expire_all()
    else:
        accept_import(actor, table, problems)
        reading_import.publish()
        announcements.publish_house_changes(actor.town_id, {entry.house for entry in entries})
    return ReadingImportResponse(
        **build_preview_fields(form, table, problems),
        new_count=len(reading_import.new_readings),
        unchanged_count=reading_import.unchanged_count,
        correction_count=len(reading_import.corrections),
        conflict_count=reading_import.conflict_count,
    )
