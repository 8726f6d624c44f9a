"""Track the last transaction that changed each pass"""

import sqlalchemy as sa
from alembic import op

revision = "0007"
down_revision = "0006"


def upgrade() -> None:
    current_id = sa.text("pg_current_xact_id()::text::bigint")
    op.add_column(
        "passes",
        sa.Column("transaction_id", sa.BigInteger(), server_default=current_id, nullable=False),
    )
    op.create_index(
        op.f("ix_passes_town_id_transaction_id"), "passes", ["town_id", "transaction_id"]
    )
