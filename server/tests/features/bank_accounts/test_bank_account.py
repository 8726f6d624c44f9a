import pytest

from tests.features.audit.factories import get_last_entry
from tests.features.bank_accounts.factories import ACCOUNT, OTHER_IBAN, TOWN_IBAN
from tests.features.notifications.factories import list_notification_titles
from tests.support.client import sign_in
from tests.support.factories import UserFactory


def set_account(manager, **fields):
    return manager.put("/town/bank-account", ACCOUNT | fields)


def test_accountant_reads_what_the_manager_set(manager, accountant):
    set_account(manager)

    assert accountant.get("/town/bank-account").json == ACCOUNT


@pytest.mark.parametrize(
    ("field", "value", "expected"),
    [
        ("iban", "ua21 3223 1300 0002 6007 2335 6600 1", TOWN_IBAN),
        ("taxCode", "1759013776", "1759013776"),
        ("recipientName", "ОК\nСузірʼя", "ОК Сузір'я"),
    ],
)
def test_pasted_value_is_normalized(manager, field, value, expected):
    assert set_account(manager, **{field: value}).json[field] == expected


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("iban", TOWN_IBAN[:-1] + "2"),
        ("iban", "DE89370400440532013000"),
        ("taxCode", "32855968"),
        ("taxCode", "1759013770"),
        ("recipientName", "ОК 🌲"),
    ],
)
def test_invalid_value_is_refused_by_field(manager, field, value):
    assert list(set_account(manager, **{field: value}).json["fields"]) == [field]


def test_change_is_audited(manager):
    set_account(manager)
    set_account(manager, iban=OTHER_IBAN)

    entry = get_last_entry(manager)

    assert (entry["before"], entry["after"]) == ({"iban": TOWN_IBAN}, {"iban": OTHER_IBAN})


def test_every_manager_is_told_of_a_change_once(manager, town):
    other_manager = sign_in(UserFactory(town=town, role="manager"))

    set_account(manager)
    set_account(manager)

    for client in (manager, other_manager):
        assert list_notification_titles(client) == ["Bank account changed"]
