from zoneinfo import ZoneInfo

from sadyba.core.time.months import get_current_period
from tests.features.meters.factories import MeterFactory, MeterReadingFactory
from tests.support.access import HOUSE_12, MEMBERS, OFFICE_STAFF, AccessCase

READERS = (*HOUSE_12, *OFFICE_STAFF)
EDITORS = ("owner", *OFFICE_STAFF)


def create_meter(community):
    return MeterFactory(house=community.house)


def create_reading(community):
    period = get_current_period(ZoneInfo(community.town.timezone))
    meter = MeterFactory(house=community.house, last_period=period, last_value=1)
    return MeterReadingFactory(meter=meter, house=community.house, submitted_by=community.owner.id)


def create_metered_house(community):
    create_meter(community)
    return community.house


def build_reading_request(_record):
    return {"json": {"value": "2"}}


CASES = [
    AccessCase("listMeters", READERS, create_meter),
    AccessCase(
        "createMeter",
        EDITORS,
        lambda community: community.house,
        build_request=lambda house: {"json": {"houseId": str(house.id), "utility": "gas"}},
        is_record_in_request=True,
    ),
    AccessCase("getMeter", READERS, create_meter),
    AccessCase(
        "updateMeter", EDITORS, create_meter, build_request=lambda _meter: {"json": {"name": "A"}}
    ),
    AccessCase("deleteMeter", EDITORS, create_meter),
    AccessCase("listMeterReadings", READERS, create_meter),
    AccessCase("createMeterReading", READERS, create_meter, build_request=build_reading_request),
    AccessCase("updateMeterReading", READERS, create_reading, build_request=build_reading_request),
    AccessCase("patchMeterReading", READERS, create_reading, build_request=build_reading_request),
    AccessCase("deleteMeterReading", OFFICE_STAFF, create_reading),
    AccessCase("getMeterReport", OFFICE_STAFF),
    AccessCase("listMeterSubmissions", OFFICE_STAFF, create_metered_house),
    AccessCase("exportMeterReadings", OFFICE_STAFF),
    AccessCase("getMeterSettings", (*MEMBERS, "accountant")),
    AccessCase(
        "updateMeterSettings",
        OFFICE_STAFF,
        build_request=lambda _record: {"json": {"reminderDay": 25}},
    ),
]
