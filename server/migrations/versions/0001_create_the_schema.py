"""Create the schema."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "tenants",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("host_name", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("time_zone", sa.Text(), nullable=False),
        sa.Column("support_email", sa.Text(), nullable=True),
        sa.Column("survey_url", sa.Text(), nullable=True),
        sa.Column("sms_gateway_domain", sa.Text(), nullable=True),
        sa.Column("subscription_end_date", sa.Date(), nullable=True),
        sa.Column("cursor_epoch", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_tenants")),
        sa.UniqueConstraint("host_name", name=op.f("uq_tenants_host_name")),
    )
    op.create_table(
        "counters",
        sa.Column("tenant_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("value", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(["tenant_id"], ["tenants.id"], name=op.f("fk_counters_tenant_id")),
        sa.PrimaryKeyConstraint("tenant_id", "id", name=op.f("pk_counters")),
        sa.UniqueConstraint("tenant_id", "name", name=op.f("uq_counters_tenant_id_name")),
    )
    op.create_table(
        "groups",
        sa.Column("tenant_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.Column("change_number", sa.BigInteger(), nullable=True),
        sa.ForeignKeyConstraint(["tenant_id"], ["tenants.id"], name=op.f("fk_groups_tenant_id")),
        sa.PrimaryKeyConstraint("tenant_id", "id", name=op.f("pk_groups")),
    )
    op.create_index(
        op.f("ix_groups_tenant_id_change_number_id"),
        "groups",
        ["tenant_id", "change_number", "id"],
        unique=False,
    )
    op.create_table(
        "import_files",
        sa.Column("tenant_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("kind", sa.Text(), nullable=False),
        sa.Column("file_name", sa.Text(), nullable=False),
        sa.Column("sheets", sa.JSON(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["tenant_id"], ["tenants.id"], name=op.f("fk_import_files_tenant_id")
        ),
        sa.PrimaryKeyConstraint("tenant_id", "id", name=op.f("pk_import_files")),
    )
    op.create_table(
        "template_drafts",
        sa.Column("tenant_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("content", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("revision_id", sa.Uuid(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_by_name", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["tenant_id"], ["tenants.id"], name=op.f("fk_template_drafts_tenant_id")
        ),
        sa.PrimaryKeyConstraint("tenant_id", "id", name=op.f("pk_template_drafts")),
    )
    op.create_table(
        "templates",
        sa.Column("tenant_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("change_number", sa.BigInteger(), nullable=True),
        sa.ForeignKeyConstraint(["tenant_id"], ["tenants.id"], name=op.f("fk_templates_tenant_id")),
        sa.PrimaryKeyConstraint("tenant_id", "id", name=op.f("pk_templates")),
    )
    op.create_index(
        op.f("ix_templates_tenant_id_change_number_id"),
        "templates",
        ["tenant_id", "change_number", "id"],
        unique=False,
    )
    op.create_table(
        "accounts",
        sa.Column("tenant_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("code", sa.Text(), nullable=False),
        sa.Column("address", sa.Text(), nullable=True),
        sa.Column("group_id", sa.Uuid(), nullable=True),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.Column("change_number", sa.BigInteger(), nullable=True),
        sa.ForeignKeyConstraint(
            ["tenant_id", "group_id"],
            ["groups.tenant_id", "groups.id"],
            name=op.f("fk_accounts_tenant_id_group_id"),
        ),
        sa.ForeignKeyConstraint(["tenant_id"], ["tenants.id"], name=op.f("fk_accounts_tenant_id")),
        sa.PrimaryKeyConstraint("tenant_id", "id", name=op.f("pk_accounts")),
    )
    op.create_index(
        op.f("ix_accounts_tenant_id_change_number_id"),
        "accounts",
        ["tenant_id", "change_number", "id"],
        unique=False,
    )
    op.create_index(
        "uq_accounts_code", "accounts", ["tenant_id", sa.literal_column("lower(code)")], unique=True
    )
    op.create_table(
        "resources",
        sa.Column("tenant_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("group_id", sa.Uuid(), nullable=True),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.Column("change_number", sa.BigInteger(), nullable=True),
        sa.ForeignKeyConstraint(
            ["tenant_id", "group_id"],
            ["groups.tenant_id", "groups.id"],
            name=op.f("fk_resources_tenant_id_group_id"),
        ),
        sa.ForeignKeyConstraint(["tenant_id"], ["tenants.id"], name=op.f("fk_resources_tenant_id")),
        sa.PrimaryKeyConstraint("tenant_id", "id", name=op.f("pk_resources")),
    )
    op.create_index(
        op.f("ix_resources_tenant_id_change_number_id"),
        "resources",
        ["tenant_id", "change_number", "id"],
        unique=False,
    )
    op.create_table(
        "template_versions",
        sa.Column("tenant_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("template_id", sa.Uuid(), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("sections", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("question_count", sa.Integer(), nullable=False),
        sa.Column("published_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["tenant_id", "template_id"],
            ["templates.tenant_id", "templates.id"],
            name=op.f("fk_template_versions_tenant_id_template_id"),
        ),
        sa.ForeignKeyConstraint(
            ["tenant_id"], ["tenants.id"], name=op.f("fk_template_versions_tenant_id")
        ),
        sa.PrimaryKeyConstraint("tenant_id", "id", name=op.f("pk_template_versions")),
        sa.UniqueConstraint(
            "tenant_id",
            "template_id",
            "version",
            name=op.f("uq_template_versions_tenant_id_template_id_version"),
        ),
    )
    op.create_table(
        "interested_parties",
        sa.Column("tenant_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column(
            "channel",
            sa.Enum("email", "sms", name="noticechannel", native_enum=False, length=20),
            nullable=False,
        ),
        sa.Column("address", sa.Text(), nullable=False),
        sa.Column("account_id", sa.Uuid(), nullable=True),
        sa.Column("notify_on_inspection", sa.Boolean(), nullable=False),
        sa.Column("notify_on_work_order", sa.Boolean(), nullable=False),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["tenant_id", "account_id"],
            ["accounts.tenant_id", "accounts.id"],
            name=op.f("fk_interested_parties_tenant_id_account_id"),
        ),
        sa.ForeignKeyConstraint(
            ["tenant_id"], ["tenants.id"], name=op.f("fk_interested_parties_tenant_id")
        ),
        sa.PrimaryKeyConstraint("tenant_id", "id", name=op.f("pk_interested_parties")),
    )
    op.create_table(
        "schedules",
        sa.Column("tenant_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("template_id", sa.Uuid(), nullable=False),
        sa.Column("account_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column(
            "frequency",
            sa.Enum(
                "daily",
                "weekly",
                "monthly",
                "quarterly",
                "yearly",
                name="frequency",
                native_enum=False,
                length=20,
            ),
            nullable=False,
        ),
        sa.Column("weekdays", postgresql.ARRAY(sa.SmallInteger()), nullable=False),
        sa.Column("start_date", sa.Date(), nullable=False),
        sa.Column("assignee_resource_id", sa.Uuid(), nullable=True),
        sa.Column("assignee_group_id", sa.Uuid(), nullable=True),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["tenant_id", "assignee_group_id"],
            ["groups.tenant_id", "groups.id"],
            name=op.f("fk_schedules_tenant_id_assignee_group_id"),
        ),
        sa.ForeignKeyConstraint(
            ["tenant_id", "assignee_resource_id"],
            ["resources.tenant_id", "resources.id"],
            name=op.f("fk_schedules_tenant_id_assignee_resource_id"),
        ),
        sa.ForeignKeyConstraint(
            ["tenant_id", "template_id"],
            ["templates.tenant_id", "templates.id"],
            name=op.f("fk_schedules_tenant_id_template_id"),
        ),
        sa.ForeignKeyConstraint(["tenant_id"], ["tenants.id"], name=op.f("fk_schedules_tenant_id")),
        sa.PrimaryKeyConstraint("tenant_id", "id", name=op.f("pk_schedules")),
    )
    op.create_table(
        "users",
        sa.Column("tenant_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("username", sa.Text(), nullable=False),
        sa.Column("display_name", sa.Text(), nullable=False),
        sa.Column("password_hash", sa.Text(), nullable=False),
        sa.Column(
            "role",
            sa.Enum(
                "fieldWorker", "supervisor", "admin", name="role", native_enum=False, length=20
            ),
            nullable=False,
        ),
        sa.Column("resource_id", sa.Uuid(), nullable=True),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["tenant_id", "resource_id"],
            ["resources.tenant_id", "resources.id"],
            name=op.f("fk_users_tenant_id_resource_id"),
        ),
        sa.ForeignKeyConstraint(["tenant_id"], ["tenants.id"], name=op.f("fk_users_tenant_id")),
        sa.PrimaryKeyConstraint("tenant_id", "id", name=op.f("pk_users")),
        sa.UniqueConstraint(
            "tenant_id", "resource_id", name=op.f("uq_users_tenant_id_resource_id")
        ),
    )
    op.create_index(
        "uq_users_username",
        "users",
        ["tenant_id", sa.literal_column("lower(username)")],
        unique=True,
    )
    op.create_table(
        "comments",
        sa.Column("tenant_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("work_order_id", sa.Uuid(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["tenant_id", "author_id"],
            ["users.tenant_id", "users.id"],
            name=op.f("fk_comments_tenant_id_author_id"),
        ),
        sa.ForeignKeyConstraint(["tenant_id"], ["tenants.id"], name=op.f("fk_comments_tenant_id")),
        sa.PrimaryKeyConstraint("tenant_id", "id", name=op.f("pk_comments")),
    )
    op.create_index(
        op.f("ix_comments_tenant_id_work_order_id"),
        "comments",
        ["tenant_id", "work_order_id"],
        unique=False,
    )
    op.create_table(
        "logins",
        sa.Column("tenant_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("installation_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["tenant_id", "user_id"],
            ["users.tenant_id", "users.id"],
            name=op.f("fk_logins_tenant_id_user_id"),
        ),
        sa.ForeignKeyConstraint(["tenant_id"], ["tenants.id"], name=op.f("fk_logins_tenant_id")),
        sa.PrimaryKeyConstraint("tenant_id", "id", name=op.f("pk_logins")),
    )
    op.create_index(
        op.f("ix_logins_tenant_id_user_id"), "logins", ["tenant_id", "user_id"], unique=False
    )
    op.create_table(
        "occurrences",
        sa.Column("tenant_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("schedule_id", sa.Uuid(), nullable=False),
        sa.Column("template_id", sa.Uuid(), nullable=False),
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column("due_date", sa.Date(), nullable=False),
        sa.Column("assignee_resource_id", sa.Uuid(), nullable=True),
        sa.Column("assignee_group_id", sa.Uuid(), nullable=True),
        sa.Column("completed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.Column("deactivation_date", sa.Date(), nullable=True),
        sa.Column("change_number", sa.BigInteger(), nullable=True),
        sa.ForeignKeyConstraint(
            ["tenant_id", "account_id"],
            ["accounts.tenant_id", "accounts.id"],
            name=op.f("fk_occurrences_tenant_id_account_id"),
        ),
        sa.ForeignKeyConstraint(
            ["tenant_id", "assignee_group_id"],
            ["groups.tenant_id", "groups.id"],
            name=op.f("fk_occurrences_tenant_id_assignee_group_id"),
        ),
        sa.ForeignKeyConstraint(
            ["tenant_id", "assignee_resource_id"],
            ["resources.tenant_id", "resources.id"],
            name=op.f("fk_occurrences_tenant_id_assignee_resource_id"),
        ),
        sa.ForeignKeyConstraint(
            ["tenant_id", "schedule_id"],
            ["schedules.tenant_id", "schedules.id"],
            name=op.f("fk_occurrences_tenant_id_schedule_id"),
        ),
        sa.ForeignKeyConstraint(
            ["tenant_id", "template_id"],
            ["templates.tenant_id", "templates.id"],
            name=op.f("fk_occurrences_tenant_id_template_id"),
        ),
        sa.ForeignKeyConstraint(
            ["tenant_id"], ["tenants.id"], name=op.f("fk_occurrences_tenant_id")
        ),
        sa.PrimaryKeyConstraint("tenant_id", "id", name=op.f("pk_occurrences")),
        sa.UniqueConstraint(
            "tenant_id",
            "schedule_id",
            "account_id",
            "due_date",
            name=op.f("uq_occurrences_tenant_id_schedule_id_account_id_due_date"),
        ),
    )
    op.create_index(
        op.f("ix_occurrences_tenant_id_change_number_id"),
        "occurrences",
        ["tenant_id", "change_number", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_occurrences_tenant_id_due_date"),
        "occurrences",
        ["tenant_id", "due_date"],
        unique=False,
    )
    op.create_table(
        "photos",
        sa.Column("tenant_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "owner_type",
            sa.Enum("answer", "workOrder", name="photoownertype", native_enum=False, length=20),
            nullable=False,
        ),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("width", sa.Integer(), nullable=False),
        sa.Column("height", sa.Integer(), nullable=False),
        sa.Column("uploaded_by_id", sa.Uuid(), nullable=False),
        sa.Column("taken_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("received_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["tenant_id", "uploaded_by_id"],
            ["users.tenant_id", "users.id"],
            name=op.f("fk_photos_tenant_id_uploaded_by_id"),
        ),
        sa.ForeignKeyConstraint(["tenant_id"], ["tenants.id"], name=op.f("fk_photos_tenant_id")),
        sa.PrimaryKeyConstraint("tenant_id", "id", name=op.f("pk_photos")),
    )
    op.create_index(
        op.f("ix_photos_tenant_id_owner_id"), "photos", ["tenant_id", "owner_id"], unique=False
    )
    op.create_table(
        "work_orders",
        sa.Column("tenant_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("number", sa.Integer(), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column(
            "priority",
            sa.Enum(
                "low", "normal", "high", "urgent", name="priority", native_enum=False, length=20
            ),
            nullable=False,
        ),
        sa.Column("due_date", sa.Date(), nullable=True),
        sa.Column("assignee_resource_id", sa.Uuid(), nullable=True),
        sa.Column("assignee_group_id", sa.Uuid(), nullable=True),
        sa.Column(
            "status",
            sa.Enum(
                "open",
                "inProgress",
                "completed",
                name="workorderstatus",
                native_enum=False,
                length=20,
            ),
            nullable=False,
        ),
        sa.Column("resolution", sa.Text(), nullable=True),
        sa.Column("completed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("completed_by_id", sa.Uuid(), nullable=True),
        sa.Column("source_inspection_id", sa.Uuid(), nullable=True),
        sa.Column("source_question_id", sa.Uuid(), nullable=True),
        sa.Column("source_template_id", sa.Uuid(), nullable=True),
        sa.Column("created_by_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("change_number", sa.BigInteger(), nullable=True),
        sa.CheckConstraint(
            "assignee_resource_id IS NULL OR assignee_group_id IS NULL",
            name=op.f("ck_work_orders_one_assignee"),
        ),
        sa.ForeignKeyConstraint(
            ["tenant_id", "account_id"],
            ["accounts.tenant_id", "accounts.id"],
            name=op.f("fk_work_orders_tenant_id_account_id"),
        ),
        sa.ForeignKeyConstraint(
            ["tenant_id", "assignee_group_id"],
            ["groups.tenant_id", "groups.id"],
            name=op.f("fk_work_orders_tenant_id_assignee_group_id"),
        ),
        sa.ForeignKeyConstraint(
            ["tenant_id", "assignee_resource_id"],
            ["resources.tenant_id", "resources.id"],
            name=op.f("fk_work_orders_tenant_id_assignee_resource_id"),
        ),
        sa.ForeignKeyConstraint(
            ["tenant_id", "completed_by_id"],
            ["users.tenant_id", "users.id"],
            name=op.f("fk_work_orders_tenant_id_completed_by_id"),
        ),
        sa.ForeignKeyConstraint(
            ["tenant_id", "created_by_id"],
            ["users.tenant_id", "users.id"],
            name=op.f("fk_work_orders_tenant_id_created_by_id"),
        ),
        sa.ForeignKeyConstraint(
            ["tenant_id", "source_template_id"],
            ["templates.tenant_id", "templates.id"],
            name=op.f("fk_work_orders_tenant_id_source_template_id"),
        ),
        sa.ForeignKeyConstraint(
            ["tenant_id"], ["tenants.id"], name=op.f("fk_work_orders_tenant_id")
        ),
        sa.PrimaryKeyConstraint("tenant_id", "id", name=op.f("pk_work_orders")),
        sa.UniqueConstraint("tenant_id", "number", name=op.f("uq_work_orders_tenant_id_number")),
    )
    op.create_index(
        "ix_work_orders_source_inspection",
        "work_orders",
        ["tenant_id", "source_inspection_id"],
        unique=False,
        postgresql_where=sa.text("source_inspection_id IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_work_orders_tenant_id_account_id"),
        "work_orders",
        ["tenant_id", "account_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_work_orders_tenant_id_change_number_id"),
        "work_orders",
        ["tenant_id", "change_number", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_work_orders_tenant_id_completed_at"),
        "work_orders",
        ["tenant_id", "completed_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_work_orders_tenant_id_status_due_date"),
        "work_orders",
        ["tenant_id", "status", "due_date"],
        unique=False,
    )
    op.create_table(
        "inspections",
        sa.Column("tenant_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("template_id", sa.Uuid(), nullable=False),
        sa.Column("template_version", sa.Integer(), nullable=False),
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column("inspector_id", sa.Uuid(), nullable=False),
        sa.Column("occurrence_id", sa.Uuid(), nullable=True),
        sa.Column("started_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("completed_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("received_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("score_percent", sa.Double(), nullable=True),
        sa.Column("failed_answer_count", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["tenant_id", "account_id"],
            ["accounts.tenant_id", "accounts.id"],
            name=op.f("fk_inspections_tenant_id_account_id"),
        ),
        sa.ForeignKeyConstraint(
            ["tenant_id", "inspector_id"],
            ["users.tenant_id", "users.id"],
            name=op.f("fk_inspections_tenant_id_inspector_id"),
        ),
        sa.ForeignKeyConstraint(
            ["tenant_id", "occurrence_id"],
            ["occurrences.tenant_id", "occurrences.id"],
            name=op.f("fk_inspections_tenant_id_occurrence_id"),
        ),
        sa.ForeignKeyConstraint(
            ["tenant_id", "template_id", "template_version"],
            [
                "template_versions.tenant_id",
                "template_versions.template_id",
                "template_versions.version",
            ],
            name=op.f("fk_inspections_tenant_id_template_id_template_version"),
        ),
        sa.ForeignKeyConstraint(
            ["tenant_id"], ["tenants.id"], name=op.f("fk_inspections_tenant_id")
        ),
        sa.PrimaryKeyConstraint("tenant_id", "id", name=op.f("pk_inspections")),
    )
    op.create_index(
        op.f("ix_inspections_tenant_id_account_id_completed_at"),
        "inspections",
        ["tenant_id", "account_id", "completed_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_inspections_tenant_id_completed_at"),
        "inspections",
        ["tenant_id", "completed_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_inspections_tenant_id_received_at"),
        "inspections",
        ["tenant_id", "received_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_inspections_tenant_id_template_id_completed_at"),
        "inspections",
        ["tenant_id", "template_id", "completed_at"],
        unique=False,
    )
    op.create_table(
        "revisions",
        sa.Column("tenant_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("work_order_id", sa.Uuid(), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.Column("mutation_id", sa.Uuid(), nullable=True),
        sa.Column("installation_id", sa.Uuid(), nullable=True),
        sa.Column("changes", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("has_conflict", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["tenant_id", "author_id"],
            ["users.tenant_id", "users.id"],
            name=op.f("fk_revisions_tenant_id_author_id"),
        ),
        sa.ForeignKeyConstraint(
            ["tenant_id", "work_order_id"],
            ["work_orders.tenant_id", "work_orders.id"],
            name=op.f("fk_revisions_tenant_id_work_order_id"),
        ),
        sa.ForeignKeyConstraint(["tenant_id"], ["tenants.id"], name=op.f("fk_revisions_tenant_id")),
        sa.PrimaryKeyConstraint("tenant_id", "id", name=op.f("pk_revisions")),
        sa.UniqueConstraint(
            "tenant_id",
            "work_order_id",
            "mutation_id",
            name=op.f("uq_revisions_tenant_id_work_order_id_mutation_id"),
        ),
    )
    op.create_table(
        "answers",
        sa.Column("tenant_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("inspection_id", sa.Uuid(), nullable=False),
        sa.Column("question_id", sa.Uuid(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("question_text", sa.Text(), nullable=False),
        sa.Column(
            "value", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True
        ),
        sa.Column("na", sa.Boolean(), nullable=False),
        sa.Column("note", sa.Text(), nullable=True),
        sa.Column("photo_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("is_failed", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["tenant_id", "inspection_id"],
            ["inspections.tenant_id", "inspections.id"],
            name=op.f("fk_answers_tenant_id_inspection_id"),
        ),
        sa.ForeignKeyConstraint(["tenant_id"], ["tenants.id"], name=op.f("fk_answers_tenant_id")),
        sa.PrimaryKeyConstraint("tenant_id", "id", name=op.f("pk_answers")),
        sa.UniqueConstraint(
            "tenant_id",
            "inspection_id",
            "position",
            name=op.f("uq_answers_tenant_id_inspection_id_position"),
        ),
    )
    op.create_index(
        "ix_answers_failed",
        "answers",
        ["tenant_id", "inspection_id"],
        unique=False,
        postgresql_where=sa.text("is_failed"),
    )
    op.create_table(
        "completion_notices",
        sa.Column("tenant_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("interested_party_id", sa.Uuid(), nullable=False),
        sa.Column(
            "event",
            sa.Enum(
                "inspectionCompleted",
                "workOrderCompleted",
                name="noticeevent",
                native_enum=False,
                length=20,
            ),
            nullable=False,
        ),
        sa.Column("inspection_id", sa.Uuid(), nullable=True),
        sa.Column("work_order_id", sa.Uuid(), nullable=True),
        sa.Column(
            "channel",
            sa.Enum("email", "sms", name="noticechannel", native_enum=False, length=20),
            nullable=False,
        ),
        sa.Column("address", sa.Text(), nullable=False),
        sa.Column("completed_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("completed_by_name", sa.Text(), nullable=False),
        sa.Column("resolution", sa.Text(), nullable=True),
        sa.Column("photo_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column(
            "status",
            sa.Enum("pending", "sent", "failed", name="noticestatus", native_enum=False, length=20),
            nullable=False,
        ),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("last_error", sa.Text(), nullable=True),
        sa.Column("next_attempt_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("sent_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["tenant_id", "inspection_id"],
            ["inspections.tenant_id", "inspections.id"],
            name=op.f("fk_completion_notices_tenant_id_inspection_id"),
        ),
        sa.ForeignKeyConstraint(
            ["tenant_id", "interested_party_id"],
            ["interested_parties.tenant_id", "interested_parties.id"],
            name=op.f("fk_completion_notices_tenant_id_interested_party_id"),
        ),
        sa.ForeignKeyConstraint(
            ["tenant_id", "work_order_id"],
            ["work_orders.tenant_id", "work_orders.id"],
            name=op.f("fk_completion_notices_tenant_id_work_order_id"),
        ),
        sa.ForeignKeyConstraint(
            ["tenant_id"], ["tenants.id"], name=op.f("fk_completion_notices_tenant_id")
        ),
        sa.PrimaryKeyConstraint("tenant_id", "id", name=op.f("pk_completion_notices")),
    )
    op.create_index(
        "ix_completion_notices_pending",
        "completion_notices",
        ["next_attempt_at"],
        unique=False,
        postgresql_where=sa.text("status = 'pending'"),
    )
    op.create_index(
        op.f("ix_completion_notices_tenant_id_created_at"),
        "completion_notices",
        ["tenant_id", "created_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_completion_notices_tenant_id_inspection_id"),
        "completion_notices",
        ["tenant_id", "inspection_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_completion_notices_tenant_id_work_order_id"),
        "completion_notices",
        ["tenant_id", "work_order_id"],
        unique=False,
    )
    op.create_table(
        "previous_inspections",
        sa.Column("tenant_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("template_id", sa.Uuid(), nullable=False),
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column("inspection_id", sa.Uuid(), nullable=False),
        sa.Column("completed_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("change_number", sa.BigInteger(), nullable=True),
        sa.ForeignKeyConstraint(
            ["tenant_id", "inspection_id"],
            ["inspections.tenant_id", "inspections.id"],
            name=op.f("fk_previous_inspections_tenant_id_inspection_id"),
        ),
        sa.ForeignKeyConstraint(
            ["tenant_id"], ["tenants.id"], name=op.f("fk_previous_inspections_tenant_id")
        ),
        sa.PrimaryKeyConstraint("tenant_id", "id", name=op.f("pk_previous_inspections")),
        sa.UniqueConstraint(
            "tenant_id",
            "template_id",
            "account_id",
            name=op.f("uq_previous_inspections_tenant_id_template_id_account_id"),
        ),
    )
    op.create_index(
        op.f("ix_previous_inspections_tenant_id_change_number_id"),
        "previous_inspections",
        ["tenant_id", "change_number", "id"],
        unique=False,
    )


def downgrade() -> None:
    op.drop_index(
        op.f("ix_previous_inspections_tenant_id_change_number_id"),
        table_name="previous_inspections",
    )
    op.drop_table("previous_inspections")
    op.drop_index(
        op.f("ix_completion_notices_tenant_id_work_order_id"), table_name="completion_notices"
    )
    op.drop_index(
        op.f("ix_completion_notices_tenant_id_inspection_id"), table_name="completion_notices"
    )
    op.drop_index(
        op.f("ix_completion_notices_tenant_id_created_at"), table_name="completion_notices"
    )
    op.drop_index(
        "ix_completion_notices_pending",
        table_name="completion_notices",
        postgresql_where=sa.text("status = 'pending'"),
    )
    op.drop_table("completion_notices")
    op.drop_index("ix_answers_failed", table_name="answers", postgresql_where=sa.text("is_failed"))
    op.drop_table("answers")
    op.drop_table("revisions")
    op.drop_index(
        op.f("ix_inspections_tenant_id_template_id_completed_at"), table_name="inspections"
    )
    op.drop_index(op.f("ix_inspections_tenant_id_received_at"), table_name="inspections")
    op.drop_index(op.f("ix_inspections_tenant_id_completed_at"), table_name="inspections")
    op.drop_index(
        op.f("ix_inspections_tenant_id_account_id_completed_at"), table_name="inspections"
    )
    op.drop_table("inspections")
    op.drop_index(op.f("ix_work_orders_tenant_id_status_due_date"), table_name="work_orders")
    op.drop_index(op.f("ix_work_orders_tenant_id_completed_at"), table_name="work_orders")
    op.drop_index(op.f("ix_work_orders_tenant_id_change_number_id"), table_name="work_orders")
    op.drop_index(op.f("ix_work_orders_tenant_id_account_id"), table_name="work_orders")
    op.drop_index(
        "ix_work_orders_source_inspection",
        table_name="work_orders",
        postgresql_where=sa.text("source_inspection_id IS NOT NULL"),
    )
    op.drop_table("work_orders")
    op.drop_index(op.f("ix_photos_tenant_id_owner_id"), table_name="photos")
    op.drop_table("photos")
    op.drop_index(op.f("ix_occurrences_tenant_id_due_date"), table_name="occurrences")
    op.drop_index(op.f("ix_occurrences_tenant_id_change_number_id"), table_name="occurrences")
    op.drop_table("occurrences")
    op.drop_index(op.f("ix_logins_tenant_id_user_id"), table_name="logins")
    op.drop_table("logins")
    op.drop_index(op.f("ix_comments_tenant_id_work_order_id"), table_name="comments")
    op.drop_table("comments")
    op.drop_index("uq_users_username", table_name="users")
    op.drop_table("users")
    op.drop_table("schedules")
    op.drop_table("interested_parties")
    op.drop_table("template_versions")
    op.drop_index(op.f("ix_resources_tenant_id_change_number_id"), table_name="resources")
    op.drop_table("resources")
    op.drop_index("uq_accounts_code", table_name="accounts")
    op.drop_index(op.f("ix_accounts_tenant_id_change_number_id"), table_name="accounts")
    op.drop_table("accounts")
    op.drop_index(op.f("ix_templates_tenant_id_change_number_id"), table_name="templates")
    op.drop_table("templates")
    op.drop_table("template_drafts")
    op.drop_table("import_files")
    op.drop_index(op.f("ix_groups_tenant_id_change_number_id"), table_name="groups")
    op.drop_table("groups")
    op.drop_table("counters")
    op.drop_table("tenants")
