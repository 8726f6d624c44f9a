from decimal import Decimal

from sqlalchemy import select

from dev.server.sample_town import SampleTown, add_record, get_day
from sadyba.core.db.database import db
from sadyba.core.time.months import get_period, shift_period
from sadyba.features.bill_batches.models import BatchSource, BillBatch
from sadyba.features.ledger.models import Bill, Utility
from sadyba.features.ledger.schemas import CalculationTerm, CalculationUnit, MeterZone
from sadyba.features.tariffs.models import Tariff, TariffBasis
from sadyba.features.tariffs.pricing import compute_amount, normalize_label

POWER_TERMS = [
    CalculationTerm(
        quantity=Decimal(quantity),
        unit=CalculationUnit.KWH,
        rate=Decimal(rate),
        zone=zone,
        previous_value=Decimal(previous_value),
        value=Decimal(previous_value + quantity),
    )
    for zone, quantity, rate, previous_value in (
        (MeterZone.DAY, 275, "4.32", 16_315),
        (MeterZone.NIGHT, 90, "2.16", 6612),
    )
]


def add_tariff(
    sample: SampleTown,
    utility: Utility,
    basis: TariffBasis,
    rate: str,
    month_offset: int = -1,
    label: str | None = None,
) -> Tariff:
    return add_record(
        Tariff(
            town_id=sample.town.id,
            utility=utility,
            label=label,
            label_key=normalize_label(label),
            basis=basis,
            rate=Decimal(rate),
            valid_from=shift_period(get_period(get_day(0)), month_offset),
        )
    )


def add_last_run(sample: SampleTown) -> None:
    """Present last month's sample bills, if there are any, as one billing run."""
    period = shift_period(get_period(get_day(0)), -1)
    statement = select(Bill).where(
        Bill.town_id == sample.town.id, Bill.period == period, Bill.order_id.is_(None)
    )
    bills = db.session.scalars(statement).all()
    if not bills:
        return
    batch = add_record(
        BillBatch(
            town_id=sample.town.id,
            source=BatchSource.RUN,
            period=period,
            due_date=bills[0].due_date,
            created_by=sample.users["manager"].id,
            new_bill_count=len(bills),
            correction_count=0,
            credit_count=0,
            amount=sum(bill.amount for bill in bills),
            created_at=bills[0].created_at,
        )
    )
    for bill in bills:
        bill.batch_id = batch.id
        if bill.utility is Utility.POWER and bill.amount == compute_amount(POWER_TERMS):
            bill.calculation = [term.model_dump(mode="json") for term in POWER_TERMS]


def seed_feature(sample: SampleTown) -> None:
    add_tariff(sample, Utility.MAINTENANCE, TariffBasis.FIXED, "1500", month_offset=-6)
    add_tariff(sample, Utility.MAINTENANCE, TariffBasis.FIXED, "1650", month_offset=2)
    add_tariff(sample, Utility.WATER, TariffBasis.METER, "41.2")
    add_tariff(sample, Utility.POWER, TariffBasis.METER, "4.32").night_rate = Decimal("2.16")
    label = sample.choose_text("Охорона", "Security")
    security = add_tariff(sample, Utility.OTHER, TariffBasis.FIXED, "600", label=label)
    security.exempt_house_ids = [sample.houses["23"].id]
    add_last_run(sample)
