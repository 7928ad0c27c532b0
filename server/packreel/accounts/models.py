from datetime import date, datetime
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from packreel.accounts.enums import Language, Role
from packreel.clock import get_current_time
from packreel.database import Base


class AccountRow(Base):
    __tablename__ = "accounts"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    name: Mapped[str]
    time_zone: Mapped[str]
    duplicate_window_days: Mapped[int] = mapped_column(default=30)
    max_clip_length_sec: Mapped[int] = mapped_column(default=600)
    retention_days: Mapped[int | None]
    # The latest day, in `time_zone`, for which the daily notice has been considered.
    last_notice_date: Mapped[date | None]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)


class UserRow(Base):
    __tablename__ = "users"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    account_id: Mapped[UUID] = mapped_column(ForeignKey("accounts.id"), index=True)
    email: Mapped[str] = mapped_column(unique=True)
    display_name: Mapped[str]
    role: Mapped[Role]
    language: Mapped[Language | None]
    # Null until an invited user sets a password.
    password_hash: Mapped[str | None]
    must_change_password: Mapped[bool] = mapped_column(default=False)
    # Set only for a temporary password.
    password_expires_at: Mapped[datetime | None]
    # False for a made-up or unconfirmed address, whose real owner must never get a reset link.
    has_mailbox: Mapped[bool] = mapped_column(server_default="true")
    has_mail_failed: Mapped[bool] = mapped_column(server_default="false")
    is_active: Mapped[bool] = mapped_column(default=True)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)

    @property
    def is_invited(self) -> bool:
        return self.password_hash is None
