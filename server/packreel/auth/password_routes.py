from flask import Blueprint

from packreel.accounts.schemas import User
from packreel.api.validation import validate_route
from packreel.auth import password_changes, throttling
from packreel.auth.guards import get_current_user, require_session
from packreel.auth.schemas import (
    PasswordChange,
    PasswordResetRequest,
    PasswordTokenOwner,
    PasswordTokenRedemption,
    PasswordTokenRequest,
)
from packreel.mail.service import request_reset_email

blueprint = Blueprint("passwords", __name__)


@blueprint.post("/auth/password")
@require_session
@throttling.limit_user_failures
@validate_route(User)
def change_password(json: PasswordChange) -> User:
    """Change the user's password and end their other sessions. A wrong password gives 403."""
    return password_changes.change_password(get_current_user(), json)


@blueprint.post("/auth/password-reset")
@throttling.limit_email_resets
@throttling.limit_address_resets
@validate_route(None)
def request_password_reset(json: PasswordResetRequest) -> tuple[str, int]:
    """Email a link that sets a new password. An unknown email gets the same reply."""
    request_reset_email(json.email)
    return "", 204


@blueprint.post("/auth/password-token/lookup")
@throttling.limit_address_failures
@validate_route(PasswordTokenOwner)
def get_token_owner(json: PasswordTokenRequest) -> PasswordTokenOwner:
    """Say whom an emailed link is for. An invalid, used or expired token gives 410."""
    return password_changes.get_token_owner(json.token)


@blueprint.post("/auth/password-token/redeem")
@throttling.limit_address_failures
@validate_route(None)
def redeem_password_token(json: PasswordTokenRedemption) -> tuple[str, int]:
    """Set the password by an emailed link's token, and end all of the user's sessions."""
    password_changes.redeem_password_token(json.token, json.new_password)
    return "", 204
