"""Create live sessions"""

import sqlalchemy as sa
from alembic import op

revision = "a4bb3864dcf5"
down_revision = "f2a7cf2970d5"


def upgrade() -> None:
    op.create_table(
        "live_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("pairing_id", sa.Uuid(), nullable=False),
        sa.Column("state", sa.String(32), nullable=False),
        sa.Column("started_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["pairing_id"], ["pairings.id"], name=op.f("fk_live_sessions_pairing_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_live_sessions")),
    )
    op.create_index(
        op.f("ix_live_sessions_pairing_id"),
        "live_sessions",
        ["pairing_id"],
        unique=True,
        postgresql_where=sa.text("state IN ('connecting', 'live')"),
    )


def downgrade() -> None:
    op.drop_index(
        op.f("ix_live_sessions_pairing_id"),
        table_name="live_sessions",
        postgresql_where=sa.text("state IN ('connecting', 'live')"),
    )
    op.drop_table("live_sessions")
