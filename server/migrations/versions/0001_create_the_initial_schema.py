"""Create the initial schema"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "exchange_rates",
        sa.Column("currency", sa.Text(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("per_usd", sa.Numeric(), nullable=False),
        sa.PrimaryKeyConstraint("currency", "date", name=op.f("pk_exchange_rates")),
    )
    op.create_table(
        "handled_telegram_updates",
        sa.Column("update_id", sa.BigInteger(), autoincrement=False, nullable=False),
        sa.Column("handled_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("update_id", name=op.f("pk_handled_telegram_updates")),
    )
    op.create_index(
        op.f("ix_handled_telegram_updates_handled_at"),
        "handled_telegram_updates",
        ["handled_at"],
        unique=False,
    )
    op.create_table(
        "sign_in_codes",
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("purpose", sa.Text(), nullable=False),
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("attempt_count", sa.BigInteger(), nullable=False),
        sa.PrimaryKeyConstraint("email", "purpose", name=op.f("pk_sign_in_codes")),
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("plan", sa.Text(), nullable=False),
        sa.Column("plan_expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("plan_granted_until", sa.DateTime(timezone=True), nullable=True),
        sa.Column("subscription", postgresql.JSONB(astext_type=sa.Text()), nullable=True),
        sa.Column("telegram_chat_id", sa.Text(), nullable=True),
        sa.Column("booking_slug", sa.Text(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("reminders_planned_revision", sa.BigInteger(), nullable=False),
        sa.Column("next_reminder_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("booking_slug", name=op.f("uq_users_booking_slug")),
        sa.UniqueConstraint("email", name=op.f("uq_users_email")),
    )
    op.create_index(op.f("ix_users_next_reminder_at"), "users", ["next_reminder_at"], unique=False)
    op.create_index(op.f("ix_users_telegram_chat_id"), "users", ["telegram_chat_id"], unique=False)
    op.create_index(
        "ix_users_unplanned",
        "users",
        ["id"],
        unique=False,
        postgresql_where=sa.text("revision > reminders_planned_revision"),
    )
    op.create_table(
        "accounts",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("currency", sa.Text(), nullable=False),
        sa.Column("opening_balance_minor", sa.BigInteger(), nullable=False),
        sa.Column("archived", sa.Boolean(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_accounts_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "id", name=op.f("pk_accounts")),
    )
    op.create_index(
        op.f("ix_accounts_user_id_revision"), "accounts", ["user_id", "revision"], unique=False
    )
    op.create_table(
        "appointments",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("client_id", sa.Uuid(), nullable=False),
        sa.Column("schedule_id", sa.Uuid(), nullable=False),
        sa.Column("series_id", sa.Uuid(), nullable=True),
        sa.Column("start_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("end_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("service_ids", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("service_prices_minor", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("price_minor", sa.BigInteger(), nullable=False),
        sa.Column("currency", sa.Text(), nullable=False),
        sa.Column("status", sa.Text(), nullable=False),
        sa.Column("source", sa.Text(), nullable=False),
        sa.Column("reminder_status", sa.Text(), nullable=False),
        sa.Column("telegram_chat_id", sa.Text(), nullable=True),
        sa.Column("confirmation", postgresql.JSONB(astext_type=sa.Text()), nullable=True),
        sa.Column("previous_starts", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("known_overlap_ids", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("note", sa.Text(), nullable=False),
        sa.Column("materials", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("fee_minor", sa.BigInteger(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_appointments_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "id", name=op.f("pk_appointments")),
    )
    op.create_index(
        op.f("ix_appointments_telegram_chat_id"),
        "appointments",
        ["telegram_chat_id"],
        unique=False,
        postgresql_where=sa.text("telegram_chat_id IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_appointments_user_id_client_id"),
        "appointments",
        ["user_id", "client_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_appointments_user_id_created_at"),
        "appointments",
        ["user_id", "created_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_appointments_user_id_revision"),
        "appointments",
        ["user_id", "revision"],
        unique=False,
    )
    op.create_index(
        op.f("ix_appointments_user_id_start_at"),
        "appointments",
        ["user_id", "start_at"],
        unique=False,
    )
    op.create_table(
        "attachments",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("owner_type", sa.Text(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("remote_file_id", sa.Text(), nullable=True),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_attachments_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "id", name=op.f("pk_attachments")),
    )
    op.create_index(op.f("ix_attachments_owner_id"), "attachments", ["owner_id"], unique=False)
    op.create_index(
        op.f("ix_attachments_user_id_revision"),
        "attachments",
        ["user_id", "revision"],
        unique=False,
    )
    op.create_table(
        "booking_requests",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("request_id", sa.Uuid(), nullable=False),
        sa.Column("phone", sa.Text(), nullable=False),
        sa.Column("email", sa.Text(), nullable=True),
        sa.Column("initial_status", sa.Text(), nullable=False),
        sa.Column("created_client_id", sa.Uuid(), nullable=True),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_booking_requests_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "id", name=op.f("pk_booking_requests")),
    )
    op.create_index(
        op.f("ix_booking_requests_user_id_phone"),
        "booking_requests",
        ["user_id", "phone"],
        unique=False,
    )
    op.create_index(
        op.f("ix_booking_requests_user_id_request_id"),
        "booking_requests",
        ["user_id", "request_id"],
        unique=True,
    )
    op.create_index(
        op.f("ix_booking_requests_user_id_revision"),
        "booking_requests",
        ["user_id", "revision"],
        unique=False,
    )
    op.create_table(
        "booking_settings",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("enabled", sa.Boolean(), nullable=False),
        sa.Column("schedule_id", sa.Uuid(), nullable=False),
        sa.Column("service_ids", postgresql.JSONB(astext_type=sa.Text()), nullable=True),
        sa.Column("auto_accept", sa.Boolean(), nullable=False),
        sa.Column("notice_period_min", sa.BigInteger(), nullable=False),
        sa.Column("max_advance_days", sa.BigInteger(), nullable=False),
        sa.Column("slot_padding_min", sa.BigInteger(), nullable=False),
        sa.Column("block_other_schedules", sa.Boolean(), nullable=False),
        sa.Column("logo_id", sa.Uuid(), nullable=True),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_booking_settings_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "id", name=op.f("pk_booking_settings")),
    )
    op.create_index(
        op.f("ix_booking_settings_user_id_revision"),
        "booking_settings",
        ["user_id", "revision"],
        unique=False,
    )
    op.create_table(
        "business_logos",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("content", sa.LargeBinary(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_business_logos_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_business_logos")),
        sa.UniqueConstraint("user_id", name=op.f("uq_business_logos_user_id")),
    )
    op.create_table(
        "categories",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("kind", sa.Text(), nullable=False),
        sa.Column("default_for", sa.Text(), nullable=True),
        sa.Column("parent_id", sa.Uuid(), nullable=True),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("sort_order", sa.BigInteger(), nullable=False),
        sa.Column("archived", sa.Boolean(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_categories_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "id", name=op.f("pk_categories")),
    )
    op.create_index(
        op.f("ix_categories_user_id_revision"), "categories", ["user_id", "revision"], unique=False
    )
    op.create_table(
        "client_merges",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("source_id", sa.Uuid(), nullable=False),
        sa.Column("target_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_client_merges_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "source_id", name=op.f("pk_client_merges")),
    )
    op.create_table(
        "clients",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("phones", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("email", sa.Text(), nullable=True),
        sa.Column("telegram_username", sa.Text(), nullable=True),
        sa.Column("telegram_chat_id", sa.Text(), nullable=True),
        sa.Column("birthday", sa.Text(), nullable=True),
        sa.Column("reminders_enabled", sa.Boolean(), nullable=False),
        sa.Column("note", sa.Text(), nullable=False),
        sa.Column("contact_ref", sa.Text(), nullable=True),
        sa.Column("archived", sa.Boolean(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_clients_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "id", name=op.f("pk_clients")),
    )
    op.create_index(
        op.f("ix_clients_phones"), "clients", ["phones"], unique=False, postgresql_using="gin"
    )
    op.create_index(
        op.f("ix_clients_telegram_chat_id"),
        "clients",
        ["telegram_chat_id"],
        unique=False,
        postgresql_where=sa.text("telegram_chat_id IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_clients_user_id_revision"), "clients", ["user_id", "revision"], unique=False
    )
    op.create_table(
        "deliveries",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("message_id", sa.Uuid(), nullable=True),
        sa.Column("channel", sa.Text(), nullable=False),
        sa.Column("recipient", sa.Text(), nullable=False),
        sa.Column("subject", sa.Text(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("next_attempt_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("attempt_count", sa.BigInteger(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("outcome", sa.Text(), nullable=True),
        sa.Column("error", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_deliveries_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_deliveries")),
    )
    op.create_index(
        op.f("ix_deliveries_channel_next_attempt_at"),
        "deliveries",
        ["channel", "next_attempt_at"],
        unique=False,
        postgresql_where=sa.text("outcome IS NULL"),
    )
    op.create_index(
        "ix_deliveries_finished",
        "deliveries",
        ["user_id"],
        unique=False,
        postgresql_where=sa.text("outcome IS NOT NULL"),
    )
    op.create_index(op.f("ix_deliveries_user_id"), "deliveries", ["user_id"], unique=False)
    op.create_table(
        "device_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("last_active_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("device_name", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_device_sessions_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_device_sessions")),
    )
    op.create_index(
        op.f("ix_device_sessions_expires_at"), "device_sessions", ["expires_at"], unique=False
    )
    op.create_index(
        op.f("ix_device_sessions_user_id"), "device_sessions", ["user_id"], unique=False
    )
    op.create_table(
        "documents",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("kind", sa.Text(), nullable=False),
        sa.Column("adjustment_reason", sa.Text(), nullable=True),
        sa.Column("client_id", sa.Uuid(), nullable=True),
        sa.Column("supplier_name", sa.Text(), nullable=False),
        sa.Column("appointment_id", sa.Uuid(), nullable=True),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("currency", sa.Text(), nullable=False),
        sa.Column("lines", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_documents_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "id", name=op.f("pk_documents")),
    )
    op.create_index(
        op.f("ix_documents_user_id_client_id"), "documents", ["user_id", "client_id"], unique=False
    )
    op.create_index(
        op.f("ix_documents_user_id_created_at"),
        "documents",
        ["user_id", "created_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_documents_user_id_revision"), "documents", ["user_id", "revision"], unique=False
    )
    op.create_table(
        "messages",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("client_id", sa.Uuid(), nullable=False),
        sa.Column("appointment_id", sa.Uuid(), nullable=True),
        sa.Column("channel", sa.Text(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("auto", sa.Boolean(), nullable=False),
        sa.Column("status", sa.Text(), nullable=False),
        sa.Column("error", sa.Text(), nullable=True),
        sa.Column("kind", sa.Text(), nullable=True),
        sa.Column("appointment_start_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_messages_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "id", name=op.f("pk_messages")),
    )
    op.create_index(
        op.f("ix_messages_user_id_appointment_id"),
        "messages",
        ["user_id", "appointment_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_messages_user_id_client_id"), "messages", ["user_id", "client_id"], unique=False
    )
    op.create_index(
        op.f("ix_messages_user_id_revision"), "messages", ["user_id", "revision"], unique=False
    )
    op.create_table(
        "notifications",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("kind", sa.Text(), nullable=False),
        sa.Column("appointment_id", sa.Uuid(), nullable=False),
        sa.Column("client_name", sa.Text(), nullable=True),
        sa.Column("start_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("previous_start_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("channel", sa.Text(), nullable=True),
        sa.Column("error", sa.Text(), nullable=True),
        sa.Column("read_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_notifications_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "id", name=op.f("pk_notifications")),
    )
    op.create_index(
        op.f("ix_notifications_user_id_revision"),
        "notifications",
        ["user_id", "revision"],
        unique=False,
    )
    op.create_table(
        "personal_busy_times",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("intervals", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_personal_busy_times_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("user_id", "id", name=op.f("pk_personal_busy_times")),
    )
    op.create_index(
        op.f("ix_personal_busy_times_user_id_revision"),
        "personal_busy_times",
        ["user_id", "revision"],
        unique=False,
    )
    op.create_table(
        "places",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("parent_id", sa.Uuid(), nullable=True),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("sort_order", sa.BigInteger(), nullable=False),
        sa.Column("archived", sa.Boolean(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_places_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "id", name=op.f("pk_places")),
    )
    op.create_index(
        op.f("ix_places_user_id_revision"), "places", ["user_id", "revision"], unique=False
    )
    op.create_table(
        "products",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("unit", sa.Text(), nullable=False),
        sa.Column("icon", sa.Text(), nullable=False),
        sa.Column("sale_price_minor", sa.BigInteger(), nullable=False),
        sa.Column("currency", sa.Text(), nullable=False),
        sa.Column("low_stock_qty", sa.Text(), nullable=True),
        sa.Column("archived", sa.Boolean(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_products_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "id", name=op.f("pk_products")),
    )
    op.create_index(
        op.f("ix_products_user_id_revision"), "products", ["user_id", "revision"], unique=False
    )
    op.create_table(
        "profiles",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("business_name", sa.Text(), nullable=False),
        sa.Column("business_address", sa.Text(), nullable=False),
        sa.Column("time_zone", sa.Text(), nullable=False),
        sa.Column("region", sa.Text(), nullable=False),
        sa.Column("locale", sa.Text(), nullable=False),
        sa.Column("base_currency", sa.Text(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_profiles_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "id", name=op.f("pk_profiles")),
    )
    op.create_index(
        op.f("ix_profiles_user_id_revision"), "profiles", ["user_id", "revision"], unique=False
    )
    op.create_table(
        "projects",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("parent_id", sa.Uuid(), nullable=True),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("sort_order", sa.BigInteger(), nullable=False),
        sa.Column("archived", sa.Boolean(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_projects_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "id", name=op.f("pk_projects")),
    )
    op.create_index(
        op.f("ix_projects_user_id_revision"), "projects", ["user_id", "revision"], unique=False
    )
    op.create_table(
        "reminder_settings",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("lead_times_min", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("reminder_template", sa.Text(), nullable=False),
        sa.Column("sms_enabled", sa.Boolean(), nullable=False),
        sa.Column("telegram_enabled", sa.Boolean(), nullable=False),
        sa.Column("sent_alerts_enabled", sa.Boolean(), nullable=False),
        sa.Column("message_templates", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_reminder_settings_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "id", name=op.f("pk_reminder_settings")),
    )
    op.create_index(
        op.f("ix_reminder_settings_user_id_revision"),
        "reminder_settings",
        ["user_id", "revision"],
        unique=False,
    )
    op.create_table(
        "schedule_overrides",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("schedule_id", sa.Uuid(), nullable=False),
        sa.Column("start_date", sa.Date(), nullable=False),
        sa.Column("end_date", sa.Date(), nullable=False),
        sa.Column("working_intervals", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_schedule_overrides_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("user_id", "id", name=op.f("pk_schedule_overrides")),
    )
    op.create_index(
        op.f("ix_schedule_overrides_user_id_end_date"),
        "schedule_overrides",
        ["user_id", "end_date"],
        unique=False,
    )
    op.create_index(
        op.f("ix_schedule_overrides_user_id_revision"),
        "schedule_overrides",
        ["user_id", "revision"],
        unique=False,
    )
    op.create_table(
        "self_service_links",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("appointment_id", sa.Uuid(), nullable=False),
        sa.Column("client_id", sa.Uuid(), nullable=False),
        sa.Column("token", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_self_service_links_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint(
            "user_id", "appointment_id", "client_id", name=op.f("pk_self_service_links")
        ),
        sa.UniqueConstraint("token", name=op.f("uq_self_service_links_token")),
    )
    op.create_table(
        "services",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("price_minor", sa.BigInteger(), nullable=False),
        sa.Column("currency", sa.Text(), nullable=False),
        sa.Column("duration_min", sa.BigInteger(), nullable=False),
        sa.Column("color", sa.Text(), nullable=False),
        sa.Column("materials", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("archived", sa.Boolean(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_services_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "id", name=op.f("pk_services")),
    )
    op.create_index(
        op.f("ix_services_user_id_revision"), "services", ["user_id", "revision"], unique=False
    )
    op.create_table(
        "sms_usage",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("usage_date", sa.Date(), nullable=False),
        sa.Column("message_count", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_sms_usage_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_sms_usage")),
    )
    op.create_table(
        "store_purchases",
        sa.Column("store", sa.Text(), nullable=False),
        sa.Column("purchase_id", sa.Text(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("product_id", sa.Text(), nullable=False),
        sa.Column("status", sa.Text(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("will_renew", sa.Boolean(), nullable=False),
        sa.Column("entitled_until", sa.DateTime(timezone=True), nullable=True),
        sa.Column("next_check_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_store_purchases_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("store", "purchase_id", name=op.f("pk_store_purchases")),
    )
    op.create_index(
        op.f("ix_store_purchases_next_check_at"), "store_purchases", ["next_check_at"], unique=False
    )
    op.create_index(
        op.f("ix_store_purchases_user_id"), "store_purchases", ["user_id"], unique=False
    )
    op.create_table(
        "telegram_invites",
        sa.Column("token", sa.Text(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("client_id", sa.Uuid(), nullable=True),
        sa.Column("appointment_id", sa.Uuid(), nullable=True),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_telegram_invites_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("token", name=op.f("pk_telegram_invites")),
    )
    op.create_index(
        op.f("ix_telegram_invites_expires_at"), "telegram_invites", ["expires_at"], unique=False
    )
    op.create_index(
        op.f("ix_telegram_invites_user_id"), "telegram_invites", ["user_id"], unique=False
    )
    op.create_table(
        "tombstones",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("table_name", sa.Text(), nullable=False),
        sa.Column("row_id", sa.Uuid(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_tombstones_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "table_name", "row_id", name=op.f("pk_tombstones")),
    )
    op.create_index(
        op.f("ix_tombstones_user_id_revision"), "tombstones", ["user_id", "revision"], unique=False
    )
    op.create_table(
        "transactions",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("type", sa.Text(), nullable=False),
        sa.Column("scope", sa.Text(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("currency", sa.Text(), nullable=False),
        sa.Column("amount_minor", sa.BigInteger(), nullable=False),
        sa.Column("usd_rate", sa.Text(), nullable=True),
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column("account_amount_minor", sa.BigInteger(), nullable=False),
        sa.Column("to_account_id", sa.Uuid(), nullable=True),
        sa.Column("to_amount_minor", sa.BigInteger(), nullable=True),
        sa.Column("client_id", sa.Uuid(), nullable=True),
        sa.Column("document_id", sa.Uuid(), nullable=True),
        sa.Column("appointment_id", sa.Uuid(), nullable=True),
        sa.Column("splits", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("note", sa.Text(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_transactions_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "id", name=op.f("pk_transactions")),
    )
    op.create_index(
        op.f("ix_transactions_user_id_client_id"),
        "transactions",
        ["user_id", "client_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_transactions_user_id_revision"),
        "transactions",
        ["user_id", "revision"],
        unique=False,
    )
    op.create_table(
        "typed_rates",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("currency", sa.Text(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("usd_rate", sa.Text(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_typed_rates_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "id", name=op.f("pk_typed_rates")),
    )
    op.create_index(
        op.f("ix_typed_rates_user_id_revision"),
        "typed_rates",
        ["user_id", "revision"],
        unique=False,
    )
    op.create_table(
        "work_schedules",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("weekly_hours", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("slot_step_min", sa.BigInteger(), nullable=False),
        sa.Column("archived", sa.Boolean(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_work_schedules_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "id", name=op.f("pk_work_schedules")),
    )
    op.create_index(
        op.f("ix_work_schedules_user_id_revision"),
        "work_schedules",
        ["user_id", "revision"],
        unique=False,
    )
    op.create_table(
        "push_registrations",
        sa.Column("session_id", sa.Uuid(), nullable=False),
        sa.Column("token", sa.Text(), nullable=False),
        sa.Column("registered_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["session_id"],
            ["device_sessions.id"],
            name=op.f("fk_push_registrations_session_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("session_id", name=op.f("pk_push_registrations")),
    )


def downgrade() -> None:
    op.drop_table("push_registrations")
    op.drop_index(op.f("ix_work_schedules_user_id_revision"), table_name="work_schedules")
    op.drop_table("work_schedules")
    op.drop_index(op.f("ix_typed_rates_user_id_revision"), table_name="typed_rates")
    op.drop_table("typed_rates")
    op.drop_index(op.f("ix_transactions_user_id_revision"), table_name="transactions")
    op.drop_index(op.f("ix_transactions_user_id_client_id"), table_name="transactions")
    op.drop_table("transactions")
    op.drop_index(op.f("ix_tombstones_user_id_revision"), table_name="tombstones")
    op.drop_table("tombstones")
    op.drop_index(op.f("ix_telegram_invites_user_id"), table_name="telegram_invites")
    op.drop_index(op.f("ix_telegram_invites_expires_at"), table_name="telegram_invites")
    op.drop_table("telegram_invites")
    op.drop_index(op.f("ix_store_purchases_user_id"), table_name="store_purchases")
    op.drop_index(op.f("ix_store_purchases_next_check_at"), table_name="store_purchases")
    op.drop_table("store_purchases")
    op.drop_table("sms_usage")
    op.drop_index(op.f("ix_services_user_id_revision"), table_name="services")
    op.drop_table("services")
    op.drop_table("self_service_links")
    op.drop_index(op.f("ix_schedule_overrides_user_id_revision"), table_name="schedule_overrides")
    op.drop_index(op.f("ix_schedule_overrides_user_id_end_date"), table_name="schedule_overrides")
    op.drop_table("schedule_overrides")
    op.drop_index(op.f("ix_reminder_settings_user_id_revision"), table_name="reminder_settings")
    op.drop_table("reminder_settings")
    op.drop_index(op.f("ix_projects_user_id_revision"), table_name="projects")
    op.drop_table("projects")
    op.drop_index(op.f("ix_profiles_user_id_revision"), table_name="profiles")
    op.drop_table("profiles")
    op.drop_index(op.f("ix_products_user_id_revision"), table_name="products")
    op.drop_table("products")
    op.drop_index(op.f("ix_places_user_id_revision"), table_name="places")
    op.drop_table("places")
    op.drop_index(op.f("ix_personal_busy_times_user_id_revision"), table_name="personal_busy_times")
    op.drop_table("personal_busy_times")
    op.drop_index(op.f("ix_notifications_user_id_revision"), table_name="notifications")
    op.drop_table("notifications")
    op.drop_index(op.f("ix_messages_user_id_revision"), table_name="messages")
    op.drop_index(op.f("ix_messages_user_id_client_id"), table_name="messages")
    op.drop_index(op.f("ix_messages_user_id_appointment_id"), table_name="messages")
    op.drop_table("messages")
    op.drop_index(op.f("ix_documents_user_id_revision"), table_name="documents")
    op.drop_index(op.f("ix_documents_user_id_created_at"), table_name="documents")
    op.drop_index(op.f("ix_documents_user_id_client_id"), table_name="documents")
    op.drop_table("documents")
    op.drop_index(op.f("ix_device_sessions_user_id"), table_name="device_sessions")
    op.drop_index(op.f("ix_device_sessions_expires_at"), table_name="device_sessions")
    op.drop_table("device_sessions")
    op.drop_index(op.f("ix_deliveries_user_id"), table_name="deliveries")
    op.drop_index(
        "ix_deliveries_finished",
        table_name="deliveries",
        postgresql_where=sa.text("outcome IS NOT NULL"),
    )
    op.drop_index(
        op.f("ix_deliveries_channel_next_attempt_at"),
        table_name="deliveries",
        postgresql_where=sa.text("outcome IS NULL"),
    )
    op.drop_table("deliveries")
    op.drop_index(op.f("ix_clients_user_id_revision"), table_name="clients")
    op.drop_index(
        op.f("ix_clients_telegram_chat_id"),
        table_name="clients",
        postgresql_where=sa.text("telegram_chat_id IS NOT NULL"),
    )
    op.drop_index(op.f("ix_clients_phones"), table_name="clients", postgresql_using="gin")
    op.drop_table("clients")
    op.drop_table("client_merges")
    op.drop_index(op.f("ix_categories_user_id_revision"), table_name="categories")
    op.drop_table("categories")
    op.drop_table("business_logos")
    op.drop_index(op.f("ix_booking_settings_user_id_revision"), table_name="booking_settings")
    op.drop_table("booking_settings")
    op.drop_index(op.f("ix_booking_requests_user_id_revision"), table_name="booking_requests")
    op.drop_index(op.f("ix_booking_requests_user_id_request_id"), table_name="booking_requests")
    op.drop_index(op.f("ix_booking_requests_user_id_phone"), table_name="booking_requests")
    op.drop_table("booking_requests")
    op.drop_index(op.f("ix_attachments_user_id_revision"), table_name="attachments")
    op.drop_index(op.f("ix_attachments_owner_id"), table_name="attachments")
    op.drop_table("attachments")
    op.drop_index(op.f("ix_appointments_user_id_start_at"), table_name="appointments")
    op.drop_index(op.f("ix_appointments_user_id_revision"), table_name="appointments")
    op.drop_index(op.f("ix_appointments_user_id_created_at"), table_name="appointments")
    op.drop_index(op.f("ix_appointments_user_id_client_id"), table_name="appointments")
    op.drop_index(
        op.f("ix_appointments_telegram_chat_id"),
        table_name="appointments",
        postgresql_where=sa.text("telegram_chat_id IS NOT NULL"),
    )
    op.drop_table("appointments")
    op.drop_index(op.f("ix_accounts_user_id_revision"), table_name="accounts")
    op.drop_table("accounts")
    op.drop_index(
        "ix_users_unplanned",
        table_name="users",
        postgresql_where=sa.text("revision > reminders_planned_revision"),
    )
    op.drop_index(op.f("ix_users_telegram_chat_id"), table_name="users")
    op.drop_index(op.f("ix_users_next_reminder_at"), table_name="users")
    op.drop_table("users")
    op.drop_table("sign_in_codes")
    op.drop_index(
        op.f("ix_handled_telegram_updates_handled_at"), table_name="handled_telegram_updates"
    )
    op.drop_table("handled_telegram_updates")
    op.drop_table("exchange_rates")
