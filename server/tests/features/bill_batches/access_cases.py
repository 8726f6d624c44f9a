from datetime import date

from sadyba.core.db.database import db
from sadyba.features.bill_batches.models import BatchSource, BillBatch
from tests.support.access import OFFICE_STAFF, AccessCase


def create_batch(community):
    batch = BillBatch(
        town_id=community.town.id,
        source=BatchSource.RUN,
        period="2027-04",
        due_date=date(2027, 5, 20),
        created_by=community.manager.id,
        new_bill_count=0,
        correction_count=0,
        credit_count=0,
        amount=0,
    )
    db.session.add(batch)
    db.session.commit()
    return batch


CASES = [
    AccessCase("listBillBatches", OFFICE_STAFF, create_batch),
    AccessCase("getBillBatch", OFFICE_STAFF, create_batch),
    AccessCase(
        "updateBillBatch",
        OFFICE_STAFF,
        create_batch,
        build_request=lambda _batch: {"json": {"dueDate": "2027-05-25"}},
    ),
    AccessCase("undoBillBatch", OFFICE_STAFF, create_batch),
]
