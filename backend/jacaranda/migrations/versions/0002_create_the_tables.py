"""Create the tables"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_table(
        "auth_attempt_counters",
        sa.Column("subject_digest", sa.LargeBinary(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("subject_digest", name=op.f("pk_auth_attempt_counters")),
    )
    op.create_index(
        op.f("ix_auth_attempt_counters_expires_at"),
        "auth_attempt_counters",
        ["expires_at"],
        unique=False,
    )
    op.create_table(
        "bank_imports",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("file_name", sa.Text(), nullable=False),
        sa.Column("settled_count", sa.Integer(), nullable=False),
        sa.Column("failed_count", sa.Integer(), nullable=False),
        sa.Column("unchanged_count", sa.Integer(), nullable=False),
        sa.Column("unmatched_count", sa.Integer(), nullable=False),
        sa.Column("unmatched_rows", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_bank_imports")),
    )
    op.create_index(
        op.f("ix_bank_imports_created_at"), "bank_imports", ["created_at"], unique=False
    )
    op.create_table(
        "invoice_counters",
        sa.Column(
            "series",
            sa.Enum("F", "S", "R", name="invoiceseries", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("year", sa.Integer(), nullable=False),
        sa.Column("last_number", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint("series", "year", name=op.f("pk_invoice_counters")),
    )
    op.create_table(
        "operator_settings",
        sa.Column("id", sa.Integer(), autoincrement=False, nullable=False),
        sa.Column("company_name", sa.Text(), nullable=True),
        sa.Column("company_address", sa.Text(), nullable=True),
        sa.Column("tax_id", sa.Text(), nullable=True),
        sa.Column("phone", sa.Text(), nullable=True),
        sa.Column("iban", sa.Text(), nullable=True),
        sa.Column("bic", sa.Text(), nullable=True),
        sa.Column("creditor_id", sa.Text(), nullable=True),
        sa.Column("callout_cents", sa.Integer(), nullable=True),
        sa.Column("callout_vat_rate", sa.Integer(), nullable=False),
        sa.Column("service_area_lat", sa.Double(), nullable=False),
        sa.Column("service_area_lng", sa.Double(), nullable=False),
        sa.Column("service_area_radius_km", sa.Integer(), nullable=False),
        sa.CheckConstraint("callout_cents > 0", name=op.f("ck_operator_settings_positive_callout")),
        sa.CheckConstraint("id = 1", name=op.f("ck_operator_settings_single_row")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_operator_settings")),
    )
    op.create_table(
        "outbox_messages",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("kind", sa.Text(), nullable=False),
        sa.Column("record_id", sa.Uuid(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("next_attempt_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("last_error_type", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_outbox_messages")),
    )
    op.create_index(
        op.f("ix_outbox_messages_next_attempt_at"),
        "outbox_messages",
        ["next_attempt_at"],
        unique=False,
    )
    op.create_table(
        "price_items",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("code", sa.Text(), nullable=False),
        sa.Column("label", sa.Text(), nullable=False),
        sa.Column(
            "labels", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=False
        ),
        sa.Column(
            "category",
            sa.Enum(
                "plumbing",
                "electrical",
                "pool",
                "garden",
                "cleaning",
                "handyman",
                "inspection",
                "other",
                name="category",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("unit_cents", sa.Integer(), nullable=False),
        sa.Column("vat_rate", sa.Integer(), nullable=False),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.Column(
            "usage",
            sa.Enum(
                "pool_plan",
                "garden_plan",
                "inspection_plan",
                "home_check",
                "key_holding",
                name="priceusage",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_price_items")),
        sa.UniqueConstraint("code", name=op.f("uq_price_items_code")),
        sa.UniqueConstraint("usage", name=op.f("uq_price_items_usage")),
    )
    op.create_table(
        "sepa_batches",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("message_id", sa.Text(), nullable=False),
        sa.Column("encrypted_content", sa.LargeBinary(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_sepa_batches")),
        sa.UniqueConstraint("message_id", name=op.f("uq_sepa_batches_message_id")),
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "role",
            sa.Enum("owner", "crew", "support", name="role", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("email_confirmed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("pending_email", sa.Text(), nullable=True),
        sa.Column("password_hash", sa.Text(), nullable=True),
        sa.Column("is_active", sa.Boolean(), nullable=False),
        sa.Column(
            "locale",
            sa.Enum(
                "en", "es", "de", "nl", "sv", "fr", name="locale", native_enum=False, length=40
            ),
            nullable=False,
        ),
        sa.Column("push_enabled", sa.Boolean(), nullable=False),
        sa.Column("muted_topics", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("phone", sa.Text(), nullable=True),
        sa.Column("billing_name", sa.Text(), nullable=True),
        sa.Column("billing_address", sa.Text(), nullable=True),
        sa.Column("tax_id", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("email", name=op.f("uq_users_email")),
    )
    op.create_index(op.f("ix_users_role"), "users", ["role"], unique=False)
    op.create_index(
        "ix_users_search",
        "users",
        [
            sa.literal_column("normalize_search_text(name)").label("name"),
            sa.literal_column("normalize_search_text(email)").label("email"),
        ],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"name": "gin_trgm_ops", "email": "gin_trgm_ops"},
    )
    op.create_table(
        "audit_entries",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("actor_id", sa.Uuid(), nullable=True),
        sa.Column(
            "area",
            sa.Enum(
                "prices",
                "people",
                "money",
                "settings",
                name="auditarea",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("title_key", sa.Text(), nullable=False),
        sa.Column("subject", sa.Text(), nullable=False),
        sa.Column("subject_user_id", sa.Uuid(), nullable=True),
        sa.Column("amount_cents", sa.Integer(), nullable=True),
        sa.Column("changes", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["actor_id"], ["users.id"], name=op.f("fk_audit_entries_actor_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["subject_user_id"],
            ["users.id"],
            name=op.f("fk_audit_entries_subject_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_audit_entries")),
    )
    op.create_index(op.f("ix_audit_entries_actor_id"), "audit_entries", ["actor_id"], unique=False)
    op.create_index(
        op.f("ix_audit_entries_area_created_at_id"),
        "audit_entries",
        ["area", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_audit_entries_created_at_id"), "audit_entries", ["created_at", "id"], unique=False
    )
    op.create_index(
        op.f("ix_audit_entries_subject_user_id"), "audit_entries", ["subject_user_id"], unique=False
    )
    op.create_table(
        "auth_tokens",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("token_hash", sa.LargeBinary(), nullable=False),
        sa.Column("last_used_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_auth_tokens_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_auth_tokens")),
        sa.UniqueConstraint("token_hash", name=op.f("uq_auth_tokens_token_hash")),
    )
    op.create_index(
        op.f("ix_auth_tokens_last_used_at"), "auth_tokens", ["last_used_at"], unique=False
    )
    op.create_index(op.f("ix_auth_tokens_user_id"), "auth_tokens", ["user_id"], unique=False)
    op.create_table(
        "data_exports",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("file_key", sa.Uuid(), nullable=False),
        sa.Column("archive_key", sa.Uuid(), nullable=False),
        sa.Column("requested_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("completed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_data_exports_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_data_exports")),
        sa.UniqueConstraint("user_id", name=op.f("uq_data_exports_user_id")),
    )
    op.create_index(
        op.f("ix_data_exports_expires_at"), "data_exports", ["expires_at"], unique=False
    )
    op.create_table(
        "days_off",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("crew_id", sa.Uuid(), nullable=False),
        sa.Column("start_date", sa.Date(), nullable=False),
        sa.Column("end_date", sa.Date(), nullable=False),
        sa.CheckConstraint("start_date <= end_date", name=op.f("ck_days_off_ordered_dates")),
        sa.ForeignKeyConstraint(
            ["crew_id"], ["users.id"], name=op.f("fk_days_off_crew_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_days_off")),
    )
    op.create_index(
        op.f("ix_days_off_crew_id_start_date"), "days_off", ["crew_id", "start_date"], unique=False
    )
    op.create_index(op.f("ix_days_off_end_date"), "days_off", ["end_date"], unique=False)
    op.create_table(
        "idempotency_records",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("path", sa.Text(), nullable=False),
        sa.Column("key", sa.Text(), nullable=False),
        sa.Column("input_digest", sa.LargeBinary(), nullable=False),
        sa.Column("record_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_idempotency_records_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("user_id", "path", "key", name=op.f("pk_idempotency_records")),
    )
    op.create_index(
        op.f("ix_idempotency_records_created_at"),
        "idempotency_records",
        ["created_at"],
        unique=False,
    )
    op.create_table(
        "notifications",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "topic",
            sa.Enum(
                "status",
                "quotes",
                "completed_work",
                "messages",
                "assignments",
                "reminders",
                "billing",
                "alerts",
                name="notificationtopic",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("text_key", sa.Text(), nullable=False),
        sa.Column(
            "parameters", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=False
        ),
        sa.Column("resource", sa.Text(), nullable=False),
        sa.Column("resource_id", sa.Uuid(), nullable=False),
        sa.Column("read_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_notifications_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_notifications")),
    )
    op.create_index(
        op.f("ix_notifications_user_id_created_at_id"),
        "notifications",
        ["user_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_notifications_user_id_resource_id"),
        "notifications",
        ["user_id", "resource_id"],
        unique=False,
        postgresql_where=sa.text("read_at IS NULL"),
    )
    op.create_table(
        "payment_methods",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=True),
        sa.Column(
            "kind",
            sa.Enum("card", "sepa", name="paymentmethodkind", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("label", sa.Text(), nullable=False),
        sa.Column("is_default", sa.Boolean(), nullable=False),
        sa.Column("provider_ref", sa.Text(), nullable=False),
        sa.Column("is_disabled", sa.Boolean(), nullable=False),
        sa.Column("is_removed", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["owner_id"],
            ["users.id"],
            name=op.f("fk_payment_methods_owner_id"),
            ondelete="SET NULL",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_payment_methods")),
    )
    op.create_index(
        op.f("ix_payment_methods_owner_id"), "payment_methods", ["owner_id"], unique=False
    )
    op.create_index(
        "uq_payment_methods_default",
        "payment_methods",
        ["owner_id"],
        unique=True,
        postgresql_where=sa.text("is_default"),
    )
    op.create_table(
        "professionals",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("categories", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("languages", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("bio", sa.Text(), nullable=False),
        sa.Column("vetted", sa.Boolean(), nullable=False),
        sa.Column("photo_key", sa.Uuid(), nullable=True),
        sa.Column("rating_sum", sa.Integer(), nullable=False),
        sa.Column("rating_count", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_professionals_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_professionals")),
        sa.UniqueConstraint("user_id", name=op.f("uq_professionals_user_id")),
    )
    op.create_table(
        "properties",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("address", sa.Text(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=True),
        sa.Column("lng", sa.Double(), nullable=True),
        sa.Column(
            "type",
            sa.Enum(
                "villa",
                "apartment",
                "penthouse",
                "townhouse",
                "other",
                name="propertytype",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("systems", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("cover_photo_key", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["owner_id"], ["users.id"], name=op.f("fk_properties_owner_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_properties")),
    )
    op.create_index(
        op.f("ix_properties_owner_id_id"), "properties", ["owner_id", "id"], unique=False
    )
    op.create_index(
        "ix_properties_search",
        "properties",
        [
            sa.literal_column("normalize_search_text(name)").label("name"),
            sa.literal_column("normalize_search_text(address)").label("address"),
        ],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"name": "gin_trgm_ops", "address": "gin_trgm_ops"},
    )
    op.create_table(
        "stored_files",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("uploader_id", sa.Uuid(), nullable=True),
        sa.Column(
            "purpose",
            sa.Enum(
                "photo",
                "document",
                "chat",
                "export",
                name="filepurpose",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("mime", sa.Text(), nullable=False),
        sa.Column("size_bytes", sa.BigInteger(), nullable=False),
        sa.Column("width", sa.Integer(), nullable=True),
        sa.Column("height", sa.Integer(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["uploader_id"],
            ["users.id"],
            name=op.f("fk_stored_files_uploader_id"),
            ondelete="SET NULL",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_stored_files")),
    )
    op.create_index(
        op.f("ix_stored_files_created_at"), "stored_files", ["created_at"], unique=False
    )
    op.create_index(
        op.f("ix_stored_files_uploader_id"), "stored_files", ["uploader_id"], unique=False
    )
    op.create_table(
        "verification_codes",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "purpose",
            sa.Enum(
                "password_reset",
                "email_confirmation",
                "invitation",
                name="codepurpose",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("code_digest", sa.LargeBinary(), nullable=True),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_verification_codes_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_verification_codes")),
        sa.UniqueConstraint(
            "user_id", "purpose", name=op.f("uq_verification_codes_user_id_purpose")
        ),
    )
    op.create_index(
        op.f("ix_verification_codes_email"), "verification_codes", ["email"], unique=False
    )
    op.create_index(
        op.f("ix_verification_codes_expires_at"), "verification_codes", ["expires_at"], unique=False
    )
    op.create_table(
        "access_notes",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("property_id", sa.Uuid(), nullable=False),
        sa.Column("encrypted_text", sa.LargeBinary(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["property_id"],
            ["properties.id"],
            name=op.f("fk_access_notes_property_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_access_notes")),
        sa.UniqueConstraint("property_id", name=op.f("uq_access_notes_property_id")),
    )
    op.create_table(
        "appliances",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("property_id", sa.Uuid(), nullable=False),
        sa.Column("kind", sa.Text(), nullable=False),
        sa.Column("brand", sa.Text(), nullable=False),
        sa.Column("model", sa.Text(), nullable=False),
        sa.Column("installed_on", sa.Date(), nullable=True),
        sa.Column("warranty_ends_on", sa.Date(), nullable=True),
        sa.ForeignKeyConstraint(
            ["property_id"],
            ["properties.id"],
            name=op.f("fk_appliances_property_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_appliances")),
    )
    op.create_index(op.f("ix_appliances_property_id"), "appliances", ["property_id"], unique=False)
    op.create_table(
        "card_setups",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("setup_ref", sa.Text(), nullable=False),
        sa.Column("url", sa.Text(), nullable=False),
        sa.Column("payment_method_id", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(
            ["owner_id"], ["users.id"], name=op.f("fk_card_setups_owner_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["payment_method_id"],
            ["payment_methods.id"],
            name=op.f("fk_card_setups_payment_method_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_card_setups")),
    )
    op.create_index(op.f("ix_card_setups_owner_id"), "card_setups", ["owner_id"], unique=False)
    op.create_index(
        op.f("ix_card_setups_payment_method_id"), "card_setups", ["payment_method_id"], unique=False
    )
    op.create_table(
        "care_settings",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("property_id", sa.Uuid(), nullable=False),
        sa.Column("daily_allowance_litres", sa.Integer(), nullable=False),
        sa.Column("inspection_interval_days", sa.Integer(), nullable=True),
        sa.Column("reminder_due_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["property_id"],
            ["properties.id"],
            name=op.f("fk_care_settings_property_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_care_settings")),
        sa.UniqueConstraint("property_id", name=op.f("uq_care_settings_property_id")),
    )
    op.create_index(
        op.f("ix_care_settings_reminder_due_at"), "care_settings", ["reminder_due_at"], unique=False
    )
    op.create_table(
        "devices",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("auth_token_id", sa.Uuid(), nullable=False),
        sa.Column("token", sa.Text(), nullable=False),
        sa.Column("registered_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["auth_token_id"],
            ["auth_tokens.id"],
            name=op.f("fk_devices_auth_token_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_devices_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_devices")),
        sa.UniqueConstraint("token", name=op.f("uq_devices_token")),
    )
    op.create_index(op.f("ix_devices_auth_token_id"), "devices", ["auth_token_id"], unique=False)
    op.create_index(op.f("ix_devices_user_id"), "devices", ["user_id"], unique=False)
    op.create_table(
        "documents",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("property_id", sa.Uuid(), nullable=False),
        sa.Column("file_key", sa.Uuid(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("uploaded_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["file_key"], ["stored_files.id"], name=op.f("fk_documents_file_key")
        ),
        sa.ForeignKeyConstraint(
            ["property_id"],
            ["properties.id"],
            name=op.f("fk_documents_property_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_documents")),
    )
    op.create_index(op.f("ix_documents_file_key"), "documents", ["file_key"], unique=False)
    op.create_index(
        op.f("ix_documents_property_id_date_id"),
        "documents",
        ["property_id", "date", "id"],
        unique=False,
    )
    op.create_table(
        "key_holdings",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=True),
        sa.Column("property_id", sa.Uuid(), nullable=True),
        sa.Column("keys", sa.Integer(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "pending", "active", "ended", name="keyholdingstatus", native_enum=False, length=40
            ),
            nullable=False,
        ),
        sa.Column("status_changed_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("lines", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("fee_cents", sa.Integer(), nullable=False),
        sa.Column("next_invoice_on", sa.Date(), nullable=True),
        sa.Column("tag", sa.Text(), nullable=True),
        sa.Column("is_in_custody", sa.Boolean(), nullable=False),
        sa.Column("signed_out_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("holder_id", sa.Uuid(), nullable=True),
        sa.Column(
            "return_contact",
            postgresql.JSONB(none_as_null=True, astext_type=sa.Text()),
            nullable=True,
        ),
        sa.Column("started_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["holder_id"], ["users.id"], name=op.f("fk_key_holdings_holder_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["owner_id"], ["users.id"], name=op.f("fk_key_holdings_owner_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["property_id"],
            ["properties.id"],
            name=op.f("fk_key_holdings_property_id"),
            ondelete="SET NULL",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_key_holdings")),
    )
    op.create_index(op.f("ix_key_holdings_holder_id"), "key_holdings", ["holder_id"], unique=False)
    op.create_index(
        op.f("ix_key_holdings_next_invoice_on"), "key_holdings", ["next_invoice_on"], unique=False
    )
    op.create_index(
        op.f("ix_key_holdings_owner_id_id"), "key_holdings", ["owner_id", "id"], unique=False
    )
    op.create_index(
        op.f("ix_key_holdings_property_id"), "key_holdings", ["property_id"], unique=False
    )
    op.create_index(
        op.f("ix_key_holdings_status_status_changed_at"),
        "key_holdings",
        ["status", "status_changed_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_key_holdings_tag"),
        "key_holdings",
        ["tag"],
        unique=True,
        postgresql_where=sa.text("is_in_custody"),
    )
    op.create_table(
        "occupancy_periods",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("property_id", sa.Uuid(), nullable=False),
        sa.Column("start_date", sa.Date(), nullable=False),
        sa.Column("end_date", sa.Date(), nullable=False),
        sa.CheckConstraint(
            "start_date <= end_date", name=op.f("ck_occupancy_periods_ordered_dates")
        ),
        sa.ForeignKeyConstraint(
            ["property_id"],
            ["properties.id"],
            name=op.f("fk_occupancy_periods_property_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_occupancy_periods")),
    )
    op.create_index(
        op.f("ix_occupancy_periods_property_id_start_date_id"),
        "occupancy_periods",
        ["property_id", "start_date", "id"],
        unique=False,
    )
    op.create_table(
        "plans",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("property_id", sa.Uuid(), nullable=False),
        sa.Column(
            "type",
            sa.Enum("pool", "garden", "inspection", name="plantype", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column(
            "frequency",
            sa.Enum(
                "weekly",
                "fortnightly",
                "monthly",
                "quarterly",
                name="planfrequency",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("start_date", sa.Date(), nullable=False),
        sa.Column("lines", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("price_cents", sa.Integer(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "active", "paused", "cancelled", name="planstatus", native_enum=False, length=40
            ),
            nullable=False,
        ),
        sa.Column("crew_id", sa.Uuid(), nullable=True),
        sa.Column("next_occurrence_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("suspended_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["crew_id"], ["users.id"], name=op.f("fk_plans_crew_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["owner_id"], ["users.id"], name=op.f("fk_plans_owner_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["property_id"],
            ["properties.id"],
            name=op.f("fk_plans_property_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_plans")),
    )
    op.create_index(
        op.f("ix_plans_next_occurrence_at"), "plans", ["next_occurrence_at"], unique=False
    )
    op.create_index(op.f("ix_plans_owner_id"), "plans", ["owner_id"], unique=False)
    op.create_index(op.f("ix_plans_property_id"), "plans", ["property_id"], unique=False)
    op.create_table(
        "sepa_mandates",
        sa.Column("payment_method_id", sa.Uuid(), nullable=False),
        sa.Column("encrypted_iban", sa.LargeBinary(), nullable=False),
        sa.Column("bic", sa.Text(), nullable=True),
        sa.Column("holder_name", sa.Text(), nullable=False),
        sa.Column(
            "address", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=False
        ),
        sa.Column("signed_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["payment_method_id"],
            ["payment_methods.id"],
            name=op.f("fk_sepa_mandates_payment_method_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("payment_method_id", name=op.f("pk_sepa_mandates")),
    )
    op.create_table(
        "service_requests",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("property_id", sa.Uuid(), nullable=False),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column("photo_keys", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column(
            "category",
            sa.Enum(
                "plumbing",
                "electrical",
                "pool",
                "garden",
                "cleaning",
                "handyman",
                "inspection",
                "other",
                name="category",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column(
            "urgency",
            sa.Enum(
                "low", "normal", "high", "emergency", name="urgency", native_enum=False, length=40
            ),
            nullable=False,
        ),
        sa.Column(
            "ai_suggested",
            postgresql.JSONB(none_as_null=True, astext_type=sa.Text()),
            nullable=True,
        ),
        sa.Column("triaged_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("preferred_pro_id", sa.Uuid(), nullable=True),
        sa.Column(
            "status",
            sa.Enum(
                "submitted",
                "quoted",
                "accepted",
                "scheduled",
                "in_progress",
                "awaiting_approval",
                "completed",
                "declined",
                "cancelled",
                name="requeststatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("status_changed_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("revision_count", sa.Integer(), nullable=False),
        sa.Column("closing_reason", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["owner_id"],
            ["users.id"],
            name=op.f("fk_service_requests_owner_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["preferred_pro_id"],
            ["professionals.id"],
            name=op.f("fk_service_requests_preferred_pro_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["property_id"],
            ["properties.id"],
            name=op.f("fk_service_requests_property_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_service_requests")),
    )
    op.create_index(
        op.f("ix_service_requests_owner_id_id"),
        "service_requests",
        ["owner_id", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_service_requests_owner_id_status"),
        "service_requests",
        ["owner_id", "status"],
        unique=False,
    )
    op.create_index(
        op.f("ix_service_requests_property_id"), "service_requests", ["property_id"], unique=False
    )
    op.create_index(
        "ix_service_requests_search",
        "service_requests",
        [sa.literal_column("normalize_search_text(description)").label("description")],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"description": "gin_trgm_ops"},
    )
    op.create_index(
        op.f("ix_service_requests_status_status_changed_at"),
        "service_requests",
        ["status", "status_changed_at"],
        unique=False,
    )
    op.create_table(
        "chat_threads",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("request_id", sa.Uuid(), nullable=True),
        sa.Column("subject", sa.Text(), nullable=True),
        sa.Column(
            "status",
            sa.Enum("open", "closed", name="threadstatus", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("last_sequence", sa.Integer(), server_default="0", nullable=False),
        sa.Column("last_message_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("owner_read_sequence", sa.Integer(), server_default="0", nullable=False),
        sa.Column("crew_read_sequence", sa.Integer(), server_default="0", nullable=False),
        sa.Column("support_read_sequence", sa.Integer(), server_default="0", nullable=False),
        sa.Column("unanswered_since", sa.DateTime(timezone=True), nullable=True),
        sa.Column("notified_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "notified_sender_role",
            sa.Enum("owner", "crew", "support", name="role", native_enum=False, length=40),
            nullable=True,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "active_at",
            sa.DateTime(timezone=True),
            sa.Computed("COALESCE(last_message_at, created_at)", persisted=True),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["request_id"],
            ["service_requests.id"],
            name=op.f("fk_chat_threads_request_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_chat_threads_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_chat_threads")),
        sa.UniqueConstraint("request_id", name=op.f("uq_chat_threads_request_id")),
    )
    op.create_index(
        op.f("ix_chat_threads_active_at_id"),
        "chat_threads",
        ["active_at", "id"],
        unique=False,
        postgresql_where=sa.text("last_sequence > 0"),
    )
    op.create_index(
        op.f("ix_chat_threads_unanswered_since"),
        "chat_threads",
        ["unanswered_since"],
        unique=False,
        postgresql_where=sa.text("unanswered_since IS NOT NULL"),
    )
    op.create_index(
        "ix_chat_threads_unread_by_support",
        "chat_threads",
        ["id"],
        unique=False,
        postgresql_where=sa.text("support_read_sequence < last_sequence"),
    )
    op.create_index(
        op.f("ix_chat_threads_user_id_active_at_id"),
        "chat_threads",
        ["user_id", "active_at", "id"],
        unique=False,
    )
    op.create_table(
        "quotes",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("request_id", sa.Uuid(), nullable=False),
        sa.Column("lines", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("callout_cents", sa.Integer(), nullable=False),
        sa.Column("callout_vat_rate", sa.Integer(), nullable=False),
        sa.Column("total_cents", sa.Integer(), nullable=False),
        sa.Column("vat_cents", sa.Integer(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "sent",
                "accepted",
                "declined",
                "expired",
                name="quotestatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("sent_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("accepted_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint("callout_cents > 0", name=op.f("ck_quotes_positive_callout")),
        sa.ForeignKeyConstraint(
            ["request_id"],
            ["service_requests.id"],
            name=op.f("fk_quotes_request_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_quotes")),
    )
    op.create_index(
        op.f("ix_quotes_expires_at"),
        "quotes",
        ["expires_at"],
        unique=False,
        postgresql_where=sa.text("status = 'sent'"),
    )
    op.create_index(op.f("ix_quotes_request_id"), "quotes", ["request_id"], unique=False)
    op.create_index(
        "uq_quotes_current",
        "quotes",
        ["request_id"],
        unique=True,
        postgresql_where=sa.text("status IN ('sent', 'accepted')"),
    )
    op.create_table(
        "request_status_changes",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("request_id", sa.Uuid(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "submitted",
                "quoted",
                "accepted",
                "scheduled",
                "in_progress",
                "awaiting_approval",
                "completed",
                "declined",
                "cancelled",
                name="requeststatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["request_id"],
            ["service_requests.id"],
            name=op.f("fk_request_status_changes_request_id"),
            ondelete="CASCADE",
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
        "training_examples",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("request_id", sa.Uuid(), nullable=False),
        sa.Column(
            "category",
            sa.Enum(
                "plumbing",
                "electrical",
                "pool",
                "garden",
                "cleaning",
                "handyman",
                "inspection",
                "other",
                name="category",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column(
            "urgency",
            sa.Enum(
                "low", "normal", "high", "emergency", name="urgency", native_enum=False, length=40
            ),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["request_id"],
            ["service_requests.id"],
            name=op.f("fk_training_examples_request_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_training_examples")),
        sa.UniqueConstraint("request_id", name=op.f("uq_training_examples_request_id")),
    )
    op.create_table(
        "visits",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("request_id", sa.Uuid(), nullable=True),
        sa.Column("plan_id", sa.Uuid(), nullable=True),
        sa.Column("occurrence_date", sa.Date(), nullable=True),
        sa.Column("property_id", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column(
            "category",
            sa.Enum(
                "plumbing",
                "electrical",
                "pool",
                "garden",
                "cleaning",
                "handyman",
                "inspection",
                "other",
                name="category",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("crew_id", sa.Uuid(), nullable=True),
        sa.Column("former_crew_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("scheduled_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "scheduled",
                "en_route",
                "on_site",
                "paused",
                "finished",
                "approved",
                "revision_requested",
                "cancelled",
                name="visitstatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("status_changed_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("started_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("approval_due_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("note", sa.Text(), nullable=False),
        sa.Column("revision_reason", sa.Text(), nullable=True),
        sa.Column("cancellation_reason", sa.Text(), nullable=True),
        sa.Column("needs_follow_up", sa.Boolean(), nullable=False),
        sa.Column("previous_visit_id", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(
            ["crew_id"], ["users.id"], name=op.f("fk_visits_crew_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["owner_id"], ["users.id"], name=op.f("fk_visits_owner_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["plan_id"], ["plans.id"], name=op.f("fk_visits_plan_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["property_id"],
            ["properties.id"],
            name=op.f("fk_visits_property_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["request_id"],
            ["service_requests.id"],
            name=op.f("fk_visits_request_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_visits")),
        sa.UniqueConstraint(
            "plan_id", "occurrence_date", name=op.f("uq_visits_plan_id_occurrence_date")
        ),
    )
    op.create_index(
        op.f("ix_visits_crew_id_scheduled_at_id"),
        "visits",
        ["crew_id", "scheduled_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_visits_owner_id_scheduled_at_id"),
        "visits",
        ["owner_id", "scheduled_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_visits_owner_id_status_scheduled_at"),
        "visits",
        ["owner_id", "status", "scheduled_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_visits_property_id_scheduled_at"),
        "visits",
        ["property_id", "scheduled_at"],
        unique=False,
    )
    op.create_index(op.f("ix_visits_request_id"), "visits", ["request_id"], unique=False)
    op.create_index(
        op.f("ix_visits_scheduled_at_id"), "visits", ["scheduled_at", "id"], unique=False
    )
    op.create_index(
        op.f("ix_visits_status_changed_at"),
        "visits",
        ["status_changed_at"],
        unique=False,
        postgresql_where=sa.text("needs_follow_up"),
    )
    op.create_index(
        op.f("ix_visits_status_scheduled_at"), "visits", ["status", "scheduled_at"], unique=False
    )
    op.create_table(
        "access_events",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("property_id", sa.Uuid(), nullable=False),
        sa.Column(
            "type",
            sa.Enum(
                "notes_received",
                "keys_received",
                "keys_signed_out",
                "keys_signed_in",
                "keys_returned",
                name="accesseventtype",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column("visit_id", sa.Uuid(), nullable=True),
        sa.Column("notes_id", sa.Uuid(), nullable=True),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["property_id"],
            ["properties.id"],
            name=op.f("fk_access_events_property_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_access_events_user_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["visit_id"], ["visits.id"], name=op.f("fk_access_events_visit_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_access_events")),
        sa.UniqueConstraint(
            "visit_id",
            "user_id",
            "notes_id",
            name=op.f("uq_access_events_visit_id_user_id_notes_id"),
        ),
    )
    op.create_index(
        op.f("ix_access_events_property_id_at_id"),
        "access_events",
        ["property_id", "at", "id"],
        unique=False,
    )
    op.create_index(op.f("ix_access_events_user_id"), "access_events", ["user_id"], unique=False)
    op.create_table(
        "approval_reminders",
        sa.Column("visit_id", sa.Uuid(), nullable=False),
        sa.Column("day_number", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["visit_id"],
            ["visits.id"],
            name=op.f("fk_approval_reminders_visit_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("visit_id", "day_number", name=op.f("pk_approval_reminders")),
    )
    op.create_table(
        "chat_messages",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("thread_id", sa.Uuid(), nullable=False),
        sa.Column("sequence", sa.Integer(), nullable=False),
        sa.Column("sender_id", sa.Uuid(), nullable=True),
        sa.Column(
            "sender_role",
            sa.Enum("owner", "crew", "support", name="role", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("client_message_id", sa.Text(), nullable=True),
        sa.Column("text", sa.Text(), nullable=True),
        sa.Column("file_key", sa.Uuid(), nullable=True),
        sa.Column("is_notification_pending", sa.Boolean(), server_default="false", nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["file_key"],
            ["stored_files.id"],
            name=op.f("fk_chat_messages_file_key"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["sender_id"],
            ["users.id"],
            name=op.f("fk_chat_messages_sender_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["thread_id"],
            ["chat_threads.id"],
            name=op.f("fk_chat_messages_thread_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_chat_messages")),
        sa.UniqueConstraint(
            "sender_id",
            "thread_id",
            "client_message_id",
            name=op.f("uq_chat_messages_sender_id_thread_id_client_message_id"),
        ),
        sa.UniqueConstraint(
            "thread_id", "sequence", name=op.f("uq_chat_messages_thread_id_sequence")
        ),
    )
    op.create_index(
        op.f("ix_chat_messages_file_key"),
        "chat_messages",
        ["file_key"],
        unique=False,
        postgresql_where=sa.text("file_key IS NOT NULL"),
    )
    op.create_table(
        "check_ins",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.Column("accuracy_m", sa.Double(), nullable=True),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("distance_m", sa.Integer(), nullable=True),
        sa.Column(
            "flag",
            sa.Enum(
                "too_far",
                "position_uncertain",
                "position_mocked",
                "property_not_located",
                "assignment_ended",
                name="checkinflag",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column(
            "review",
            sa.Enum(
                "pending",
                "verified",
                "rejected",
                "superseded",
                name="checkinreview",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column("visit_id", sa.Uuid(), nullable=False),
        sa.Column("crew_id", sa.Uuid(), nullable=True),
        sa.Column("received_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["crew_id"], ["users.id"], name=op.f("fk_check_ins_crew_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["visit_id"], ["visits.id"], name=op.f("fk_check_ins_visit_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_check_ins")),
    )
    op.create_index(
        op.f("ix_check_ins_received_at"),
        "check_ins",
        ["received_at"],
        unique=False,
        postgresql_where=sa.text("review = 'pending'"),
    )
    op.create_index(op.f("ix_check_ins_visit_id"), "check_ins", ["visit_id"], unique=False)
    op.create_table(
        "checklist_answers",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("item", sa.Text(), nullable=False),
        sa.Column(
            "result",
            sa.Enum(
                "ok",
                "problem",
                "not_applicable",
                name="checklistresult",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("visit_id", sa.Uuid(), nullable=False),
        sa.Column("crew_id", sa.Uuid(), nullable=True),
        sa.Column("received_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["crew_id"],
            ["users.id"],
            name=op.f("fk_checklist_answers_crew_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["visit_id"],
            ["visits.id"],
            name=op.f("fk_checklist_answers_visit_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_checklist_answers")),
        sa.UniqueConstraint("visit_id", "item", name=op.f("uq_checklist_answers_visit_id_item")),
    )
    op.create_index(
        op.f("ix_checklist_answers_visit_id"), "checklist_answers", ["visit_id"], unique=False
    )
    op.create_table(
        "crew_positions",
        sa.Column("visit_id", sa.Uuid(), nullable=False),
        sa.Column("crew_id", sa.Uuid(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["crew_id"], ["users.id"], name=op.f("fk_crew_positions_crew_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["visit_id"], ["visits.id"], name=op.f("fk_crew_positions_visit_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("visit_id", name=op.f("pk_crew_positions")),
    )
    op.create_table(
        "file_attachments",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("file_key", sa.Uuid(), nullable=False),
        sa.Column("property_id", sa.Uuid(), nullable=True),
        sa.Column("request_id", sa.Uuid(), nullable=True),
        sa.Column("visit_id", sa.Uuid(), nullable=True),
        sa.Column("thread_id", sa.Uuid(), nullable=True),
        sa.Column("professional_id", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(
            ["file_key"],
            ["stored_files.id"],
            name=op.f("fk_file_attachments_file_key"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["professional_id"],
            ["professionals.id"],
            name=op.f("fk_file_attachments_professional_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["property_id"],
            ["properties.id"],
            name=op.f("fk_file_attachments_property_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["request_id"],
            ["service_requests.id"],
            name=op.f("fk_file_attachments_request_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["thread_id"],
            ["chat_threads.id"],
            name=op.f("fk_file_attachments_thread_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["visit_id"],
            ["visits.id"],
            name=op.f("fk_file_attachments_visit_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_file_attachments")),
    )
    op.create_index(
        op.f("ix_file_attachments_file_key"), "file_attachments", ["file_key"], unique=False
    )
    op.create_index(
        op.f("ix_file_attachments_professional_id"),
        "file_attachments",
        ["professional_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_file_attachments_property_id"), "file_attachments", ["property_id"], unique=False
    )
    op.create_index(
        op.f("ix_file_attachments_request_id"), "file_attachments", ["request_id"], unique=False
    )
    op.create_index(
        op.f("ix_file_attachments_thread_id"), "file_attachments", ["thread_id"], unique=False
    )
    op.create_index(
        op.f("ix_file_attachments_visit_id"), "file_attachments", ["visit_id"], unique=False
    )
    op.create_table(
        "findings",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("note", sa.Text(), nullable=False),
        sa.Column("photo_keys", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column(
            "category",
            sa.Enum(
                "plumbing",
                "electrical",
                "pool",
                "garden",
                "cleaning",
                "handyman",
                "inspection",
                "other",
                name="category",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column(
            "urgency",
            sa.Enum(
                "low", "normal", "high", "emergency", name="urgency", native_enum=False, length=40
            ),
            nullable=False,
        ),
        sa.Column("request_id", sa.Uuid(), nullable=True),
        sa.Column("visit_id", sa.Uuid(), nullable=False),
        sa.Column("crew_id", sa.Uuid(), nullable=True),
        sa.Column("received_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["crew_id"], ["users.id"], name=op.f("fk_findings_crew_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["request_id"],
            ["service_requests.id"],
            name=op.f("fk_findings_request_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["visit_id"], ["visits.id"], name=op.f("fk_findings_visit_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_findings")),
    )
    op.create_index(op.f("ix_findings_request_id"), "findings", ["request_id"], unique=False)
    op.create_index(op.f("ix_findings_visit_id"), "findings", ["visit_id"], unique=False)
    op.create_table(
        "invoices",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=True),
        sa.Column("request_id", sa.Uuid(), nullable=True),
        sa.Column("visit_id", sa.Uuid(), nullable=True),
        sa.Column("plan_id", sa.Uuid(), nullable=True),
        sa.Column("key_holding_id", sa.Uuid(), nullable=True),
        sa.Column("corrected_invoice_id", sa.Uuid(), nullable=True),
        sa.Column(
            "series",
            sa.Enum("F", "S", "R", name="invoiceseries", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("number", sa.Text(), nullable=False),
        sa.Column(
            "locale",
            sa.Enum(
                "en", "es", "de", "nl", "sv", "fr", name="locale", native_enum=False, length=40
            ),
            nullable=False,
        ),
        sa.Column(
            "seller", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=False
        ),
        sa.Column(
            "buyer", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=False
        ),
        sa.Column("property_name", sa.Text(), nullable=False),
        sa.Column("lines", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("total_cents", sa.Integer(), nullable=False),
        sa.Column("vat_cents", sa.Integer(), nullable=False),
        sa.Column("service_date", sa.Date(), nullable=False),
        sa.Column(
            "correction", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True
        ),
        sa.Column(
            "announced_payment",
            postgresql.JSONB(none_as_null=True, astext_type=sa.Text()),
            nullable=True,
        ),
        sa.Column("issued_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "status",
            sa.Enum("open", "paid", "failed", name="invoicestatus", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("credited_cents", sa.Integer(), nullable=False),
        sa.Column("deducted_cents", sa.Integer(), nullable=False),
        sa.Column("next_reminder_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["corrected_invoice_id"], ["invoices.id"], name=op.f("fk_invoices_corrected_invoice_id")
        ),
        sa.ForeignKeyConstraint(
            ["key_holding_id"],
            ["key_holdings.id"],
            name=op.f("fk_invoices_key_holding_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["owner_id"], ["users.id"], name=op.f("fk_invoices_owner_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["plan_id"], ["plans.id"], name=op.f("fk_invoices_plan_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["request_id"],
            ["service_requests.id"],
            name=op.f("fk_invoices_request_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["visit_id"], ["visits.id"], name=op.f("fk_invoices_visit_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_invoices")),
        sa.UniqueConstraint(
            "key_holding_id", "service_date", name=op.f("uq_invoices_key_holding_id_service_date")
        ),
        sa.UniqueConstraint("number", name=op.f("uq_invoices_number")),
        sa.UniqueConstraint("request_id", name=op.f("uq_invoices_request_id")),
        sa.UniqueConstraint("visit_id", name=op.f("uq_invoices_visit_id")),
    )
    op.create_index(
        op.f("ix_invoices_corrected_invoice_id"), "invoices", ["corrected_invoice_id"], unique=False
    )
    op.create_index(op.f("ix_invoices_issued_at_id"), "invoices", ["issued_at", "id"], unique=False)
    op.create_index(
        op.f("ix_invoices_next_reminder_at"), "invoices", ["next_reminder_at"], unique=False
    )
    op.create_index(
        op.f("ix_invoices_owner_id_issued_at_id"),
        "invoices",
        ["owner_id", "issued_at", "id"],
        unique=False,
    )
    op.create_index(op.f("ix_invoices_plan_id"), "invoices", ["plan_id"], unique=False)
    op.create_index(
        "ix_invoices_search",
        "invoices",
        [
            sa.literal_column("normalize_search_text(number)").label("number"),
            sa.literal_column("normalize_search_text(property_name)").label("property_name"),
        ],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"number": "gin_trgm_ops", "property_name": "gin_trgm_ops"},
    )
    op.create_index(
        op.f("ix_invoices_status_issued_at"), "invoices", ["status", "issued_at"], unique=False
    )
    op.create_table(
        "log_entries",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("property_id", sa.Uuid(), nullable=False),
        sa.Column("visit_id", sa.Uuid(), nullable=True),
        sa.Column(
            "kind",
            sa.Enum(
                "visit",
                "installation",
                "repair",
                "note",
                name="logentrykind",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column(
            "colour",
            sa.Enum(
                "blue",
                "green",
                "orange",
                "red",
                "grey",
                name="logentrycolour",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column(
            "search_text",
            sa.Text(),
            sa.Computed("normalize_search_text(title || ' ' || body)", persisted=True),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["property_id"],
            ["properties.id"],
            name=op.f("fk_log_entries_property_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["visit_id"], ["visits.id"], name=op.f("fk_log_entries_visit_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_log_entries")),
        sa.UniqueConstraint("visit_id", name=op.f("uq_log_entries_visit_id")),
    )
    op.create_index(
        op.f("ix_log_entries_property_id_colour_date_id"),
        "log_entries",
        ["property_id", "colour", "date", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_log_entries_property_id_date_id"),
        "log_entries",
        ["property_id", "date", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_log_entries_property_id_search_text"),
        "log_entries",
        ["property_id", "search_text"],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
        postgresql_with={"fastupdate": "off"},
    )
    op.create_table(
        "photos",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "phase",
            sa.Enum("before", "during", "after", name="photophase", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("file_key", sa.Uuid(), nullable=False),
        sa.Column("taken_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("lat", sa.Double(), nullable=True),
        sa.Column("lng", sa.Double(), nullable=True),
        sa.Column(
            "flag",
            sa.Enum(
                "clock_moved_back",
                "assignment_ended",
                name="eventflag",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column("visit_id", sa.Uuid(), nullable=False),
        sa.Column("crew_id", sa.Uuid(), nullable=True),
        sa.Column("received_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["crew_id"], ["users.id"], name=op.f("fk_photos_crew_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["visit_id"], ["visits.id"], name=op.f("fk_photos_visit_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_photos")),
    )
    op.create_index(op.f("ix_photos_visit_id"), "photos", ["visit_id"], unique=False)
    op.create_table(
        "readings",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("property_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "ph", "chlorine", "water_meter", name="readingkind", native_enum=False, length=40
            ),
            nullable=False,
        ),
        sa.Column("value", sa.Double(), nullable=False),
        sa.Column("taken_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("photo_key", sa.Uuid(), nullable=True),
        sa.Column("is_new_meter", sa.Boolean(), nullable=False),
        sa.Column("used_litres", sa.BigInteger(), nullable=True),
        sa.Column("previous_taken_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("visit_id", sa.Uuid(), nullable=False),
        sa.Column("crew_id", sa.Uuid(), nullable=True),
        sa.Column("received_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["crew_id"], ["users.id"], name=op.f("fk_readings_crew_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["property_id"],
            ["properties.id"],
            name=op.f("fk_readings_property_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["visit_id"], ["visits.id"], name=op.f("fk_readings_visit_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_readings")),
        sa.UniqueConstraint("visit_id", "kind", name=op.f("uq_readings_visit_id_kind")),
    )
    op.create_index(
        op.f("ix_readings_property_id_kind_taken_at_id"),
        "readings",
        ["property_id", "kind", "taken_at", "id"],
        unique=False,
    )
    op.create_index(op.f("ix_readings_visit_id"), "readings", ["visit_id"], unique=False)
    op.create_table(
        "reviews",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("professional_id", sa.Uuid(), nullable=False),
        sa.Column("visit_id", sa.Uuid(), nullable=False),
        sa.Column("rating", sa.Integer(), nullable=False),
        sa.Column("comment", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["professional_id"],
            ["professionals.id"],
            name=op.f("fk_reviews_professional_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["visit_id"], ["visits.id"], name=op.f("fk_reviews_visit_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_reviews")),
        sa.UniqueConstraint("visit_id", name=op.f("uq_reviews_visit_id")),
    )
    op.create_index(
        op.f("ix_reviews_professional_id_id"), "reviews", ["professional_id", "id"], unique=False
    )
    op.create_table(
        "visit_events",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("sequence", sa.Integer(), nullable=False),
        sa.Column(
            "type",
            sa.Enum(
                "start",
                "pause",
                "resume",
                "finish",
                name="visiteventtype",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("photo_key", sa.Uuid(), nullable=False),
        sa.Column(
            "flag",
            sa.Enum(
                "clock_moved_back",
                "assignment_ended",
                name="eventflag",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column("visit_id", sa.Uuid(), nullable=False),
        sa.Column("crew_id", sa.Uuid(), nullable=True),
        sa.Column("received_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["crew_id"], ["users.id"], name=op.f("fk_visit_events_crew_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["visit_id"], ["visits.id"], name=op.f("fk_visit_events_visit_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_visit_events")),
    )
    op.create_index(op.f("ix_visit_events_visit_id"), "visit_events", ["visit_id"], unique=False)
    op.create_table(
        "visit_status_changes",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("visit_id", sa.Uuid(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "scheduled",
                "en_route",
                "on_site",
                "paused",
                "finished",
                "approved",
                "revision_requested",
                "cancelled",
                name="visitstatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["visit_id"],
            ["visits.id"],
            name=op.f("fk_visit_status_changes_visit_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_visit_status_changes")),
    )
    op.create_index(
        op.f("ix_visit_status_changes_visit_id"), "visit_status_changes", ["visit_id"], unique=False
    )
    op.create_table(
        "final_notices",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("invoice_id", sa.Uuid(), nullable=False),
        sa.Column("recipient", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["invoice_id"], ["invoices.id"], name=op.f("fk_final_notices_invoice_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_final_notices")),
    )
    op.create_index(
        op.f("ix_final_notices_created_at"), "final_notices", ["created_at"], unique=False
    )
    op.create_index(
        op.f("ix_final_notices_invoice_id"), "final_notices", ["invoice_id"], unique=False
    )
    op.create_table(
        "leak_alerts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("property_id", sa.Uuid(), nullable=False),
        sa.Column("reading_id", sa.Uuid(), nullable=False),
        sa.Column("allowed_litres", sa.Integer(), nullable=False),
        sa.Column("empty_day_count", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("acknowledged_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("resolved_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("request_id", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(
            ["property_id"],
            ["properties.id"],
            name=op.f("fk_leak_alerts_property_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["reading_id"],
            ["readings.id"],
            name=op.f("fk_leak_alerts_reading_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["request_id"],
            ["service_requests.id"],
            name=op.f("fk_leak_alerts_request_id"),
            ondelete="SET NULL",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_leak_alerts")),
        sa.UniqueConstraint("reading_id", name=op.f("uq_leak_alerts_reading_id")),
    )
    op.create_index(
        op.f("ix_leak_alerts_created_at"),
        "leak_alerts",
        ["created_at"],
        unique=False,
        postgresql_where=sa.text("resolved_at IS NULL AND acknowledged_at IS NULL"),
    )
    op.create_index(
        op.f("ix_leak_alerts_property_id"), "leak_alerts", ["property_id"], unique=False
    )
    op.create_index(op.f("ix_leak_alerts_request_id"), "leak_alerts", ["request_id"], unique=False)
    op.create_table(
        "transactions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("invoice_id", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=True),
        sa.Column("payment_method_id", sa.Uuid(), nullable=True),
        sa.Column(
            "kind",
            sa.Enum(
                "card", "sepa", "transfer", name="transactionkind", native_enum=False, length=40
            ),
            nullable=False,
        ),
        sa.Column("method_label", sa.Text(), nullable=True),
        sa.Column("amount_cents", sa.Integer(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "pending",
                "succeeded",
                "failed",
                "refunded",
                name="transactionstatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("failure_code", sa.Text(), nullable=True),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("debit_date", sa.Date(), nullable=True),
        sa.Column("sepa_batch_id", sa.Uuid(), nullable=True),
        sa.Column("payment_group_id", sa.Text(), nullable=True),
        sa.Column("refunded_transaction_id", sa.Uuid(), nullable=True),
        sa.Column("bank_reference", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(
            ["invoice_id"], ["invoices.id"], name=op.f("fk_transactions_invoice_id")
        ),
        sa.ForeignKeyConstraint(
            ["owner_id"], ["users.id"], name=op.f("fk_transactions_owner_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["payment_method_id"],
            ["payment_methods.id"],
            name=op.f("fk_transactions_payment_method_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["sepa_batch_id"], ["sepa_batches.id"], name=op.f("fk_transactions_sepa_batch_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_transactions")),
    )
    op.create_index(op.f("ix_transactions_at_id"), "transactions", ["at", "id"], unique=False)
    op.create_index(
        op.f("ix_transactions_invoice_id"), "transactions", ["invoice_id"], unique=False
    )
    op.create_index(
        op.f("ix_transactions_owner_id_at_id"),
        "transactions",
        ["owner_id", "at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_transactions_payment_group_id"), "transactions", ["payment_group_id"], unique=False
    )
    op.create_index(
        op.f("ix_transactions_payment_method_id"),
        "transactions",
        ["payment_method_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_transactions_sepa_batch_id_at_id"),
        "transactions",
        ["sepa_batch_id", "at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_transactions_status_kind"), "transactions", ["status", "kind"], unique=False
    )
    op.create_index(
        "uq_transactions_unfailed",
        "transactions",
        ["invoice_id"],
        unique=True,
        postgresql_where=sa.text("status <> 'failed'"),
    )
