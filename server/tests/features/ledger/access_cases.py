from sadyba.core.db.database import db
from sadyba.features.ledger.models import Adjustment
from tests.features.bills.access_cases import READERS
from tests.features.bills.factories import add_adjustment
from tests.support.access import OFFICE_STAFF, AccessCase


def get_house(community):
    return community.house


def create_adjustment(community):
    response = add_adjustment(community.manager, community.house, "credit", -100)
    return db.session.get_one(Adjustment, response.json["id"])


def build_adjustment_request(house):
    return {"json": {"houseId": str(house.id), "reason": "credit", "amount": -100}}


CASES = [
    AccessCase("getStatement", READERS, get_house),
    AccessCase("getHouseAccount", OFFICE_STAFF, get_house),
    AccessCase(
        "createAdjustment",
        OFFICE_STAFF,
        get_house,
        build_request=build_adjustment_request,
        is_record_in_request=True,
    ),
    AccessCase("reverseAdjustment", OFFICE_STAFF, create_adjustment),
]
