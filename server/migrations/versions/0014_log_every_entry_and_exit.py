"""Log every entry and exit, and add cars, pass schedules and handover notes"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

from sadyba.core.text.normalization import normalize_plate, normalize_search_text

revision = "0014"
down_revision = "0013"

BATCH_SIZE = 10_000


def fill_entry_columns() -> None:
    """Earlier entries have no exits, so none of them counts as inside."""
    op.execute("UPDATE pass_entries SET reason = 'app_approval' WHERE pass_id IS NULL")
    connection = op.get_bind()
    rows = connection.execute(sa.text("SELECT id, guest_name, plate FROM pass_entries")).all()
    statement = sa.text(
        "UPDATE pass_entries SET search_name = keys.name, search_plate = keys.plate"
        " FROM unnest(CAST(:ids AS uuid[]), CAST(:names AS text[]), CAST(:plates AS text[]))"
        " AS keys (id, name, plate) WHERE pass_entries.id = keys.id"
    )
    for start in range(0, len(rows), BATCH_SIZE):
        batch = rows[start : start + BATCH_SIZE]
        keys = {
            "ids": [row.id for row in batch],
            "names": [normalize_search_text(row.guest_name) for row in batch],
            "plates": [normalize_plate(row.plate or "") for row in batch],
        }
        connection.execute(statement, keys)


def upgrade() -> None:
    op.create_table(
        "cars",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("town_id", sa.Uuid(), nullable=False),
        sa.Column("member_id", sa.Uuid(), nullable=True),
        sa.Column("plate", sa.Text(), nullable=False),
        sa.Column("normalized_plate", sa.Text(), nullable=False),
        sa.Column("description", sa.Text(), nullable=True),
        sa.Column("removed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "transaction_id",
            sa.BigInteger(),
            server_default=sa.text("pg_current_xact_id()::text::bigint"),
            nullable=False,
        ),
        sa.Column("house_id", sa.Uuid(), nullable=False),
        sa.Column("household_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["house_id"], ["houses.id"], name=op.f("fk_cars_house_id")),
        sa.ForeignKeyConstraint(["member_id"], ["users.id"], name=op.f("fk_cars_member_id")),
        sa.ForeignKeyConstraint(["town_id"], ["towns.id"], name=op.f("fk_cars_town_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_cars")),
    )
    op.create_index(
        op.f("ix_cars_household_id_normalized_plate"),
        "cars",
        ["household_id", "normalized_plate"],
        unique=True,
        postgresql_where=sa.text("removed_at IS NULL"),
    )
    op.create_index(op.f("ix_cars_member_id"), "cars", ["member_id"])
    op.create_index(
        op.f("ix_cars_town_id_created_at_id"),
        "cars",
        ["town_id", "created_at", "id"],
        postgresql_where=sa.text("removed_at IS NULL"),
    )
    op.create_index(op.f("ix_cars_town_id_transaction_id"), "cars", ["town_id", "transaction_id"])
    op.create_table(
        "handover_notes",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("town_id", sa.Uuid(), nullable=False),
        sa.Column("guard_id", sa.Uuid(), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("written_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["guard_id"], ["users.id"], name=op.f("fk_handover_notes_guard_id")
        ),
        sa.ForeignKeyConstraint(["town_id"], ["towns.id"], name=op.f("fk_handover_notes_town_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_handover_notes")),
    )
    op.create_index(
        op.f("ix_handover_notes_town_id_written_at_id"),
        "handover_notes",
        ["town_id", "written_at", "id"],
    )
    op.add_column(
        "pass_entries",
        sa.Column(
            "reason",
            sa.Enum(
                "pass",
                "app_approval",
                "resident",
                "emergency",
                "phone_approval",
                "staff",
                "other",
                name="entryreason",
                native_enum=False,
                length=32,
            ),
            server_default="pass",
            nullable=False,
        ),
    )
    op.add_column("pass_entries", sa.Column("car_id", sa.Uuid(), nullable=True))
    op.add_column(
        "pass_entries", sa.Column("search_name", sa.Text(), server_default="", nullable=False)
    )
    op.add_column(
        "pass_entries", sa.Column("search_plate", sa.Text(), server_default="", nullable=False)
    )
    op.add_column("pass_entries", sa.Column("exited_at", sa.DateTime(timezone=True), nullable=True))
    op.add_column("pass_entries", sa.Column("exit_guard_id", sa.Uuid(), nullable=True))
    op.add_column(
        "pass_entries",
        sa.Column("is_exit_only", sa.Boolean(), server_default=sa.text("false"), nullable=False),
    )
    op.add_column(
        "pass_entries",
        sa.Column("is_inside", sa.Boolean(), server_default=sa.text("false"), nullable=False),
    )
    op.add_column(
        "pass_entries",
        sa.Column(
            "transaction_id",
            sa.BigInteger(),
            server_default=sa.text("pg_current_xact_id()::text::bigint"),
            nullable=False,
        ),
    )
    op.alter_column("pass_entries", "house_id", existing_type=sa.UUID(), nullable=True)
    op.alter_column("pass_entries", "household_id", existing_type=sa.UUID(), nullable=True)
    op.create_index(
        "ix_pass_entries_inside",
        "pass_entries",
        ["town_id", "entered_at", "id"],
        postgresql_where=sa.text("is_inside"),
    )
    op.create_index(
        op.f("ix_pass_entries_town_id_transaction_id"),
        "pass_entries",
        ["town_id", "transaction_id"],
    )
    op.create_foreign_key(
        op.f("fk_pass_entries_exit_guard_id"), "pass_entries", "users", ["exit_guard_id"], ["id"]
    )
    op.create_foreign_key(
        op.f("fk_pass_entries_car_id"), "pass_entries", "cars", ["car_id"], ["id"]
    )
    op.add_column(
        "passes",
        sa.Column(
            "kind",
            sa.Enum("guest", "taxi", "courier", name="passkind", native_enum=False, length=32),
            server_default="guest",
            nullable=False,
        ),
    )
    op.add_column(
        "passes", sa.Column("schedule", postgresql.JSONB(none_as_null=True), nullable=True)
    )
    op.add_column("pass_entries", sa.Column("client_id", sa.Text(), nullable=True))
    op.add_column("towns", sa.Column("address", sa.Text(), nullable=True))
    op.add_column("towns", sa.Column("directions", sa.Text(), nullable=True))
    fill_entry_columns()
