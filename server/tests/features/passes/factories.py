from datetime import timedelta

from factory import LazyAttribute, LazyFunction, Sequence

from sadyba.core.db.database import db
from sadyba.core.time.clock import get_now
from sadyba.features.passes.models import Pass, PassEntry, PassType
from sadyba.features.passes.operations import generate_token
from sadyba.features.towns.models import House
from tests.support.factories import HouseholdRecordFactory


class PassFactory(HouseholdRecordFactory):
    """Takes `issuer`. By default the pass is valid from yesterday until tomorrow."""

    class Meta:
        model = Pass

    class Params:
        issuer = None
        house = LazyAttribute(lambda guest_pass: db.session.get(House, guest_pass.issuer.house_id))

    created_by = LazyAttribute(lambda guest_pass: guest_pass.issuer.id)
    type = PassType.ONE_TIME
    guest_name = "Taras Melnyk"
    code = Sequence(lambda index: f"{index:06}")
    token = LazyFunction(generate_token)
    valid_from = LazyFunction(lambda: get_now() - timedelta(days=1))
    valid_to = LazyFunction(lambda: get_now() + timedelta(days=1))


class PassEntryFactory(HouseholdRecordFactory):
    """Takes `house` and `guard_id`."""

    class Meta:
        model = PassEntry

    guest_name = "Taras Melnyk"
    entered_at = LazyFunction(get_now)
