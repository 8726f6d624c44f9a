"""Drop the summary tables, whose rows all derive from other tables"""

from alembic import op

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    op.drop_table("bill_totals")
    op.drop_table("meter_totals")
    op.drop_table("house_search_entries")
