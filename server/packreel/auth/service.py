from packreel.accounts.schemas import User
from packreel.accounts.service import find_active_user, get_account, get_user, lock_user
from packreel.api.errors import ApiError, ErrorCode
from packreel.auth.models import AuthSessionRow
from packreel.auth.passwords import verify_password
from packreel.auth.principals import UserPrincipal
from packreel.auth.schemas import LoginRequest, LoginResponse, Session
from packreel.auth.sessions import revoke_sessions
from packreel.auth.tokens import issue_session_token
from packreel.clock import get_current_time
from packreel.database import db
from packreel.pairings.models import PairingRow
from packreel.pairings.queries import find_device_pairing
from packreel.pairings.service import end_pairings


class InvalidCredentialsError(ApiError):
    def __init__(self) -> None:
        super().__init__(401, ErrorCode.INVALID_CREDENTIALS, "email or password is incorrect")


def sign_in(credentials: LoginRequest) -> LoginResponse:
    user = find_active_user(credentials.email)
    password_hash = user.password_hash if user else None
    # Returns the connection to the pool for the duration of the hash.
    db.session.commit()
    if not verify_password(credentials.password, password_hash) or user is None:
        raise InvalidCredentialsError
    # A reset or a deactivation during the hash could not have ended this session.
    lock_user(user)
    if user.password_hash != password_hash or not user.is_active:
        raise InvalidCredentialsError
    if user.password_expires_at is not None and user.password_expires_at <= get_current_time():
        raise ApiError(403, ErrorCode.PASSWORD_EXPIRED, "temporary password has expired")
    token = issue_session_token(user.id)
    db.session.commit()
    return LoginResponse(token=token, user=User.model_validate(user))


def sign_out(user: UserPrincipal, device_id: str | None) -> None:
    if device_id is not None:
        end_pairings(PairingRow.user_id == user.id, PairingRow.device_id == device_id)
    revoke_sessions(AuthSessionRow.id == user.session_id)


def get_session(user: UserPrincipal, device_id: str | None) -> Session:
    return Session(
        user=get_user(user.id),
        account=get_account(user.account_id),
        pairing=find_device_pairing(user, device_id) if device_id else None,
        server_time=get_current_time(),
    )
