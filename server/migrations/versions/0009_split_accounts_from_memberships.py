"""Split accounts from memberships"""

import sqlalchemy as sa
from alembic import op

revision = "0009"
down_revision = "0008"

END_REASON = sa.Enum(
    "removed",
    "left",
    "house_sold",
    "expired",
    "account_deleted",
    name="endreason",
    native_enum=False,
    length=32,
)


def create_tables() -> None:
    op.create_table(
        "accounts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("display_name", sa.Text(), nullable=False),
        sa.Column("search_name", sa.Text(), nullable=False),
        sa.Column("phone", sa.Text(), nullable=True),
        sa.Column(
            "language",
            sa.Enum("uk", "en", name="language", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_accounts")),
        sa.UniqueConstraint("email", name=op.f("uq_accounts_email")),
    )
    op.create_table(
        "ended_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("reason", END_REASON, nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_ended_sessions")),
    )


def add_account_column(table: str, ondelete: str | None = None) -> None:
    op.add_column(table, sa.Column("account_id", sa.Uuid(), nullable=True))
    name = op.f(f"fk_{table}_account_id")
    op.create_foreign_key(name, table, "accounts", ["account_id"], ["id"], ondelete=ondelete)


def add_columns() -> None:
    add_account_column("users", "SET NULL")
    add_account_column("sessions")
    add_account_column("sign_in_codes", "CASCADE")
    op.create_index(op.f("ix_users_account_id"), "users", ["account_id"])
    op.create_index(op.f("ix_sessions_account_id"), "sessions", ["account_id"])
    op.add_column("invites", sa.Column("end_date", sa.Date(), nullable=True))
    op.add_column("users", sa.Column("end_date", sa.Date(), nullable=True))
    op.add_column("users", sa.Column("ends_at", sa.DateTime(timezone=True), nullable=True))
    op.add_column("users", sa.Column("end_reason", END_REASON, nullable=True))
    op.add_column("users", sa.Column("former_name", sa.Text(), nullable=True))
    op.create_index(
        op.f("ix_users_ends_at"),
        "users",
        ["ends_at"],
        postgresql_where=sa.text("ends_at IS NOT NULL AND removed_at IS NULL"),
    )


def move_people() -> None:
    """An account takes its membership's id, which per-person votes have as their `voter_key`."""
    op.execute(
        """
        INSERT INTO accounts (id, email, display_name, search_name, phone, language, created_at)
        SELECT id, email, display_name, search_name, phone, language, created_at
        FROM users WHERE removed_at IS NULL;

        UPDATE users SET account_id = id WHERE removed_at IS NULL;

        UPDATE users SET former_name = display_name
        WHERE removed_at IS NOT NULL
            AND display_name NOT IN ('Deleted account', 'Видалений акаунт');

        DELETE FROM sessions WHERE user_id NOT IN (SELECT id FROM accounts);

        UPDATE sessions SET account_id = user_id
        """
    )
    op.alter_column("sessions", "account_id", nullable=False)
    for column in ("email", "display_name", "search_name", "phone", "language"):
        op.drop_column("users", column)


def revoke_stale_invites() -> None:
    """Revoke the invites of an earlier household, and owner invites that an owner has overtaken."""
    op.execute(
        """
        UPDATE invites SET revoked_at = now()
        FROM houses
        WHERE houses.id = invites.house_id AND used_by IS NULL AND revoked_at IS NULL
            AND expires_at > now()
            AND (
                houses.household_id <> invites.household_id
                OR invites.role = 'owner' AND EXISTS (
                    SELECT FROM users
                    WHERE users.house_id = houses.id AND users.role = 'owner'
                        AND users.created_at > invites.created_at
                )
            )
        """
    )


def upgrade() -> None:
    create_tables()
    add_columns()
    move_people()
    revoke_stale_invites()
