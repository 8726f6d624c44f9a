"""Evaluates one column of the Home statement."""

from uuid import UUID

from flask_jwt_extended import decode_token
from sqlalchemy import select

from sadyba.core.db.queries import require_row
from sadyba.features.accounts.authentication import load_actor


def fetch_summary(client, select_column):
    actor = load_actor(UUID(decode_token(client.token)["sub"]))
    return require_row(select(select_column(actor).label("summary")))["summary"]
