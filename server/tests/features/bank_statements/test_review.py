import pytest

from tests.features.audit.factories import list_sentences
from tests.features.bank_statements.factories import Line, import_lines, list_transactions
from tests.features.bills.factories import get_house_balance

UNNAMED = Line("Комунальні")


@pytest.fixture
def path(accountant, bank_account):
    import_lines(accountant, UNNAMED)
    return f"/bank-transactions/{list_transactions(accountant)[0]['id']}"


def assign_parts(client, path, *parts, **fields):
    body = [{"houseId": str(house.id), "amount": amount} for house, amount in parts]
    return client.post(f"{path}/assign", {"parts": body, **fields})


def test_split_credits_each_house(accountant, path, house, second_house):
    assign_parts(accountant, path, (house, 200_00), (second_house, 300_00))

    assert [get_house_balance(accountant, item) for item in (house, second_house)] == [
        -200_00,
        -300_00,
    ]


def test_parts_must_add_up(accountant, path, house):
    assert list(assign_parts(accountant, path, (house, 499_99)).json["fields"]) == ["parts"]


def test_retry_posts_once(accountant, path, house):
    responses = [assign_parts(accountant, path, (house, 500_00), clientId="1") for _ in range(2)]

    assert responses[0].json == responses[1].json
    assert get_house_balance(accountant, house) == -500_00


def test_second_person_gets_409(accountant, manager, path, house):
    assign_parts(accountant, path, (house, 500_00))

    assert assign_parts(manager, path, (house, 500_00)).json["code"] == "transaction_resolved"


def test_undone_credit_can_be_assigned_again(accountant, path, house, second_house):
    assign_parts(accountant, path, (house, 500_00))
    accountant.post(f"{path}/undo", {})
    assign_parts(accountant, path, (second_house, 500_00))

    assert [get_house_balance(accountant, item) for item in (house, second_house)] == [0, -500_00]


def test_undoing_one_payment_leaves_its_part_unmatched(accountant, path, house, second_house):
    response = assign_parts(accountant, path, (house, 200_00), (second_house, 300_00))

    accountant.post(f"/payments/{response.json['payments'][0]['id']}/undo")

    assert [item["unpostedAmount"] for item in list_transactions(accountant)] == [300_00]


def test_undone_posting_is_not_repeated_by_an_import(accountant, bank_account, house):
    import_lines(accountant, Line("буд. 12"))
    accountant.post(
        f"/bank-transactions/{list_transactions(accountant, 'posted')[0]['id']}/undo", {}
    )

    import_lines(accountant, Line("буд. 12"))

    assert get_house_balance(accountant, house) == 0


def test_ignored_payer_stays_ignored(accountant, path, house):
    accountant.post(f"{path}/ignore", {"appliesToPayer": True})

    assert import_lines(accountant, Line("буд. 12"))["ignoredCount"] == 1


def test_other_payer_through_the_same_account_is_not_ignored(accountant, path, house):
    accountant.post(f"{path}/ignore", {"appliesToPayer": True})

    assert import_lines(accountant, Line("буд. 12", payer="Інша Особа"))["postedCount"] == 1


def test_payer_can_be_restored(accountant, path, house):
    accountant.post(f"{path}/ignore", {"appliesToPayer": True})
    accountant.post(f"{path}/undo", {"appliesToPayer": True})

    assert import_lines(accountant, Line("буд. 12"))["postedCount"] == 1


def test_each_action_is_audited(manager, path, house):
    manager.post(f"{path}/ignore", {})
    manager.post(f"{path}/undo", {})
    assign_parts(manager, path, (house, 500_00))
    manager.post(f"{path}/undo", {})

    sentences = list_sentences(manager, recordId=path.rpartition("/")[2])

    assert {sentence.partition(": ")[2] for sentence in sentences} == {
        "ignored",
        "no longer ignored",
        "posted to house 12",
        "its posting was undone",
    }
