"""Create the core tables"""

import sqlalchemy as sa
from alembic import op

revision = "f2a7cf2970d5"
down_revision = None


def upgrade() -> None:
    op.execute("CREATE EXTENSION IF NOT EXISTS pg_trgm")
    op.create_table(
        "accounts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("time_zone", sa.Text(), nullable=False),
        sa.Column("duplicate_window_days", sa.Integer(), nullable=False),
        sa.Column("max_clip_length_sec", sa.Integer(), nullable=False),
        sa.Column("retention_days", sa.Integer(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_accounts")),
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("display_name", sa.Text(), nullable=False),
        sa.Column("role", sa.String(32), nullable=False),
        sa.Column("language", sa.String(32), nullable=True),
        sa.Column("password_hash", sa.Text(), nullable=True),
        sa.Column("must_change_password", sa.Boolean(), nullable=False),
        sa.Column("is_active", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["account_id"], ["accounts.id"], name=op.f("fk_users_account_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("email", name=op.f("uq_users_email")),
    )
    op.create_index(op.f("ix_users_account_id"), "users", ["account_id"])
    op.create_table(
        "workstations",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("token_hash", sa.Text(), nullable=True),
        sa.Column("socket_id", sa.Text(), nullable=True),
        sa.Column("last_seen_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("fault", sa.String(32), nullable=True),
        sa.Column("pending_upload_count", sa.Integer(), nullable=False),
        sa.Column("archived_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["account_id"], ["accounts.id"], name=op.f("fk_workstations_account_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_workstations")),
        sa.UniqueConstraint("token_hash", name=op.f("uq_workstations_token_hash")),
    )
    op.create_index(op.f("ix_workstations_account_id"), "workstations", ["account_id"])
    op.create_table(
        "auth_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("token_hash", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_auth_sessions_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_auth_sessions")),
        sa.UniqueConstraint("token_hash", name=op.f("uq_auth_sessions_token_hash")),
    )
    op.create_index(op.f("ix_auth_sessions_user_id"), "auth_sessions", ["user_id"])
    op.create_table(
        "check_in_codes",
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column("workstation_id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("used_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["workstation_id"], ["workstations.id"], name=op.f("fk_check_in_codes_workstation_id")
        ),
        sa.PrimaryKeyConstraint("code_hash", name=op.f("pk_check_in_codes")),
    )
    op.create_table(
        "pairings",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("workstation_id", sa.Uuid(), nullable=False),
        sa.Column("device_id", sa.Text(), nullable=False),
        sa.Column("device_name", sa.Text(), nullable=True),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["account_id"], ["accounts.id"], name=op.f("fk_pairings_account_id")
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_pairings_user_id")),
        sa.ForeignKeyConstraint(
            ["workstation_id"], ["workstations.id"], name=op.f("fk_pairings_workstation_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_pairings")),
    )
    op.create_index(
        op.f("ix_pairings_account_id_device_id"),
        "pairings",
        ["account_id", "device_id"],
        unique=True,
        postgresql_where=sa.text("active"),
    )
    op.create_index(
        op.f("ix_pairings_workstation_id"),
        "pairings",
        ["workstation_id"],
        postgresql_where=sa.text("active"),
    )
    op.create_table(
        "scans",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column("workstation_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column("device_id", sa.Text(), nullable=True),
        sa.Column("source", sa.String(32), nullable=False),
        sa.Column("code", sa.Text(), nullable=False),
        sa.Column("code_key", sa.Text(collation="C"), nullable=False),
        sa.Column("command_type", sa.String(32), nullable=False),
        sa.Column("first_seen_event_id", sa.Uuid(), nullable=True),
        sa.Column("is_packing_missing", sa.Boolean(), server_default="false", nullable=False),
        sa.Column("status", sa.String(32), nullable=False),
        sa.Column("failure_reason", sa.String(32), nullable=True),
        sa.Column("video_duration_sec", sa.Integer(), nullable=True),
        sa.Column("is_partial", sa.Boolean(), server_default="false", nullable=False),
        sa.Column("video_state", sa.String(32), server_default="none", nullable=False),
        sa.Column("has_thumbnail", sa.Boolean(), server_default="false", nullable=False),
        sa.Column("is_deleted", sa.Boolean(), server_default="false", nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("received_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("stopped_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["account_id"], ["accounts.id"], name=op.f("fk_scans_account_id")),
        sa.ForeignKeyConstraint(
            ["first_seen_event_id"], ["scans.id"], name=op.f("fk_scans_first_seen_event_id")
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_scans_user_id")),
        sa.ForeignKeyConstraint(
            ["workstation_id"], ["workstations.id"], name=op.f("fk_scans_workstation_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_scans")),
    )
    # A finer histogram lets the planner tell a rare search term from a common one.
    op.execute("ALTER TABLE scans ALTER COLUMN code_key SET STATISTICS 4000")
    op.create_index("ix_scans_account", "scans", ["account_id", "created_at", "id"])
    op.create_index("ix_scans_code", "scans", ["account_id", "code_key"])
    op.create_index(
        "ix_scans_code_trigram",
        "scans",
        ["code_key"],
        postgresql_using="gin",
        postgresql_ops={"code_key": "gin_trgm_ops"},
        postgresql_with={"gin_pending_list_limit": 64},
    )
    op.create_index(
        "ix_scans_command_type", "scans", ["account_id", "command_type", "created_at", "id"]
    )
    op.create_index(
        "ix_scans_duplicate",
        "scans",
        ["account_id", "created_at", "id"],
        postgresql_where=sa.text("first_seen_event_id IS NOT NULL"),
    )
    op.create_index(
        "ix_scans_missing_video",
        "scans",
        ["account_id", "created_at", "id"],
        postgresql_where=sa.text(
            "status IN ('failed') OR is_partial OR video_state IN ('awaiting_upload', 'rejected')"
        ),
    )
    op.create_index(
        "ix_scans_unfinished",
        "scans",
        ["workstation_id"],
        postgresql_where=sa.text("status IN ('pending', 'acknowledged', 'recording', 'stopped')"),
    )
    op.create_index("ix_scans_user", "scans", ["user_id", "created_at", "id"])
    op.create_index("ix_scans_workstation", "scans", ["workstation_id", "created_at", "id"])
    op.create_table(
        "scan_status_changes",
        sa.Column("scan_id", sa.Uuid(), nullable=False),
        sa.Column("sequence_number", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("status", sa.String(32), nullable=False),
        sa.Column("failure_reason", sa.String(32), nullable=True),
        sa.Column("occurred_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["scan_id"], ["scans.id"], name=op.f("fk_scan_status_changes_scan_id")
        ),
        sa.PrimaryKeyConstraint("scan_id", "sequence_number", name=op.f("pk_scan_status_changes")),
    )
    op.create_table(
        "user_sockets",
        sa.Column("socket_id", sa.Text(), nullable=False),
        sa.Column("session_id", sa.Uuid(), nullable=False),
        sa.Column("device_id", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(
            ["session_id"],
            ["auth_sessions.id"],
            name=op.f("fk_user_sockets_session_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("socket_id", name=op.f("pk_user_sockets")),
    )
    op.create_index(op.f("ix_user_sockets_session_id"), "user_sockets", ["session_id"])
    op.create_table(
        "videos",
        sa.Column("scan_id", sa.Uuid(), nullable=False),
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column("relative_path", sa.Text(), nullable=False),
        sa.Column("sha256", sa.Text(), nullable=False),
        sa.Column("size_bytes", sa.BigInteger(), nullable=False),
        sa.Column("duration_sec", sa.Double(), nullable=False),
        sa.Column("width", sa.Integer(), nullable=False),
        sa.Column("height", sa.Integer(), nullable=False),
        sa.Column("uploaded_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["account_id"], ["accounts.id"], name=op.f("fk_videos_account_id")),
        sa.ForeignKeyConstraint(["scan_id"], ["scans.id"], name=op.f("fk_videos_scan_id")),
        sa.PrimaryKeyConstraint("scan_id", name=op.f("pk_videos")),
    )


def downgrade() -> None:
    op.drop_table("videos")
    op.drop_index(op.f("ix_user_sockets_session_id"), table_name="user_sockets")
    op.drop_table("user_sockets")
    op.drop_table("scan_status_changes")
    op.drop_index("ix_scans_workstation", table_name="scans")
    op.drop_index("ix_scans_user", table_name="scans")
    op.drop_index(
        "ix_scans_unfinished",
        table_name="scans",
        postgresql_where=sa.text("status IN ('pending', 'acknowledged', 'recording', 'stopped')"),
    )
    op.drop_index(
        "ix_scans_missing_video",
        table_name="scans",
        postgresql_where=sa.text(
            "status IN ('failed') OR is_partial OR video_state IN ('awaiting_upload', 'rejected')"
        ),
    )
    op.drop_index(
        "ix_scans_duplicate",
        table_name="scans",
        postgresql_where=sa.text("first_seen_event_id IS NOT NULL"),
    )
    op.drop_index("ix_scans_command_type", table_name="scans")
    op.drop_index(
        "ix_scans_code_trigram",
        table_name="scans",
        postgresql_using="gin",
        postgresql_ops={"code_key": "gin_trgm_ops"},
        postgresql_with={"gin_pending_list_limit": 64},
    )
    op.drop_index("ix_scans_code", table_name="scans")
    op.drop_index("ix_scans_account", table_name="scans")
    op.drop_table("scans")
    op.drop_index(
        op.f("ix_pairings_workstation_id"),
        table_name="pairings",
        postgresql_where=sa.text("active"),
    )
    op.drop_index(
        op.f("ix_pairings_account_id_device_id"),
        table_name="pairings",
        postgresql_where=sa.text("active"),
    )
    op.drop_table("pairings")
    op.drop_table("check_in_codes")
    op.drop_index(op.f("ix_auth_sessions_user_id"), table_name="auth_sessions")
    op.drop_table("auth_sessions")
    op.drop_index(op.f("ix_workstations_account_id"), table_name="workstations")
    op.drop_table("workstations")
    op.drop_index(op.f("ix_users_account_id"), table_name="users")
    op.drop_table("users")
    op.drop_table("accounts")
