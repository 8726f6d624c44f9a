"""Make audit entries immutable, and make a house's contact searchable"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0008"
down_revision = "0007"

CREATE_TRIGGERS = """
CREATE FUNCTION protect_audit_entries() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    IF TG_OP = 'UPDATE' THEN
        OLD.personal_values := NULL;
        IF NEW IS NOT DISTINCT FROM OLD THEN
            RETURN NEW;
        END IF;
    END IF;
    RAISE restrict_violation USING
        MESSAGE = 'audit_entries allows only inserts and setting personal_values to NULL';
END
$$;
CREATE TRIGGER protect_rows BEFORE UPDATE OR DELETE ON audit_entries
    FOR EACH ROW EXECUTE FUNCTION protect_audit_entries();
CREATE TRIGGER protect_table BEFORE TRUNCATE ON audit_entries
    EXECUTE FUNCTION protect_audit_entries();
"""


def upgrade() -> None:
    op.add_column("audit_entries", sa.Column("member_id", sa.Uuid(), nullable=True))
    op.add_column("audit_entries", sa.Column("personal_values", postgresql.JSONB(), nullable=True))
    op.create_foreign_key(
        op.f("fk_audit_entries_member_id"), "audit_entries", "users", ["member_id"], ["id"]
    )
    op.execute(CREATE_TRIGGERS)
    op.add_column(
        "houses", sa.Column("contact_search_name", sa.Text(), server_default="", nullable=False)
    )
