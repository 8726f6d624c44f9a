"""Record when a socket's row was last renewed"""

import sqlalchemy as sa
from alembic import op

revision = "0016"
down_revision = "0015"


def upgrade() -> None:
    op.add_column(
        "socket_connections",
        sa.Column(
            "renewed_at", sa.DateTime(timezone=True), nullable=False, server_default=sa.func.now()
        ),
    )
    op.alter_column("socket_connections", "renewed_at", server_default=None)
