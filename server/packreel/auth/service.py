from sqlalchemy import select

from packreel.accounts.models import UserRow
from packreel.accounts.schemas import User
from packreel.accounts.service import get_account, get_user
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


def sign_in(credentials: LoginRequest) -> LoginResponse:
    user = db.session.scalar(select(UserRow).filter_by(email=credentials.email, is_active=True))
    # Returns the connection to the pool for the duration of the hash.
    db.session.commit()
    is_valid = verify_password(credentials.password, user.password_hash if user else None)
    if user is None or not is_valid:
        raise ApiError(401, ErrorCode.INVALID_CREDENTIALS, "email or password is incorrect")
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
