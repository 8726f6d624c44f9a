import pytest

from tests.features.service_orders.factories import ServiceItemFactory

FIELDS = {"category": "Сад", "name": "Обрізка дерев", "unit": "за дерево"}


def test_catalogue_is_ordered_by_category_then_creation(owner, town):
    for category, name in [("House", "Water"), ("Garden", "Lawn"), ("House", "Electrician")]:
        ServiceItemFactory(town=town, category=category, name=name)

    names = [item["name"] for item in owner.list_items("/service-items")]

    assert names == ["Lawn", "Water", "Electrician"]


def test_item_keeps_its_icon(manager):
    assert manager.post("/service-items", {**FIELDS, "icon": "tree"}).json["icon"] == "tree"


@pytest.mark.parametrize(
    ("field", "value"), [("icon", "rocket"), ("price", -1), ("price", 1_000_000_001), ("name", " ")]
)
def test_invalid_field_returns_422(manager, field, value):
    assert list(manager.post("/service-items", {**FIELDS, field: value}).json["fields"]) == [field]


def test_null_clears_the_price(manager, town):
    item = ServiceItemFactory(town=town)

    assert manager.patch(f"/service-items/{item.id}", {"price": None}).json["price"] is None


def test_inactive_item_is_listed_only_for_managers(owner, manager, town):
    ServiceItemFactory(town=town, active=False)

    assert owner.list_items("/service-items") == []
    assert len(manager.list_items("/service-items")) == 1


def test_retry_creates_one_item(manager):
    for _attempt in range(2):
        manager.post("/service-items", {**FIELDS, "clientId": "form-1"})

    assert len(manager.list_items("/service-items")) == 1
