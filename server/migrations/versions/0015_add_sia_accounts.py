"""Add the hubs' DC-09 accounts, the kinds of incidents and the camera gateway's secret"""

import sqlalchemy as sa
from alembic import op

revision = "0015"
down_revision = "0014"

INSTANT = sa.DateTime(timezone=True)


def upgrade() -> None:
    op.create_table(
        "sia_accounts",
        sa.Column(
            "house_id", sa.Uuid(), sa.ForeignKey("houses.id", ondelete="CASCADE"), primary_key=True
        ),
        sa.Column("number", sa.Text(), nullable=False, unique=True),
        sa.Column("key", sa.Text(), nullable=False),
        sa.Column("household_id", sa.Uuid(), nullable=False),
        sa.Column("first_message_at", INSTANT),
        sa.Column("last_message_at", INSTANT),
        sa.Column("mode_sent_at", INSTANT),
        sa.Column("is_offline", sa.Boolean(), nullable=False),
    )
    op.create_table(
        "sia_receipts",
        sa.Column(
            "house_id",
            sa.Uuid(),
            sa.ForeignKey("sia_accounts.house_id", ondelete="CASCADE"),
            primary_key=True,
        ),
        sa.Column("fingerprint", sa.LargeBinary(), primary_key=True),
        sa.Column("sequence", sa.Text(), nullable=False),
        sa.Column("summary", sa.Text(), nullable=False),
        sa.Column("received_at", INSTANT, nullable=False),
    )
    op.create_index(
        "ix_sia_receipts_house_id_received_at", "sia_receipts", ["house_id", "received_at"]
    )
    op.alter_column("alarm_states", "hub_id", nullable=True)
    op.add_column("towns", sa.Column("camera_gateway_secret", sa.Text()))
    op.add_column("security_events", sa.Column("kind", sa.String(32)))
    op.add_column("security_events", sa.Column("zone", sa.Integer()))
    op.add_column(
        "security_events",
        sa.Column("is_for_company", sa.Boolean(), nullable=False, server_default=sa.false()),
    )
    op.execute(
        """
        UPDATE security_events SET is_for_company = true
        WHERE forwarded_at IS NOT NULL OR id IN (
            SELECT (arguments ->> 'incident_id')::uuid FROM jobs WHERE name = 'forward_emergency'
        )
        """
    )


def downgrade() -> None:
    for column in ("is_for_company", "zone", "kind"):
        op.drop_column("security_events", column)
    op.drop_column("towns", "camera_gateway_secret")
    op.execute("DELETE FROM alarm_states WHERE hub_id IS NULL")
    op.alter_column("alarm_states", "hub_id", nullable=False)
    op.drop_table("sia_receipts")
    op.drop_table("sia_accounts")
