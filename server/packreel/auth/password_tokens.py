"""The single-use tokens in invitation and password reset emails."""

import secrets
from datetime import timedelta

from sqlalchemy import delete, select

from packreel.accounts.models import UserRow
from packreel.api.errors import ApiError, ErrorCode
from packreel.auth.models import PasswordTokenRow
from packreel.auth.tokens import hash_token
from packreel.clock import get_current_time
from packreel.database import db

# The emails state these lifetimes.
INVITATION_LIFETIME = timedelta(days=7)
RESET_LIFETIME = timedelta(hours=1)


def issue_password_token(user: UserRow) -> str:
    """Add a token row to the current transaction and return the token."""
    token = secrets.token_urlsafe(32)
    expires_at = get_current_time() + (INVITATION_LIFETIME if user.is_invited else RESET_LIFETIME)
    db.session.add(
        PasswordTokenRow(token_hash=hash_token(token), user_id=user.id, expires_at=expires_at)
    )
    return token


def get_token_user(token: str) -> UserRow:
    user = db.session.scalar(
        select(UserRow)
        .join(PasswordTokenRow)
        .where(
            PasswordTokenRow.token_hash == hash_token(token),
            PasswordTokenRow.expires_at > get_current_time(),
            UserRow.is_active,
        )
    )
    if user is None:
        raise ApiError(410, ErrorCode.LINK_EXPIRED, "token is invalid, used or expired")
    return user


def delete_password_tokens(user: UserRow) -> None:
    db.session.execute(delete(PasswordTokenRow).filter_by(user_id=user.id))
