"""Add bank accounts and statements"""

import sqlalchemy as sa
from alembic import op

revision = "0018"
down_revision = "0017"


def upgrade() -> None:
    op.create_table(
        "bank_accounts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("town_id", sa.Uuid(), nullable=False),
        sa.Column("recipient_name", sa.Text(), nullable=False),
        sa.Column("iban", sa.Text(), nullable=False),
        sa.Column("tax_code", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["town_id"], ["towns.id"], name=op.f("fk_bank_accounts_town_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_bank_accounts")),
        sa.UniqueConstraint("town_id", name=op.f("uq_bank_accounts_town_id")),
    )
    op.create_table(
        "ignored_payers",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("town_id", sa.Uuid(), nullable=False),
        sa.Column("payer_key", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["town_id"], ["towns.id"], name=op.f("fk_ignored_payers_town_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_ignored_payers")),
        sa.UniqueConstraint(
            "town_id", "payer_key", name=op.f("uq_ignored_payers_town_id_payer_key")
        ),
    )
    op.create_table(
        "bank_transactions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("town_id", sa.Uuid(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "unmatched",
                "posted",
                "ignored",
                name="banktransactionstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "reason",
            sa.Enum(
                "no_house",
                "several_houses",
                "uncertain_house",
                "archived_house",
                "house_sold",
                "before_opening",
                "possible_duplicate",
                "undone",
                name="unmatchedreason",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("paid_on", sa.Date(), nullable=False),
        sa.Column("amount", sa.BigInteger(), nullable=False),
        sa.Column("posted_amount", sa.BigInteger(), nullable=False),
        sa.Column("purpose", sa.Text(), nullable=False),
        sa.Column("payer_name", sa.Text(), nullable=False),
        sa.Column("payer_key", sa.Text(), nullable=True),
        sa.Column("payer_iban", sa.Text(), nullable=True),
        sa.Column("operation_id", sa.Text(), nullable=True),
        sa.Column("document_number", sa.Text(), nullable=True),
        sa.Column("paid_time", sa.Text(), nullable=True),
        sa.Column("suggested_house_ids", sa.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("closed_account_id", sa.Uuid(), nullable=True),
        sa.Column("similar_payment_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "posted_amount BETWEEN 0 AND amount",
            name=op.f("ck_bank_transactions_posted_amount_range"),
        ),
        sa.ForeignKeyConstraint(
            ["similar_payment_id"],
            ["payments.id"],
            name=op.f("fk_bank_transactions_similar_payment_id"),
        ),
        sa.ForeignKeyConstraint(
            ["town_id"], ["towns.id"], name=op.f("fk_bank_transactions_town_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_bank_transactions")),
    )
    op.create_index(
        op.f("ix_bank_transactions_similar_payment_id"),
        "bank_transactions",
        ["similar_payment_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_bank_transactions_town_id_paid_on_id"),
        "bank_transactions",
        ["town_id", "paid_on", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_bank_transactions_town_id_payer_iban"),
        "bank_transactions",
        ["town_id", "payer_iban"],
        unique=False,
    )
    op.create_index(
        op.f("ix_bank_transactions_town_id_status_paid_on_id"),
        "bank_transactions",
        ["town_id", "status", "paid_on", "id"],
        unique=False,
    )
    op.create_table(
        "bank_postings",
        sa.Column("payment_id", sa.Uuid(), nullable=False),
        sa.Column("transaction_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["payment_id"], ["payments.id"], name=op.f("fk_bank_postings_payment_id")
        ),
        sa.ForeignKeyConstraint(
            ["transaction_id"],
            ["bank_transactions.id"],
            name=op.f("fk_bank_postings_transaction_id"),
        ),
        sa.PrimaryKeyConstraint("payment_id", name=op.f("pk_bank_postings")),
    )
    op.create_index(
        op.f("ix_bank_postings_transaction_id"), "bank_postings", ["transaction_id"], unique=False
    )
