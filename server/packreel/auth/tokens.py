"""Issues and verifies bearer tokens. The database stores only their hashes."""

import hashlib
import secrets
from datetime import timedelta
from uuid import UUID

import jwt
from sqlalchemy import bindparam, select, update

from packreel.accounts.models import UserRow
from packreel.api.errors import ApiError, ErrorCode, UnauthorizedError
from packreel.auth.models import AuthSessionRow
from packreel.auth.principals import Principal, UserPrincipal, WorkstationPrincipal
from packreel.clock import get_current_time
from packreel.database import db, execute_statement
from packreel.settings import get_settings
from packreel.workstations.models import WorkstationRow

SESSION_IDLE_TIMEOUT = timedelta(days=30)
SESSION_RENEWAL_INTERVAL = timedelta(days=1)
SESSION_AUDIENCE = "packreel:session"
WORKSTATION_TOKEN_PREFIX = "prw_"

SELECT_SESSION = (
    select(
        AuthSessionRow.id,
        AuthSessionRow.user_id,
        AuthSessionRow.expires_at,
        UserRow.account_id,
        UserRow.role,
        UserRow.must_change_password,
    )
    .join(UserRow)
    .where(AuthSessionRow.token_hash == bindparam("token_hash"), UserRow.is_active)
)
SELECT_WORKSTATION = select(WorkstationRow.id, WorkstationRow.account_id).where(
    WorkstationRow.token_hash == bindparam("token_hash")
)


def load_signing_key() -> jwt.Key:
    return jwt.Key.load(get_settings().secret_key.get_secret_value(), "HS256")


def hash_token(token: str) -> str:
    return hashlib.sha256(token.encode()).hexdigest()


def generate_workstation_token() -> str:
    return WORKSTATION_TOKEN_PREFIX + secrets.token_urlsafe(32)


def issue_session_token(user_id: UUID) -> str:
    """Add a session row to the current transaction and return its token."""
    claims = {"sub": str(user_id), "aud": SESSION_AUDIENCE, "jti": secrets.token_urlsafe(24)}
    token = jwt.encode(claims, load_signing_key(), algorithm="HS256")
    expires_at = get_current_time() + SESSION_IDLE_TIMEOUT
    db.session.add(
        AuthSessionRow(user_id=user_id, token_hash=hash_token(token), expires_at=expires_at)
    )
    return token


def authenticate_token(token: str, *, allows_temporary_password: bool = False) -> Principal:
    if token.startswith(WORKSTATION_TOKEN_PREFIX):
        return authenticate_workstation(token)
    user = authenticate_user(token)
    if user.must_change_password and not allows_temporary_password:
        raise ApiError(403, ErrorCode.PASSWORD_CHANGE_REQUIRED, "password must be changed first")
    return user


def authenticate_workstation(token: str) -> WorkstationPrincipal:
    token_hash = hash_token(token)
    workstation = execute_statement(SELECT_WORKSTATION, token_hash=token_hash).first()
    if workstation is None:
        raise UnauthorizedError
    return WorkstationPrincipal(workstation.id, workstation.account_id, token_hash)


def authenticate_user(token: str) -> UserPrincipal:
    try:
        jwt.decode(token, load_signing_key(), algorithms=["HS256"], audience=SESSION_AUDIENCE)
    except jwt.InvalidTokenError:
        raise UnauthorizedError from None

    now = get_current_time()
    session = execute_statement(SELECT_SESSION, token_hash=hash_token(token)).first()
    if session is None or session.expires_at <= now:
        raise UnauthorizedError
    renewed_expiry = now + SESSION_IDLE_TIMEOUT
    if renewed_expiry - session.expires_at > SESSION_RENEWAL_INTERVAL:
        db.session.execute(
            update(AuthSessionRow).filter_by(id=session.id).values(expires_at=renewed_expiry)
        )
        db.session.commit()
    return UserPrincipal(
        session.user_id, session.account_id, session.role, session.id, session.must_change_password
    )
