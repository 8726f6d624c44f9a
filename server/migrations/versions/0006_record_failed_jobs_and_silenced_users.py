"""Record failed jobs and the users whose pushes are silent"""

import sqlalchemy as sa
from alembic import op

revision = "0006"
down_revision = "0005"


def upgrade() -> None:
    op.add_column("jobs", sa.Column("failed_at", sa.DateTime(timezone=True), nullable=True))
    op.create_table(
        "silenced_users",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("ends_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_silenced_users_user_id")),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_silenced_users")),
    )


def downgrade() -> None:
    op.drop_table("silenced_users")
    op.execute("DELETE FROM jobs WHERE failed_at IS NOT NULL")
    op.drop_column("jobs", "failed_at")
