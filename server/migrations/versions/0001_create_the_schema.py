"""Create the schema"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.execute("CREATE EXTENSION IF NOT EXISTS btree_gist")
    op.create_table(
        "jobs",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("arguments", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("run_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_jobs")),
    )
    op.create_index(op.f("ix_jobs_run_at"), "jobs", ["run_at"], unique=False)
    op.create_table(
        "sign_in_codes",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("is_valid", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_sign_in_codes")),
    )
    op.create_index(
        op.f("ix_sign_in_codes_email_created_at"),
        "sign_in_codes",
        ["email", "created_at"],
        unique=False,
    )
    op.create_table(
        "sign_in_failures",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("code", "invite", name="failurekind", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_sign_in_failures")),
    )
    op.create_index(
        op.f("ix_sign_in_failures_email_created_at"),
        "sign_in_failures",
        ["email", "created_at"],
        unique=False,
    )
    op.create_table(
        "towns",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("timezone", sa.Text(), nullable=False),
        sa.Column("office_phone", sa.Text(), nullable=True),
        sa.Column("guard_phone", sa.Text(), nullable=True),
        sa.Column("payment_url_template", sa.Text(), nullable=True),
        sa.Column("hub_gateway_url", sa.Text(), nullable=True),
        sa.Column("camera_gateway_url", sa.Text(), nullable=True),
        sa.Column("security_company_url", sa.Text(), nullable=True),
        sa.Column("payments_webhook_secret", sa.Text(), nullable=False),
        sa.Column("hubs_webhook_secret", sa.Text(), nullable=False),
        sa.Column("security_company_webhook_secret", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_towns")),
    )
    op.create_table(
        "cameras",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("town_id", sa.Uuid(), nullable=False),
        sa.Column(
            "zone",
            sa.Enum(
                "entrance", "perimeter", "public", name="camerazone", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("stream_name", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["town_id"], ["towns.id"], name=op.f("fk_cameras_town_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_cameras")),
    )
    op.create_index(
        op.f("ix_cameras_town_id_zone_created_at_id"),
        "cameras",
        ["town_id", "zone", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "events",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("town_id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column(
            "category",
            sa.Enum(
                "meetup",
                "holiday",
                "sport",
                "kids",
                "other",
                name="eventcategory",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("place", sa.Text(), nullable=False),
        sa.Column("starts_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("ends_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("cancelled_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("remind_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("going_count", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["town_id"], ["towns.id"], name=op.f("fk_events_town_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_events")),
    )
    op.create_index(
        op.f("ix_events_remind_at"),
        "events",
        ["remind_at"],
        unique=False,
        postgresql_where=sa.text("remind_at IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_events_town_id_category_starts_at_id_ends_at"),
        "events",
        ["town_id", "category", "starts_at", "id", "ends_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_events_town_id_starts_at_id_ends_at"),
        "events",
        ["town_id", "starts_at", "id", "ends_at"],
        unique=False,
    )
    op.create_table(
        "facilities",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("town_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("slot_minutes", sa.Integer(), nullable=False),
        sa.Column("open_from", sa.Text(), nullable=False),
        sa.Column("open_to", sa.Text(), nullable=False),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["town_id"], ["towns.id"], name=op.f("fk_facilities_town_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_facilities")),
    )
    op.create_index(
        op.f("ix_facilities_town_id_created_at_id"),
        "facilities",
        ["town_id", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "faq_items",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("town_id", sa.Uuid(), nullable=False),
        sa.Column("question", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("answer", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["town_id"], ["towns.id"], name=op.f("fk_faq_items_town_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_faq_items")),
    )
    op.create_index(
        op.f("ix_faq_items_town_id_position_id"),
        "faq_items",
        ["town_id", "position", "id"],
        unique=False,
    )
    op.create_table(
        "houses",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("town_id", sa.Uuid(), nullable=False),
        sa.Column("number", sa.Text(), nullable=False),
        sa.Column("normalized_number", sa.Text(), nullable=False),
        sa.Column("sort_key", sa.Text(collation="C"), nullable=False),
        sa.Column("account_number", sa.Text(), nullable=True),
        sa.Column("alarm_hub_id", sa.Text(), nullable=True),
        sa.Column("household_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["town_id"], ["towns.id"], name=op.f("fk_houses_town_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_houses")),
        sa.UniqueConstraint(
            "town_id", "account_number", name=op.f("uq_houses_town_id_account_number")
        ),
        sa.UniqueConstraint("town_id", "alarm_hub_id", name=op.f("uq_houses_town_id_alarm_hub_id")),
        sa.UniqueConstraint(
            "town_id", "normalized_number", name=op.f("uq_houses_town_id_normalized_number")
        ),
    )
    op.create_index(
        op.f("ix_houses_town_id_sort_key_id"), "houses", ["town_id", "sort_key", "id"], unique=False
    )
    op.create_table(
        "meter_reminders",
        sa.Column("town_id", sa.Uuid(), nullable=False),
        sa.Column("reminder_day", sa.Integer(), nullable=True),
        sa.Column("configured_on", sa.Date(), nullable=False),
        sa.Column("last_sent_period", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(["town_id"], ["towns.id"], name=op.f("fk_meter_reminders_town_id")),
        sa.PrimaryKeyConstraint("town_id", name=op.f("pk_meter_reminders")),
    )
    op.create_table(
        "notifications",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("town_id", sa.Uuid(), nullable=False),
        sa.Column(
            "category",
            sa.Enum(
                "news",
                "outages",
                "requests",
                "bills",
                "orders",
                "events",
                "polls",
                "reservations",
                "guests",
                "entry_requests",
                "security",
                name="notificationcategory",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("title", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("body", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("path", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["town_id"], ["towns.id"], name=op.f("fk_notifications_town_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_notifications")),
    )
    op.create_index(op.f("ix_notifications_path"), "notifications", ["path"], unique=False)
    op.create_table(
        "outages",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("town_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "power", "water", "gas", "road", name="outagekind", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column("starts_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expected_end_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("ended_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["town_id"], ["towns.id"], name=op.f("fk_outages_town_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_outages")),
    )
    op.create_index(
        "ix_outages_active",
        "outages",
        ["town_id", "starts_at", "id"],
        unique=False,
        postgresql_where=sa.text("ended_at IS NULL"),
    )
    op.create_index(
        op.f("ix_outages_town_id_starts_at_id"),
        "outages",
        ["town_id", "starts_at", "id"],
        unique=False,
    )
    op.create_table(
        "polls",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("town_id", sa.Uuid(), nullable=False),
        sa.Column("question", sa.Text(), nullable=False),
        sa.Column("per_house", sa.Boolean(), nullable=False),
        sa.Column("live_results", sa.Boolean(), nullable=False),
        sa.Column("opened_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("closes_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("remind_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("result_announced_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("vote_count", sa.Integer(), nullable=False),
        sa.Column("final_eligible_count", sa.Integer(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["town_id"], ["towns.id"], name=op.f("fk_polls_town_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_polls")),
    )
    op.create_index(
        "ix_polls_drafts",
        "polls",
        ["town_id", "closes_at", "id"],
        unique=False,
        postgresql_where=sa.text("opened_at IS NULL"),
    )
    op.create_index(
        op.f("ix_polls_remind_at"),
        "polls",
        ["remind_at"],
        unique=False,
        postgresql_where=sa.text("remind_at IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_polls_town_id_closes_at_id"), "polls", ["town_id", "closes_at", "id"], unique=False
    )
    op.create_index(
        "ix_polls_unannounced",
        "polls",
        ["closes_at"],
        unique=False,
        postgresql_where=sa.text("opened_at IS NOT NULL AND result_announced_at IS NULL"),
    )
    op.create_table(
        "service_items",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("town_id", sa.Uuid(), nullable=False),
        sa.Column("category", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column(
            "icon",
            sa.Enum(
                "lawn",
                "tree",
                "water",
                "electrical",
                "plumbing",
                "repair",
                "cleaning",
                "snow",
                "waste",
                "heating",
                "delivery",
                "other",
                name="serviceicon",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("price", sa.Integer(), nullable=True),
        sa.Column("unit", sa.Text(), nullable=False),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["town_id"], ["towns.id"], name=op.f("fk_service_items_town_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_service_items")),
    )
    op.create_index(
        op.f("ix_service_items_town_id_category_created_at_id"),
        "service_items",
        ["town_id", "category", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "shared_items",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("town_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("car", "tool", name="shareditemkind", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("rules", sa.Text(), nullable=False),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["town_id"], ["towns.id"], name=op.f("fk_shared_items_town_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_shared_items")),
    )
    op.create_index(
        op.f("ix_shared_items_town_id_created_at_id"),
        "shared_items",
        ["town_id", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "webhook_deliveries",
        sa.Column("town_id", sa.Uuid(), nullable=False),
        sa.Column("source", sa.Text(), nullable=False),
        sa.Column("webhook_id", sa.Text(), nullable=False),
        sa.Column("received_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["town_id"], ["towns.id"], name=op.f("fk_webhook_deliveries_town_id")
        ),
        sa.PrimaryKeyConstraint(
            "town_id", "source", "webhook_id", name=op.f("pk_webhook_deliveries")
        ),
    )
    op.create_table(
        "alarm_states",
        sa.Column("house_id", sa.Uuid(), nullable=False),
        sa.Column("hub_id", sa.Text(), nullable=False),
        sa.Column(
            "reported_mode",
            sa.Enum(
                "armed",
                "disarmed",
                "night",
                "unknown",
                name="alarmmode",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("is_offline", sa.Boolean(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["house_id"], ["houses.id"], name=op.f("fk_alarm_states_house_id")),
        sa.PrimaryKeyConstraint("house_id", name=op.f("pk_alarm_states")),
    )
    op.create_table(
        "meters",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("town_id", sa.Uuid(), nullable=False),
        sa.Column("house_id", sa.Uuid(), nullable=False),
        sa.Column(
            "utility",
            sa.Enum("water", "gas", "power", name="meterutility", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("name", sa.Text(), nullable=True),
        sa.Column("serial_number", sa.Text(), nullable=True),
        sa.Column("has_night_zone", sa.Boolean(), nullable=False),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.Column("first_period", sa.Text(), nullable=False),
        sa.Column("last_period", sa.Text(), nullable=True),
        sa.Column("last_value", sa.Numeric(precision=12, scale=3), nullable=True),
        sa.Column("last_night_value", sa.Numeric(precision=12, scale=3), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["house_id"], ["houses.id"], name=op.f("fk_meters_house_id")),
        sa.ForeignKeyConstraint(["town_id"], ["towns.id"], name=op.f("fk_meters_town_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_meters")),
    )
    op.create_index(op.f("ix_meters_house_id"), "meters", ["house_id"], unique=False)
    op.create_index(op.f("ix_meters_town_id"), "meters", ["town_id"], unique=False)
    op.create_table(
        "poll_options",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("poll_id", sa.Uuid(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("label", sa.Text(), nullable=False),
        sa.Column("vote_count", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["poll_id"], ["polls.id"], name=op.f("fk_poll_options_poll_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_poll_options")),
    )
    op.create_index(
        op.f("ix_poll_options_poll_id_position"),
        "poll_options",
        ["poll_id", "position"],
        unique=False,
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("town_id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=True),
        sa.Column("display_name", sa.Text(), nullable=False),
        sa.Column("search_name", sa.Text(), nullable=False),
        sa.Column("phone", sa.Text(), nullable=True),
        sa.Column(
            "role",
            sa.Enum(
                "resident", "owner", "manager", "guard", name="role", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column(
            "language",
            sa.Enum("uk", "en", name="language", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("house_id", sa.Uuid(), nullable=True),
        sa.Column("removed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["house_id"], ["houses.id"], name=op.f("fk_users_house_id")),
        sa.ForeignKeyConstraint(["town_id"], ["towns.id"], name=op.f("fk_users_town_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("email", name=op.f("uq_users_email")),
    )
    op.create_index(op.f("ix_users_house_id"), "users", ["house_id"], unique=False)
    op.create_index(
        "ix_users_members",
        "users",
        ["town_id", "role"],
        unique=False,
        postgresql_where=sa.text("removed_at IS NULL"),
    )
    op.create_index(
        op.f("ix_users_town_id_created_at_id"),
        "users",
        ["town_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        "uq_users_house_owner",
        "users",
        ["house_id"],
        unique=True,
        postgresql_where=sa.text("role = 'owner' AND removed_at IS NULL"),
    )
    op.create_table(
        "alarm_commands",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("town_id", sa.Uuid(), nullable=False),
        sa.Column("actor_id", sa.Uuid(), nullable=False),
        sa.Column(
            "mode",
            sa.Enum(
                "armed",
                "disarmed",
                "night",
                "unknown",
                name="alarmmode",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("house_id", sa.Uuid(), nullable=False),
        sa.Column("household_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["actor_id"], ["users.id"], name=op.f("fk_alarm_commands_actor_id")
        ),
        sa.ForeignKeyConstraint(
            ["house_id"], ["houses.id"], name=op.f("fk_alarm_commands_house_id")
        ),
        sa.ForeignKeyConstraint(["town_id"], ["towns.id"], name=op.f("fk_alarm_commands_town_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_alarm_commands")),
    )
    op.create_index(
        op.f("ix_alarm_commands_household_id"), "alarm_commands", ["household_id"], unique=False
    )
    op.create_table(
        "author_blocks",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["author_id"], ["users.id"], name=op.f("fk_author_blocks_author_id")
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_author_blocks_user_id")),
        sa.PrimaryKeyConstraint("user_id", "author_id", name=op.f("pk_author_blocks")),
    )
    op.create_table(
        "bookings",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("town_id", sa.Uuid(), nullable=False),
        sa.Column("facility_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("slot", "maintenance", name="bookingkind", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "status",
            sa.Enum("booked", "cancelled", name="bookingstatus", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("block_reason", sa.Text(), nullable=True),
        sa.Column("cancellation_reason", sa.Text(), nullable=True),
        sa.Column("remind_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("start", sa.DateTime(timezone=True), nullable=False),
        sa.Column("end", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        postgresql.ExcludeConstraint(
            (sa.column("facility_id"), "="),
            (sa.text('tstzrange(start, "end")'), "&&"),
            where=sa.text("status = 'booked'"),
            using="gist",
            name="ex_bookings_overlap",
        ),
        sa.ForeignKeyConstraint(
            ["facility_id"], ["facilities.id"], name=op.f("fk_bookings_facility_id")
        ),
        sa.ForeignKeyConstraint(["town_id"], ["towns.id"], name=op.f("fk_bookings_town_id")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_bookings_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_bookings")),
    )
    op.create_index(
        op.f("ix_bookings_facility_id_start_id_end"),
        "bookings",
        ["facility_id", "start", "id", "end"],
        unique=False,
    )
    op.create_index(
        op.f("ix_bookings_remind_at"),
        "bookings",
        ["remind_at"],
        unique=False,
        postgresql_where=sa.text("remind_at IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_bookings_town_id_start_id_end"),
        "bookings",
        ["town_id", "start", "id", "end"],
        unique=False,
    )
    op.create_index(
        op.f("ix_bookings_user_id_start_id_end"),
        "bookings",
        ["user_id", "start", "id", "end"],
        unique=False,
    )
    op.create_table(
        "borrows",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("town_id", sa.Uuid(), nullable=False),
        sa.Column("item_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "requested",
                "approved",
                "rejected",
                "returned",
                "cancelled",
                name="borrowstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("comment", sa.Text(), nullable=False),
        sa.Column("reason", sa.Text(), nullable=True),
        sa.Column("returned_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("late_notified_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("start", sa.DateTime(timezone=True), nullable=False),
        sa.Column("end", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        postgresql.ExcludeConstraint(
            (sa.column("item_id"), "="),
            (sa.text('tstzrange(start, "end")'), "&&"),
            where=sa.text("status = 'approved'"),
            using="gist",
            name="ex_borrows_overlap",
        ),
        sa.ForeignKeyConstraint(["item_id"], ["shared_items.id"], name=op.f("fk_borrows_item_id")),
        sa.ForeignKeyConstraint(["town_id"], ["towns.id"], name=op.f("fk_borrows_town_id")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_borrows_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_borrows")),
    )
    op.create_index(
        "ix_borrows_approved",
        "borrows",
        ["town_id", "start", "id"],
        unique=False,
        postgresql_where=sa.text("status = 'approved'"),
    )
    op.create_index(
        "ix_borrows_approved_by_item",
        "borrows",
        ["item_id", "start"],
        unique=False,
        postgresql_where=sa.text("status = 'approved'"),
    )
    op.create_index(
        op.f("ix_borrows_item_id_start_id"), "borrows", ["item_id", "start", "id"], unique=False
    )
    op.create_index(
        "ix_borrows_open_by_town",
        "borrows",
        ["town_id", "start", "id"],
        unique=False,
        postgresql_where=sa.text("status IN ('requested', 'approved')"),
    )
    op.create_index(
        "ix_borrows_open_by_user",
        "borrows",
        ["user_id", "start", "id"],
        unique=False,
        postgresql_where=sa.text("status IN ('requested', 'approved')"),
    )
    op.create_index(
        "ix_borrows_requested",
        "borrows",
        ["town_id", "start", "id"],
        unique=False,
        postgresql_where=sa.text("status = 'requested'"),
    )
    op.create_index(
        op.f("ix_borrows_town_id_start_id"), "borrows", ["town_id", "start", "id"], unique=False
    )
    op.create_index(
        op.f("ix_borrows_user_id_start_id"), "borrows", ["user_id", "start", "id"], unique=False
    )
    op.create_table(
        "event_attendances",
        sa.Column("event_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["event_id"], ["events.id"], name=op.f("fk_event_attendances_event_id")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_event_attendances_user_id")
        ),
        sa.PrimaryKeyConstraint("event_id", "user_id", name=op.f("pk_event_attendances")),
    )
    op.create_index(
        op.f("ix_event_attendances_user_id"), "event_attendances", ["user_id"], unique=False
    )
    op.create_table(
        "files",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("town_id", sa.Uuid(), nullable=False),
        sa.Column("uploader_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("mime", sa.Text(), nullable=False),
        sa.Column("extension", sa.Text(), nullable=False),
        sa.Column("size", sa.Integer(), nullable=False),
        sa.Column("uploaded_size", sa.Integer(), nullable=False),
        sa.Column("width", sa.Integer(), nullable=True),
        sa.Column("height", sa.Integer(), nullable=True),
        sa.Column(
            "target",
            sa.Enum(
                "post",
                "request_message",
                "shared_item",
                "meter_reading",
                name="attachmenttarget",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("target_id", sa.Uuid(), nullable=True),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["town_id"], ["towns.id"], name=op.f("fk_files_town_id")),
        sa.ForeignKeyConstraint(["uploader_id"], ["users.id"], name=op.f("fk_files_uploader_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_files")),
    )
    op.create_index(
        op.f("ix_files_target_id_position"), "files", ["target_id", "position"], unique=False
    )
    op.create_index(
        op.f("ix_files_uploader_id_created_at"),
        "files",
        ["uploader_id", "created_at"],
        unique=False,
    )
    op.create_table(
        "inbox_entries",
        sa.Column("notification_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("read_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["notification_id"],
            ["notifications.id"],
            name=op.f("fk_inbox_entries_notification_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_inbox_entries_user_id")),
        sa.PrimaryKeyConstraint("notification_id", "user_id", name=op.f("pk_inbox_entries")),
    )
    op.create_index(
        "ix_inbox_entries_unread",
        "inbox_entries",
        ["user_id"],
        unique=False,
        postgresql_where=sa.text("read_at IS NULL"),
    )
    op.create_index(
        op.f("ix_inbox_entries_user_id_created_at_notification_id"),
        "inbox_entries",
        ["user_id", "created_at", "notification_id"],
        unique=False,
    )
    op.create_table(
        "invites",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("town_id", sa.Uuid(), nullable=False),
        sa.Column("code", sa.Text(), nullable=False),
        sa.Column(
            "role",
            sa.Enum(
                "resident", "owner", "manager", "guard", name="role", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("house_id", sa.Uuid(), nullable=True),
        sa.Column("household_id", sa.Uuid(), nullable=True),
        sa.Column("created_by", sa.Uuid(), nullable=True),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("used_by", sa.Uuid(), nullable=True),
        sa.Column("revoked_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["created_by"], ["users.id"], name=op.f("fk_invites_created_by")),
        sa.ForeignKeyConstraint(["house_id"], ["houses.id"], name=op.f("fk_invites_house_id")),
        sa.ForeignKeyConstraint(["town_id"], ["towns.id"], name=op.f("fk_invites_town_id")),
        sa.ForeignKeyConstraint(["used_by"], ["users.id"], name=op.f("fk_invites_used_by")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_invites")),
        sa.UniqueConstraint("code", name=op.f("uq_invites_code")),
    )
    op.create_index(op.f("ix_invites_created_by"), "invites", ["created_by"], unique=False)
    op.create_index(
        op.f("ix_invites_house_id_created_at_id"),
        "invites",
        ["house_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_invites_town_id_created_at_id"),
        "invites",
        ["town_id", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "meter_readings",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("town_id", sa.Uuid(), nullable=False),
        sa.Column("meter_id", sa.Uuid(), nullable=False),
        sa.Column("period", sa.Text(), nullable=False),
        sa.Column("value", sa.Numeric(precision=12, scale=3), nullable=False),
        sa.Column("night_value", sa.Numeric(precision=12, scale=3), nullable=True),
        sa.Column("previous_value", sa.Numeric(precision=12, scale=3), nullable=True),
        sa.Column("previous_night_value", sa.Numeric(precision=12, scale=3), nullable=True),
        sa.Column("is_meter_replaced", sa.Boolean(), nullable=False),
        sa.Column(
            "consumption",
            sa.Numeric(precision=12, scale=3),
            sa.Computed(
                "value - CASE WHEN is_meter_replaced THEN 0 ELSE previous_value END", persisted=True
            ),
            nullable=True,
        ),
        sa.Column(
            "night_consumption",
            sa.Numeric(precision=12, scale=3),
            sa.Computed(
                "night_value - CASE WHEN is_meter_replaced THEN 0 ELSE previous_night_value END",
                persisted=True,
            ),
            nullable=True,
        ),
        sa.Column("submitted_by", sa.Uuid(), nullable=False),
        sa.Column("corrected_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("house_id", sa.Uuid(), nullable=False),
        sa.Column("household_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["house_id"], ["houses.id"], name=op.f("fk_meter_readings_house_id")
        ),
        sa.ForeignKeyConstraint(
            ["meter_id"], ["meters.id"], name=op.f("fk_meter_readings_meter_id")
        ),
        sa.ForeignKeyConstraint(
            ["submitted_by"], ["users.id"], name=op.f("fk_meter_readings_submitted_by")
        ),
        sa.ForeignKeyConstraint(["town_id"], ["towns.id"], name=op.f("fk_meter_readings_town_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_meter_readings")),
        sa.UniqueConstraint("meter_id", "period", name=op.f("uq_meter_readings_meter_id_period")),
    )
    op.create_index(
        op.f("ix_meter_readings_town_id_period_meter_id"),
        "meter_readings",
        ["town_id", "period", "meter_id"],
        unique=False,
    )
    op.create_table(
        "muted_categories",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "category",
            sa.Enum(
                "news",
                "outages",
                "requests",
                "bills",
                "orders",
                "events",
                "polls",
                "reservations",
                "guests",
                "entry_requests",
                "security",
                name="notificationcategory",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_muted_categories_user_id")
        ),
        sa.PrimaryKeyConstraint("user_id", "category", name=op.f("pk_muted_categories")),
    )
    op.create_table(
        "passes",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("town_id", sa.Uuid(), nullable=False),
        sa.Column("created_by", sa.Uuid(), nullable=False),
        sa.Column(
            "type",
            sa.Enum("one_time", "permanent", name="passtype", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("guest_name", sa.Text(), nullable=False),
        sa.Column("plate", sa.Text(), nullable=True),
        sa.Column("code", sa.Text(), nullable=False),
        sa.Column("token", sa.Text(), nullable=False),
        sa.Column("valid_from", sa.DateTime(timezone=True), nullable=False),
        sa.Column("valid_to", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "status",
            sa.Enum(
                "active",
                "used",
                "revoked",
                "expired",
                name="passstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("used_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("revoked_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("house_id", sa.Uuid(), nullable=False),
        sa.Column("household_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["created_by"], ["users.id"], name=op.f("fk_passes_created_by")),
        sa.ForeignKeyConstraint(["house_id"], ["houses.id"], name=op.f("fk_passes_house_id")),
        sa.ForeignKeyConstraint(["town_id"], ["towns.id"], name=op.f("fk_passes_town_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_passes")),
        sa.UniqueConstraint("token", name=op.f("uq_passes_token")),
    )
    op.create_index(
        "ix_passes_active_by_expiry",
        "passes",
        ["valid_to"],
        unique=False,
        postgresql_where=sa.text("status = 'active'"),
    )
    op.create_index(
        "ix_passes_active_by_household",
        "passes",
        ["household_id", "created_at", "id"],
        unique=False,
        postgresql_where=sa.text("status = 'active'"),
    )
    op.create_index(
        "ix_passes_active_by_town",
        "passes",
        ["town_id", "created_at", "id"],
        unique=False,
        postgresql_where=sa.text("status = 'active'"),
    )
    op.create_index(op.f("ix_passes_created_by"), "passes", ["created_by"], unique=False)
    op.create_index(
        op.f("ix_passes_household_id_created_at_id"),
        "passes",
        ["household_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(op.f("ix_passes_town_id_code"), "passes", ["town_id", "code"], unique=False)
    op.create_index(
        "uq_passes_active_code",
        "passes",
        ["town_id", "code"],
        unique=True,
        postgresql_where=sa.text("status = 'active'"),
    )
    op.create_table(
        "payments",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("town_id", sa.Uuid(), nullable=False),
        sa.Column(
            "method",
            sa.Enum("online", "cash", "bank", name="paymentmethod", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "status",
            sa.Enum(
                "pending",
                "expired",
                "succeeded",
                "failed",
                "undone",
                name="paymentstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("amount", sa.BigInteger(), nullable=False),
        sa.Column("created_by", sa.Uuid(), nullable=False),
        sa.Column("note", sa.Text(), nullable=True),
        sa.Column("transaction_id", sa.Text(), nullable=True),
        sa.Column("paid_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("undone_by", sa.Uuid(), nullable=True),
        sa.Column("undone_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("house_id", sa.Uuid(), nullable=False),
        sa.Column("household_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["created_by"], ["users.id"], name=op.f("fk_payments_created_by")),
        sa.ForeignKeyConstraint(["house_id"], ["houses.id"], name=op.f("fk_payments_house_id")),
        sa.ForeignKeyConstraint(["town_id"], ["towns.id"], name=op.f("fk_payments_town_id")),
        sa.ForeignKeyConstraint(["undone_by"], ["users.id"], name=op.f("fk_payments_undone_by")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_payments")),
    )
    op.create_index(
        op.f("ix_payments_house_id_created_at_id"),
        "payments",
        ["house_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_payments_household_id_created_at_id"),
        "payments",
        ["household_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_payments_town_id_created_at_id"),
        "payments",
        ["town_id", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "posts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("town_id", sa.Uuid(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.Column(
            "author_role",
            sa.Enum(
                "resident", "owner", "manager", "guard", name="role", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("pinned", sa.Boolean(), nullable=False),
        sa.Column("hidden", sa.Boolean(), nullable=False),
        sa.Column("comment_count", sa.Integer(), nullable=False),
        sa.Column("edited_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "is_management",
            sa.Boolean(),
            sa.Computed("author_role = 'manager'", persisted=True),
            nullable=False,
        ),
        sa.Column(
            "rank",
            sa.Integer(),
            sa.Computed(
                "CASE WHEN pinned THEN 2 WHEN author_role = 'manager' THEN 1 ELSE 0 END",
                persisted=True,
            ),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["author_id"], ["users.id"], name=op.f("fk_posts_author_id")),
        sa.ForeignKeyConstraint(["town_id"], ["towns.id"], name=op.f("fk_posts_town_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_posts")),
    )
    op.create_index(op.f("ix_posts_author_id"), "posts", ["author_id"], unique=False)
    op.create_index("ix_posts_feed", "posts", ["town_id", "rank", "created_at", "id"], unique=False)
    op.create_index(
        "ix_posts_filtered_feed",
        "posts",
        ["town_id", "is_management", "rank", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_posts_town_id_created_at"), "posts", ["town_id", "created_at"], unique=False
    )
    op.create_table(
        "security_events",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("town_id", sa.Uuid(), nullable=False),
        sa.Column(
            "type",
            sa.Enum(
                "arm",
                "disarm",
                "alarm",
                "panic",
                "tamper",
                "offline",
                name="securityeventtype",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "source",
            sa.Enum(
                "app", "hub", "guard", name="securityeventsource", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "mode",
            sa.Enum(
                "armed",
                "disarmed",
                "night",
                "unknown",
                name="alarmmode",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("actor_id", sa.Uuid(), nullable=True),
        sa.Column("acknowledged_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("acknowledged_by", sa.Uuid(), nullable=True),
        sa.Column("resolved_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("resolved_by", sa.Uuid(), nullable=True),
        sa.Column("resolution_note", sa.Text(), nullable=True),
        sa.Column("false_alarm_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("forwarded_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("notification_id", sa.Uuid(), nullable=True),
        sa.Column("next_push_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "is_incident",
            sa.Boolean(),
            sa.Computed("type NOT IN ('arm', 'disarm')", persisted=True),
            nullable=False,
        ),
        sa.Column(
            "priority",
            sa.Integer(),
            sa.Computed(
                "CASE type WHEN 'panic' THEN 3 WHEN 'alarm' THEN 2 WHEN 'tamper' THEN 1 ELSE 0 END",
                persisted=True,
            ),
            nullable=False,
        ),
        sa.Column("house_id", sa.Uuid(), nullable=False),
        sa.Column("household_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["acknowledged_by"], ["users.id"], name=op.f("fk_security_events_acknowledged_by")
        ),
        sa.ForeignKeyConstraint(
            ["actor_id"], ["users.id"], name=op.f("fk_security_events_actor_id")
        ),
        sa.ForeignKeyConstraint(
            ["house_id"], ["houses.id"], name=op.f("fk_security_events_house_id")
        ),
        sa.ForeignKeyConstraint(
            ["resolved_by"], ["users.id"], name=op.f("fk_security_events_resolved_by")
        ),
        sa.ForeignKeyConstraint(["town_id"], ["towns.id"], name=op.f("fk_security_events_town_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_security_events")),
    )
    op.create_index(
        op.f("ix_security_events_household_id_at_id"),
        "security_events",
        ["household_id", "at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_security_events_next_push_at"),
        "security_events",
        ["next_push_at"],
        unique=False,
        postgresql_where=sa.text("next_push_at IS NOT NULL"),
    )
    op.create_index(
        "ix_security_events_open_in_household",
        "security_events",
        ["household_id", "priority", "created_at", "id"],
        unique=False,
        postgresql_where=sa.text("resolved_at IS NULL"),
    )
    op.create_index(
        "ix_security_events_open_in_town",
        "security_events",
        ["town_id", "priority", "created_at", "id"],
        unique=False,
        postgresql_where=sa.text("resolved_at IS NULL"),
    )
    op.create_index(
        op.f("ix_security_events_town_id_is_incident_at_id"),
        "security_events",
        ["town_id", "is_incident", "at", "id"],
        unique=False,
    )
    op.create_table(
        "service_orders",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("town_id", sa.Uuid(), nullable=False),
        sa.Column("service_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("service_name", sa.Text(), nullable=False),
        sa.Column("price", sa.Integer(), nullable=True),
        sa.Column("unit", sa.Text(), nullable=False),
        sa.Column("slot_start", sa.DateTime(timezone=True), nullable=False),
        sa.Column("comment", sa.Text(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "new",
                "confirmed",
                "done",
                "cancelled",
                name="serviceorderstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("reason", sa.Text(), nullable=True),
        sa.Column(
            "is_open",
            sa.Boolean(),
            sa.Computed("status IN ('new', 'confirmed')", persisted=True),
            nullable=False,
        ),
        sa.Column("house_id", sa.Uuid(), nullable=False),
        sa.Column("household_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["house_id"], ["houses.id"], name=op.f("fk_service_orders_house_id")
        ),
        sa.ForeignKeyConstraint(
            ["service_id"], ["service_items.id"], name=op.f("fk_service_orders_service_id")
        ),
        sa.ForeignKeyConstraint(["town_id"], ["towns.id"], name=op.f("fk_service_orders_town_id")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_service_orders_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_service_orders")),
    )
    op.create_index(
        op.f("ix_service_orders_household_id_slot_start_id"),
        "service_orders",
        ["household_id", "slot_start", "id"],
        unique=False,
    )
    op.create_index(
        "ix_service_orders_open_by_household",
        "service_orders",
        ["household_id", "slot_start", "id"],
        unique=False,
        postgresql_where=sa.text("is_open"),
    )
    op.create_index(
        "ix_service_orders_open_by_town",
        "service_orders",
        ["town_id", "slot_start", "id"],
        unique=False,
        postgresql_where=sa.text("is_open"),
    )
    op.create_index(
        op.f("ix_service_orders_town_id_slot_start_id"),
        "service_orders",
        ["town_id", "slot_start", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_service_orders_town_id_status_slot_start_id"),
        "service_orders",
        ["town_id", "status", "slot_start", "id"],
        unique=False,
    )
    op.create_index(op.f("ix_service_orders_user_id"), "service_orders", ["user_id"], unique=False)
    op.create_table(
        "service_requests",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("town_id", sa.Uuid(), nullable=False),
        sa.Column("number", sa.Integer(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "category",
            sa.Enum(
                "plumbing",
                "electrical",
                "roads",
                "landscaping",
                "security",
                "complaint",
                "other",
                name="requestcategory",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "new",
                "in_progress",
                "waiting_resident",
                "resolved",
                "closed",
                name="requeststatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "is_open",
            sa.Boolean(),
            sa.Computed("status NOT IN ('resolved', 'closed')", persisted=True),
            nullable=False,
        ),
        sa.Column("assignee_id", sa.Uuid(), nullable=True),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("closes_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("unanswered_since", sa.DateTime(timezone=True), nullable=True),
        sa.Column("household_message_count", sa.Integer(), nullable=False),
        sa.Column("manager_message_count", sa.Integer(), nullable=False),
        sa.Column("answered_message_count", sa.Integer(), nullable=False),
        sa.Column("house_id", sa.Uuid(), nullable=False),
        sa.Column("household_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["assignee_id"], ["users.id"], name=op.f("fk_service_requests_assignee_id")
        ),
        sa.ForeignKeyConstraint(
            ["house_id"], ["houses.id"], name=op.f("fk_service_requests_house_id")
        ),
        sa.ForeignKeyConstraint(
            ["town_id"], ["towns.id"], name=op.f("fk_service_requests_town_id")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_service_requests_user_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_service_requests")),
        sa.UniqueConstraint("town_id", "number", name=op.f("uq_service_requests_town_id_number")),
    )
    op.create_index(
        op.f("ix_service_requests_house_id_updated_at_id"),
        "service_requests",
        ["house_id", "updated_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_service_requests_household_id_status"),
        "service_requests",
        ["household_id", "status"],
        unique=False,
    )
    op.create_index(
        op.f("ix_service_requests_household_id_updated_at_id"),
        "service_requests",
        ["household_id", "updated_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_service_requests_status_closes_at"),
        "service_requests",
        ["status", "closes_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_service_requests_town_id_assignee_id_updated_at_id"),
        "service_requests",
        ["town_id", "assignee_id", "updated_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_service_requests_town_id_category_updated_at_id"),
        "service_requests",
        ["town_id", "category", "updated_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_service_requests_town_id_is_open_updated_at_id"),
        "service_requests",
        ["town_id", "is_open", "updated_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_service_requests_town_id_status_updated_at_id"),
        "service_requests",
        ["town_id", "status", "updated_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_service_requests_town_id_updated_at_id"),
        "service_requests",
        ["town_id", "updated_at", "id"],
        unique=False,
    )
    op.create_index(
        "ix_service_requests_unanswered",
        "service_requests",
        ["town_id", "updated_at", "id", "unanswered_since"],
        unique=False,
        postgresql_where=sa.text("unanswered_since IS NOT NULL"),
    )
    op.create_table(
        "sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("device_name", sa.Text(), nullable=True),
        sa.Column("last_used_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("push_token", sa.Text(), nullable=True),
        sa.Column(
            "push_platform",
            sa.Enum("ios", "android", name="pushplatform", native_enum=False, length=32),
            nullable=True,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_sessions_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_sessions")),
    )
    op.create_index(
        op.f("ix_sessions_push_token"),
        "sessions",
        ["push_token"],
        unique=True,
        postgresql_where=sa.text("push_token IS NOT NULL"),
    )
    op.create_index(op.f("ix_sessions_user_id"), "sessions", ["user_id"], unique=False)
    op.create_table(
        "votes",
        sa.Column("poll_id", sa.Uuid(), nullable=False),
        sa.Column("voter_key", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("option_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["option_id"], ["poll_options.id"], name=op.f("fk_votes_option_id")
        ),
        sa.ForeignKeyConstraint(["poll_id"], ["polls.id"], name=op.f("fk_votes_poll_id")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_votes_user_id")),
        sa.PrimaryKeyConstraint("poll_id", "voter_key", name=op.f("pk_votes")),
    )
    op.create_index(op.f("ix_votes_option_id"), "votes", ["option_id"], unique=False)
    op.create_index(op.f("ix_votes_user_id"), "votes", ["user_id"], unique=False)
    op.create_table(
        "bills",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("town_id", sa.Uuid(), nullable=False),
        sa.Column("house_sort_key", sa.Text(collation="C"), nullable=False),
        sa.Column(
            "utility",
            sa.Enum(
                "water",
                "power",
                "gas",
                "waste",
                "maintenance",
                "other",
                name="utility",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("label", sa.Text(), nullable=True),
        sa.Column("period", sa.Text(), nullable=False),
        sa.Column("amount", sa.Integer(), nullable=False),
        sa.Column("due_date", sa.Date(), nullable=False),
        sa.Column("pending_payment_id", sa.Uuid(), nullable=True),
        sa.Column("pending_until", sa.DateTime(timezone=True), nullable=True),
        sa.Column("payment_id", sa.Uuid(), nullable=True),
        sa.Column("paid_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("voided_by", sa.Uuid(), nullable=True),
        sa.Column("voided_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("reminded_due_date", sa.Date(), nullable=True),
        sa.Column("house_id", sa.Uuid(), nullable=False),
        sa.Column("household_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "(paid_at IS NULL) = (payment_id IS NULL)", name=op.f("ck_bills_paid_by_payment")
        ),
        sa.CheckConstraint("amount > 0", name=op.f("ck_bills_positive_amount")),
        sa.ForeignKeyConstraint(["house_id"], ["houses.id"], name=op.f("fk_bills_house_id")),
        sa.ForeignKeyConstraint(["payment_id"], ["payments.id"], name=op.f("fk_bills_payment_id")),
        sa.ForeignKeyConstraint(
            ["pending_payment_id"], ["payments.id"], name=op.f("fk_bills_pending_payment_id")
        ),
        sa.ForeignKeyConstraint(["town_id"], ["towns.id"], name=op.f("fk_bills_town_id")),
        sa.ForeignKeyConstraint(["voided_by"], ["users.id"], name=op.f("fk_bills_voided_by")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_bills")),
    )
    op.create_index(
        "ix_bills_house_list",
        "bills",
        ["house_id", "period", "house_sort_key", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        "ix_bills_household_list",
        "bills",
        ["household_id", "period", "house_sort_key", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        "ix_bills_open_by_due_date",
        "bills",
        ["town_id", "due_date", "house_id"],
        unique=False,
        postgresql_where=sa.text("paid_at IS NULL AND voided_at IS NULL"),
    )
    op.create_index(
        "ix_bills_open_by_house",
        "bills",
        ["house_id"],
        unique=False,
        postgresql_where=sa.text("paid_at IS NULL AND voided_at IS NULL"),
    )
    op.create_index(
        "ix_bills_open_by_town",
        "bills",
        ["town_id", "period", "house_sort_key", "created_at", "id", "due_date"],
        unique=False,
        postgresql_where=sa.text("paid_at IS NULL AND voided_at IS NULL"),
    )
    op.create_index(
        "ix_bills_paid_by_town",
        "bills",
        ["town_id", "period", "house_sort_key", "created_at", "id"],
        unique=False,
        postgresql_where=sa.text("paid_at IS NOT NULL"),
    )
    op.create_index(
        "ix_bills_pending_by_town",
        "bills",
        ["town_id", "period", "house_sort_key", "created_at", "id"],
        unique=False,
        postgresql_where=sa.text("pending_until IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_bills_pending_until"),
        "bills",
        ["pending_until"],
        unique=False,
        postgresql_where=sa.text("pending_until IS NOT NULL"),
    )
    op.create_index(
        "ix_bills_town_list",
        "bills",
        ["town_id", "period", "house_sort_key", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        "ix_bills_void_by_town",
        "bills",
        ["town_id", "period", "house_sort_key", "created_at", "id"],
        unique=False,
        postgresql_where=sa.text("voided_at IS NOT NULL"),
    )
    op.create_index(
        "uq_bills_charge",
        "bills",
        ["house_id", "period", "utility", "label"],
        unique=True,
        postgresql_nulls_not_distinct=True,
        postgresql_where=sa.text("voided_at IS NULL"),
    )
    op.create_table(
        "comments",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("town_id", sa.Uuid(), nullable=False),
        sa.Column("post_id", sa.Uuid(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("hidden", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["author_id"], ["users.id"], name=op.f("fk_comments_author_id")),
        sa.ForeignKeyConstraint(
            ["post_id"], ["posts.id"], name=op.f("fk_comments_post_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(["town_id"], ["towns.id"], name=op.f("fk_comments_town_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_comments")),
    )
    op.create_index(op.f("ix_comments_author_id"), "comments", ["author_id"], unique=False)
    op.create_index(
        op.f("ix_comments_post_id_created_at_id"),
        "comments",
        ["post_id", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "pass_entries",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("town_id", sa.Uuid(), nullable=False),
        sa.Column("pass_id", sa.Uuid(), nullable=True),
        sa.Column(
            "pass_type",
            sa.Enum("one_time", "permanent", name="passtype", native_enum=False, length=32),
            nullable=True,
        ),
        sa.Column("guard_id", sa.Uuid(), nullable=False),
        sa.Column("guest_name", sa.Text(), nullable=False),
        sa.Column("plate", sa.Text(), nullable=True),
        sa.Column("entered_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("is_offline", sa.Boolean(), nullable=False),
        sa.Column(
            "flag_reason",
            sa.Enum(
                "used",
                "revoked",
                "expired",
                "not_yet_valid",
                name="passrefusalreason",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("house_id", sa.Uuid(), nullable=False),
        sa.Column("household_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["guard_id"], ["users.id"], name=op.f("fk_pass_entries_guard_id")),
        sa.ForeignKeyConstraint(["house_id"], ["houses.id"], name=op.f("fk_pass_entries_house_id")),
        sa.ForeignKeyConstraint(["pass_id"], ["passes.id"], name=op.f("fk_pass_entries_pass_id")),
        sa.ForeignKeyConstraint(["town_id"], ["towns.id"], name=op.f("fk_pass_entries_town_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_pass_entries")),
    )
    op.create_index(
        "ix_pass_entries_flagged",
        "pass_entries",
        ["town_id", "entered_at", "id"],
        unique=False,
        postgresql_where=sa.text("flag_reason IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_pass_entries_household_id_entered_at_id"),
        "pass_entries",
        ["household_id", "entered_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_pass_entries_pass_id_entered_at_id"),
        "pass_entries",
        ["pass_id", "entered_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_pass_entries_town_id_entered_at_id"),
        "pass_entries",
        ["town_id", "entered_at", "id"],
        unique=False,
    )
    op.create_table(
        "payment_confirmations",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("town_id", sa.Uuid(), nullable=False),
        sa.Column(
            "event_type",
            sa.Enum(
                "payment.succeeded",
                "payment.failed",
                name="paymenteventtype",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("occurred_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("reported_payment_id", sa.Text(), nullable=False),
        sa.Column("payment_id", sa.Uuid(), nullable=True),
        sa.Column("transaction_id", sa.Text(), nullable=True),
        sa.Column("amount", sa.BigInteger(), nullable=True),
        sa.Column("currency", sa.Text(), nullable=True),
        sa.Column(
            "review_reason",
            sa.Enum(
                "unknown_payment",
                "wrong_currency",
                "wrong_amount",
                "already_paid",
                "bill_changed",
                name="reviewreason",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("resolved_by", sa.Uuid(), nullable=True),
        sa.Column("resolved_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("resolution_note", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["payment_id"], ["payments.id"], name=op.f("fk_payment_confirmations_payment_id")
        ),
        sa.ForeignKeyConstraint(
            ["resolved_by"], ["users.id"], name=op.f("fk_payment_confirmations_resolved_by")
        ),
        sa.ForeignKeyConstraint(
            ["town_id"], ["towns.id"], name=op.f("fk_payment_confirmations_town_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_payment_confirmations")),
    )
    op.create_index(
        "ix_payment_confirmations_open_reviews",
        "payment_confirmations",
        ["town_id", "created_at", "id"],
        unique=False,
        postgresql_where=sa.text("review_reason IS NOT NULL AND resolved_at IS NULL"),
    )
    op.create_index(
        "ix_payment_confirmations_resolved_reviews",
        "payment_confirmations",
        ["town_id", "created_at", "id"],
        unique=False,
        postgresql_where=sa.text("resolved_at IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_payment_confirmations_town_id_transaction_id"),
        "payment_confirmations",
        ["town_id", "transaction_id"],
        unique=False,
    )
    op.create_table(
        "post_reads",
        sa.Column("post_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["post_id"], ["posts.id"], name=op.f("fk_post_reads_post_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_post_reads_user_id")),
        sa.PrimaryKeyConstraint("post_id", "user_id", name=op.f("pk_post_reads")),
    )
    op.create_table(
        "request_messages",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("town_id", sa.Uuid(), nullable=False),
        sa.Column("request_id", sa.Uuid(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.Column("client_id", sa.Text(), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["author_id"], ["users.id"], name=op.f("fk_request_messages_author_id")
        ),
        sa.ForeignKeyConstraint(
            ["request_id"], ["service_requests.id"], name=op.f("fk_request_messages_request_id")
        ),
        sa.ForeignKeyConstraint(
            ["town_id"], ["towns.id"], name=op.f("fk_request_messages_town_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_request_messages")),
        sa.UniqueConstraint(
            "request_id", "position", name=op.f("uq_request_messages_request_id_position")
        ),
    )
    op.create_table(
        "request_reads",
        sa.Column("request_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("reply_count", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["request_id"], ["service_requests.id"], name=op.f("fk_request_reads_request_id")
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_request_reads_user_id")),
        sa.PrimaryKeyConstraint("request_id", "user_id", name=op.f("pk_request_reads")),
    )
    op.create_table(
        "request_status_changes",
        sa.Column("id", sa.BigInteger(), nullable=False),
        sa.Column("request_id", sa.Uuid(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "new",
                "in_progress",
                "waiting_resident",
                "resolved",
                "closed",
                name="requeststatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["request_id"],
            ["service_requests.id"],
            name=op.f("fk_request_status_changes_request_id"),
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_request_status_changes")),
    )
    op.create_index(
        op.f("ix_request_status_changes_request_id"),
        "request_status_changes",
        ["request_id"],
        unique=False,
    )
    op.create_table(
        "socket_connections",
        sa.Column("socket_id", sa.Text(), nullable=False),
        sa.Column("session_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["session_id"],
            ["sessions.id"],
            name=op.f("fk_socket_connections_session_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("socket_id", name=op.f("pk_socket_connections")),
    )
    op.create_index(
        op.f("ix_socket_connections_session_id"), "socket_connections", ["session_id"], unique=False
    )
    op.create_table(
        "entry_requests",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("town_id", sa.Uuid(), nullable=False),
        sa.Column("guard_id", sa.Uuid(), nullable=False),
        sa.Column("guest_name", sa.Text(), nullable=False),
        sa.Column("plate", sa.Text(), nullable=True),
        sa.Column(
            "status",
            sa.Enum(
                "pending",
                "approved",
                "declined",
                "cancelled",
                "expired",
                name="entryrequeststatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("decided_by", sa.Uuid(), nullable=True),
        sa.Column("decided_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("entry_id", sa.Uuid(), nullable=True),
        sa.Column("house_id", sa.Uuid(), nullable=False),
        sa.Column("household_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["decided_by"], ["users.id"], name=op.f("fk_entry_requests_decided_by")
        ),
        sa.ForeignKeyConstraint(
            ["entry_id"], ["pass_entries.id"], name=op.f("fk_entry_requests_entry_id")
        ),
        sa.ForeignKeyConstraint(
            ["guard_id"], ["users.id"], name=op.f("fk_entry_requests_guard_id")
        ),
        sa.ForeignKeyConstraint(
            ["house_id"], ["houses.id"], name=op.f("fk_entry_requests_house_id")
        ),
        sa.ForeignKeyConstraint(["town_id"], ["towns.id"], name=op.f("fk_entry_requests_town_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_entry_requests")),
    )
    op.create_index(
        op.f("ix_entry_requests_decided_by"), "entry_requests", ["decided_by"], unique=False
    )
    op.create_index(
        op.f("ix_entry_requests_household_id_created_at_id"),
        "entry_requests",
        ["household_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        "ix_entry_requests_pending",
        "entry_requests",
        ["town_id", "created_at", "id"],
        unique=False,
        postgresql_where=sa.text("status = 'pending'"),
    )
    op.create_index(
        op.f("ix_entry_requests_town_id_created_at_id"),
        "entry_requests",
        ["town_id", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "payment_items",
        sa.Column("payment_id", sa.Uuid(), nullable=False),
        sa.Column("bill_id", sa.Uuid(), nullable=False),
        sa.Column("amount", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(["bill_id"], ["bills.id"], name=op.f("fk_payment_items_bill_id")),
        sa.ForeignKeyConstraint(
            ["payment_id"], ["payments.id"], name=op.f("fk_payment_items_payment_id")
        ),
        sa.PrimaryKeyConstraint("payment_id", "bill_id", name=op.f("pk_payment_items")),
    )
    op.create_index(op.f("ix_payment_items_bill_id"), "payment_items", ["bill_id"], unique=False)
    op.create_table(
        "reports",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("town_id", sa.Uuid(), nullable=False),
        sa.Column("post_id", sa.Uuid(), nullable=False),
        sa.Column("comment_id", sa.Uuid(), nullable=True),
        sa.Column("reporter_id", sa.Uuid(), nullable=False),
        sa.Column(
            "reason",
            sa.Enum(
                "spam",
                "abuse",
                "privacy",
                "other",
                name="reportreason",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("details", sa.Text(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "open", "hidden", "dismissed", name="reportstatus", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("resolved_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["comment_id"], ["comments.id"], name=op.f("fk_reports_comment_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["post_id"], ["posts.id"], name=op.f("fk_reports_post_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(["reporter_id"], ["users.id"], name=op.f("fk_reports_reporter_id")),
        sa.ForeignKeyConstraint(["town_id"], ["towns.id"], name=op.f("fk_reports_town_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_reports")),
    )
    op.create_index(op.f("ix_reports_comment_id"), "reports", ["comment_id"], unique=False)
    op.create_index(op.f("ix_reports_post_id"), "reports", ["post_id"], unique=False)
    op.create_index(op.f("ix_reports_reporter_id"), "reports", ["reporter_id"], unique=False)
    op.create_index(
        op.f("ix_reports_town_id_created_at_id"),
        "reports",
        ["town_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_reports_town_id_status_created_at_id"),
        "reports",
        ["town_id", "status", "created_at", "id"],
        unique=False,
    )
