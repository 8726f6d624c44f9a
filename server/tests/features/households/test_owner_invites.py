from datetime import timedelta
from functools import partial

import time_machine

from sadyba.core.db.database import db
from sadyba.core.time.clock import get_now
from tests.features.accounts.factories import build_verification, create_invite
from tests.support.client import run_concurrently
from tests.support.factories import HouseFactory
from tests.support.recorders import record_statements


def invite_owners(manager):
    return manager.post("/houses/owner-invites").json["invites"]


def test_sheet_has_the_houses_without_an_owner_in_natural_order(town, resident, neighbour, manager):
    for number in ("100", "2"):
        HouseFactory(town=town, number=number)

    assert [invite["houseNumber"] for invite in invite_owners(manager)] == ["2", "12", "100"]


def test_code_on_the_sheet_makes_its_user_the_owner(manager, anonymous):
    [invite] = invite_owners(manager)

    response = anonymous.post("/auth/verify", build_verification("a@sadyba.test", invite["code"]))

    assert (response.json["user"]["role"], response.json["user"]["houseNumber"]) == ("owner", "12")


def test_repeat_returns_the_same_invites(manager):
    assert invite_owners(manager) == invite_owners(manager)


def test_house_with_two_active_invites_gets_the_later_one(house, manager):
    create_invite(house, "owner")
    later_invite = create_invite(house, "owner")

    assert [invite["code"] for invite in invite_owners(manager)] == [later_invite.code]


def test_resident_invite_is_not_reused(house, manager):
    resident_invite = create_invite(house)

    assert invite_owners(manager)[0]["code"] != resident_invite.code


def test_expired_invite_is_replaced(manager):
    [expired_invite] = invite_owners(manager)

    with time_machine.travel(get_now() + timedelta(days=15)):
        [invite] = invite_owners(manager)

    assert invite["code"] != expired_invite["code"]


def test_concurrent_requests_issue_one_invite(manager):
    run_concurrently([partial(invite_owners, manager)] * 4)

    assert len(manager.list_items("/invites")) == 1


def test_sheet_of_3000_houses_needs_no_statement_per_house(town, manager):
    db.session.add_all(HouseFactory.build_batch(2999, town=town))
    db.session.commit()

    with record_statements() as statements:
        invites = invite_owners(manager)

    assert len(invites) == 3000
    assert len(statements) < 15
