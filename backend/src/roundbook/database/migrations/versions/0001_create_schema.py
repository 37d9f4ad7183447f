"""Create schema."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "auth_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_auth_sessions")),
    )
    op.create_index(op.f("ix_auth_sessions_email"), "auth_sessions", ["email"], unique=False)
    op.create_table(
        "checklist_templates",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("seq", sa.BigInteger(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column(
            "items", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=False
        ),
        sa.Column("current_version_id", sa.Uuid(), nullable=False),
        sa.Column("default_interval_days", sa.Integer(), nullable=True),
        sa.Column(
            "default_deadlines",
            postgresql.JSONB(none_as_null=True, astext_type=sa.Text()),
            nullable=False,
        ),
        sa.Column("retired_on", sa.Date(), nullable=True),
        sa.PrimaryKeyConstraint("id", "org_id", name=op.f("pk_checklist_templates")),
    )
    op.create_index(
        "ix_checklist_templates_feed",
        "checklist_templates",
        ["org_id", "seq"],
        unique=False,
        postgresql_where=sa.text("seq > 0"),
    )
    op.create_table(
        "document_counters",
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column(
            "document_type",
            sa.Enum(
                "report",
                "invoice",
                "credit_note",
                "receipt",
                name="documenttype",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("year", sa.Integer(), nullable=False),
        sa.Column("last_number", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint(
            "org_id", "document_type", "year", name=op.f("pk_document_counters")
        ),
    )
    op.create_table(
        "entry_records",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("push_id", sa.Uuid(), nullable=False),
        sa.Column("entry_json", sa.Text(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "accepted", "conflict", "rejected", name="entrystatus", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("is_applied", sa.Boolean(), nullable=False),
        sa.Column("error", sa.JSON(none_as_null=True), nullable=True),
        sa.PrimaryKeyConstraint("id", "org_id", name=op.f("pk_entry_records")),
    )
    op.create_table(
        "organisations",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("seq", sa.BigInteger(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("currency", sa.Text(), nullable=False),
        sa.Column("tax_rate_pct", sa.Numeric(), nullable=False),
        sa.Column("labour_rate_minor", sa.BigInteger(), nullable=False),
        sa.Column("time_zone", sa.Text(), nullable=False),
        sa.Column("address", sa.Text(), nullable=True),
        sa.Column("tax_id", sa.Text(), nullable=True),
        sa.Column("logo_attachment_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", "org_id", name=op.f("pk_organisations")),
    )
    op.create_index(
        "ix_organisations_feed",
        "organisations",
        ["org_id", "seq"],
        unique=False,
        postgresql_where=sa.text("seq > 0"),
    )
    op.create_table(
        "parts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("seq", sa.BigInteger(), nullable=False),
        sa.Column("code", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("unit_price_minor", sa.BigInteger(), nullable=False),
        sa.Column("stock", sa.Integer(), nullable=True),
        sa.Column("retired_on", sa.Date(), nullable=True),
        sa.PrimaryKeyConstraint("id", "org_id", name=op.f("pk_parts")),
    )
    op.create_index(
        "ix_parts_feed",
        "parts",
        ["org_id", "seq"],
        unique=False,
        postgresql_where=sa.text("seq > 0"),
    )
    op.create_table(
        "passkey_challenges",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("challenge", sa.LargeBinary(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_passkey_challenges")),
    )
    op.create_table(
        "push_records",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.Column("received_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("row_ids", sa.JSON(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_push_records")),
    )
    op.create_table(
        "rounds",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("seq", sa.BigInteger(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("name", sa.Text(), nullable=True),
        sa.Column("technician_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "planned", "in_progress", "done", name="roundstatus", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.PrimaryKeyConstraint("id", "org_id", name=op.f("pk_rounds")),
    )
    op.create_index(op.f("ix_rounds_date_org_id"), "rounds", ["date", "org_id"], unique=False)
    op.create_index(
        "ix_rounds_feed",
        "rounds",
        ["org_id", "seq"],
        unique=False,
        postgresql_where=sa.text("seq > 0"),
    )
    op.create_table(
        "sign_in_codes",
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("used_at", sa.DateTime(timezone=True), nullable=True),
        sa.PrimaryKeyConstraint("email", name=op.f("pk_sign_in_codes")),
    )
    op.create_table(
        "sites",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("seq", sa.BigInteger(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("address", sa.Text(), nullable=True),
        sa.Column("lat", sa.Double(), nullable=True),
        sa.Column("lng", sa.Double(), nullable=True),
        sa.Column("contact_name", sa.Text(), nullable=True),
        sa.Column("contact_email", sa.Text(), nullable=True),
        sa.Column("contact_phone", sa.Text(), nullable=True),
        sa.Column("access_notes", sa.Text(), nullable=True),
        sa.Column("billing_name", sa.Text(), nullable=True),
        sa.Column("billing_address", sa.Text(), nullable=True),
        sa.Column("billing_tax_id", sa.Text(), nullable=True),
        sa.Column("retired_on", sa.Date(), nullable=True),
        sa.PrimaryKeyConstraint("id", "org_id", name=op.f("pk_sites")),
    )
    op.create_index(
        "ix_sites_feed",
        "sites",
        ["org_id", "seq"],
        unique=False,
        postgresql_where=sa.text("seq > 0"),
    )
    op.create_table(
        "sync_counters",
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("seq", sa.BigInteger(), nullable=False),
        sa.Column("epoch", sa.Uuid(), nullable=False),
        sa.PrimaryKeyConstraint("org_id", name=op.f("pk_sync_counters")),
    )
    op.create_table(
        "tombstones",
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("seq", sa.BigInteger(), nullable=False),
        sa.Column("table_name", sa.Text(), nullable=False),
        sa.Column("row_id", sa.Uuid(), nullable=False),
        sa.Column("intervention_id", sa.Uuid(), nullable=True),
        sa.PrimaryKeyConstraint("org_id", "seq", name=op.f("pk_tombstones")),
    )
    op.create_index(
        op.f("ix_tombstones_intervention_id"), "tombstones", ["intervention_id"], unique=False
    )
    op.create_index(op.f("ix_tombstones_row_id"), "tombstones", ["row_id"], unique=False)
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("seq", sa.BigInteger(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column(
            "role",
            sa.Enum(
                "admin",
                "dispatcher",
                "technician",
                "safety_manager",
                name="role",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("role_change_count", sa.Integer(), nullable=False),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.Column(
            "language",
            sa.Enum("en", "ar", name="language", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("is_digest_enabled", sa.Boolean(), nullable=False),
        sa.PrimaryKeyConstraint("id", "org_id", name=op.f("pk_users")),
        sa.UniqueConstraint("email", name=op.f("uq_users_email")),
    )
    op.create_index(
        "ix_users_feed",
        "users",
        ["org_id", "seq"],
        unique=False,
        postgresql_where=sa.text("seq > 0"),
    )
    op.create_table(
        "attention_items",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("seq", sa.BigInteger(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "refused_entry",
                "additional_report",
                "unbilled_work",
                name="attentionkind",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("intervention_id", sa.Uuid(), nullable=True),
        sa.Column(
            "content", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=False
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("settled_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("settled_by", sa.Uuid(), nullable=True),
        sa.Column("settlement_note", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(
            ["user_id", "org_id"],
            ["users.id", "users.org_id"],
            name=op.f("fk_attention_items_user_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.PrimaryKeyConstraint("id", "org_id", name=op.f("pk_attention_items")),
    )
    op.create_index(
        "ix_attention_items_feed",
        "attention_items",
        ["org_id", "seq"],
        unique=False,
        postgresql_where=sa.text("seq > 0"),
    )
    op.create_table(
        "checklist_versions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("seq", sa.BigInteger(), nullable=False),
        sa.Column("template_id", sa.Uuid(), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column(
            "items", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=False
        ),
        sa.ForeignKeyConstraint(
            ["template_id", "org_id"],
            ["checklist_templates.id", "checklist_templates.org_id"],
            name=op.f("fk_checklist_versions_template_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.PrimaryKeyConstraint("id", "org_id", name=op.f("pk_checklist_versions")),
    )
    op.create_index(
        "ix_checklist_versions_feed",
        "checklist_versions",
        ["org_id", "seq"],
        unique=False,
        postgresql_where=sa.text("seq > 0"),
    )
    op.create_index(
        op.f("ix_checklist_versions_template_id"),
        "checklist_versions",
        ["template_id"],
        unique=False,
    )
    op.create_table(
        "digest_deliveries",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("week_start", sa.Date(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id", "org_id"],
            ["users.id", "users.org_id"],
            name=op.f("fk_digest_deliveries_user_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.PrimaryKeyConstraint("user_id", "week_start", name=op.f("pk_digest_deliveries")),
    )
    op.create_table(
        "floor_plans",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("seq", sa.BigInteger(), nullable=False),
        sa.Column("site_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("image_attachment_id", sa.Uuid(), nullable=False),
        sa.Column("image_width", sa.Integer(), nullable=False),
        sa.Column("image_height", sa.Integer(), nullable=False),
        sa.Column("revision", sa.Integer(), nullable=False),
        sa.Column(
            "annotations",
            postgresql.JSONB(none_as_null=True, astext_type=sa.Text()),
            nullable=False,
        ),
        sa.Column("updated_by", sa.Uuid(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["site_id", "org_id"],
            ["sites.id", "sites.org_id"],
            name=op.f("fk_floor_plans_site_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["updated_by", "org_id"],
            ["users.id", "users.org_id"],
            name=op.f("fk_floor_plans_updated_by"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.PrimaryKeyConstraint("id", "org_id", name=op.f("pk_floor_plans")),
    )
    op.create_index(
        "ix_floor_plans_feed",
        "floor_plans",
        ["org_id", "seq"],
        unique=False,
        postgresql_where=sa.text("seq > 0"),
    )
    op.create_index(op.f("ix_floor_plans_site_id"), "floor_plans", ["site_id"], unique=False)
    op.create_table(
        "interventions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("seq", sa.BigInteger(), nullable=False),
        sa.Column("site_id", sa.Uuid(), nullable=False),
        sa.Column("round_stop_id", sa.Uuid(), nullable=True),
        sa.Column("follow_up_of_id", sa.Uuid(), nullable=True),
        sa.Column(
            "status",
            sa.Enum(
                "open",
                "in_progress",
                "awaiting_signature",
                "closed",
                "cancelled",
                name="interventionstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("started_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("closed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("notes", sa.Text(), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("is_billable", sa.Boolean(), nullable=False),
        sa.Column("created_by", sa.Uuid(), nullable=False),
        sa.Column("creator_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["created_by", "org_id"],
            ["users.id", "users.org_id"],
            name=op.f("fk_interventions_created_by"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["follow_up_of_id", "org_id"],
            ["interventions.id", "interventions.org_id"],
            name=op.f("fk_interventions_follow_up_of_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["site_id", "org_id"],
            ["sites.id", "sites.org_id"],
            name=op.f("fk_interventions_site_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.PrimaryKeyConstraint("id", "org_id", name=op.f("pk_interventions")),
    )
    op.create_index(
        op.f("ix_interventions_closed_at_org_id"),
        "interventions",
        ["closed_at", "org_id"],
        unique=False,
    )
    op.create_index(
        "ix_interventions_feed",
        "interventions",
        ["org_id", "seq"],
        unique=False,
        postgresql_where=sa.text("seq > 0"),
    )
    op.create_index(
        op.f("ix_interventions_site_id_created_at"),
        "interventions",
        ["site_id", "created_at"],
        unique=False,
    )
    op.create_table(
        "invitations",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("seq", sa.BigInteger(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column(
            "role",
            sa.Enum(
                "admin",
                "dispatcher",
                "technician",
                "safety_manager",
                name="role",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "status",
            sa.Enum(
                "pending",
                "accepted",
                "declined",
                "revoked",
                name="invitationstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("invited_by", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["invited_by", "org_id"],
            ["users.id", "users.org_id"],
            name=op.f("fk_invitations_invited_by"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.PrimaryKeyConstraint("id", "org_id", name=op.f("pk_invitations")),
    )
    op.create_index(op.f("ix_invitations_email"), "invitations", ["email"], unique=False)
    op.create_index(
        "ix_invitations_feed",
        "invitations",
        ["org_id", "seq"],
        unique=False,
        postgresql_where=sa.text("seq > 0"),
    )
    op.create_table(
        "passkeys",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("credential_id", sa.LargeBinary(), nullable=False),
        sa.Column("public_key", sa.LargeBinary(), nullable=False),
        sa.Column("sign_count", sa.BigInteger(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("last_used_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["user_id", "org_id"],
            ["users.id", "users.org_id"],
            name=op.f("fk_passkeys_user_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_passkeys")),
        sa.UniqueConstraint("credential_id", name=op.f("uq_passkeys_credential_id")),
    )
    op.create_index(op.f("ix_passkeys_user_id"), "passkeys", ["user_id"], unique=False)
    op.create_table(
        "stop_assignments",
        sa.Column("round_stop_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("site_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id", "org_id"],
            ["users.id", "users.org_id"],
            name=op.f("fk_stop_assignments_user_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.PrimaryKeyConstraint("round_stop_id", "user_id", name=op.f("pk_stop_assignments")),
    )
    op.create_table(
        "systems",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("seq", sa.BigInteger(), nullable=False),
        sa.Column("site_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("kind", sa.Text(), nullable=True),
        sa.Column("lat", sa.Double(), nullable=True),
        sa.Column("lng", sa.Double(), nullable=True),
        sa.Column("retired_on", sa.Date(), nullable=True),
        sa.ForeignKeyConstraint(
            ["site_id", "org_id"],
            ["sites.id", "sites.org_id"],
            name=op.f("fk_systems_site_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.PrimaryKeyConstraint("id", "org_id", name=op.f("pk_systems")),
    )
    op.create_index(
        "ix_systems_feed",
        "systems",
        ["org_id", "seq"],
        unique=False,
        postgresql_where=sa.text("seq > 0"),
    )
    op.create_index(op.f("ix_systems_site_id"), "systems", ["site_id"], unique=False)
    op.create_table(
        "attachments",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("seq", sa.BigInteger(), nullable=False),
        sa.Column("owner_table", sa.Text(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("intervention_id", sa.Uuid(), nullable=True),
        sa.Column("is_priced", sa.Boolean(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "photo",
                "video",
                "audio",
                "document",
                name="attachmentkind",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("file_name", sa.Text(), nullable=False),
        sa.Column("mime_type", sa.Text(), nullable=False),
        sa.Column("size_bytes", sa.Integer(), nullable=False),
        sa.Column("sha256", sa.Text(), nullable=False),
        sa.Column("width", sa.Integer(), nullable=True),
        sa.Column("height", sa.Integer(), nullable=True),
        sa.Column("duration_ms", sa.Integer(), nullable=True),
        sa.Column(
            "upload_state",
            sa.Enum("local", "uploaded", name="uploadstate", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("created_by", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["created_by", "org_id"],
            ["users.id", "users.org_id"],
            name=op.f("fk_attachments_created_by"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["intervention_id", "org_id"],
            ["interventions.id", "interventions.org_id"],
            name=op.f("fk_attachments_intervention_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.PrimaryKeyConstraint("id", "org_id", name=op.f("pk_attachments")),
    )
    op.create_index(
        "ix_attachments_feed",
        "attachments",
        ["org_id", "seq"],
        unique=False,
        postgresql_where=sa.text("seq > 0"),
    )
    op.create_index(
        op.f("ix_attachments_intervention_id"), "attachments", ["intervention_id"], unique=False
    )
    op.create_index(op.f("ix_attachments_owner_id"), "attachments", ["owner_id"], unique=False)
    op.create_index(
        "ix_attachments_reference",
        "attachments",
        ["org_id", "seq"],
        unique=False,
        postgresql_where=sa.text("intervention_id IS NULL"),
    )
    op.create_table(
        "equipment",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("seq", sa.BigInteger(), nullable=False),
        sa.Column("system_id", sa.Uuid(), nullable=False),
        sa.Column("site_id", sa.Uuid(), nullable=False),
        sa.Column("type", sa.Text(), nullable=False),
        sa.Column("serial", sa.Text(), nullable=True),
        sa.Column("qr_code", sa.Text(), nullable=True),
        sa.Column("barcode", sa.Text(), nullable=True),
        sa.Column("nfc_uid", sa.Text(), nullable=True),
        sa.Column("location", sa.Text(), nullable=True),
        sa.Column("sort_index", sa.Integer(), nullable=False),
        sa.Column("plan_id", sa.Uuid(), nullable=True),
        sa.Column("plan_x", sa.Double(), nullable=True),
        sa.Column("plan_y", sa.Double(), nullable=True),
        sa.Column("interval_days", sa.Integer(), nullable=False),
        sa.Column("last_done", sa.Date(), nullable=True),
        sa.Column("next_due", sa.Date(), nullable=False),
        sa.Column("checklist_template_id", sa.Uuid(), nullable=True),
        sa.Column(
            "last_outcome",
            sa.Enum(
                "passed",
                "failed",
                "not_accessible",
                "not_found",
                name="outcome",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("last_outcome_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_on", sa.Date(), nullable=False),
        sa.Column("retired_on", sa.Date(), nullable=True),
        sa.Column("replaced_by_id", sa.Uuid(), nullable=True),
        sa.CheckConstraint("interval_days > 0", name=op.f("ck_equipment_positive_interval")),
        sa.ForeignKeyConstraint(
            ["checklist_template_id", "org_id"],
            ["checklist_templates.id", "checklist_templates.org_id"],
            name=op.f("fk_equipment_checklist_template_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["plan_id", "org_id"],
            ["floor_plans.id", "floor_plans.org_id"],
            name=op.f("fk_equipment_plan_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["replaced_by_id", "org_id"],
            ["equipment.id", "equipment.org_id"],
            name=op.f("fk_equipment_replaced_by_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["site_id", "org_id"],
            ["sites.id", "sites.org_id"],
            name=op.f("fk_equipment_site_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["system_id", "org_id"],
            ["systems.id", "systems.org_id"],
            name=op.f("fk_equipment_system_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.PrimaryKeyConstraint("id", "org_id", name=op.f("pk_equipment")),
    )
    op.create_index(
        "ix_equipment_feed",
        "equipment",
        ["org_id", "seq"],
        unique=False,
        postgresql_where=sa.text("seq > 0"),
    )
    op.create_index(op.f("ix_equipment_site_id"), "equipment", ["site_id"], unique=False)
    op.create_index(op.f("ix_equipment_system_id"), "equipment", ["system_id"], unique=False)
    op.create_table(
        "floor_plan_revisions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("seq", sa.BigInteger(), nullable=False),
        sa.Column("plan_id", sa.Uuid(), nullable=False),
        sa.Column("revision", sa.Integer(), nullable=False),
        sa.Column("base_revision", sa.Integer(), nullable=False),
        sa.Column(
            "markers", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=False
        ),
        sa.Column(
            "strokes", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=False
        ),
        sa.Column("created_by", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["created_by", "org_id"],
            ["users.id", "users.org_id"],
            name=op.f("fk_floor_plan_revisions_created_by"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["plan_id", "org_id"],
            ["floor_plans.id", "floor_plans.org_id"],
            name=op.f("fk_floor_plan_revisions_plan_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.PrimaryKeyConstraint("id", "org_id", name=op.f("pk_floor_plan_revisions")),
        sa.UniqueConstraint(
            "plan_id",
            "revision",
            "org_id",
            name=op.f("uq_floor_plan_revisions_plan_id_revision_org_id"),
        ),
    )
    op.create_index(
        "ix_floor_plan_revisions_feed",
        "floor_plan_revisions",
        ["org_id", "seq"],
        unique=False,
        postgresql_where=sa.text("seq > 0"),
    )
    op.create_table(
        "part_orders",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("seq", sa.BigInteger(), nullable=False),
        sa.Column("intervention_id", sa.Uuid(), nullable=True),
        sa.Column("site_id", sa.Uuid(), nullable=True),
        sa.Column(
            "lines", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=False
        ),
        sa.Column("total_minor", sa.BigInteger(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "draft",
                "submitted",
                "approved",
                "delivered",
                "cancelled",
                name="orderstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("note", sa.Text(), nullable=True),
        sa.Column("created_by", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["created_by", "org_id"],
            ["users.id", "users.org_id"],
            name=op.f("fk_part_orders_created_by"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["intervention_id", "org_id"],
            ["interventions.id", "interventions.org_id"],
            name=op.f("fk_part_orders_intervention_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["site_id", "org_id"],
            ["sites.id", "sites.org_id"],
            name=op.f("fk_part_orders_site_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.PrimaryKeyConstraint("id", "org_id", name=op.f("pk_part_orders")),
    )
    op.create_index(
        op.f("ix_part_orders_created_at_org_id"),
        "part_orders",
        ["created_at", "org_id"],
        unique=False,
    )
    op.create_index(
        "ix_part_orders_feed",
        "part_orders",
        ["org_id", "seq"],
        unique=False,
        postgresql_where=sa.text("seq > 0"),
    )
    op.create_index(
        op.f("ix_part_orders_intervention_id"), "part_orders", ["intervention_id"], unique=False
    )
    op.create_table(
        "reports",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("seq", sa.BigInteger(), nullable=False),
        sa.Column("intervention_id", sa.Uuid(), nullable=False),
        sa.Column("site_id", sa.Uuid(), nullable=False),
        sa.Column("signer_name", sa.Text(), nullable=False),
        sa.Column("signed_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("signed_by", sa.Uuid(), nullable=False),
        sa.Column("absence_reason", sa.Text(), nullable=True),
        sa.Column("signature_attachment_id", sa.Uuid(), nullable=False),
        sa.Column("pdf_attachment_id", sa.Uuid(), nullable=False),
        sa.Column("pdf_sha256", sa.Text(), nullable=False),
        sa.Column("is_additional", sa.Boolean(), nullable=False),
        sa.Column("passed_count", sa.Integer(), nullable=False),
        sa.Column("failed_count", sa.Integer(), nullable=False),
        sa.Column("unreached_count", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["intervention_id", "org_id"],
            ["interventions.id", "interventions.org_id"],
            name=op.f("fk_reports_intervention_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["signed_by", "org_id"],
            ["users.id", "users.org_id"],
            name=op.f("fk_reports_signed_by"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["site_id", "org_id"],
            ["sites.id", "sites.org_id"],
            name=op.f("fk_reports_site_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.PrimaryKeyConstraint("id", "org_id", name=op.f("pk_reports")),
    )
    op.create_index(
        "ix_reports_feed",
        "reports",
        ["org_id", "seq"],
        unique=False,
        postgresql_where=sa.text("seq > 0"),
    )
    op.create_index(
        op.f("ix_reports_intervention_id"), "reports", ["intervention_id"], unique=False
    )
    op.create_index(
        op.f("ix_reports_signed_at_org_id"), "reports", ["signed_at", "org_id"], unique=False
    )
    op.create_index(
        op.f("ix_reports_site_id_signed_at"), "reports", ["site_id", "signed_at"], unique=False
    )
    op.create_table(
        "round_stops",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("seq", sa.BigInteger(), nullable=False),
        sa.Column("round_id", sa.Uuid(), nullable=False),
        sa.Column("site_id", sa.Uuid(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("window_start", sa.Time(), nullable=True),
        sa.Column("window_end", sa.Time(), nullable=True),
        sa.Column("equipment_ids", postgresql.ARRAY(sa.Uuid()), nullable=True),
        sa.Column("intervention_id", sa.Uuid(), nullable=True),
        sa.Column("skip_reason", sa.Text(), nullable=True),
        sa.Column("cancellation_count", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["intervention_id", "org_id"],
            ["interventions.id", "interventions.org_id"],
            name=op.f("fk_round_stops_intervention_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["round_id", "org_id"],
            ["rounds.id", "rounds.org_id"],
            name=op.f("fk_round_stops_round_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["site_id", "org_id"],
            ["sites.id", "sites.org_id"],
            name=op.f("fk_round_stops_site_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.PrimaryKeyConstraint("id", "org_id", name=op.f("pk_round_stops")),
    )
    op.create_index(
        "ix_round_stops_feed",
        "round_stops",
        ["org_id", "seq"],
        unique=False,
        postgresql_where=sa.text("seq > 0"),
    )
    op.create_index(
        op.f("ix_round_stops_intervention_id"), "round_stops", ["intervention_id"], unique=False
    )
    op.create_index(op.f("ix_round_stops_round_id"), "round_stops", ["round_id"], unique=False)
    op.create_index(op.f("ix_round_stops_site_id"), "round_stops", ["site_id"], unique=False)
    op.create_table(
        "time_entries",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("seq", sa.BigInteger(), nullable=False),
        sa.Column("intervention_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("started_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("stopped_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("is_manual", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["intervention_id", "org_id"],
            ["interventions.id", "interventions.org_id"],
            name=op.f("fk_time_entries_intervention_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["user_id", "org_id"],
            ["users.id", "users.org_id"],
            name=op.f("fk_time_entries_user_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.PrimaryKeyConstraint("id", "org_id", name=op.f("pk_time_entries")),
    )
    op.create_index(
        "ix_time_entries_feed",
        "time_entries",
        ["org_id", "seq"],
        unique=False,
        postgresql_where=sa.text("seq > 0"),
    )
    op.create_index(
        op.f("ix_time_entries_intervention_id"), "time_entries", ["intervention_id"], unique=False
    )
    op.create_table(
        "defects",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("seq", sa.BigInteger(), nullable=False),
        sa.Column("equipment_id", sa.Uuid(), nullable=False),
        sa.Column("site_id", sa.Uuid(), nullable=False),
        sa.Column(
            "severity",
            sa.Enum("minor", "major", "critical", name="severity", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column("raised_by", sa.Uuid(), nullable=False),
        sa.Column("raised_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("raised_intervention_id", sa.Uuid(), nullable=True),
        sa.Column("resolved_intervention_id", sa.Uuid(), nullable=True),
        sa.Column("resolved_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("dismissed_by", sa.Uuid(), nullable=True),
        sa.Column("dismissal_reason", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(
            ["dismissed_by", "org_id"],
            ["users.id", "users.org_id"],
            name=op.f("fk_defects_dismissed_by"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["equipment_id", "org_id"],
            ["equipment.id", "equipment.org_id"],
            name=op.f("fk_defects_equipment_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["raised_by", "org_id"],
            ["users.id", "users.org_id"],
            name=op.f("fk_defects_raised_by"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["raised_intervention_id", "org_id"],
            ["interventions.id", "interventions.org_id"],
            name=op.f("fk_defects_raised_intervention_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["resolved_intervention_id", "org_id"],
            ["interventions.id", "interventions.org_id"],
            name=op.f("fk_defects_resolved_intervention_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["site_id", "org_id"],
            ["sites.id", "sites.org_id"],
            name=op.f("fk_defects_site_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.PrimaryKeyConstraint("id", "org_id", name=op.f("pk_defects")),
    )
    op.create_index(op.f("ix_defects_equipment_id"), "defects", ["equipment_id"], unique=False)
    op.create_index(
        "ix_defects_feed",
        "defects",
        ["org_id", "seq"],
        unique=False,
        postgresql_where=sa.text("seq > 0"),
    )
    op.create_index(
        "ix_defects_open",
        "defects",
        ["org_id"],
        unique=False,
        postgresql_where=sa.text("resolved_at IS NULL"),
    )
    op.create_index(
        op.f("ix_defects_resolved_intervention_id"),
        "defects",
        ["resolved_intervention_id"],
        unique=False,
    )
    op.create_index(op.f("ix_defects_site_id"), "defects", ["site_id"], unique=False)
    op.create_table(
        "deliveries",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("seq", sa.BigInteger(), nullable=False),
        sa.Column("intervention_id", sa.Uuid(), nullable=False),
        sa.Column(
            "document_type",
            sa.Enum(
                "report",
                "invoice",
                "credit_note",
                "receipt",
                name="documenttype",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("document_id", sa.Uuid(), nullable=False),
        sa.Column("attachment_id", sa.Uuid(), nullable=False),
        sa.Column("is_priced", sa.Boolean(), nullable=False),
        sa.Column("recipients", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column(
            "language",
            sa.Enum("en", "ar", name="language", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "send_state",
            sa.Enum("queued", "sent", "failed", name="sendstate", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("error_code", sa.Text(), nullable=True),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("next_attempt_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("sent_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("dismissed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_by", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["attachment_id", "org_id"],
            ["attachments.id", "attachments.org_id"],
            name=op.f("fk_deliveries_attachment_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["created_by", "org_id"],
            ["users.id", "users.org_id"],
            name=op.f("fk_deliveries_created_by"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["intervention_id", "org_id"],
            ["interventions.id", "interventions.org_id"],
            name=op.f("fk_deliveries_intervention_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.PrimaryKeyConstraint("id", "org_id", name=op.f("pk_deliveries")),
    )
    op.create_index(
        op.f("ix_deliveries_attachment_id"), "deliveries", ["attachment_id"], unique=False
    )
    op.create_index(
        op.f("ix_deliveries_created_by_created_at"),
        "deliveries",
        ["created_by", "created_at"],
        unique=False,
    )
    op.create_index(op.f("ix_deliveries_document_id"), "deliveries", ["document_id"], unique=False)
    op.create_index(
        "ix_deliveries_feed",
        "deliveries",
        ["org_id", "seq"],
        unique=False,
        postgresql_where=sa.text("seq > 0"),
    )
    op.create_index(
        op.f("ix_deliveries_intervention_id"), "deliveries", ["intervention_id"], unique=False
    )
    op.create_index(
        "ix_deliveries_queued",
        "deliveries",
        ["created_at"],
        unique=False,
        postgresql_where=sa.text("send_state = 'queued'"),
    )
    op.create_table(
        "equipment_deadlines",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("seq", sa.BigInteger(), nullable=False),
        sa.Column("equipment_id", sa.Uuid(), nullable=False),
        sa.Column("label", sa.Text(), nullable=False),
        sa.Column("interval_months", sa.Integer(), nullable=True),
        sa.Column("last_done", sa.Date(), nullable=True),
        sa.Column("next_due", sa.Date(), nullable=True),
        sa.ForeignKeyConstraint(
            ["equipment_id", "org_id"],
            ["equipment.id", "equipment.org_id"],
            name=op.f("fk_equipment_deadlines_equipment_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.PrimaryKeyConstraint("id", "org_id", name=op.f("pk_equipment_deadlines")),
    )
    op.create_index(
        op.f("ix_equipment_deadlines_equipment_id"),
        "equipment_deadlines",
        ["equipment_id"],
        unique=False,
    )
    op.create_index(
        "ix_equipment_deadlines_feed",
        "equipment_deadlines",
        ["org_id", "seq"],
        unique=False,
        postgresql_where=sa.text("seq > 0"),
    )
    op.create_table(
        "inspections",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("seq", sa.BigInteger(), nullable=False),
        sa.Column("intervention_id", sa.Uuid(), nullable=False),
        sa.Column("equipment_id", sa.Uuid(), nullable=False),
        sa.Column("checklist_version_id", sa.Uuid(), nullable=True),
        sa.Column(
            "outcome",
            sa.Enum(
                "passed",
                "failed",
                "not_accessible",
                "not_found",
                name="outcome",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("note", sa.Text(), nullable=True),
        sa.Column("is_scanned", sa.Boolean(), nullable=False),
        sa.Column("fulfilled_deadline_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("signed_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["checklist_version_id", "org_id"],
            ["checklist_versions.id", "checklist_versions.org_id"],
            name=op.f("fk_inspections_checklist_version_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["equipment_id", "org_id"],
            ["equipment.id", "equipment.org_id"],
            name=op.f("fk_inspections_equipment_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["intervention_id", "org_id"],
            ["interventions.id", "interventions.org_id"],
            name=op.f("fk_inspections_intervention_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.PrimaryKeyConstraint("id", "org_id", name=op.f("pk_inspections")),
    )
    op.create_index(
        op.f("ix_inspections_equipment_id"), "inspections", ["equipment_id"], unique=False
    )
    op.create_index(
        "ix_inspections_feed",
        "inspections",
        ["org_id", "seq"],
        unique=False,
        postgresql_where=sa.text("seq > 0"),
    )
    op.create_index(
        op.f("ix_inspections_intervention_id"), "inspections", ["intervention_id"], unique=False
    )
    op.create_table(
        "invoices",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("seq", sa.BigInteger(), nullable=False),
        sa.Column("report_id", sa.Uuid(), nullable=False),
        sa.Column("intervention_id", sa.Uuid(), nullable=False),
        sa.Column("site_id", sa.Uuid(), nullable=False),
        sa.Column("number", sa.Text(), nullable=False),
        sa.Column("issue_date", sa.Date(), nullable=False),
        sa.Column(
            "seller", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=False
        ),
        sa.Column(
            "customer", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=False
        ),
        sa.Column("currency", sa.Text(), nullable=False),
        sa.Column(
            "lines", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=False
        ),
        sa.Column("labour_minutes", sa.Integer(), nullable=False),
        sa.Column("labour_rate_minor", sa.BigInteger(), nullable=False),
        sa.Column("tax_rate_pct", sa.Numeric(), nullable=False),
        sa.Column("net_minor", sa.BigInteger(), nullable=False),
        sa.Column("tax_minor", sa.BigInteger(), nullable=False),
        sa.Column("total_minor", sa.BigInteger(), nullable=False),
        sa.Column("collected_minor", sa.BigInteger(), nullable=False),
        sa.Column("credited_minor", sa.BigInteger(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "issued",
                "partly_paid",
                "paid",
                "credited",
                name="invoicestatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "collected_minor BETWEEN 0 AND total_minor",
            name=op.f("ck_invoices_collected_within_total"),
        ),
        sa.ForeignKeyConstraint(
            ["intervention_id", "org_id"],
            ["interventions.id", "interventions.org_id"],
            name=op.f("fk_invoices_intervention_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["report_id", "org_id"],
            ["reports.id", "reports.org_id"],
            name=op.f("fk_invoices_report_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["site_id", "org_id"],
            ["sites.id", "sites.org_id"],
            name=op.f("fk_invoices_site_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.PrimaryKeyConstraint("id", "org_id", name=op.f("pk_invoices")),
        sa.UniqueConstraint("number", "org_id", name=op.f("uq_invoices_number_org_id")),
    )
    op.create_index(
        op.f("ix_invoices_created_at_org_id"), "invoices", ["created_at", "org_id"], unique=False
    )
    op.create_index(
        "ix_invoices_feed",
        "invoices",
        ["org_id", "seq"],
        unique=False,
        postgresql_where=sa.text("seq > 0"),
    )
    op.create_index(
        op.f("ix_invoices_intervention_id"), "invoices", ["intervention_id"], unique=False
    )
    op.create_index(
        op.f("ix_invoices_issue_date_org_id"), "invoices", ["issue_date", "org_id"], unique=False
    )
    op.create_index(op.f("ix_invoices_site_id"), "invoices", ["site_id"], unique=False)
    op.create_table(
        "part_lines",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("seq", sa.BigInteger(), nullable=False),
        sa.Column("intervention_id", sa.Uuid(), nullable=False),
        sa.Column("part_id", sa.Uuid(), nullable=False),
        sa.Column("code", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("qty", sa.Integer(), nullable=False),
        sa.Column("unit_price_minor", sa.BigInteger(), nullable=False),
        sa.Column("is_billable", sa.Boolean(), nullable=False),
        sa.Column("order_id", sa.Uuid(), nullable=True),
        sa.Column("created_by", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("qty > 0", name=op.f("ck_part_lines_positive_qty")),
        sa.ForeignKeyConstraint(
            ["intervention_id", "org_id"],
            ["interventions.id", "interventions.org_id"],
            name=op.f("fk_part_lines_intervention_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["order_id", "org_id"],
            ["part_orders.id", "part_orders.org_id"],
            name=op.f("fk_part_lines_order_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["part_id", "org_id"],
            ["parts.id", "parts.org_id"],
            name=op.f("fk_part_lines_part_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.PrimaryKeyConstraint("id", "org_id", name=op.f("pk_part_lines")),
    )
    op.create_index(
        "ix_part_lines_feed",
        "part_lines",
        ["org_id", "seq"],
        unique=False,
        postgresql_where=sa.text("seq > 0"),
    )
    op.create_index(
        op.f("ix_part_lines_intervention_id"), "part_lines", ["intervention_id"], unique=False
    )
    op.create_index(op.f("ix_part_lines_part_id"), "part_lines", ["part_id"], unique=False)
    op.create_table(
        "report_contents",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("seq", sa.BigInteger(), nullable=False),
        sa.Column("intervention_id", sa.Uuid(), nullable=False),
        sa.Column(
            "content", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=False
        ),
        sa.Column(
            "billing", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True
        ),
        sa.ForeignKeyConstraint(
            ["id", "org_id"],
            ["reports.id", "reports.org_id"],
            name=op.f("fk_report_contents_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.PrimaryKeyConstraint("id", "org_id", name=op.f("pk_report_contents")),
    )
    op.create_index(
        "ix_report_contents_feed",
        "report_contents",
        ["org_id", "seq"],
        unique=False,
        postgresql_where=sa.text("seq > 0"),
    )
    op.create_index(
        op.f("ix_report_contents_intervention_id"),
        "report_contents",
        ["intervention_id"],
        unique=False,
    )
    op.create_table(
        "scan_codes",
        sa.Column("normalized_code", sa.Text(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("equipment_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["equipment_id", "org_id"],
            ["equipment.id", "equipment.org_id"],
            name=op.f("fk_scan_codes_equipment_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.PrimaryKeyConstraint("normalized_code", "org_id", name=op.f("pk_scan_codes")),
    )
    op.create_index(
        op.f("ix_scan_codes_equipment_id"), "scan_codes", ["equipment_id"], unique=False
    )
    op.create_table(
        "checklist_answers",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("seq", sa.BigInteger(), nullable=False),
        sa.Column("intervention_id", sa.Uuid(), nullable=False),
        sa.Column("inspection_id", sa.Uuid(), nullable=False),
        sa.Column("checklist_version_id", sa.Uuid(), nullable=False),
        sa.Column("item_key", sa.Text(), nullable=False),
        sa.Column(
            "value", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True
        ),
        sa.Column("note", sa.Text(), nullable=True),
        sa.Column("is_not_applicable", sa.Boolean(), nullable=False),
        sa.Column("replaced_answer_id", sa.Uuid(), nullable=True),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.Column("answered_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["inspection_id", "org_id"],
            ["inspections.id", "inspections.org_id"],
            name=op.f("fk_checklist_answers_inspection_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.PrimaryKeyConstraint("id", "org_id", name=op.f("pk_checklist_answers")),
    )
    op.create_index(
        "ix_checklist_answers_feed",
        "checklist_answers",
        ["org_id", "seq"],
        unique=False,
        postgresql_where=sa.text("seq > 0"),
    )
    op.create_index(
        op.f("ix_checklist_answers_inspection_id"),
        "checklist_answers",
        ["inspection_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_checklist_answers_intervention_id"),
        "checklist_answers",
        ["intervention_id"],
        unique=False,
    )
    op.create_table(
        "collections",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("seq", sa.BigInteger(), nullable=False),
        sa.Column("invoice_id", sa.Uuid(), nullable=False),
        sa.Column("intervention_id", sa.Uuid(), nullable=False),
        sa.Column("amount_minor", sa.BigInteger(), nullable=False),
        sa.Column(
            "method",
            sa.Enum(
                "cash",
                "cheque",
                "transfer",
                "card_terminal",
                name="paymentmethod",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("reference", sa.Text(), nullable=True),
        sa.Column("collected_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("collected_by", sa.Uuid(), nullable=False),
        sa.Column("reversed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("reversed_by", sa.Uuid(), nullable=True),
        sa.Column("reversal_reason", sa.Text(), nullable=True),
        sa.CheckConstraint("amount_minor > 0", name=op.f("ck_collections_positive_amount")),
        sa.ForeignKeyConstraint(
            ["collected_by", "org_id"],
            ["users.id", "users.org_id"],
            name=op.f("fk_collections_collected_by"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["invoice_id", "org_id"],
            ["invoices.id", "invoices.org_id"],
            name=op.f("fk_collections_invoice_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.PrimaryKeyConstraint("id", "org_id", name=op.f("pk_collections")),
    )
    op.create_index(
        op.f("ix_collections_collected_at_org_id"),
        "collections",
        ["collected_at", "org_id"],
        unique=False,
    )
    op.create_index(
        "ix_collections_feed",
        "collections",
        ["org_id", "seq"],
        unique=False,
        postgresql_where=sa.text("seq > 0"),
    )
    op.create_index(
        op.f("ix_collections_intervention_id"), "collections", ["intervention_id"], unique=False
    )
    op.create_index(op.f("ix_collections_invoice_id"), "collections", ["invoice_id"], unique=False)
    op.create_table(
        "credit_notes",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("seq", sa.BigInteger(), nullable=False),
        sa.Column("invoice_id", sa.Uuid(), nullable=False),
        sa.Column("intervention_id", sa.Uuid(), nullable=False),
        sa.Column("number", sa.Text(), nullable=False),
        sa.Column("issue_date", sa.Date(), nullable=False),
        sa.Column("reason", sa.Text(), nullable=False),
        sa.Column(
            "lines", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=False
        ),
        sa.Column("labour_minutes", sa.Integer(), nullable=False),
        sa.Column("net_minor", sa.BigInteger(), nullable=False),
        sa.Column("tax_minor", sa.BigInteger(), nullable=False),
        sa.Column("total_minor", sa.BigInteger(), nullable=False),
        sa.Column("created_by", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["created_by", "org_id"],
            ["users.id", "users.org_id"],
            name=op.f("fk_credit_notes_created_by"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["invoice_id", "org_id"],
            ["invoices.id", "invoices.org_id"],
            name=op.f("fk_credit_notes_invoice_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.PrimaryKeyConstraint("id", "org_id", name=op.f("pk_credit_notes")),
        sa.UniqueConstraint("number", "org_id", name=op.f("uq_credit_notes_number_org_id")),
    )
    op.create_index(
        "ix_credit_notes_feed",
        "credit_notes",
        ["org_id", "seq"],
        unique=False,
        postgresql_where=sa.text("seq > 0"),
    )
    op.create_index(
        op.f("ix_credit_notes_intervention_id"), "credit_notes", ["intervention_id"], unique=False
    )
    op.create_index(
        op.f("ix_credit_notes_invoice_id"), "credit_notes", ["invoice_id"], unique=False
    )
