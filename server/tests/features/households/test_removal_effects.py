from unittest.mock import Mock

import pytest
from sqlalchemy import select

from sadyba.core.access import Role
from sadyba.core.db.database import db
from sadyba.features.accounts.models import UserSession
from sadyba.features.households import cleanup
from sadyba.features.notifications.models import InboxEntry
from tests.features.bookings.factories import BookingFactory, FacilityFactory
from tests.features.events.factories import EventFactory, update_attendance
from tests.features.notifications.factories import send_notification
from tests.features.passes.factories import PassFactory
from tests.features.polls.factories import cast_vote, create_poll, get_poll
from tests.features.service_orders.factories import ServiceItemFactory, ServiceOrderFactory
from tests.features.service_requests.factories import assign_request, create_request
from tests.features.sharing.factories import BorrowFactory, SharedItemFactory
from tests.support.factories import UserFactory


@pytest.fixture(params=["removal", "transfer", "account deletion"])
def remove_owner(request, house, owner, manager):
    """End the owner's membership by each of the routes that can."""
    client, method, path = {
        "removal": (manager, "DELETE", f"/members/{owner.id}"),
        "transfer": (manager, "POST", f"/houses/{house.id}/transfer"),
        "account deletion": (owner, "DELETE", "/me"),
    }[request.param]

    def send_removal():
        response = client.send_request(method, path)
        assert response.status_code < 300, response.json

    return send_removal


def test_session_and_push_token_are_deleted(owner, remove_owner):
    owner.patch("/me", {"pushToken": "token", "pushPlatform": "ios"})

    remove_owner()

    assert db.session.scalar(select(UserSession).where(UserSession.user_id == owner.id)) is None


def test_unused_invite_is_revoked(owner, manager, remove_owner):
    invite_id = owner.post("/invites", {"role": "resident"}).json["id"]

    remove_owner()

    assert manager.get(f"/invites/{invite_id}").json["status"] == "revoked"


def test_pass_is_revoked(owner, guard, remove_owner):
    guest_pass = PassFactory(issuer=owner.user)

    remove_owner()

    assert guard.post("/passes/lookup", {"token": guest_pass.token}).json["status"] == "revoked"


def test_future_booking_is_cancelled(town, owner, remove_owner):
    booking = BookingFactory(facility=FacilityFactory(town=town), user=owner.user)

    remove_owner()

    assert booking.status == "cancelled"


def test_future_borrow_is_cancelled(town, owner, remove_owner):
    borrow = BorrowFactory(item=SharedItemFactory(town=town), user=owner.user)

    remove_owner()

    assert borrow.status == "cancelled"


def test_order_of_the_emptied_house_is_cancelled(town, house, owner, remove_owner):
    order = ServiceOrderFactory(service=ServiceItemFactory(town=town), house=house, user=owner.user)

    remove_owner()

    assert order.status == "cancelled"


def test_attendance_is_withdrawn(town, owner, manager, remove_owner):
    event = EventFactory(town=town)
    update_attendance(owner, event.id)

    remove_owner()

    assert manager.get(f"/events/{event.id}").json["goingCount"] == 0


def test_personal_vote_is_withdrawn(owner, manager, remove_owner):
    poll = create_poll(manager)
    cast_vote(owner, poll)

    remove_owner()

    assert get_poll(manager, poll)["voteCount"] == 0


def test_inbox_is_deleted(owner, remove_owner):
    send_notification(owner.user)

    remove_owner()

    assert db.session.scalar(select(InboxEntry).where(InboxEntry.user_id == owner.id)) is None


def test_pass_of_a_remaining_member_stays_active(owner, resident):
    guest_pass = PassFactory(issuer=owner.user)

    owner.delete(f"/members/{resident.id}")

    assert owner.get(f"/passes/{guest_pass.id}").json["status"] == "active"


def test_request_of_a_removed_manager_becomes_unassigned(town, owner, manager):
    colleague, request = UserFactory(town=town, role=Role.MANAGER), create_request(owner)
    assign_request(manager, request, colleague.id)

    manager.delete(f"/members/{colleague.id}")

    assert manager.get(request.path).json["assigneeId"] is None


def test_failure_in_one_step_rolls_back_the_whole_removal(owner, manager, monkeypatch):
    guest_pass = PassFactory(issuer=owner.user)
    monkeypatch.setattr(cleanup, "end_member_votes", Mock(side_effect=RuntimeError))

    manager.delete(f"/members/{owner.id}")

    assert owner.get(f"/passes/{guest_pass.id}").json["status"] == "active"
