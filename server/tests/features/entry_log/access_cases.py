from sadyba.core.db.database import db
from sadyba.core.time.clock import get_now
from sadyba.features.entry_log.models import HandoverNote
from tests.features.passes.factories import PassEntryFactory
from tests.support.access import HOUSE_12, AccessCase

GUARD = ("guard",)


def create_entry(community):
    return PassEntryFactory(house=community.house, guard_id=community.guard.id, is_inside=True)


def create_note(community):
    note = HandoverNote(
        town_id=community.town.id, guard_id=community.guard.id, text="A", written_at=get_now()
    )
    db.session.add(note)
    db.session.commit()
    return note


def build_visit(house):
    return {"json": {"houseId": str(house.id), "reason": "other", "guestName": "A"}}


def get_house(community):
    return community.house


CASES = [
    AccessCase("listPassEntries", (*HOUSE_12, "guard", "manager"), create_entry),
    AccessCase("exportPassEntries", ("manager",)),
    AccessCase("listVisitors", GUARD, create_entry),
    AccessCase(
        "createManualEntry", GUARD, get_house, build_request=build_visit, is_record_in_request=True
    ),
    AccessCase(
        "createUnmatchedExit",
        GUARD,
        get_house,
        build_request=build_visit,
        is_record_in_request=True,
    ),
    AccessCase(
        "assignEntryHouse",
        GUARD,
        create_entry,
        build_request=lambda entry: {"json": {"houseId": str(entry.house_id)}},
    ),
    AccessCase("recordExit", GUARD, create_entry, build_request=lambda _entry: {"json": {}}),
    AccessCase("listHandoverNotes", GUARD, create_note),
    AccessCase("createHandoverNote", GUARD, build_request=lambda _record: {"json": {"text": "A"}}),
]
