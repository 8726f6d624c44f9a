from factory import LazyAttribute, SelfAttribute

from sadyba.features.meters.models import Meter, MeterReading, MeterUtility
from tests.support.factories import HouseholdRecordFactory, RecordFactory


class MeterFactory(RecordFactory):
    """Takes `house`."""

    class Meta:
        model = Meter

    class Params:
        house = None

    town_id = LazyAttribute(lambda meter: meter.house.town_id)
    house_id = LazyAttribute(lambda meter: meter.house.id)
    utility = MeterUtility.WATER
    first_period = "2020-01"
    last_value = None
    last_night_value = None
    initial_value = SelfAttribute("last_value")
    initial_night_value = SelfAttribute("last_night_value")


class MeterReadingFactory(HouseholdRecordFactory):
    """Takes `house`, `submitted_by` and a `meter`, whose last period and value it mirrors."""

    class Meta:
        model = MeterReading

    class Params:
        meter = None

    meter_id = LazyAttribute(lambda reading: reading.meter.id)
    period = LazyAttribute(lambda reading: reading.meter.last_period)
    value = LazyAttribute(lambda reading: reading.meter.last_value)


def submit_reading(client, meter, value, **fields):
    return client.post(f"/meters/{meter.id}/readings", {"value": value, **fields})
