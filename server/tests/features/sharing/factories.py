from datetime import timedelta

from factory import LazyAttribute

from sadyba.core.time.clock import get_now
from sadyba.features.sharing.models import Borrow, SharedItem, SharedItemKind
from tests.support.factories import RecordFactory


def build_borrow_fields(item, start_hours=24, duration_hours=4):
    start = get_now() + timedelta(hours=start_hours)
    end = start + timedelta(hours=duration_hours)
    return {"itemId": item.id, "start": start.isoformat(), "end": end.isoformat()}


class SharedItemFactory(RecordFactory):
    """Takes `town`."""

    class Meta:
        model = SharedItem

    class Params:
        town = None

    town_id = LazyAttribute(lambda item: item.town.id)
    kind = SharedItemKind.CAR
    name = "Van"
    rules = "Return it charged."


class BorrowFactory(RecordFactory):
    """Takes `item`, `user` and `start_hours` from now. The borrow lasts 4 hours."""

    class Meta:
        model = Borrow

    class Params:
        item = None
        user = None
        start_hours = 24

    town_id = LazyAttribute(lambda borrow: borrow.item.town_id)
    item_id = LazyAttribute(lambda borrow: borrow.item.id)
    user_id = LazyAttribute(lambda borrow: borrow.user.id)
    start = LazyAttribute(lambda borrow: get_now() + timedelta(hours=borrow.start_hours))
    end = LazyAttribute(lambda borrow: borrow.start + timedelta(hours=4))
