from tests.features.sharing.factories import BorrowFactory, SharedItemFactory, build_borrow_fields
from tests.support.access import MEMBERS, RESIDENTS, AccessCase

BORROW_READERS = ("owner", "manager")


def create_item(community):
    return SharedItemFactory(town=community.town)


def create_borrow(community):
    return BorrowFactory(item=create_item(community), user=community.owner.user)


CASES = [
    AccessCase("listSharedItems", MEMBERS, create_item),
    AccessCase(
        "createSharedItem",
        ("manager",),
        build_request=lambda _record: {"json": {"kind": "tool", "name": "Drill"}},
    ),
    AccessCase("getSharedItem", MEMBERS, create_item),
    AccessCase(
        "updateSharedItem",
        ("manager",),
        create_item,
        build_request=lambda _item: {"json": {"name": "A"}},
    ),
    AccessCase("listBusyPeriods", MEMBERS, create_item),
    AccessCase("listBorrows", BORROW_READERS, create_borrow),
    AccessCase(
        "createBorrow",
        RESIDENTS,
        create_item,
        build_request=lambda item: {"json": build_borrow_fields(item)},
        is_record_in_request=True,
    ),
    AccessCase("getBorrow", BORROW_READERS, create_borrow),
    AccessCase(
        "setBorrowStatus",
        BORROW_READERS,
        create_borrow,
        build_request=lambda _borrow: {"json": {"status": "cancelled"}},
    ),
    AccessCase(
        "setBorrowStatus",
        ("manager",),
        create_borrow,
        build_request=lambda _borrow: {"json": {"status": "approved"}},
    ),
]
