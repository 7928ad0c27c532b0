from flask import Blueprint

from packreel.api.validation import validate_route
from packreel.auth import service, throttling
from packreel.auth.guards import get_current_user, require_session
from packreel.auth.schemas import LoginRequest, LoginResponse, LogoutRequest, Session, SessionQuery

blueprint = Blueprint("auth", __name__)


@blueprint.post("/auth/login")
@throttling.limit_email_failures_at_address
@throttling.limit_email_failures
@throttling.limit_address_failures
@validate_route(LoginResponse)
def sign_in(json: LoginRequest) -> LoginResponse:
    """Exchange an email and password for a session token."""
    # As a decorator, it would also count the requests that the limits above refuse, and so let
    # one blocked address lock the user out everywhere.
    with throttling.limit_email_attempts:
        return service.sign_in(json)


@blueprint.post("/auth/logout")
@require_session
@validate_route(None)
def sign_out(json: LogoutRequest) -> tuple[str, int]:
    """End the session, its sockets and the device's pairing."""
    service.sign_out(get_current_user(), json.device_id)
    return "", 204


@blueprint.get("/session")
@require_session
@validate_route(Session)
def get_session(query: SessionQuery) -> Session:
    """Get the user, the account and the device's pairing."""
    return service.get_session(get_current_user(), query.device_id)
