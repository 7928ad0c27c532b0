"""The ways to replace a password. Each one ends the sessions and links of the old password."""

import secrets
from datetime import datetime, timedelta
from uuid import UUID

from packreel.accounts.models import UserRow
from packreel.accounts.schemas import User
from packreel.accounts.service import get_account, lock_user
from packreel.api.errors import ApiError, ErrorCode, UnauthorizedError
from packreel.auth.models import AuthSessionRow
from packreel.auth.password_strength import check_password_strength
from packreel.auth.password_tokens import delete_password_tokens, get_token_user
from packreel.auth.passwords import hash_password, verify_password
from packreel.auth.principals import UserPrincipal
from packreel.auth.schemas import PasswordChange, PasswordTokenOwner
from packreel.auth.sessions import revoke_sessions
from packreel.clock import get_current_time
from packreel.database import db

TEMPORARY_PASSWORD_LIFETIME = timedelta(days=7)
# Lower case only, and without look-alikes: it is read aloud or copied from paper.
TEMPORARY_PASSWORD_ALPHABET = "23456789abcdefghjkmnpqrstuvwxyz"


def change_password(principal: UserPrincipal, change: PasswordChange) -> User:
    user = db.session.get_one(UserRow, principal.id)
    # Returns the connection to the pool for the duration of the hashes.
    db.session.commit()
    if not user.must_change_password and not verify_password(
        change.current_password or "", user.password_hash
    ):
        raise ApiError(403, ErrorCode.WRONG_PASSWORD, "currentPassword is incorrect")
    if verify_password(change.new_password, user.password_hash):
        raise ApiError(422, ErrorCode.PASSWORD_UNCHANGED, "newPassword is the current password")
    check_password_strength(change.new_password, user.email, user.display_name)
    password_hash = hash_password(change.new_password)

    lock_user(user)
    # A reset during the hashes has ended this session, and must not be undone by it.
    if db.session.get(AuthSessionRow, principal.session_id) is None:
        raise UnauthorizedError
    replace_password_hash(user, password_hash, kept_session_id=principal.session_id)
    return User.model_validate(user)


def get_token_owner(token: str) -> PasswordTokenOwner:
    user = get_token_user(token)
    return PasswordTokenOwner(
        email=user.email,
        account_name=get_account(user.account_id).name,
        language=user.language,
        is_invited=user.is_invited,
    )


def redeem_password_token(token: str, new_password: str) -> None:
    user = get_token_user(token)
    db.session.commit()
    check_password_strength(new_password, user.email, user.display_name)
    password_hash = hash_password(new_password)

    lock_user(user)
    # Checked again under the lock, so that only one of two concurrent uses succeeds.
    replace_password_hash(get_token_user(token), password_hash)


def issue_temporary_password(user: UserRow) -> str:
    """Give `user` a random password that must be changed at sign-in, and commit."""
    groups = [
        "".join(secrets.choice(TEMPORARY_PASSWORD_ALPHABET) for _ in range(4)) for _ in range(3)
    ]
    password = "-".join(groups)
    password_hash = hash_password(password)
    lock_user(user)
    user.has_mail_failed = False
    # An invitation that was never accepted may have gone to a stranger, who must not get a reset.
    if user.is_invited:
        user.has_mailbox = False
    replace_password_hash(
        user, password_hash, expires_at=get_current_time() + TEMPORARY_PASSWORD_LIFETIME
    )
    return password


def replace_password_hash(
    user: UserRow,
    password_hash: str,
    expires_at: datetime | None = None,
    kept_session_id: UUID | None = None,
) -> None:
    """Store the hash and commit. A password that has `expires_at` is temporary."""
    user.password_hash = password_hash
    user.must_change_password = expires_at is not None
    user.password_expires_at = expires_at
    delete_password_tokens(user)
    revoke_sessions(AuthSessionRow.user_id == user.id, AuthSessionRow.id != kept_session_id)
