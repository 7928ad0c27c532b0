from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from packreel.clock import get_current_time
from packreel.database import Base


class CheckInCodeRow(Base):
    __tablename__ = "check_in_codes"

    code_hash: Mapped[str] = mapped_column(primary_key=True)
    workstation_id: Mapped[UUID] = mapped_column(ForeignKey("workstations.id"))
    expires_at: Mapped[datetime]
    used_at: Mapped[datetime | None]


class PairingRow(Base):
    __tablename__ = "pairings"
    __table_args__ = (
        Index(None, "account_id", "device_id", unique=True, postgresql_where=text("active")),
        Index(None, "workstation_id", postgresql_where=text("active")),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    account_id: Mapped[UUID] = mapped_column(ForeignKey("accounts.id"))
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    workstation_id: Mapped[UUID] = mapped_column(ForeignKey("workstations.id"))
    device_id: Mapped[str]
    device_name: Mapped[str | None]
    active: Mapped[bool] = mapped_column(default=True)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
