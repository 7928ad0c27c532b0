"""Add password tokens and mail state"""

import sqlalchemy as sa
from alembic import op

revision = "c7e6b2344576"
down_revision = "a4bb3864dcf5"


def upgrade() -> None:
    op.create_table(
        "password_tokens",
        sa.Column("token_hash", sa.Text(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_password_tokens_user_id")),
        sa.PrimaryKeyConstraint("token_hash", name=op.f("pk_password_tokens")),
    )
    op.create_index(
        op.f("ix_password_tokens_user_id"), "password_tokens", ["user_id"], unique=False
    )
    op.add_column("accounts", sa.Column("last_notice_date", sa.Date(), nullable=True))
    op.add_column(
        "users", sa.Column("password_expires_at", sa.DateTime(timezone=True), nullable=True)
    )
    op.add_column(
        "users", sa.Column("has_mailbox", sa.Boolean(), server_default="true", nullable=False)
    )
    op.add_column(
        "users", sa.Column("has_mail_failed", sa.Boolean(), server_default="false", nullable=False)
    )


def downgrade() -> None:
    op.drop_column("users", "has_mail_failed")
    op.drop_column("users", "has_mailbox")
    op.drop_column("users", "password_expires_at")
    op.drop_column("accounts", "last_notice_date")
    op.drop_index(op.f("ix_password_tokens_user_id"), table_name="password_tokens")
    op.drop_table("password_tokens")
