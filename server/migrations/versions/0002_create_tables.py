"""Create tables."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_table(
        "credentials",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("username", sa.Text(), nullable=False),
        sa.Column("password_hash", sa.Text(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_credentials")),
        sa.UniqueConstraint("username", name=op.f("uq_credentials_username")),
    )
    op.create_table(
        "organisations",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("invite_code", sa.Text(), nullable=False),
        sa.Column("timezone", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_organisations")),
        sa.UniqueConstraint("invite_code", name=op.f("uq_organisations_invite_code")),
    )
    op.create_table(
        "consent_forms",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("current_version", sa.Integer(), nullable=False),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["org_id"], ["organisations.id"], name=op.f("fk_consent_forms_org_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_consent_forms")),
    )
    op.create_index(op.f("ix_consent_forms_org_id"), "consent_forms", ["org_id"], unique=False)
    op.create_table(
        "locations",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("address_line", sa.Text(), nullable=False),
        sa.Column("city", sa.Text(), nullable=False),
        sa.Column("postcode", sa.Text(), nullable=False),
        sa.Column("phone", sa.Text(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(["org_id"], ["organisations.id"], name=op.f("fk_locations_org_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_locations")),
    )
    op.create_index(op.f("ix_locations_org_id"), "locations", ["org_id"], unique=False)
    op.create_table(
        "providers",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("display_name", sa.Text(), nullable=False),
        sa.Column("specialty", sa.Text(), nullable=False),
        sa.Column("visit_minutes", sa.Integer(), nullable=False),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(["org_id"], ["organisations.id"], name=op.f("fk_providers_org_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_providers")),
    )
    op.create_index(op.f("ix_providers_org_id"), "providers", ["org_id"], unique=False)
    op.create_table(
        "questionnaires",
        sa.Column(
            "audience",
            sa.Enum(
                "all", "firstVisit", "providers", name="audience", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("provider_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("current_version", sa.Integer(), nullable=False),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["org_id"], ["organisations.id"], name=op.f("fk_questionnaires_org_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_questionnaires")),
    )
    op.create_index(op.f("ix_questionnaires_org_id"), "questionnaires", ["org_id"], unique=False)
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("auth_id", sa.Uuid(), nullable=True),
        sa.Column("org_id", sa.Uuid(), nullable=True),
        sa.Column(
            "role",
            sa.Enum("patient", "staff", "kiosk", name="role", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("first_name", sa.Text(), nullable=False),
        sa.Column("middle_name", sa.Text(), nullable=False),
        sa.Column("last_name", sa.Text(), nullable=False),
        sa.Column("search_name", sa.Text(), nullable=False),
        sa.Column("dob", sa.Date(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deactivated_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("merged_into_id", sa.Uuid(), nullable=True),
        sa.CheckConstraint(
            "role = 'staff' OR dob IS NOT NULL", name=op.f("ck_users_patient_has_dob")
        ),
        sa.ForeignKeyConstraint(
            ["auth_id"], ["credentials.id"], name=op.f("fk_users_auth_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["merged_into_id"], ["users.id"], name=op.f("fk_users_merged_into_id")
        ),
        sa.ForeignKeyConstraint(["org_id"], ["organisations.id"], name=op.f("fk_users_org_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("auth_id", name=op.f("uq_users_auth_id")),
    )
    op.create_index(op.f("ix_users_merged_into_id"), "users", ["merged_into_id"], unique=False)
    op.create_index(op.f("ix_users_org_id_dob"), "users", ["org_id", "dob"], unique=False)
    op.create_index(
        op.f("ix_users_org_id_search_name_id"),
        "users",
        ["org_id", "search_name", "id"],
        unique=False,
    )
    op.create_index(
        "ix_users_search_name_trigram",
        "users",
        ["search_name"],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"search_name": "gin_trgm_ops"},
    )
    op.create_table(
        "access_codes",
        sa.Column("patient_id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("code_hash", sa.LargeBinary(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["org_id"], ["organisations.id"], name=op.f("fk_access_codes_org_id")
        ),
        sa.ForeignKeyConstraint(
            ["patient_id"], ["users.id"], name=op.f("fk_access_codes_patient_id")
        ),
        sa.PrimaryKeyConstraint("patient_id", name=op.f("pk_access_codes")),
        sa.UniqueConstraint("code_hash", name=op.f("uq_access_codes_code_hash")),
    )
    op.create_table(
        "audit_events",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=True),
        sa.Column("patient_id", sa.Uuid(), nullable=False),
        sa.Column("actor_id", sa.Uuid(), nullable=False),
        sa.Column(
            "actor_role",
            sa.Enum("patient", "staff", "kiosk", name="role", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "action",
            sa.Enum(
                "viewed",
                "created",
                "changed",
                "deleted",
                "exported",
                "linked",
                "redeemed",
                "merged",
                name="auditaction",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "resource",
            sa.Enum(
                "profile",
                "insuranceCard",
                "appointment",
                "submission",
                "message",
                "accessCode",
                "account",
                name="auditresource",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("resource_id", sa.Uuid(), nullable=True),
        sa.Column("occurred_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["actor_id"], ["users.id"], name=op.f("fk_audit_events_actor_id")),
        sa.ForeignKeyConstraint(
            ["org_id"], ["organisations.id"], name=op.f("fk_audit_events_org_id")
        ),
        sa.ForeignKeyConstraint(
            ["patient_id"], ["users.id"], name=op.f("fk_audit_events_patient_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_audit_events")),
    )
    op.create_index(
        op.f("ix_audit_events_patient_id_occurred_at_id"),
        "audit_events",
        ["patient_id", "occurred_at", "id"],
        unique=False,
    )
    op.create_table(
        "card_images",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("patient_id", sa.Uuid(), nullable=False),
        sa.Column("content", sa.LargeBinary(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["patient_id"], ["users.id"], name=op.f("fk_card_images_patient_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_card_images")),
    )
    op.create_index(op.f("ix_card_images_patient_id"), "card_images", ["patient_id"], unique=False)
    op.create_table(
        "consent_form_versions",
        sa.Column("form_id", sa.Uuid(), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["form_id"], ["consent_forms.id"], name=op.f("fk_consent_form_versions_form_id")
        ),
        sa.PrimaryKeyConstraint("form_id", "version", name=op.f("pk_consent_form_versions")),
    )
    op.create_table(
        "idempotency_records",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("key", sa.Text(), nullable=False),
        sa.Column("request_digest", sa.LargeBinary(), nullable=False),
        sa.Column("response_status", sa.Integer(), nullable=True),
        sa.Column("response_body", sa.LargeBinary(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_idempotency_records_user_id")
        ),
        sa.PrimaryKeyConstraint("user_id", "key", name=op.f("pk_idempotency_records")),
    )
    op.create_index(
        op.f("ix_idempotency_records_created_at"),
        "idempotency_records",
        ["created_at"],
        unique=False,
    )
    op.create_table(
        "profile_changes",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("patient_id", sa.Uuid(), nullable=False),
        sa.Column("field_names", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("changed_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["patient_id"], ["users.id"], name=op.f("fk_profile_changes_patient_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_profile_changes")),
    )
    op.create_index(
        op.f("ix_profile_changes_patient_id_changed_at"),
        "profile_changes",
        ["patient_id", "changed_at"],
        unique=False,
    )
    op.create_table(
        "questionnaire_versions",
        sa.Column("questionnaire_id", sa.Uuid(), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("questions", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("source_url", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["questionnaire_id"],
            ["questionnaires.id"],
            name=op.f("fk_questionnaire_versions_questionnaire_id"),
        ),
        sa.PrimaryKeyConstraint(
            "questionnaire_id", "version", name=op.f("pk_questionnaire_versions")
        ),
    )
    op.create_table(
        "sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "role",
            sa.Enum("patient", "staff", "kiosk", name="role", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("kiosk_location_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("last_seen_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["kiosk_location_id"], ["locations.id"], name=op.f("fk_sessions_kiosk_location_id")
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_sessions_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_sessions")),
    )
    op.create_index(op.f("ix_sessions_role"), "sessions", ["role"], unique=False)
    op.create_index(op.f("ix_sessions_user_id"), "sessions", ["user_id"], unique=False)
    op.create_table(
        "time_off",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("provider_id", sa.Uuid(), nullable=False),
        sa.Column("starts_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("ends_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("note", sa.Text(), nullable=False),
        sa.CheckConstraint("starts_at < ends_at", name=op.f("ck_time_off_positive_duration")),
        sa.ForeignKeyConstraint(
            ["provider_id"], ["providers.id"], name=op.f("fk_time_off_provider_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_time_off")),
    )
    op.create_index(
        op.f("ix_time_off_provider_id_ends_at"),
        "time_off",
        ["provider_id", "ends_at"],
        unique=False,
    )
    op.create_table(
        "weekly_hours",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("provider_id", sa.Uuid(), nullable=False),
        sa.Column("location_id", sa.Uuid(), nullable=False),
        sa.Column("weekday", sa.Integer(), nullable=False),
        sa.Column("start_time", sa.Time(), nullable=False),
        sa.Column("end_time", sa.Time(), nullable=False),
        sa.CheckConstraint("start_time < end_time", name=op.f("ck_weekly_hours_positive_duration")),
        sa.ForeignKeyConstraint(
            ["location_id"], ["locations.id"], name=op.f("fk_weekly_hours_location_id")
        ),
        sa.ForeignKeyConstraint(
            ["provider_id"], ["providers.id"], name=op.f("fk_weekly_hours_provider_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_weekly_hours")),
    )
    op.create_index(
        op.f("ix_weekly_hours_provider_id"), "weekly_hours", ["provider_id"], unique=False
    )
    op.create_table(
        "appointments",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("patient_id", sa.Uuid(), nullable=False),
        sa.Column("location_id", sa.Uuid(), nullable=False),
        sa.Column("provider_id", sa.Uuid(), nullable=False),
        sa.Column("reason", sa.Text(), nullable=False),
        sa.Column("preferred_slots", postgresql.ARRAY(sa.DateTime(timezone=True)), nullable=False),
        sa.Column("scheduled_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("ends_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("booked_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "sort_at",
            sa.DateTime(timezone=True),
            sa.Computed("COALESCE(scheduled_at, preferred_slots[1])", persisted=True),
            nullable=False,
        ),
        sa.Column(
            "status",
            sa.Enum(
                "Requested",
                "Confirmed",
                "PreCheckinReady",
                "PreCheckedIn",
                "Arrived",
                "NoShow",
                "Cancelled",
                "Declined",
                name="appointmentstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "previous_status",
            sa.Enum(
                "Requested",
                "Confirmed",
                "PreCheckinReady",
                "PreCheckedIn",
                "Arrived",
                "NoShow",
                "Cancelled",
                "Declined",
                name="appointmentstatus",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("decline_reason", sa.Text(), nullable=True),
        sa.Column("presented_form_ids", postgresql.ARRAY(sa.Uuid()), nullable=True),
        sa.Column("precheckin_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("has_declined_consent", sa.Boolean(), nullable=False),
        sa.Column("has_flagged_answer", sa.Boolean(), nullable=False),
        sa.Column("arrived_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("arrival_location_id", sa.Uuid(), nullable=True),
        sa.Column("cancelled_by_time_off_id", sa.Uuid(), nullable=True),
        sa.Column("reschedule_count", sa.Integer(), server_default="0", nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        postgresql.ExcludeConstraint(
            (sa.column("patient_id"), "="),
            (sa.literal_column("tstzrange(scheduled_at, ends_at)"), "&&"),
            where=sa.text("status NOT IN ('Requested', 'Cancelled', 'Declined')"),
            using="gist",
            name="ex_appointments_patient_id",
        ),
        postgresql.ExcludeConstraint(
            (sa.column("provider_id"), "="),
            (sa.literal_column("tstzrange(scheduled_at, ends_at)"), "&&"),
            where=sa.text("status NOT IN ('Requested', 'Cancelled', 'Declined')"),
            using="gist",
            name="ex_appointments_provider_id",
        ),
        sa.ForeignKeyConstraint(
            ["arrival_location_id"],
            ["locations.id"],
            name=op.f("fk_appointments_arrival_location_id"),
        ),
        sa.ForeignKeyConstraint(
            ["cancelled_by_time_off_id"],
            ["time_off.id"],
            name=op.f("fk_appointments_cancelled_by_time_off_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["location_id"], ["locations.id"], name=op.f("fk_appointments_location_id")
        ),
        sa.ForeignKeyConstraint(
            ["org_id"], ["organisations.id"], name=op.f("fk_appointments_org_id")
        ),
        sa.ForeignKeyConstraint(
            ["patient_id"], ["users.id"], name=op.f("fk_appointments_patient_id")
        ),
        sa.ForeignKeyConstraint(
            ["provider_id"], ["providers.id"], name=op.f("fk_appointments_provider_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_appointments")),
    )
    op.create_index(
        op.f("ix_appointments_cancelled_by_time_off_id"),
        "appointments",
        ["cancelled_by_time_off_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_appointments_org_id_arrived_at"),
        "appointments",
        ["org_id", "arrived_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_appointments_org_id_sort_at_id"),
        "appointments",
        ["org_id", "sort_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_appointments_org_id_status_sort_at_id"),
        "appointments",
        ["org_id", "status", "sort_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_appointments_patient_id_sort_at_id"),
        "appointments",
        ["patient_id", "sort_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_appointments_status_scheduled_at"),
        "appointments",
        ["status", "scheduled_at"],
        unique=False,
    )
    op.create_table(
        "devices",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("session_id", sa.Uuid(), nullable=True),
        sa.Column(
            "platform",
            sa.Enum("ios", "android", name="deviceplatform", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("token", sa.Text(), nullable=False),
        sa.Column("public_key", sa.Text(), nullable=False),
        sa.Column("auth_secret", sa.Text(), nullable=False),
        sa.Column("model", sa.Text(), nullable=True),
        sa.Column("os_version", sa.Text(), nullable=True),
        sa.Column("app_version", sa.Text(), nullable=True),
        sa.Column("registered_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["session_id"], ["sessions.id"], name=op.f("fk_devices_session_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_devices_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_devices")),
        sa.UniqueConstraint("token", name=op.f("uq_devices_token")),
    )
    op.create_index(op.f("ix_devices_session_id"), "devices", ["session_id"], unique=False)
    op.create_index(op.f("ix_devices_user_id"), "devices", ["user_id"], unique=False)
    op.create_table(
        "profiles",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("address_line", sa.Text(), nullable=False),
        sa.Column("city", sa.Text(), nullable=False),
        sa.Column("postcode", sa.Text(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("phone", sa.Text(), nullable=False),
        sa.Column("insurance_payer", sa.Text(), nullable=False),
        sa.Column("member_id", sa.Text(), nullable=False),
        sa.Column("group_number", sa.Text(), nullable=False),
        sa.Column("card_front_id", sa.Uuid(), nullable=True),
        sa.Column("card_back_id", sa.Uuid(), nullable=True),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["card_back_id"], ["card_images.id"], name=op.f("fk_profiles_card_back_id")
        ),
        sa.ForeignKeyConstraint(
            ["card_front_id"], ["card_images.id"], name=op.f("fk_profiles_card_front_id")
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_profiles_user_id")),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_profiles")),
    )
    op.create_index(op.f("ix_profiles_card_back_id"), "profiles", ["card_back_id"], unique=False)
    op.create_index(op.f("ix_profiles_card_front_id"), "profiles", ["card_front_id"], unique=False)
    op.create_index(
        "ix_profiles_phone_trigram",
        "profiles",
        ["phone"],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"phone": "gin_trgm_ops"},
    )
    op.create_table(
        "checkin_tokens",
        sa.Column("appointment_id", sa.Uuid(), nullable=False),
        sa.Column("token", sa.Text(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("used_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["appointment_id"], ["appointments.id"], name=op.f("fk_checkin_tokens_appointment_id")
        ),
        sa.PrimaryKeyConstraint("appointment_id", name=op.f("pk_checkin_tokens")),
        sa.UniqueConstraint("token", name=op.f("uq_checkin_tokens_token")),
    )
    op.create_table(
        "messages",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("recipient_id", sa.Uuid(), nullable=False),
        sa.Column("appointment_id", sa.Uuid(), nullable=True),
        sa.Column(
            "kind",
            sa.Enum(
                "reminder",
                "general",
                "precheckin_done",
                "status",
                name="messagekind",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("sent_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("read_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["appointment_id"], ["appointments.id"], name=op.f("fk_messages_appointment_id")
        ),
        sa.ForeignKeyConstraint(["org_id"], ["organisations.id"], name=op.f("fk_messages_org_id")),
        sa.ForeignKeyConstraint(
            ["recipient_id"], ["users.id"], name=op.f("fk_messages_recipient_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_messages")),
    )
    op.create_index(
        op.f("ix_messages_recipient_id_sent_at_id"),
        "messages",
        ["recipient_id", "sent_at", "id"],
        unique=False,
    )
    op.create_index(
        "ix_messages_unread",
        "messages",
        ["recipient_id"],
        unique=False,
        postgresql_where=sa.text("read_at IS NULL"),
    )
    op.create_table(
        "sent_reminders",
        sa.Column("appointment_id", sa.Uuid(), nullable=False),
        sa.Column("scheduled_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("lead_hours", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["appointment_id"], ["appointments.id"], name=op.f("fk_sent_reminders_appointment_id")
        ),
        sa.PrimaryKeyConstraint(
            "appointment_id", "scheduled_at", "lead_hours", name=op.f("pk_sent_reminders")
        ),
    )
    op.create_table(
        "submissions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("appointment_id", sa.Uuid(), nullable=False),
        sa.Column("patient_id", sa.Uuid(), nullable=False),
        sa.Column("profile", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("card_front_id", sa.Uuid(), nullable=True),
        sa.Column("card_back_id", sa.Uuid(), nullable=True),
        sa.Column("signature_path", sa.Text(), nullable=False),
        sa.Column("signer_name", sa.Text(), nullable=False),
        sa.Column("signer_relationship", sa.Text(), nullable=True),
        sa.Column("submitted_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("voided_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["appointment_id"], ["appointments.id"], name=op.f("fk_submissions_appointment_id")
        ),
        sa.ForeignKeyConstraint(
            ["card_back_id"], ["card_images.id"], name=op.f("fk_submissions_card_back_id")
        ),
        sa.ForeignKeyConstraint(
            ["card_front_id"], ["card_images.id"], name=op.f("fk_submissions_card_front_id")
        ),
        sa.ForeignKeyConstraint(
            ["patient_id"], ["users.id"], name=op.f("fk_submissions_patient_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_submissions")),
    )
    op.create_index(
        op.f("ix_submissions_appointment_id"), "submissions", ["appointment_id"], unique=False
    )
    op.create_index(
        op.f("ix_submissions_card_back_id"), "submissions", ["card_back_id"], unique=False
    )
    op.create_index(
        op.f("ix_submissions_card_front_id"), "submissions", ["card_front_id"], unique=False
    )
    op.create_index(
        op.f("ix_submissions_patient_id_submitted_at"),
        "submissions",
        ["patient_id", "submitted_at"],
        unique=False,
    )
    op.create_index(
        "uq_submissions_current",
        "submissions",
        ["appointment_id"],
        unique=True,
        postgresql_where=sa.text("voided_at IS NULL"),
    )
    op.create_table(
        "consent_decisions",
        sa.Column("submission_id", sa.Uuid(), nullable=False),
        sa.Column("form_id", sa.Uuid(), nullable=False),
        sa.Column("form_version", sa.Integer(), nullable=False),
        sa.Column(
            "decision",
            sa.Enum("accepted", "declined", name="decision", native_enum=False, length=32),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["form_id", "form_version"],
            ["consent_form_versions.form_id", "consent_form_versions.version"],
            name=op.f("fk_consent_decisions_form_id"),
        ),
        sa.ForeignKeyConstraint(
            ["submission_id"], ["submissions.id"], name=op.f("fk_consent_decisions_submission_id")
        ),
        sa.PrimaryKeyConstraint("submission_id", "form_id", name=op.f("pk_consent_decisions")),
    )
    op.create_table(
        "push_deliveries",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("message_id", sa.Uuid(), nullable=False),
        sa.Column("device_id", sa.Uuid(), nullable=False),
        sa.Column("visit_scheduled_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "status",
            sa.Enum(
                "pending",
                "accepted",
                "rejected",
                "obsolete",
                "unconfigured",
                name="deliverystatus",
                native_enum=False,
                length=32,
            ),
            server_default="pending",
            nullable=False,
        ),
        sa.Column("attempt_count", sa.Integer(), server_default="0", nullable=False),
        sa.Column("next_attempt_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("finished_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["device_id"],
            ["devices.id"],
            name=op.f("fk_push_deliveries_device_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["message_id"], ["messages.id"], name=op.f("fk_push_deliveries_message_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_push_deliveries")),
    )
    op.create_index(
        op.f("ix_push_deliveries_device_id"), "push_deliveries", ["device_id"], unique=False
    )
    op.create_index(
        "ix_push_deliveries_pending",
        "push_deliveries",
        ["id"],
        unique=False,
        postgresql_where=sa.text("finished_at IS NULL"),
    )
    op.create_table(
        "questionnaire_answers",
        sa.Column("submission_id", sa.Uuid(), nullable=False),
        sa.Column("questionnaire_id", sa.Uuid(), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("answers", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.ForeignKeyConstraint(
            ["questionnaire_id", "version"],
            ["questionnaire_versions.questionnaire_id", "questionnaire_versions.version"],
            name=op.f("fk_questionnaire_answers_questionnaire_id"),
        ),
        sa.ForeignKeyConstraint(
            ["submission_id"],
            ["submissions.id"],
            name=op.f("fk_questionnaire_answers_submission_id"),
        ),
        sa.PrimaryKeyConstraint(
            "submission_id", "questionnaire_id", name=op.f("pk_questionnaire_answers")
        ),
    )


def downgrade() -> None:
    op.drop_table("questionnaire_answers")
    op.drop_index(
        "ix_push_deliveries_pending",
        table_name="push_deliveries",
        postgresql_where=sa.text("finished_at IS NULL"),
    )
    op.drop_index(op.f("ix_push_deliveries_device_id"), table_name="push_deliveries")
    op.drop_table("push_deliveries")
    op.drop_table("consent_decisions")
    op.drop_index(
        "uq_submissions_current",
        table_name="submissions",
        postgresql_where=sa.text("voided_at IS NULL"),
    )
    op.drop_index(op.f("ix_submissions_patient_id_submitted_at"), table_name="submissions")
    op.drop_index(op.f("ix_submissions_card_front_id"), table_name="submissions")
    op.drop_index(op.f("ix_submissions_card_back_id"), table_name="submissions")
    op.drop_index(op.f("ix_submissions_appointment_id"), table_name="submissions")
    op.drop_table("submissions")
    op.drop_table("sent_reminders")
    op.drop_index(
        "ix_messages_unread", table_name="messages", postgresql_where=sa.text("read_at IS NULL")
    )
    op.drop_index(op.f("ix_messages_recipient_id_sent_at_id"), table_name="messages")
    op.drop_table("messages")
    op.drop_table("checkin_tokens")
    op.drop_index(
        "ix_profiles_phone_trigram",
        table_name="profiles",
        postgresql_using="gin",
        postgresql_ops={"phone": "gin_trgm_ops"},
    )
    op.drop_index(op.f("ix_profiles_card_front_id"), table_name="profiles")
    op.drop_index(op.f("ix_profiles_card_back_id"), table_name="profiles")
    op.drop_table("profiles")
    op.drop_index(op.f("ix_devices_user_id"), table_name="devices")
    op.drop_index(op.f("ix_devices_session_id"), table_name="devices")
    op.drop_table("devices")
    op.drop_index(op.f("ix_appointments_status_scheduled_at"), table_name="appointments")
    op.drop_index(op.f("ix_appointments_patient_id_sort_at_id"), table_name="appointments")
    op.drop_index(op.f("ix_appointments_org_id_status_sort_at_id"), table_name="appointments")
    op.drop_index(op.f("ix_appointments_org_id_sort_at_id"), table_name="appointments")
    op.drop_index(op.f("ix_appointments_org_id_arrived_at"), table_name="appointments")
    op.drop_index(op.f("ix_appointments_cancelled_by_time_off_id"), table_name="appointments")
    op.drop_table("appointments")
    op.drop_index(op.f("ix_weekly_hours_provider_id"), table_name="weekly_hours")
    op.drop_table("weekly_hours")
    op.drop_index(op.f("ix_time_off_provider_id_ends_at"), table_name="time_off")
    op.drop_table("time_off")
    op.drop_index(op.f("ix_sessions_user_id"), table_name="sessions")
    op.drop_index(op.f("ix_sessions_role"), table_name="sessions")
    op.drop_table("sessions")
    op.drop_table("questionnaire_versions")
    op.drop_index(op.f("ix_profile_changes_patient_id_changed_at"), table_name="profile_changes")
    op.drop_table("profile_changes")
    op.drop_index(op.f("ix_idempotency_records_created_at"), table_name="idempotency_records")
    op.drop_table("idempotency_records")
    op.drop_table("consent_form_versions")
    op.drop_index(op.f("ix_card_images_patient_id"), table_name="card_images")
    op.drop_table("card_images")
    op.drop_index(op.f("ix_audit_events_patient_id_occurred_at_id"), table_name="audit_events")
    op.drop_table("audit_events")
    op.drop_table("access_codes")
    op.drop_index(
        "ix_users_search_name_trigram",
        table_name="users",
        postgresql_using="gin",
        postgresql_ops={"search_name": "gin_trgm_ops"},
    )
    op.drop_index(op.f("ix_users_org_id_search_name_id"), table_name="users")
    op.drop_index(op.f("ix_users_org_id_dob"), table_name="users")
    op.drop_index(op.f("ix_users_merged_into_id"), table_name="users")
    op.drop_table("users")
    op.drop_index(op.f("ix_questionnaires_org_id"), table_name="questionnaires")
    op.drop_table("questionnaires")
    op.drop_index(op.f("ix_providers_org_id"), table_name="providers")
    op.drop_table("providers")
    op.drop_index(op.f("ix_locations_org_id"), table_name="locations")
    op.drop_table("locations")
    op.drop_index(op.f("ix_consent_forms_org_id"), table_name="consent_forms")
    op.drop_table("consent_forms")
    op.drop_table("organisations")
    op.drop_table("credentials")
