from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import ColumnElement, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from packreel.clock import get_current_time
from packreel.database import Base


class ShareLinkRow(Base):
    """Holds no secret: a link's token also needs SECRET_KEY."""

    __tablename__ = "share_links"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    account_id: Mapped[UUID] = mapped_column(ForeignKey("accounts.id"))
    scan_id: Mapped[UUID] = mapped_column(ForeignKey("videos.scan_id"), index=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
    expires_at: Mapped[datetime]
    revoked_at: Mapped[datetime | None]


def match_active_links() -> ColumnElement[bool]:
    return ShareLinkRow.revoked_at.is_(None) & (ShareLinkRow.expires_at > get_current_time())
