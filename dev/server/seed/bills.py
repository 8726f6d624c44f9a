from datetime import UTC, date, datetime, time, timedelta
from uuid import uuid4

from dev.server.sample_town import TIMEZONE, SampleTown, get_day, get_past_instant
from sadyba.core.db.database import db
from sadyba.core.time.months import get_period, shift_period
from sadyba.features.ledger.allocation import allocate_credit
from sadyba.features.ledger.models import (
    Adjustment,
    AdjustmentReason,
    Bill,
    Payment,
    PaymentItem,
    PaymentMethod,
    PaymentStatus,
    Utility,
)
from sadyba.features.ledger.status import PENDING_DURATION
from sadyba.features.payments.models import PaymentConfirmation, PaymentEventType, ReviewReason
from sadyba.features.towns.models import House

POWER, WATER, GAS, MAINTENANCE = Utility.POWER, Utility.WATER, Utility.GAS, Utility.MAINTENANCE
# House 12's charges in kopecks, from last month backwards.
MONTHLY_CHARGES = [
    {WATER: 412_00, MAINTENANCE: 1500_00, POWER: 1382_40},
    {WATER: 386_50, MAINTENANCE: 1500_00, POWER: 1710_72, GAS: 358_10},
    {WATER: 371_20, MAINTENANCE: 1500_00, POWER: 2073_60, GAS: 1240_35},
    {WATER: 402_80, MAINTENANCE: 1500_00, POWER: 2332_80, GAS: 1815_90},
    {WATER: 394_10, MAINTENANCE: 1500_00, POWER: 2116_80, GAS: 1462_75},
    {WATER: 365_40, MAINTENANCE: 1500_00, POWER: 1641_60, GAS: 702_20},
]
# For each other resident: their charges as a percentage of house 12's, and the months unpaid.
NEIGHBOURS = {
    "neighbour": (86, 1),
    "dmytro": (112, 0),
    "sofiia": (74, 0),
    "bohdan": (131, 2),
    "oksana": (95, 0),
    "viktor": (104, 3),
}
NEIGHBOUR_MONTH_COUNT = 3


def get_due_date(month_index: int) -> date:
    return get_day(8 - 30 * month_index)


def get_noon(day: date) -> datetime:
    return datetime.combine(day, time(12), TIMEZONE).astimezone(UTC)


class BillSeed:
    """Collects the records, so that each table is inserted in one statement."""

    def __init__(self, sample: SampleTown) -> None:
        self.sample = sample
        self.bills: list[Bill] = []
        self.payments: list[Payment] = []
        self.items: list[PaymentItem] = []

    def add_month(self, login: str, month_index: int, percentage: int = 100) -> list[Bill]:
        due_date = get_due_date(month_index)
        house = db.session.get_one(House, self.sample.users[login].house_id)
        bills = [
            Bill(
                **self.sample.get_household_columns(login),
                id=uuid4(),
                house_sort_key=house.sort_key,
                utility=utility,
                period=shift_period(get_period(get_day(0)), -1 - month_index),
                amount=amount if utility is MAINTENANCE else amount * percentage // 100,
                due_date=due_date,
                created_at=get_noon(due_date - timedelta(days=12)) + timedelta(seconds=index),
            )
            for index, (utility, amount) in enumerate(MONTHLY_CHARGES[month_index].items())
        ]
        self.bills += bills
        return bills

    def start_payment(self, login: str, bills: list[Bill], started_at: datetime) -> Payment:
        payment = Payment(
            **self.sample.get_household_columns(login),
            id=uuid4(),
            method=PaymentMethod.ONLINE,
            status=PaymentStatus.PENDING,
            amount=sum(bill.amount for bill in bills),
            created_by=self.sample.users[login].id,
            created_at=started_at,
        )
        self.payments.append(payment)
        for bill in bills:
            self.items.append(
                PaymentItem(payment_id=payment.id, bill_id=bill.id, amount=bill.amount)
            )
            bill.pending_until = started_at + PENDING_DURATION
        return payment

    def pay_bills(
        self, login: str, bills: list[Bill], started_at: datetime | None = None
    ) -> Payment:
        started_at = started_at or bills[0].created_at + timedelta(days=2)
        payment = self.start_payment(login, bills, started_at)
        payment.status = PaymentStatus.SUCCEEDED
        payment.transaction_id = str(480_215_000 + 137 * len(self.payments))
        payment.paid_at = payment.created_at + timedelta(minutes=2)
        payment.paid_on = payment.paid_at.astimezone(TIMEZONE).date()
        for bill in bills:
            bill.pending_until = None
        return payment

    def convert_to_cash(self, payment: Payment) -> None:
        payment.method = PaymentMethod.CASH
        payment.transaction_id = None
        payment.created_by = self.sample.users["manager"].id
        payment.note = self.sample.choose_text("Квитанція № 214", "Receipt no. 214")

    def add_transfer(self, login: str, amount: int) -> None:
        """Add a bank payment that names no bill, and so goes to the oldest debt."""
        payment = self.pay_bills(login, [], get_past_instant(hours=50))
        payment.amount = amount
        payment.method = PaymentMethod.BANK
        payment.created_by = self.sample.users["manager"].id

    def add_opening_debt(self, login: str, amount: int) -> None:
        adjustment = Adjustment(
            **self.sample.get_household_columns(login),
            reason=AdjustmentReason.OPENING_BALANCE,
            amount=amount,
            effective_on=get_day(-120),
            created_at=get_noon(get_day(-120)),
        )
        db.session.add(adjustment)

    def save_records(self) -> None:
        for records in (self.payments, self.bills, self.items):
            db.session.add_all(records)
            db.session.flush()
        allocate_credit(self.bills[0].town_id, {bill.household_id for bill in self.bills})


def add_currency_review(payment: Payment) -> None:
    db.session.add(
        PaymentConfirmation(
            town_id=payment.town_id,
            event_type=PaymentEventType.SUCCEEDED,
            reported_payment_id=str(payment.id),
            payment_id=payment.id,
            transaction_id="480219904",
            amount=85_00,
            currency="USD",
            review_reason=ReviewReason.WRONG_CURRENCY,
            created_at=get_past_instant(hours=20),
        )
    )


def seed_feature(sample: SampleTown) -> None:
    seed = BillSeed(sample)
    water_bill, *_unpaid_bills = seed.add_month("owner", 0)
    seed.start_payment("resident", [water_bill], get_past_instant(hours=1))
    *paid_bills, _overdue_gas_bill = seed.add_month("owner", 1)
    seed.pay_bills("owner", paid_bills)
    for month_index in range(2, len(MONTHLY_CHARGES)):
        seed.pay_bills("owner", seed.add_month("owner", month_index))

    payments = {}
    for login, (percentage, unpaid_month_count) in NEIGHBOURS.items():
        for month_index in range(NEIGHBOUR_MONTH_COUNT):
            bills = seed.add_month(login, month_index, percentage)
            if month_index >= unpaid_month_count:
                payments[login, month_index] = seed.pay_bills(login, bills)
    seed.convert_to_cash(payments["oksana", 0])
    seed.add_transfer("owner", 200_00)
    seed.add_transfer("sofiia", 6000_00)
    seed.add_opening_debt("viktor", 4250_00)
    seed.save_records()
    add_currency_review(payments["dmytro", 0])
