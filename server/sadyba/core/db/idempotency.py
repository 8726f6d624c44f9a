"""Makes a repeated create return the first record."""

from typing import NamedTuple
from uuid import UUID, uuid5

from flask import Response, after_this_request
from sqlalchemy import exists, select

from sadyba.core.access import Actor
from sadyba.core.db.database import Record, acquire_lock, db

REPLAY_HEADER = "Idempotent-Replayed"


class RecordClaim(NamedTuple):
    record_id: UUID
    is_retry: bool


def add_replay_header(response: Response) -> Response:
    response.headers[REPLAY_HEADER] = "true"
    return response


def claim_record_id(
    model: type[Record], actor: Actor, client_id: str, *, creator_id: UUID | None = None
) -> RecordClaim:
    """Derive a record's id from `actor`, `model` and `client_id`. Call it before any rule check.

    A concurrent request with the same `client_id` blocks here until this transaction ends.
    If the record exists, the response gets REPLAY_HEADER, since the request body is not applied.
    `creator_id` replaces the id of an `actor` who sends a record that another user made.
    """
    record_id = uuid5(creator_id or actor.id, f"{model.__tablename__}:{client_id}")
    acquire_lock(str(record_id))
    is_retry = db.session.scalar(select(exists().where(model.id == record_id)))
    if is_retry:
        after_this_request(add_replay_header)
    return RecordClaim(record_id, bool(is_retry))
