from tests.features.bills.factories import BillFactory, PaymentReviewFactory
from tests.features.cameras.factories import CameraFactory
from tests.features.passes.factories import PassFactory
from tests.features.service_orders.factories import ServiceItemFactory, ServiceOrderFactory
from tests.features.service_requests.factories import create_request
from tests.features.sharing.factories import SharedItemFactory
from tests.support.factories import TownFactory


def test_services_has_a_count_for_each_tile(town, house, owner):
    BillFactory(house=house)
    create_request(owner)
    SharedItemFactory(town=town)
    ServiceOrderFactory(service=ServiceItemFactory(town=town), house=house, user=owner.user)

    tiles = owner.get("/home/services").json

    assert tiles["bills"]["dueCount"] == 1
    assert tiles["requests"]["openCount"] == 1
    assert tiles["sharing"]["availableCount"] == 1
    assert tiles["orders"]["openCount"] == 1


def test_services_counts_payment_reviews_only_for_a_manager(town, owner, manager):
    PaymentReviewFactory(town=town)

    counts = [
        client.get("/home/services").json["paymentReviewCount"] for client in (manager, owner)
    ]

    assert counts == [1, 0]


def test_security_counts_the_active_passes_of_the_household(owner, resident, neighbour):
    PassFactory(issuer=resident.user)
    PassFactory(issuer=neighbour.user)

    assert owner.get("/home/security").json["passes"]["activeCount"] == 1


def test_security_has_no_passes_for_a_manager(manager):
    assert manager.get("/home/security").json["passes"] is None


def test_security_counts_the_cameras_of_the_town(town, owner):
    CameraFactory(town=town)
    CameraFactory(town=TownFactory())

    assert owner.get("/home/security").json["cameraCount"] == 1
