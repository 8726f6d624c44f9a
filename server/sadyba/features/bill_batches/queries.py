from uuid import UUID

from sqlalchemy import select

from sadyba.core.access import Actor
from sadyba.core.db.pagination import Page, fetch_page
from sadyba.core.db.queries import AnySelect, fetch_one
from sadyba.features.accounts.models import User
from sadyba.features.bill_batches.models import BillBatch
from sadyba.features.bill_batches.schemas import BillBatchListQuery, BillBatchResponse


def select_batches(actor: Actor) -> AnySelect:
    return (
        select(
            BillBatch.id,
            BillBatch.source,
            BillBatch.period,
            BillBatch.due_date,
            BillBatch.file_name,
            BillBatch.new_bill_count,
            BillBatch.correction_count,
            BillBatch.credit_count,
            BillBatch.amount,
            User.display_name.label("created_by_name"),
            BillBatch.created_at,
            BillBatch.undone_at,
        )
        .join_from(BillBatch, User, User.id == BillBatch.created_by)
        .where(BillBatch.town_id == actor.town_id)
    )


def list_batches(actor: Actor, query: BillBatchListQuery) -> Page[BillBatchResponse]:
    statement = select_batches(actor)
    if query.period:
        statement = statement.where(BillBatch.period == query.period)
    return fetch_page(
        Page[BillBatchResponse], statement, [BillBatch.created_at, BillBatch.id], query
    )


def get_batch(actor: Actor, batch_id: UUID) -> BillBatchResponse:
    return fetch_one(BillBatchResponse, select_batches(actor).where(BillBatch.id == batch_id))
