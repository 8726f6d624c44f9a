"""Random sequences of writes, compared with a model that only adds and subtracts."""

from collections import Counter
from datetime import UTC, datetime
from random import Random

import pytest

from sadyba.features.ledger.allocation import allocate_credit, release_allocations
from tests.features.bills.factories import (
    add_adjustment,
    get_statement,
    issue_bill,
    pay_house,
    report_payment,
)
from tests.features.ledger.invariants import assert_ledger_is_consistent, load_allocations
from tests.support.client import sign_in
from tests.support.factories import UserFactory

STEP_COUNT = 60


class Simulation:
    def __init__(self, seed, town, house, manager):
        self.random = Random(seed)
        self.town, self.house, self.manager = town, house, manager
        self.resident = sign_in(UserFactory(house=house))
        # The model: each account's balance, and who took it over in a sale.
        self.balances = Counter({house.household_id: 0})
        self.successors = {}
        # By id, each with its account and its amount.
        self.bills, self.reversible_entries, self.checkouts = {}, {}, {}
        self.transactions = set()

    def draw_amount(self):
        return self.random.choice([1, 50, 100, self.random.randint(1, 400)])

    def draw_key(self, records):
        return self.random.choice(list(records))

    def draw_open_bill_ids(self):
        bills = self.resident.list_items("/bills", isOpen="true", limit=200)
        bill_ids = [bill_id for bill_id in self.bills if bill_id in {bill["id"] for bill in bills}]
        return self.random.sample(bill_ids, self.random.randint(0, min(len(bill_ids), 2)))

    def charge_house(self):
        amount, label = self.draw_amount(), str(self.random.random())
        due_date = f"2026-0{self.random.randint(1, 9)}-20"
        bill = issue_bill(
            self.manager, self.house, amount, utility="other", label=label, dueDate=due_date
        ).json
        self.bills[bill["id"]] = self.house.household_id, amount
        self.balances[self.house.household_id] += amount

    def correct_bill(self):
        if self.bills:
            bill_id, amount = self.draw_key(self.bills), self.draw_amount()
            account, previous_amount = self.bills[bill_id]
            self.manager.patch(
                f"/bills/{bill_id}", {"amount": amount, "dueDate": f"2026-0{amount % 9 + 1}-01"}
            )
            self.bills[bill_id] = account, amount
            self.balances[account] += amount - previous_amount

    def void_bill(self):
        if self.bills:
            bill_id = self.draw_key(self.bills)
            self.manager.post(f"/bills/{bill_id}/void")
            account, amount = self.bills.pop(bill_id)
            self.balances[account] -= amount

    def post_payment(self):
        account, amount = self.draw_key(self.balances), self.draw_amount()
        bill_ids = self.draw_open_bill_ids() if account == self.house.household_id else []
        payment = pay_house(
            self.manager, self.house, amount, householdId=str(account), billIds=bill_ids
        ).json
        self.reversible_entries[f"/payments/{payment['id']}/undo"] = account, -amount
        self.balances[account] -= amount

    def adjust_balance(self):
        amount = self.draw_amount() * self.random.choice([1, -1])
        adjustment = add_adjustment(
            self.manager, self.house, "opening_balance", amount, effectiveOn="2026-05-01"
        ).json
        self.reversible_entries[f"/adjustments/{adjustment['id']}/reverse"] = (
            self.house.household_id,
            amount,
        )
        self.balances[self.house.household_id] += amount

    def reverse_entry(self):
        """An entry may be drawn again, which must change nothing."""
        if self.reversible_entries:
            path = self.draw_key(self.reversible_entries)
            self.manager.post(path)
            account, amount = self.reversible_entries[path]
            self.reversible_entries[path] = account, 0
            self.balances[account] -= amount

    def start_checkout(self):
        body = {
            "billIds": self.draw_open_bill_ids(),
            "amount": self.draw_amount(),
            "isConfirmed": True,
        }
        payment = self.resident.post("/payments", body).json
        self.checkouts[payment["id"]] = self.house.household_id, payment["amount"]

    def deliver_webhook(self):
        if not self.checkouts:
            return
        payment_id, number = self.draw_key(self.checkouts), self.random.randint(0, 2)
        outcome = self.random.choice(["succeeded", "succeeded", "failed"])
        account, expected_amount = self.checkouts[payment_id]
        payment = {"id": payment_id, "amount": expected_amount + 7 * number}
        assert report_payment(self.town, payment, outcome, transactionId=number).status_code == 200
        if outcome == "succeeded" and (payment_id, number) not in self.transactions:
            self.transactions.add((payment_id, number))
            while account in self.successors:
                account = self.successors[account]
            self.balances[account] -= payment["amount"]

    def sell_house(self):
        # A household without any record leaves no closed account.
        self.charge_house()
        seller, holder = self.house.household_id, self.random.choice(["seller", "buyer"])
        self.manager.post(f"/houses/{self.house.id}/transfer", {"balanceHolder": holder})
        self.resident = sign_in(UserFactory(house=self.house))
        buyer = self.house.household_id
        self.balances[buyer] = 0
        if holder == "buyer" and self.balances[seller]:
            self.successors[seller] = buyer
            self.balances[buyer], self.balances[seller] = self.balances[seller], 0

    def run_random_step(self):
        weights = {
            self.charge_house: 8,
            self.correct_bill: 3,
            self.void_bill: 2,
            self.post_payment: 4,
            self.adjust_balance: 2,
            self.reverse_entry: 3,
            self.start_checkout: 3,
            self.deliver_webhook: 4,
            self.sell_house: 1,
        }
        self.random.choices(list(weights), list(weights.values()))[0]()


@pytest.fixture(params=range(6), ids=lambda seed: f"seed_{seed}")
def simulation(request, town, house, manager):
    return Simulation(request.param, town, house, manager)


def test_random_writes_keep_every_account_right(simulation, manager, house):
    for _step in range(STEP_COUNT):
        simulation.run_random_step()

        assert_ledger_is_consistent()
        overview = simulation.resident.get("/bills/overview").json
        balance = simulation.balances[house.household_id]
        assert (overview["balance"], overview["dueAmount"]) == (balance, max(balance, 0))

    for account, balance in simulation.balances.items():
        statement = get_statement(manager, house, householdId=str(account))
        assert sum(entry["amount"] for entry in statement["entries"]) == balance
        assert statement["closingBalance"] == balance


def test_allocations_equal_a_replay_of_the_records(simulation, town):
    for _step in range(STEP_COUNT):
        simulation.run_random_step()
    expected = load_allocations()

    release_allocations(simulation.balances, datetime(2000, 1, 1, tzinfo=UTC))
    allocate_credit(town.id, simulation.balances)

    assert expected
    assert load_allocations() == expected
