from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from packreel.clock import get_current_time
from packreel.database import Base
from packreel.workstations.enums import WorkstationFault


class WorkstationRow(Base):
    __tablename__ = "workstations"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    account_id: Mapped[UUID] = mapped_column(ForeignKey("accounts.id"), index=True)
    name: Mapped[str]
    # Null while revoked.
    token_hash: Mapped[str | None] = mapped_column(unique=True)
    # Null while offline.
    socket_id: Mapped[str | None]
    last_seen_at: Mapped[datetime | None]
    fault: Mapped[WorkstationFault | None]
    pending_upload_count: Mapped[int] = mapped_column(default=0)
    archived_at: Mapped[datetime | None]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
    updated_at: Mapped[datetime] = mapped_column(default=get_current_time)
