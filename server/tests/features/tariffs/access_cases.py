from tests.features.tariffs.factories import TariffFactory
from tests.support.access import OFFICE_STAFF, RESIDENTS, AccessCase

READERS = (*RESIDENTS, *OFFICE_STAFF)
TARIFF = {"utility": "gas", "basis": "meter", "rate": "7.96", "validFrom": "2027-01"}


def create_tariff(community):
    return TariffFactory(town=community.town)


CASES = [
    AccessCase("listTariffs", READERS, create_tariff),
    AccessCase("createTariff", OFFICE_STAFF, build_request=lambda _record: {"json": TARIFF}),
    AccessCase("getTariff", READERS, create_tariff),
    AccessCase(
        "updateTariff",
        OFFICE_STAFF,
        create_tariff,
        build_request=lambda _tariff: {"json": {"rate": "1"}},
    ),
    AccessCase("deleteTariff", OFFICE_STAFF, create_tariff),
]
