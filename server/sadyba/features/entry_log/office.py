"""The managers' reads of the entry log, each of which is audited."""

from collections.abc import Callable
from datetime import datetime, timedelta
from uuid import UUID, uuid5

from flask_babel import format_decimal
from flask_babel import gettext as _
from sqlalchemy import exists, select

from sadyba.core.access import Actor
from sadyba.core.db.audit import AuditChange, AuditEntry, record_change
from sadyba.core.db.database import db
from sadyba.core.db.queries import fetch_rows
from sadyba.core.errors import InvalidInputError
from sadyba.core.time.clock import get_now
from sadyba.features.entry_log.queries import ENTRY_SORT_KEYS, select_filtered_entries
from sadyba.features.entry_log.schemas import EntryFilter, PassEntryListQuery
from sadyba.features.passes.models import EntryReason, PassRefusalReason
from sadyba.features.passes.schemas import PassEntryResponse
from sadyba.spreadsheets.workbooks import ExportCell, build_workbook

MAX_EXPORT_ROW_COUNT = 50_000
# For this long, the further pages of an audited search are not audited again.
PAGING_DURATION = timedelta(hours=1)


def get_filter_values(entry_filter: EntryFilter) -> dict[str, object]:
    return entry_filter.model_dump(include=set(EntryFilter.model_fields), exclude_defaults=True)


def get_search_id(actor: Actor, entry_filter: EntryFilter) -> UUID:
    """Identify one session's search. The id does not reveal the text once that is erased."""
    return uuid5(actor.session_id, repr(get_filter_values(entry_filter)))


def describe_period(entry_filter: EntryFilter) -> str:
    days = (entry_filter.first_day, entry_filter.last_day)
    if not any(days):
        return _("all dates")
    return " – ".join(f"{day:%d.%m.%Y}" if day else "…" for day in days)


def record_read(
    actor: Actor, entry_filter: EntryFilter, action: str, render_text: Callable[[], str]
) -> None:
    search_id = get_search_id(actor, entry_filter)
    change = AuditChange(action, render_text, search_id, after=get_filter_values(entry_filter))
    record_change(actor, change)


def record_search(actor: Actor, query: PassEntryListQuery) -> None:
    is_audited = exists().where(
        AuditEntry.record_id == get_search_id(actor, query),
        AuditEntry.created_at > get_now() - PAGING_DURATION,
    )
    if query.cursor and db.session.scalar(select(is_audited)):
        return
    record_read(
        actor,
        query,
        "entry_log.searched",
        lambda: _("The entry log was searched: %(period)s", period=describe_period(query)),
    )


def get_reason_labels() -> dict[EntryReason, str]:
    return {
        EntryReason.PASS: _("Pass"),
        EntryReason.APP_APPROVAL: _("Approved in the app"),
        EntryReason.PHONE_APPROVAL: _("Approved by phone"),
        EntryReason.EMERGENCY: _("Emergency services"),
        EntryReason.STAFF: _("Staff or contractor"),
        EntryReason.OTHER: _("Other reason"),
    }


def get_flag_labels() -> dict[PassRefusalReason, str]:
    return {
        PassRefusalReason.USED: _("The pass was already used"),
        PassRefusalReason.REVOKED: _("The pass was revoked"),
        PassRefusalReason.EXPIRED: _("The pass had expired"),
        PassRefusalReason.NOT_YET_VALID: _("The pass wasn't valid yet"),
        PassRefusalReason.OUTSIDE_SCHEDULE: _("Outside the pass's days or hours"),
    }


def build_rows(actor: Actor, entries: list[PassEntryResponse]) -> list[list[ExportCell]]:
    reason_labels, flag_labels = get_reason_labels(), get_flag_labels()
    exit_only_label = _("Exit without an entry")

    def convert_to_town_time(instant: datetime | None) -> datetime | None:
        return instant.astimezone(actor.timezone) if instant else None

    header: list[ExportCell] = [
        _("Entered"),
        _("Exited"),
        _("Visitor"),
        _("Plate"),
        _("House"),
        _("Grounds"),
        _("Guard at entry"),
        _("Guard at exit"),
        _("Flag"),
    ]
    rows: list[list[ExportCell]] = [
        [
            None if entry.is_exit_only else convert_to_town_time(entry.entered_at),
            convert_to_town_time(entry.exited_at),
            entry.guest_name,
            entry.plate,
            entry.house_number,
            exit_only_label if entry.is_exit_only else reason_labels[entry.reason],
            None if entry.is_exit_only else entry.guard_name,
            entry.exit_guard_name,
            flag_labels[entry.flag_reason] if entry.flag_reason else None,
        ]
        for entry in entries
    ]
    return [header, *rows]


def export_entries(actor: Actor, entry_filter: EntryFilter) -> bytes:
    statement = select_filtered_entries(actor, entry_filter).order_by(*ENTRY_SORT_KEYS)
    rows = fetch_rows(statement.limit(MAX_EXPORT_ROW_COUNT + 1))
    if len(rows) > MAX_EXPORT_ROW_COUNT:
        message = _(
            "An export holds up to %(count)s entries. Choose a shorter period.",
            count=format_decimal(MAX_EXPORT_ROW_COUNT),
        )
        raise InvalidInputError("export_too_large", message)
    record_read(
        actor,
        entry_filter,
        "entry_log.exported",
        lambda: _("The entry log was exported: %(period)s", period=describe_period(entry_filter)),
    )
    entries = [PassEntryResponse.model_validate(row) for row in rows]
    return build_workbook(_("Entry log"), build_rows(actor, entries))
