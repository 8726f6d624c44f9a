from datetime import timedelta

from factory import LazyAttribute, LazyFunction

from sadyba.core.time.clock import get_now
from sadyba.features.outages.models import Outage, OutageKind
from tests.support.factories import RecordFactory


class OutageFactory(RecordFactory):
    """Takes `town`. By default the outage is current."""

    class Meta:
        model = Outage

    class Params:
        town = None

    town_id = LazyAttribute(lambda outage: outage.town.id)
    kind = OutageKind.POWER
    starts_at = LazyFunction(lambda: get_now() - timedelta(hours=1))
    expected_end_at = LazyAttribute(lambda outage: outage.starts_at + timedelta(hours=4))


def build_outage_fields(**fields):
    return {
        "kind": "water",
        "expectedEndAt": (get_now() + timedelta(hours=4)).isoformat(),
        **fields,
    }
