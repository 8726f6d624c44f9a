"""Add documents, contacts, quorums, outage streets and the copies that a report keeps"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import ARRAY

revision = "0013"
down_revision = "0012"


def build_record_columns() -> list[sa.schema.SchemaItem]:
    return [
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
    ]


def create_tables() -> None:
    op.create_table(
        "contacts",
        *build_record_columns(),
        sa.Column("town_id", sa.Uuid(), sa.ForeignKey("towns.id"), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("phone", sa.Text(), nullable=False),
        sa.Column("note", sa.Text(), nullable=False),
    )
    op.create_index(None, "contacts", ["town_id", "position", "id"])
    op.create_table(
        "town_documents",
        *build_record_columns(),
        sa.Column("town_id", sa.Uuid(), sa.ForeignKey("towns.id"), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("group", sa.String(32), nullable=False),
        sa.Column("house_id", sa.Uuid(), sa.ForeignKey("houses.id")),
        sa.Column("household_id", sa.Uuid()),
    )
    op.create_index(None, "town_documents", ["town_id", "created_at", "id"])
    op.create_index(None, "town_documents", ["town_id", "household_id"])
    op.create_index(None, "town_documents", ["house_id"])
    op.create_table(
        "town_document_versions",
        *build_record_columns(),
        sa.Column(
            "document_id",
            sa.Uuid(),
            sa.ForeignKey("town_documents.id", ondelete="CASCADE"),
            nullable=False,
        ),
        sa.Column("number", sa.Integer(), nullable=False),
        sa.Column("dated_on", sa.Date(), nullable=False),
        sa.UniqueConstraint("document_id", "number"),
    )


def upgrade_posts() -> None:
    op.drop_index("ix_posts_feed", "posts")
    op.drop_index("ix_posts_filtered_feed", "posts")
    op.drop_index("ix_posts_town_id_created_at", "posts")
    op.drop_column("posts", "rank")
    op.add_column(
        "posts",
        sa.Column(
            "document_id", sa.Uuid(), sa.ForeignKey("town_documents.id", ondelete="SET NULL")
        ),
    )
    op.create_index(None, "posts", ["town_id", "created_at", "id"])
    op.create_index(None, "posts", ["town_id", "is_management", "created_at", "id"])
    op.create_index("ix_posts_pinned", "posts", ["town_id"], postgresql_where=sa.text("pinned"))
    op.create_index(
        None, "posts", ["document_id"], postgresql_where=sa.text("document_id IS NOT NULL")
    )

    op.add_column("notifications", sa.Column("subject_id", sa.Uuid()))
    op.execute(
        """
        UPDATE notifications SET subject_id = posts.id FROM posts
        WHERE path = '/posts/' || posts.id
            AND notifications.title->>'en' IS DISTINCT FROM 'New comment on your post'
        """
    )


def upgrade_reports() -> None:
    op.add_column("reports", sa.Column("author_id", sa.Uuid(), sa.ForeignKey("users.id")))
    op.add_column("reports", sa.Column("post_title", sa.Text()))
    op.add_column("reports", sa.Column("text", sa.Text()))
    op.execute(
        """
        UPDATE reports SET (author_id, post_title, text) = (
            SELECT coalesce(comments.author_id, posts.author_id), posts.title,
                coalesce(comments.text, posts.body)
            FROM posts LEFT JOIN comments ON comments.id = reports.comment_id
            WHERE posts.id = reports.post_id
        )
        """
    )
    for column in ("author_id", "post_title", "text"):
        op.alter_column("reports", column, nullable=False)


def upgrade() -> None:
    create_tables()
    upgrade_posts()
    upgrade_reports()
    op.add_column("polls", sa.Column("quorum_percent", sa.Integer()))
    op.alter_column("outages", "expected_end_at", nullable=True)
    for column in ("streets", "normalized_streets"):
        op.add_column(
            "outages", sa.Column(column, ARRAY(sa.Text()), server_default="{}", nullable=False)
        )
