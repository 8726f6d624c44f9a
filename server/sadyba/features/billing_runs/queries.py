"""Loads what a run charges for: houses, meters and the readings that have not been billed."""

from collections import defaultdict
from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import exists, or_, select

from sadyba.core.db.database import db
from sadyba.features.bill_batches.billed_month import IS_UNDONE_BILL
from sadyba.features.ledger.models import Bill, Utility
from sadyba.features.meters.billing import Usage, select_usages
from sadyba.features.meters.models import BilledReading, Meter, MeterReading
from sadyba.features.meters.queries import IS_BILLED, match_due_meters
from sadyba.features.towns.models import House


def load_active_houses(town_id: UUID) -> Sequence[House]:
    statement = select(House).where(House.town_id == town_id, House.archived_at.is_(None))
    return db.session.scalars(statement.order_by(House.sort_key)).all()


def load_meters(town_id: UUID, utility: Utility, period: str) -> dict[UUID, list[Meter]]:
    """Return, by house id, the meters that are in use now or were in `period`."""
    statement = (
        select(Meter)
        .join(House)
        .where(Meter.town_id == town_id, Meter.utility == utility.value)
        .where(or_(Meter.active, match_due_meters(period)))
        .order_by(Meter.created_at)
    )
    meters: defaultdict[UUID, list[Meter]] = defaultdict(list)
    for meter in db.session.scalars(statement):
        meters[meter.house_id].append(meter)
    return meters


def load_read_meters(town_id: UUID, period: str) -> dict[UUID, bool]:
    """Return, by the id of each meter read in `period`, whether its consumption is known."""
    statement = select(MeterReading.meter_id, MeterReading.consumption.is_not(None)).where(
        MeterReading.town_id == town_id, MeterReading.period == period
    )
    return {row[0]: row[1] for row in db.session.execute(statement)}


def load_unbilled_usages(
    town_id: UUID, utility: Utility, first_period: str, period: str
) -> dict[UUID, list[Usage]]:
    """Return, by house id, the readings from `first_period` to `period` that nothing has charged.

    An earlier month's bill that was not made from readings, such as an imported one, is taken to
    have charged all consumption up to its month.
    """
    is_covered = exists().where(
        Bill.house_id == MeterReading.house_id,
        Bill.utility == utility,
        Bill.period >= MeterReading.period,
        Bill.period < period,
        ~IS_UNDONE_BILL,
        ~exists().where(BilledReading.bill_id == Bill.id),
        # A bill that corrected readings have emptied is void, and charged nothing.
        or_(Bill.voided_at.is_(None), Bill.calculation.is_(None)),
    )
    statement = select_usages().where(
        MeterReading.town_id == town_id,
        MeterReading.period.between(first_period, period),
        Meter.utility == utility.value,
        ~IS_BILLED,
        ~is_covered,
    )
    usages: defaultdict[UUID, list[Usage]] = defaultdict(list)
    for row in db.session.execute(statement):
        usage = Usage(*row)
        usages[usage.house_id].append(usage)
    return usages
