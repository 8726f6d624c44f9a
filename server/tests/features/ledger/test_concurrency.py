from functools import partial

from sadyba.core.db.database import db
from tests.features.bill_imports.factories import import_file
from tests.features.bills.factories import report_payment, start_payment
from tests.features.ledger.invariants import assert_ledger_is_consistent
from tests.support.client import run_concurrently, sign_in
from tests.support.factories import HouseFactory, UserFactory

HOUSE_COUNT = 3


def test_webhooks_imports_payments_and_sales_run_together(app, town, manager, accountant):
    houses = HouseFactory.create_batch(HOUSE_COUNT, town=town)
    payments = [
        start_payment(sign_in(UserFactory(house=house)), amount=1_00).json for house in houses
    ]
    table = "house,gas\n" + "".join(f"{house.number},50\n" for house in houses)
    requests = [
        partial(import_file, manager, table, period=period) for period in ("2027-03", "2027-04")
    ]

    def deliver_webhook(payment):
        with app.app_context():
            return report_payment(town, payment)

    for house, payment in zip(houses, payments, strict=True):
        body = {"houseId": str(house.id), "amount": 20_00, "method": "cash"}
        requests += [
            partial(deliver_webhook, payment),
            partial(accountant.post, "/payments/manual", body),
            partial(manager.post, f"/houses/{house.id}/transfer", {"balanceHolder": "buyer"}),
        ]
    db.session.refresh(town)

    responses = run_concurrently(requests)

    assert {response.status_code for response in responses} == {200, 201}
    assert_ledger_is_consistent()
    for house in houses:
        account = manager.get(f"/houses/{house.id}/account").json
        closed_balances = [closed["balance"] for closed in account["closedAccounts"]]
        assert account["balance"] + sum(closed_balances) == 2 * 50_00 - 20_00 - 1_00
