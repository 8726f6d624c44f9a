"""Merge repeated panics into one incident, and link an offline hub to its incident"""

import sqlalchemy as sa
from alembic import op

revision = "0005"
down_revision = "0004"


def upgrade() -> None:
    op.add_column("security_events", sa.Column("repeated_at", sa.DateTime(timezone=True)))
    op.add_column(
        "security_events",
        sa.Column("is_repeat_unanswered", sa.Boolean(), server_default=sa.false(), nullable=False),
    )
    op.create_table(
        "panic_repeats",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column(
            "incident_id",
            sa.Uuid(),
            sa.ForeignKey("security_events.id", ondelete="CASCADE"),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
    )
    op.add_column(
        "alarm_states",
        sa.Column(
            "offline_incident_id",
            sa.Uuid(),
            sa.ForeignKey("security_events.id", ondelete="SET NULL"),
        ),
    )
    op.create_index(
        "ix_alarm_states_offline_incident_id",
        "alarm_states",
        ["offline_incident_id"],
        postgresql_where=sa.text("offline_incident_id IS NOT NULL"),
    )
    op.execute(
        """
        UPDATE alarm_states SET offline_incident_id = latest.id
        FROM (
            SELECT DISTINCT ON (house_id) house_id, id FROM security_events
            WHERE type = 'offline' ORDER BY house_id, created_at DESC
        ) AS latest
        WHERE alarm_states.house_id = latest.house_id AND alarm_states.is_offline
        """
    )
