"""Add and fill the summary tables, and narrow the index of resolved requests"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0002"
down_revision = "0001"

FILL_BILL_TOTALS = """
    INSERT INTO bill_totals
        (town_id, period, due_date, bill_count, paid_count, billed_amount, collected_amount)
    SELECT town_id, period, due_date, count(*), count(paid_at), sum(amount),
        coalesce(sum(amount) FILTER (WHERE paid_at IS NOT NULL), 0)
    FROM bills
    WHERE voided_at IS NULL
    GROUP BY town_id, period, due_date
"""

FILL_METER_TOTALS = """
    WITH used_periods AS (
        SELECT town_id, first_period AS period FROM meters
        UNION SELECT town_id, period FROM meter_readings
    ), town_periods AS (
        SELECT town_id, to_char(generate_series(
            to_date(min(period), 'YYYY-MM'),
            to_date(max(period), 'YYYY-MM') + interval '1 month',
            interval '1 month'
        ), 'YYYY-MM') AS period
        FROM used_periods
        GROUP BY town_id
    )
    INSERT INTO meter_totals
        (town_id, period, house_count, missing_house_count, house_ids, missing_house_ids)
    SELECT p.town_id, p.period,
        count(DISTINCT m.house_id)
            FILTER (WHERE r.id IS NOT NULL OR m.active AND m.first_period <= p.period),
        count(DISTINCT m.house_id)
            FILTER (WHERE r.id IS NULL AND m.active AND m.first_period <= p.period),
        array_agg(DISTINCT m.house_id ORDER BY m.house_id)
            FILTER (WHERE r.id IS NOT NULL OR m.active AND m.first_period <= p.period),
        array_agg(DISTINCT m.house_id ORDER BY m.house_id)
            FILTER (WHERE r.id IS NULL AND m.active AND m.first_period <= p.period)
    FROM town_periods p
    JOIN meters m ON m.town_id = p.town_id
    LEFT JOIN meter_readings r ON r.meter_id = m.id AND r.period = p.period
    GROUP BY p.town_id, p.period
"""

FILL_HOUSE_SEARCH_ENTRIES = """
    INSERT INTO house_search_entries (house_id, town_id, sort_key, normalized_number,
        lowercase_account_number, member_names, has_owner, terms)
    SELECT h.id, h.town_id, h.sort_key, h.normalized_number, lower(h.account_number),
        m.names, m.has_owner, ARRAY(
            SELECT term COLLATE "C" FROM (
                SELECT left(h.normalized_number, i)
                FROM generate_series(1, length(h.normalized_number)) AS i
                UNION SELECT lower(h.account_number)
                UNION SELECT substr(m.names, i, size)
                FROM generate_series(1, length(m.names)) AS i, generate_series(1, 2) AS size
            ) AS terms (term)
            WHERE term IS NOT NULL
            ORDER BY 1
        )
    FROM houses h, LATERAL (
        SELECT string_agg(search_name, chr(10) ORDER BY id) AS names,
            count(*) FILTER (WHERE role = 'owner') > 0 AS has_owner
        FROM users
        WHERE house_id = h.id AND removed_at IS NULL
    ) AS m
    ORDER BY h.town_id, h.sort_key
"""


def upgrade() -> None:
    op.create_table(
        "bill_totals",
        sa.Column("town_id", sa.Uuid(), nullable=False),
        sa.Column("period", sa.Text(), nullable=False),
        sa.Column("due_date", sa.Date(), nullable=False),
        sa.Column("bill_count", sa.Integer(), nullable=False),
        sa.Column("paid_count", sa.Integer(), nullable=False),
        sa.Column("billed_amount", sa.BigInteger(), nullable=False),
        sa.Column("collected_amount", sa.BigInteger(), nullable=False),
        sa.PrimaryKeyConstraint("town_id", "period", "due_date", name=op.f("pk_bill_totals")),
    )
    op.create_table(
        "meter_totals",
        sa.Column("town_id", sa.Uuid(), nullable=False),
        sa.Column("period", sa.Text(), nullable=False),
        sa.Column("house_count", sa.Integer(), nullable=False),
        sa.Column("missing_house_count", sa.Integer(), nullable=False),
        sa.Column("house_ids", sa.ARRAY(sa.Uuid()), nullable=True),
        sa.Column("missing_house_ids", sa.ARRAY(sa.Uuid()), nullable=True),
        sa.PrimaryKeyConstraint("town_id", "period", name=op.f("pk_meter_totals")),
    )
    op.create_table(
        "house_search_entries",
        sa.Column("house_id", sa.Uuid(), nullable=False),
        sa.Column("town_id", sa.Uuid(), nullable=False),
        sa.Column("sort_key", sa.Text(collation="C"), nullable=False),
        sa.Column("normalized_number", sa.Text(collation="C"), nullable=False),
        sa.Column("lowercase_account_number", sa.Text(), nullable=True),
        sa.Column("member_names", sa.Text(), nullable=True),
        sa.Column("terms", postgresql.ARRAY(sa.Text(collation="C")), nullable=False),
        sa.Column("has_owner", sa.Boolean(), nullable=False),
        sa.PrimaryKeyConstraint("house_id", name=op.f("pk_house_search_entries")),
    )
    op.create_index(
        op.f("ix_house_search_entries_town_id_sort_key_house_id"),
        "house_search_entries",
        ["town_id", "sort_key", "house_id"],
    )
    op.create_index(
        "ix_house_search_entries_without_owner",
        "house_search_entries",
        ["town_id", "sort_key", "house_id"],
        postgresql_where=sa.text("NOT has_owner"),
    )
    op.create_index(
        op.f("ix_house_search_entries_terms"),
        "house_search_entries",
        ["terms"],
        postgresql_using="gin",
        postgresql_with={"fastupdate": "off"},
    )
    op.execute(FILL_BILL_TOTALS)
    op.execute(FILL_METER_TOTALS)
    op.execute(FILL_HOUSE_SEARCH_ENTRIES)

    op.drop_index("ix_service_requests_status_closes_at")
    op.create_index(
        op.f("ix_service_requests_closes_at"),
        "service_requests",
        ["closes_at"],
        postgresql_where=sa.text("status = 'resolved'"),
    )
