from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from packreel.clock import get_current_time
from packreel.database import Base
from packreel.live.enums import LiveState


class LiveSessionRow(Base):
    __tablename__ = "live_sessions"
    __table_args__ = (
        Index(
            None,
            "pairing_id",
            unique=True,
            postgresql_where=text("state IN ('connecting', 'live')"),
        ),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    pairing_id: Mapped[UUID] = mapped_column(ForeignKey("pairings.id"))
    state: Mapped[LiveState] = mapped_column(default=LiveState.CONNECTING)
    # Null until video flows.
    started_at: Mapped[datetime | None]
    # Advanced by each state report, including the phone's periodic `live`.
    updated_at: Mapped[datetime] = mapped_column(default=get_current_time)
