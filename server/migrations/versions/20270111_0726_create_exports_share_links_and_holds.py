"""Create exports, share links and holds"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "cbb01f3a7a77"
down_revision = "c7e6b2344576"


def upgrade() -> None:
    op.create_table(
        "exports",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("scan_id", sa.Uuid(), nullable=True),
        sa.Column("kind", sa.String(32), nullable=False),
        sa.Column("request", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("file_name", sa.Text(), nullable=False),
        sa.Column("status", sa.String(32), nullable=False),
        sa.Column("progress", sa.Double(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("size_bytes", sa.BigInteger(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["account_id"], ["accounts.id"], name=op.f("fk_exports_account_id")
        ),
        sa.ForeignKeyConstraint(["scan_id"], ["videos.scan_id"], name=op.f("fk_exports_scan_id")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_exports_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_exports")),
    )
    op.create_index(op.f("ix_exports_scan_id"), "exports", ["scan_id"], unique=False)
    op.create_table(
        "share_links",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column("scan_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("revoked_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["account_id"], ["accounts.id"], name=op.f("fk_share_links_account_id")
        ),
        sa.ForeignKeyConstraint(
            ["scan_id"], ["videos.scan_id"], name=op.f("fk_share_links_scan_id")
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_share_links_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_share_links")),
    )
    op.create_index(op.f("ix_share_links_scan_id"), "share_links", ["scan_id"], unique=False)
    op.add_column("videos", sa.Column("held_at", sa.DateTime(timezone=True), nullable=True))
    op.add_column("videos", sa.Column("held_by_id", sa.Uuid(), nullable=True))
    op.add_column("videos", sa.Column("hold_note", sa.Text(), nullable=True))
    op.add_column(
        "videos",
        sa.Column("is_file_removal_pending", sa.Boolean(), server_default="false", nullable=False),
    )
    op.create_index(
        "ix_videos_file_removal_pending",
        "videos",
        ["scan_id"],
        unique=False,
        postgresql_where=sa.text("is_file_removal_pending"),
    )
    op.create_index(
        "ix_videos_stored",
        "videos",
        ["account_id", "uploaded_at"],
        unique=False,
        postgresql_include=["size_bytes"],
        postgresql_where=sa.text("deleted_at IS NULL"),
    )
    op.create_foreign_key(op.f("fk_videos_held_by_id"), "videos", "users", ["held_by_id"], ["id"])


def downgrade() -> None:
    op.drop_constraint(op.f("fk_videos_held_by_id"), "videos", type_="foreignkey")
    op.drop_index(
        "ix_videos_stored",
        table_name="videos",
        postgresql_include=["size_bytes"],
        postgresql_where=sa.text("deleted_at IS NULL"),
    )
    op.drop_index(
        "ix_videos_file_removal_pending",
        table_name="videos",
        postgresql_where=sa.text("is_file_removal_pending"),
    )
    op.drop_column("videos", "is_file_removal_pending")
    op.drop_column("videos", "hold_note")
    op.drop_column("videos", "held_by_id")
    op.drop_column("videos", "held_at")
    op.drop_index(op.f("ix_share_links_scan_id"), table_name="share_links")
    op.drop_table("share_links")
    op.drop_index(op.f("ix_exports_scan_id"), table_name="exports")
    op.drop_table("exports")
