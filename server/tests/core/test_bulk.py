from uuid import uuid4

import pytest
from sqlalchemy import select

from sadyba.core.db import bulk
from sadyba.core.db.database import db
from sadyba.features.bank_statements.models import IgnoredPayer

KEYS = ["a", "b", "c", "d", "e"]


@pytest.fixture
def rows(town, monkeypatch):
    """More rows than two chunks hold."""
    monkeypatch.setattr(bulk, "CHUNK_ROW_COUNT", 2)
    shared_values = {"town_id": town.id, "created_at": town.created_at}
    return [{"id": uuid4(), "payer_key": key, **shared_values} for key in KEYS]


def list_stored_keys():
    return sorted(db.session.scalars(select(IgnoredPayer.payer_key)))


def test_insert_writes_every_chunk(rows):
    bulk.insert_rows(IgnoredPayer, rows)

    assert list_stored_keys() == KEYS


def test_update_writes_every_chunk(rows):
    bulk.insert_rows(IgnoredPayer, rows)

    bulk.update_rows(IgnoredPayer, [{**row, "payer_key": row["payer_key"] * 2} for row in rows])

    assert list_stored_keys() == [key * 2 for key in KEYS]
