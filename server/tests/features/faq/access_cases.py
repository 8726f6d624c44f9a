from tests.features.faq.factories import FAQ_FIELDS, FaqItemFactory
from tests.support.access import MEMBERS_AND_GUARD, AccessCase


def create_item(community):
    return FaqItemFactory(town=community.town)


def build_item_request(_item):
    return {"json": FAQ_FIELDS}


CASES = [
    AccessCase("listFaqItems", MEMBERS_AND_GUARD, create_item),
    AccessCase("getFaqItem", MEMBERS_AND_GUARD, create_item),
    AccessCase("createFaqItem", ("manager",), build_request=build_item_request),
    AccessCase("updateFaqItem", ("manager",), create_item, build_request=build_item_request),
    AccessCase("patchFaqItem", ("manager",), create_item, build_request=build_item_request),
    AccessCase("deleteFaqItem", ("manager",), create_item),
    AccessCase(
        "updateFaqOrder",
        ("manager",),
        create_item,
        build_request=lambda item: {"json": {"ids": [str(item.id)]}},
        is_record_in_request=True,
    ),
]
