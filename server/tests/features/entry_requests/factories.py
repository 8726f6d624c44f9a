from sadyba.features.entry_requests.models import EntryRequest
from tests.support.factories import HouseholdRecordFactory


class EntryRequestFactory(HouseholdRecordFactory):
    """Takes `house` and `guard_id`."""

    class Meta:
        model = EntryRequest

    guest_name = "Courier"
