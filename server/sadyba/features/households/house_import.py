"""Adds and updates the town's houses from a spreadsheet."""

from uuid import UUID

from sqlalchemy import select

from sadyba.core.access import Actor
from sadyba.core.db.audit import record_changes
from sadyba.core.db.database import db
from sadyba.features.households import house_audit
from sadyba.features.households.house_columns import HOUSE_FORMAT
from sadyba.features.households.house_import_plan import HouseImportPlan
from sadyba.features.households.house_rows import HouseReader
from sadyba.features.households.houses import (
    lock_house_list,
    publish_house_changes,
    reset_alarm_states,
)
from sadyba.features.households.schemas import HouseImportForm, HouseImportResponse
from sadyba.features.towns.models import House
from sadyba.spreadsheets.previews import accept_import, build_preview_fields, read_form_table


def load_houses(town_id: UUID) -> list[House]:
    return list(db.session.scalars(select(House).where(House.town_id == town_id)))


def apply_plan(actor: Actor, plan: HouseImportPlan) -> None:
    previous_values = {house: house_audit.get_audited_values(house) for house in plan.updates}
    for house, changes in plan.updates.items():
        for name, value in changes.items():
            setattr(house, name, value)
    new_houses = [
        House(town_id=actor.town_id, **fields.model_dump(by_alias=False))
        for fields in plan.new_houses
    ]
    db.session.add_all(new_houses)
    # Writes the houses, and reloads the addresses that the database computes in one statement.
    load_houses(actor.town_id)
    reset_alarm_states(
        [house for house, changes in plan.updates.items() if "alarm_hub_id" in changes]
    )
    entries = [
        *(house_audit.describe_creation(house, is_imported=True) for house in new_houses),
        *(
            house_audit.describe_update(house, values, is_imported=True)
            for house, values in previous_values.items()
        ),
    ]
    if entries:
        entries.append(house_audit.describe_import(len(new_houses), len(plan.updates)))
        record_changes(actor.town_id, actor.id, entries)
        publish_house_changes(actor.town_id, list(plan.updates))


def import_houses(actor: Actor, form: HouseImportForm) -> HouseImportResponse:
    table = read_form_table(actor, form, HOUSE_FORMAT)
    reader = HouseReader(table, can_read_hubs=actor.is_manager)

    lock_house_list(actor.town_id)
    plan = HouseImportPlan(load_houses(actor.town_id), reader.rows)
    problems = reader.problems + plan.problems

    if not form.dry_run:
        accept_import(actor, table, problems)
        apply_plan(actor, plan)
    return HouseImportResponse(
        **build_preview_fields(form, table, problems),
        new_count=len(plan.new_houses),
        updated_count=len(plan.updates),
        unchanged_count=plan.unchanged_count,
    )
