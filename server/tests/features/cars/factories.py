from sadyba.features.cars.models import Car
from tests.support.factories import HouseholdRecordFactory


class CarFactory(HouseholdRecordFactory):
    """Takes `house`."""

    class Meta:
        model = Car

    plate = "ВС 1034 НІ"
