from datetime import datetime

import pytest

from sadyba.core.access import Role
from sadyba.features.entry_log import office
from sadyba.spreadsheets.sheet_files import read_zipped_workbook
from tests.features.passes.factories import PassEntryFactory, PassFactory
from tests.support.factories import UserFactory


@pytest.fixture
def entry(community, town, house):
    other_guard = UserFactory(town=town, role=Role.GUARD, display_name="Other")
    PassEntryFactory(house=community.neighbour_house, guard_id=other_guard.id, guest_name="Other")
    return PassEntryFactory(
        house=house,
        guard_id=UserFactory(town=town, role=Role.GUARD, display_name="Ігор Савчук").id,
        guest_name="Мар’яна Дорош",
        plate="ВС 1034 НІ",
        entered_at=datetime.fromisoformat("2026-06-10T23:30+03:00"),
    )


def list_ids(manager, **query):
    return [item["id"] for item in manager.list_items("/pass-entries", **query)]


def list_reads(manager):
    entries = manager.list_items("/audit-entries")
    return [entry for entry in entries if entry["action"].startswith("entry_log.")]


def export_rows(manager, **query):
    content = manager.get("/pass-entries/export", query_string=query).data
    return [row.cells for row in read_zipped_workbook(content)[0].rows]


@pytest.mark.parametrize("search", ["bc1034hi", "вс 1О34", "ДОРОШ мар'яна", "12", "савчук"])
def test_search_finds_the_entry(manager, entry, search):
    assert list_ids(manager, search=search) == [str(entry.id)]


def test_search_finds_the_guard_who_logged_the_exit(manager, guard, entry):
    guard.patch("/me", {"displayName": "Петро Гнатюк"})
    guard.post(f"/pass-entries/{entry.id}/exit", {})

    assert list_ids(manager, search="гнатюк") == [str(entry.id)]


@pytest.mark.parametrize("search", ["%", "_", "9999"])
def test_search_finds_nothing(manager, entry, search):
    assert list_ids(manager, search=search) == []


@pytest.mark.parametrize(("day", "entry_count"), [("2026-06-10", 1), ("2026-06-11", 0)])
def test_period_is_in_town_days(manager, entry, day, entry_count):
    assert len(list_ids(manager, **{"from": day, "to": day})) == entry_count


def test_log_has_no_code_or_token(manager, owner, guard):
    guest_pass = PassFactory(issuer=owner.user, code="482915")
    guard.post(f"/passes/{guest_pass.id}/entries", {})

    text = manager.get("/pass-entries").text + str(export_rows(manager))

    assert guest_pass.guest_name in text
    assert guest_pass.code not in text
    assert guest_pass.token not in text


def test_search_is_audited_with_its_text_outside_the_sentence(manager):
    list_ids(manager, search="Дорош")

    [read] = list_reads(manager)
    assert (read["text"], read["after"]) == (
        "The entry log was searched: all dates",
        {"search": "Дорош"},
    )


def test_next_page_is_not_audited_again(manager, entry):
    cursor = manager.get("/pass-entries?limit=1").json["nextCursor"]
    list_ids(manager, cursor=cursor)

    assert len(list_reads(manager)) == 1


def test_cursor_does_not_hide_another_search(manager, entry):
    cursor = manager.get("/pass-entries?limit=1").json["nextCursor"]
    list_ids(manager, cursor=cursor, search="Дорош")

    assert len(list_reads(manager)) == 2


def test_export_has_the_filtered_entries_in_town_time(manager, entry):
    [_header, row] = export_rows(manager, search="Дорош")

    assert row[0].isoformat() == "2026-06-10T23:30:00"
    assert row[2:7] == ["Мар’яна Дорош", "ВС 1034 НІ", "12", "Pass", "Ігор Савчук"]


def test_export_is_audited(manager):
    export_rows(manager)

    assert [read["action"] for read in list_reads(manager)] == ["entry_log.exported"]


def test_export_over_the_limit_is_refused(manager, entry, monkeypatch):
    monkeypatch.setattr(office, "MAX_EXPORT_ROW_COUNT", 1)

    assert manager.get("/pass-entries/export").json["code"] == "export_too_large"
