from uuid import UUID

from sqlalchemy import update

from sadyba.core.database import acquire_lock, db
from sadyba.features.bills.models import Bill
from sadyba.features.bills.status import IS_OPEN
from sadyba.features.towns.models import House


def lock_bills(town_id: UUID) -> None:
    """Serialize the town's writes to bills and payments. Call it before loading any of them."""
    acquire_lock(f"bills:{town_id}")


def transfer_unpaid_bills(house: House) -> None:
    """Move the open bills of `house` to its new household. Set `house.household_id` first."""
    lock_bills(house.town_id)
    db.session.execute(
        update(Bill)
        .where(Bill.house_id == house.id, IS_OPEN)
        .values(household_id=house.household_id)
    )
