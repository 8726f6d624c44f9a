import pytest

from tests.features.alarms.factories import IncidentFactory
from tests.features.bank_accounts.factories import BankAccountFactory
from tests.features.bills.factories import BillFactory, PaymentReviewFactory
from tests.features.bookings.factories import FacilityFactory
from tests.features.cameras.factories import CameraFactory
from tests.features.faq.factories import FaqItemFactory
from tests.features.moderation.factories import create_report
from tests.features.posts.factories import PostFactory
from tests.features.service_orders.factories import ServiceItemFactory, ServiceOrderFactory
from tests.features.service_requests.factories import create_request
from tests.features.sharing.factories import BorrowFactory, SharedItemFactory
from tests.support.client import sign_in
from tests.support.factories import TownFactory, UserFactory

PHONES = {"officePhone": "+380440000001", "guardPhone": "+380440000002"}
SETUP_STEPS = {
    "hasPhones": lambda community: community.manager.patch("/town", PHONES),
    "hasOwners": lambda community: community.owner,
    "hasGuards": lambda community: community.guard,
    "hasBankAccount": lambda community: BankAccountFactory(town=community.town),
    "hasBills": lambda community: BillFactory(house=community.house),
    "hasServices": lambda community: ServiceItemFactory(town=community.town),
    "hasFacilities": lambda community: FacilityFactory(town=community.town),
    "hasCameras": lambda community: CameraFactory(town=community.town),
    "hasFaq": lambda community: FaqItemFactory(town=community.town),
}


def get_queues(manager):
    return manager.get("/home").json["queues"]


def get_completed_steps(manager):
    return {step for step, is_done in manager.get("/home").json["setup"].items() if is_done}


def test_new_town_has_no_completed_step(community):
    for complete_step in SETUP_STEPS.values():
        complete_step(community)

    new_manager = sign_in(UserFactory(town=TownFactory(), role="manager"))

    assert get_completed_steps(new_manager) == set()


@pytest.mark.parametrize("step", SETUP_STEPS)
def test_step_is_completed_by_its_record(step, community, manager):
    SETUP_STEPS[step](community)

    assert get_completed_steps(manager) == {"hasHouses", step}


def test_new_requests_of_every_house_are_counted(owner, neighbour, manager):
    create_request(owner)
    create_request(neighbour)

    assert manager.get("/home").json["requests"]["newCount"] == 2


def test_open_incidents_are_counted(house, manager):
    IncidentFactory(house=house)

    assert manager.get("/home").json["alarm"]["openIncidentCount"] == 1


def test_new_orders_are_counted(town, house, owner, manager):
    ServiceOrderFactory(service=ServiceItemFactory(town=town), house=house, user=owner.user)

    assert get_queues(manager)["orders"]["newCount"] == 1


def test_borrow_requests_are_counted(town, owner, manager):
    BorrowFactory(item=SharedItemFactory(town=town), user=owner.user)

    assert get_queues(manager)["sharing"]["requestedCount"] == 1


def test_late_returns_are_counted(town, owner, manager):
    item = SharedItemFactory(town=town)
    BorrowFactory(item=item, user=owner.user, start_hours=-10, status="approved")

    assert get_queues(manager)["sharing"]["lateCount"] == 1


def test_payment_reviews_are_counted(town, manager):
    PaymentReviewFactory(town=town)

    assert get_queues(manager)["paymentReviewCount"] == 1


def test_open_reports_are_counted(owner, neighbour, manager):
    create_report(owner, PostFactory(author=neighbour.user).id)

    assert get_queues(manager)["openReportCount"] == 1
