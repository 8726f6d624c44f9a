from io import BytesIO

from tests.features.cars.factories import CarFactory
from tests.support.access import HOUSE_12, AccessCase

EDITORS = (*HOUSE_12, "manager")


def create_car(community):
    return CarFactory(house=community.house)


def build_import(_record):
    return {"data": {"file": (BytesIO(b"House,Plate\n12,AA1234BB"), "cars.csv")}}


CASES = [
    AccessCase("listCars", (*EDITORS, "guard"), create_car),
    AccessCase(
        "createCar",
        EDITORS,
        lambda community: community.house,
        build_request=lambda house: {"json": {"houseId": str(house.id), "plate": "AA 1234 BB"}},
        is_record_in_request=True,
    ),
    AccessCase("importCars", ("manager",), build_request=build_import),
    AccessCase("removeCar", EDITORS, create_car),
    AccessCase("createCarEntry", ("guard",), create_car, build_request=lambda _car: {"json": {}}),
]
