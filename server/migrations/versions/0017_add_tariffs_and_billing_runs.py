"""Add tariffs, billing runs, and meters' initial values, rollovers and replacements"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0017"
down_revision = "0016"

# Without a native enum, SQLAlchemy stores a StrEnum as this.
ENUM = sa.String(32)
RATE = sa.Numeric(14, 6)
QUANTITY = sa.Numeric(12, 3)


def create_tariffs() -> None:
    op.create_table(
        "tariffs",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("town_id", sa.Uuid(), sa.ForeignKey("towns.id"), nullable=False),
        sa.Column("utility", ENUM, nullable=False),
        sa.Column("label", sa.Text()),
        sa.Column("label_key", sa.Text(), nullable=False),
        sa.Column("basis", ENUM, nullable=False),
        sa.Column("rate", RATE, nullable=False),
        sa.Column("night_rate", RATE),
        sa.Column("valid_from", sa.Text(), nullable=False),
        sa.Column("exempt_house_ids", sa.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.UniqueConstraint("town_id", "utility", "label_key", "valid_from"),
    )


def create_batches() -> None:
    op.create_table(
        "bill_batches",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("town_id", sa.Uuid(), sa.ForeignKey("towns.id"), nullable=False),
        sa.Column("source", ENUM, nullable=False),
        sa.Column("period", sa.Text(), nullable=False),
        sa.Column("due_date", sa.Date(), nullable=False),
        sa.Column("file_name", sa.Text()),
        sa.Column("created_by", sa.Uuid(), sa.ForeignKey("users.id"), nullable=False),
        sa.Column("new_bill_count", sa.Integer(), nullable=False),
        sa.Column("correction_count", sa.Integer(), nullable=False),
        sa.Column("credit_count", sa.Integer(), nullable=False),
        sa.Column("amount", sa.BigInteger(), nullable=False),
        sa.Column("undone_at", sa.DateTime(timezone=True)),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
    )
    op.create_index(None, "bill_batches", ["town_id", "created_at", "id"])
    op.create_index(None, "bill_batches", ["town_id", "period"])
    op.create_table(
        "bill_batch_items",
        sa.Column("batch_id", sa.Uuid(), sa.ForeignKey("bill_batches.id"), primary_key=True),
        sa.Column("record_id", sa.Uuid(), primary_key=True),
        sa.Column("house_id", sa.Uuid(), nullable=False),
        sa.Column("utility", ENUM, nullable=False),
        sa.Column("label_key", sa.Text(), nullable=False),
        sa.Column("amount", sa.Integer(), nullable=False),
        sa.Column("previous_amount", sa.Integer()),
        sa.Column("previous_calculation", postgresql.JSONB()),
    )
    op.create_table(
        "billed_readings",
        sa.Column(
            "reading_id",
            sa.Uuid(),
            sa.ForeignKey("meter_readings.id", ondelete="CASCADE"),
            primary_key=True,
        ),
        sa.Column("bill_id", sa.Uuid(), sa.ForeignKey("bills.id"), nullable=False),
        sa.Column("batch_id", sa.Uuid(), nullable=False),
        sa.Column("rate", RATE, nullable=False),
        sa.Column("night_rate", RATE, nullable=False),
    )
    op.create_index(None, "billed_readings", ["batch_id"])
    op.create_index(None, "billed_readings", ["bill_id"])


def extend_meters() -> None:
    op.add_column(
        "meter_readings",
        sa.Column("is_rollover", sa.Boolean(), server_default="false", nullable=False),
    )
    for prefix in ("old_final", "old_final_night", "new_initial", "new_initial_night"):
        op.add_column("meter_readings", sa.Column(f"{prefix}_value", QUANTITY))
    # The stored values stay.
    for column in ("consumption", "night_consumption"):
        op.execute(f"ALTER TABLE meter_readings ALTER COLUMN {column} DROP EXPRESSION")
    op.add_column("meters", sa.Column("retired_period", sa.Text()))
    op.add_column(
        "meters",
        sa.Column("skipped_periods", sa.ARRAY(sa.Text()), server_default="{}", nullable=False),
    )
    op.add_column("meters", sa.Column("initial_value", QUANTITY))
    op.add_column("meters", sa.Column("initial_night_value", QUANTITY))
    op.execute(
        """
        UPDATE meters SET initial_value = last_value, initial_night_value = last_night_value
        WHERE last_period IS NULL
        """
    )
    op.execute(
        """
        UPDATE meters
        SET initial_value = first.previous_value, initial_night_value = first.previous_night_value
        FROM (
            SELECT DISTINCT ON (meter_id) * FROM meter_readings ORDER BY meter_id, period
        ) AS first
        WHERE first.meter_id = meters.id
        """
    )


def upgrade() -> None:
    create_tariffs()
    create_batches()
    extend_meters()
