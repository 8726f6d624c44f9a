"""Give requests deadlines, links, ratings and internal messages, and orders totals and assignees"""

import unicodedata

import sqlalchemy as sa
from alembic import op

revision = "0012"
down_revision = "0011"

INSTANT = sa.DateTime(timezone=True)
APOSTROPHES = str.maketrans("’ʼ‘`´", "'''''")
IS_QUEUED = (
    "(status NOT IN ('resolved', 'closed') AND parent_id IS NULL) OR unanswered_since IS NOT NULL"
)


def add_required_column(
    table: str, name: str, type_: sa.Integer | sa.Boolean, default: str
) -> None:
    op.add_column(table, sa.Column(name, type_, server_default=default, nullable=False))


def add_request_columns() -> None:
    table = "service_requests"
    op.alter_column(table, "house_id", nullable=True)
    op.alter_column(table, "household_id", nullable=True)
    for name in (
        "location",
        "caller_name",
        "caller_phone",
        "search_text",
        "due_reason",
        "rating_comment",
    ):
        op.add_column(table, sa.Column(name, sa.Text()))
    for name in ("due_at", "paused_at", "resolved_at"):
        op.add_column(table, sa.Column(name, INSTANT))
    op.add_column(table, sa.Column("rating_score", sa.Integer()))
    op.add_column(table, sa.Column("parent_id", sa.Uuid(), sa.ForeignKey("service_requests.id")))
    op.add_column(
        table, sa.Column("priority", sa.String(32), server_default="normal", nullable=False)
    )
    op.add_column(
        table,
        sa.Column(
            "is_queued", sa.Boolean(), sa.Computed(IS_QUEUED, persisted=True), nullable=False
        ),
    )
    add_required_column(table, "is_late_notified", sa.Boolean(), "false")
    add_required_column(table, "internal_message_count", sa.Integer(), "0")
    op.create_check_constraint("rating_score_range", table, "rating_score BETWEEN 1 AND 5")
    op.create_index(
        "ix_service_requests_queue", table, ["town_id", "due_at"], postgresql_where="is_queued"
    )
    op.create_index(None, table, ["town_id", "created_at"])
    op.create_index(None, table, ["town_id", "resolved_at"])
    op.create_index(None, table, ["parent_id"], postgresql_where="parent_id IS NOT NULL")


def fill_search_text() -> None:
    connection = op.get_bind()
    rows = connection.execute(sa.text("SELECT id, description FROM service_requests")).all()
    texts = [
        " ".join(unicodedata.normalize("NFKC", text.translate(APOSTROPHES)).casefold().split())
        for _id, text in rows
    ]
    connection.execute(
        sa.text(
            """
            UPDATE service_requests SET search_text = source.text
            FROM unnest(CAST(:ids AS uuid[]), CAST(:texts AS text[])) AS source (id, text)
            WHERE service_requests.id = source.id
            """
        ),
        {"ids": [row.id for row in rows], "texts": texts},
    )
    op.alter_column("service_requests", "search_text", nullable=False)


def fill_deadlines() -> None:
    """Allow the default 72 hours plus each finished wait for the resident."""
    op.execute("UPDATE service_requests SET due_at = created_at + interval '72 hours'")
    op.execute(
        """
        WITH steps AS (
            SELECT request_id, status, created_at,
                lead(created_at) OVER (PARTITION BY request_id ORDER BY id) AS ended_at
            FROM request_status_changes
        ), history AS (
            SELECT request_id,
                sum(extract(epoch FROM ended_at - created_at))
                    FILTER (WHERE status = 'waiting_resident') AS paused_seconds,
                max(created_at) FILTER (WHERE ended_at IS NULL AND status = 'waiting_resident')
                    AS paused_at,
                max(created_at) FILTER (WHERE ended_at IS NULL AND status = 'resolved')
                    AS resolved_at
            FROM steps GROUP BY request_id
        )
        UPDATE service_requests SET
            due_at = due_at + coalesce(paused_seconds, 0) * interval '1 second',
            paused_at = CASE WHEN status = 'waiting_resident' THEN history.paused_at END,
            resolved_at = history.resolved_at
        FROM history WHERE history.request_id = service_requests.id
        """
    )
    op.execute(
        "UPDATE service_requests SET is_late_notified = due_at <= coalesce(paused_at, now())"
    )
    op.alter_column("service_requests", "due_at", nullable=False)


def upgrade_messages() -> None:
    add_required_column("request_messages", "internal_position", sa.Integer(), "0")
    op.drop_constraint("uq_request_messages_request_id_position", "request_messages")
    op.create_unique_constraint(
        None, "request_messages", ["request_id", "position", "internal_position"]
    )
    add_required_column("request_reads", "internal_count", sa.Integer(), "0")
    # Closing used to hide unread replies. Those of long-closed requests must not reappear.
    op.execute(
        """
        INSERT INTO request_reads (request_id, user_id, reply_count)
        SELECT requests.id, users.id, manager_message_count
        FROM service_requests AS requests JOIN users ON users.house_id = requests.house_id
        WHERE closes_at < now() - interval '7 days' AND users.removed_at IS NULL
        ON CONFLICT (request_id, user_id) DO UPDATE SET reply_count = excluded.reply_count
        """
    )


def upgrade_orders() -> None:
    table = "service_orders"
    add_required_column(table, "quantity", sa.Integer(), "1")
    add_required_column(table, "is_paid_on_spot", sa.Boolean(), "false")
    add_required_column(table, "is_late_notified", sa.Boolean(), "false")
    op.add_column(table, sa.Column("total", sa.Integer()))
    op.add_column(table, sa.Column("proposed_total", sa.Integer()))
    op.add_column(table, sa.Column("bill_id", sa.Uuid(), sa.ForeignKey("bills.id")))
    op.add_column(table, sa.Column("assignee_id", sa.Uuid(), sa.ForeignKey("users.id")))
    op.create_index(None, table, ["assignee_id", "slot_start", "id"])
    op.execute("UPDATE service_orders SET total = price, is_late_notified = slot_start <= now()")


def upgrade() -> None:
    add_required_column("towns", "normal_request_hours", sa.Integer(), "72")
    add_required_column("towns", "urgent_request_hours", sa.Integer(), "4")
    add_request_columns()
    fill_search_text()
    fill_deadlines()
    upgrade_messages()
    upgrade_orders()
