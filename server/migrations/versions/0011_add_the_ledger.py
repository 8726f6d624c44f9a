"""Add the ledger: allocations, adjustments and closed accounts"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0011"
down_revision = "0010"

# A stored bill was paid in full by one payment. Open reviews stay open and uncredited, because the
# office may already have refunded them or recorded their money by hand.
DATA_STATEMENTS = [
    "SET LOCAL statement_timeout = 0",
    """
    INSERT INTO allocations (credit_id, debit_id, household_id, amount, matched_at)
    SELECT payments.id, bills.id, bills.household_id, bills.amount,
        greatest(payments.paid_at, bills.created_at)
    FROM bills JOIN payments ON payments.id = bills.payment_id
    """,
    # A table rewrite builds each index once, where an UPDATE would add every row to every index.
    """
    ALTER TABLE bills ALTER COLUMN paid_amount TYPE integer
    USING CASE WHEN payment_id IS NULL THEN 0 ELSE amount END
    """,
    """
    UPDATE payments
    SET paid_on = (paid_at AT TIME ZONE towns.timezone)::date,
        allocated_amount = (
            SELECT coalesce(sum(amount), 0) FROM allocations WHERE credit_id = payments.id
        )
    FROM towns WHERE towns.id = payments.town_id AND paid_at IS NOT NULL
    """,
    # No bill waits for these checkouts any more, so their expiry must not be announced again.
    """
    UPDATE payments SET status = 'expired'
    WHERE status = 'pending' AND created_at <= now() - interval '48 hours'
        AND NOT EXISTS (SELECT FROM bills WHERE pending_payment_id = payments.id)
    """,
    # A declined retry used to release a bill whose first checkout was still open.
    """
    UPDATE bills SET pending_until = checkouts.expires_at
    FROM (
        SELECT bill_id, max(created_at) + interval '48 hours' AS expires_at
        FROM payments JOIN payment_items ON payment_id = payments.id
        WHERE status = 'pending' GROUP BY bill_id
    ) AS checkouts
    WHERE bills.id = checkouts.bill_id AND paid_at IS NULL AND voided_at IS NULL
    """,
    # A sale used to move the open bills to the buyer, who is therefore the successor.
    """
    INSERT INTO closed_accounts (id, town_id, house_id, successor_id, created_at)
    SELECT records.household_id, houses.town_id, houses.id, houses.household_id,
        max(records.created_at)
    FROM (
        SELECT house_id, household_id, created_at FROM bills
        UNION ALL SELECT house_id, household_id, created_at FROM payments
    ) AS records
    JOIN houses ON houses.id = records.house_id AND houses.household_id <> records.household_id
    GROUP BY records.household_id, houses.id
    """,
    # The first owner to leave after an account's last record dates its closing.
    """
    UPDATE closed_accounts SET owner_id = owners.id, created_at = owners.removed_at
    FROM (
        SELECT DISTINCT ON (account.id) account.id AS closed_account_id, users.id, removed_at
        FROM closed_accounts AS account
        JOIN users ON users.house_id = account.house_id AND role = 'owner'
            AND account.created_at BETWEEN users.created_at AND removed_at
        ORDER BY account.id, removed_at
    ) AS owners
    WHERE closed_accounts.id = owners.closed_account_id
    """,
]


def create_tables() -> None:
    op.create_table(
        "allocations",
        sa.Column("credit_id", sa.Uuid(), nullable=False),
        sa.Column("debit_id", sa.Uuid(), nullable=False),
        sa.Column("household_id", sa.Uuid(), nullable=False),
        sa.Column("amount", sa.BigInteger(), nullable=False),
        sa.Column("matched_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("amount > 0", name=op.f("ck_allocations_positive_amount")),
        sa.PrimaryKeyConstraint("credit_id", "debit_id", name=op.f("pk_allocations")),
    )
    op.create_index(op.f("ix_allocations_debit_id"), "allocations", ["debit_id"])
    op.create_index(
        op.f("ix_allocations_household_id_matched_at"),
        "allocations",
        ["household_id", "matched_at"],
    )
    op.create_table(
        "debt_reminders",
        sa.Column("household_id", sa.Uuid(), nullable=False),
        sa.Column("reminded_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("household_id", name=op.f("pk_debt_reminders")),
    )
    op.create_table(
        "adjustments",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("town_id", sa.Uuid(), nullable=False),
        sa.Column(
            "reason",
            sa.Enum(
                "opening_balance",
                "credit",
                "refund",
                "write_off",
                "transfer",
                name="adjustmentreason",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("amount", sa.BigInteger(), nullable=False),
        sa.Column("effective_on", sa.Date(), nullable=False),
        sa.Column("note", sa.Text(), nullable=True),
        sa.Column("batch_id", sa.Uuid(), nullable=True),
        sa.Column("created_by", sa.Uuid(), nullable=True),
        sa.Column("allocated_amount", sa.BigInteger(), server_default="0", nullable=False),
        sa.Column("reversed_by", sa.Uuid(), nullable=True),
        sa.Column("reversed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("house_id", sa.Uuid(), nullable=False),
        sa.Column("household_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "allocated_amount BETWEEN 0 AND abs(amount)",
            name=op.f("ck_adjustments_allocated_amount_range"),
        ),
        sa.CheckConstraint("amount <> 0", name=op.f("ck_adjustments_nonzero_amount")),
        sa.ForeignKeyConstraint(
            ["created_by"], ["users.id"], name=op.f("fk_adjustments_created_by")
        ),
        sa.ForeignKeyConstraint(["house_id"], ["houses.id"], name=op.f("fk_adjustments_house_id")),
        sa.ForeignKeyConstraint(
            ["reversed_by"], ["users.id"], name=op.f("fk_adjustments_reversed_by")
        ),
        sa.ForeignKeyConstraint(["town_id"], ["towns.id"], name=op.f("fk_adjustments_town_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_adjustments")),
    )
    op.create_index(
        op.f("ix_adjustments_batch_id"),
        "adjustments",
        ["batch_id"],
        postgresql_where=sa.text("batch_id IS NOT NULL"),
    )
    op.create_index(op.f("ix_adjustments_household_id"), "adjustments", ["household_id"])
    op.create_index(op.f("ix_adjustments_town_id_reason"), "adjustments", ["town_id", "reason"])
    op.create_table(
        "closed_accounts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("town_id", sa.Uuid(), nullable=False),
        sa.Column("house_id", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=True),
        sa.Column("successor_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["house_id"], ["houses.id"], name=op.f("fk_closed_accounts_house_id")
        ),
        sa.ForeignKeyConstraint(
            ["owner_id"], ["users.id"], name=op.f("fk_closed_accounts_owner_id")
        ),
        sa.ForeignKeyConstraint(["town_id"], ["towns.id"], name=op.f("fk_closed_accounts_town_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_closed_accounts")),
    )
    op.create_index(op.f("ix_closed_accounts_house_id"), "closed_accounts", ["house_id"])


def alter_tables() -> None:
    op.add_column("bills", sa.Column("batch_id", sa.Uuid(), nullable=True))
    op.add_column("bills", sa.Column("order_id", sa.Uuid(), nullable=True))
    op.add_column(
        "bills", sa.Column("calculation", postgresql.JSONB(none_as_null=True), nullable=True)
    )
    op.add_column(
        "bills", sa.Column("paid_amount", sa.Integer(), server_default="0", nullable=False)
    )
    op.drop_index(op.f("ix_bills_open_by_house"), table_name="bills")
    op.drop_index(op.f("ix_bills_pending_until"), table_name="bills")
    op.drop_index(op.f("uq_bills_charge"), table_name="bills")
    op.create_index(
        "uq_bills_charge",
        "bills",
        ["house_id", "period", "utility", "label", "order_id"],
        unique=True,
        postgresql_nulls_not_distinct=True,
        postgresql_where=sa.text("voided_at IS NULL"),
    )
    op.create_index(
        op.f("ix_bills_batch_id"),
        "bills",
        ["batch_id"],
        postgresql_where=sa.text("batch_id IS NOT NULL"),
    )
    op.create_index(
        "ix_bills_open_by_household",
        "bills",
        ["household_id"],
        postgresql_where=sa.text("paid_at IS NULL AND voided_at IS NULL"),
    )
    op.create_index(
        op.f("ix_bills_order_id"),
        "bills",
        ["order_id"],
        postgresql_where=sa.text("order_id IS NOT NULL"),
    )
    op.add_column("houses", sa.Column("vacated_at", sa.DateTime(timezone=True), nullable=True))
    op.drop_index(
        op.f("ix_payment_confirmations_town_id_transaction_id"), table_name="payment_confirmations"
    )
    op.create_index(
        "ix_payment_confirmations_reported_payment",
        "payment_confirmations",
        ["town_id", sa.literal_column("lower(reported_payment_id)")],
    )
    op.add_column("payments", sa.Column("paid_on", sa.Date(), nullable=True))
    op.add_column(
        "payments",
        sa.Column("allocated_amount", sa.BigInteger(), server_default="0", nullable=False),
    )
    op.create_index(
        "ix_payments_pending",
        "payments",
        ["household_id"],
        postgresql_where=sa.text("status = 'pending'"),
    )
    op.create_index(op.f("ix_payments_town_id_paid_on"), "payments", ["town_id", "paid_on"])
    op.create_index(
        "ix_payments_unallocated",
        "payments",
        ["household_id"],
        postgresql_where=sa.text("status = 'succeeded' AND allocated_amount < amount"),
    )
    op.add_column(
        "towns", sa.Column("statement_imported_at", sa.DateTime(timezone=True), nullable=True)
    )
    op.drop_constraint(op.f("ck_bills_paid_by_payment"), "bills", type_="check")
    op.create_check_constraint(
        op.f("ck_bills_paid_amount_range"), "bills", "paid_amount BETWEEN 0 AND amount"
    )
    op.create_check_constraint(
        op.f("ck_payments_allocated_amount_range"),
        "payments",
        "allocated_amount BETWEEN 0 AND amount",
    )


def upgrade() -> None:
    create_tables()
    alter_tables()
    for statement in DATA_STATEMENTS:
        op.execute(statement)
    op.drop_constraint(op.f("fk_bills_pending_payment_id"), "bills", type_="foreignkey")
    op.drop_column("bills", "pending_payment_id")
