"""Add the house register's columns and the audit log"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0004"
down_revision = "0003"


def upgrade() -> None:
    op.create_table(
        "audit_entries",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("town_id", sa.Uuid(), nullable=False),
        sa.Column("actor_id", sa.Uuid(), nullable=True),
        sa.Column("action", sa.Text(), nullable=False),
        sa.Column("record_id", sa.Uuid(), nullable=True),
        sa.Column("house_id", sa.Uuid(), nullable=True),
        sa.Column("before", postgresql.JSONB(), nullable=False),
        sa.Column("after", postgresql.JSONB(), nullable=False),
        sa.Column("text", postgresql.JSONB(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["actor_id"], ["users.id"], name=op.f("fk_audit_entries_actor_id")),
        sa.ForeignKeyConstraint(["town_id"], ["towns.id"], name=op.f("fk_audit_entries_town_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_audit_entries")),
    )
    op.create_index(
        op.f("ix_audit_entries_house_id_created_at_id"),
        "audit_entries",
        ["house_id", "created_at", "id"],
    )
    op.create_index(
        op.f("ix_audit_entries_record_id_created_at_id"),
        "audit_entries",
        ["record_id", "created_at", "id"],
    )
    op.create_index(
        op.f("ix_audit_entries_town_id_created_at_id"),
        "audit_entries",
        ["town_id", "created_at", "id"],
    )
    op.add_column("houses", sa.Column("street", sa.Text(), nullable=True))
    op.add_column(
        "houses", sa.Column("normalized_street", sa.Text(), server_default="", nullable=False)
    )
    op.add_column(
        "houses",
        sa.Column(
            "address",
            sa.Text(),
            sa.Computed("number || coalesce(', ' || street, '')", persisted=True),
            nullable=False,
        ),
    )
    op.add_column(
        "houses", sa.Column("plot_area", sa.Numeric(precision=10, scale=2), nullable=True)
    )
    op.add_column(
        "houses", sa.Column("floor_area", sa.Numeric(precision=10, scale=2), nullable=True)
    )
    op.add_column("houses", sa.Column("resident_count", sa.Integer(), nullable=True))
    op.add_column("houses", sa.Column("contact_name", sa.Text(), nullable=True))
    op.add_column("houses", sa.Column("contact_phone", sa.Text(), nullable=True))
    op.add_column("houses", sa.Column("archived_at", sa.DateTime(timezone=True), nullable=True))
    op.drop_constraint(op.f("uq_houses_town_id_normalized_number"), "houses", type_="unique")
    op.create_unique_constraint(
        op.f("uq_houses_town_id_normalized_number_normalized_street"),
        "houses",
        ["town_id", "normalized_number", "normalized_street"],
    )
