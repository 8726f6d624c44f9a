from decimal import Decimal

from factory import LazyAttribute

from sadyba.features.ledger.models import Utility
from sadyba.features.tariffs.models import Tariff, TariffBasis
from tests.support.factories import RecordFactory


class TariffFactory(RecordFactory):
    """Takes `town`."""

    class Meta:
        model = Tariff

    class Params:
        town = None

    town_id = LazyAttribute(lambda tariff: tariff.town.id)
    utility = Utility.WASTE
    label_key = ""
    basis = TariffBasis.FIXED
    rate = Decimal(120)
    valid_from = "2027-01"


def set_tariff(client, utility="waste", basis="fixed", rate="120", **fields):
    body = {"utility": utility, "basis": basis, "rate": rate, "validFrom": "2027-01", **fields}
    return client.post("/tariffs", body)
