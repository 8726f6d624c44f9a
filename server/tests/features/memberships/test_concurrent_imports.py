"""Sales, removals and imports at chosen moments of one another."""

from concurrent.futures import ThreadPoolExecutor
from functools import partial

import pytest

from sadyba.core.access import Role
from sadyba.core.db.database import db
from sadyba.features.bill_imports import operations as bill_import_operations
from sadyba.spreadsheets import previews
from tests.features.bill_imports.factories import import_file
from tests.support.client import run_concurrently, sign_in
from tests.support.factories import UserFactory
from tests.support.live_server import wait_until
from tests.support.locks import BLOCKED_LOCK_COUNT


def import_bills(client):
    return import_file(client, "house,gas\n12,100\n")


def import_houses(client):
    return client.upload_file(b"House,Account\n12,42\n7,43\n", "houses.csv", "/houses/import")


@pytest.fixture
def colleague(town):
    return sign_in(UserFactory(town=town, role=Role.MANAGER))


@pytest.fixture(params=["sale", "removal", "account deletion"])
def end_household(request, house, owner, colleague):
    return {
        "sale": partial(
            colleague.post, f"/houses/{house.id}/transfer", {"balanceHolder": "seller"}
        ),
        "removal": partial(colleague.delete, f"/members/{owner.id}"),
        "account deletion": partial(owner.delete, "/me"),
    }[request.param]


def test_departure_that_starts_inside_a_bill_import_succeeds(end_household, manager, monkeypatch):
    lock_ledger = bill_import_operations.lock_ledger
    departures = []

    def lock_and_start_departure(town_id):
        lock_ledger(town_id)
        departures.append(executor.submit(end_household))
        wait_until(lambda: db.session.scalar(BLOCKED_LOCK_COUNT))

    monkeypatch.setattr(bill_import_operations, "lock_ledger", lock_and_start_departure)
    with ThreadPoolExecutor(1) as executor:
        import_response = import_bills(manager)

    assert import_response.status_code == 200
    assert departures[0].result().status_code < 300


def test_departure_and_both_imports_at_once_succeed(end_household, manager):
    responses = run_concurrently(
        [end_household, partial(import_bills, manager), partial(import_houses, manager)]
    )

    assert [response.json for response in responses if response.status_code >= 300] == []


@pytest.mark.parametrize(
    ("send_import", "list_path", "expected_count"),
    [(import_bills, "/bills", 0), (import_houses, "/houses", 1)],
)
def test_import_of_a_manager_removed_while_the_file_is_read_fails(
    manager, colleague, monkeypatch, send_import, list_path, expected_count
):
    read_table = previews.read_table
    removal_path = f"/members/{manager.id}"

    def remove_manager_and_read(*arguments):
        colleague.delete(removal_path)
        return read_table(*arguments)

    monkeypatch.setattr(previews, "read_table", remove_manager_and_read)

    assert send_import(manager).status_code == 401
    assert len(colleague.list_items(list_path)) == expected_count
