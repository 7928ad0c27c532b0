from uuid import UUID

from flask import Blueprint

from packreel.api.validation import validate_route
from packreel.auth.guards import get_current_user, require_supervisor
from packreel.auth.throttling import limit_account_invitations
from packreel.team import service
from packreel.team.schemas import AccessRequest, Member, MemberAccess, MemberUpdate, NewMember, Team

blueprint = Blueprint("team", __name__)


@blueprint.get("/users")
@require_supervisor
@validate_route(Team)
def get_team() -> Team:
    """List the account's users by name, deactivated ones included."""
    return service.get_team(get_current_user().account_id)


@blueprint.post("/users")
@require_supervisor
@limit_account_invitations
@validate_route(MemberAccess, 201)
def add_member(json: NewMember) -> tuple[MemberAccess, int]:
    """Add a user, with an emailed invitation or a temporary password."""
    return service.add_member(get_current_user().account_id, json), 201


@blueprint.patch("/users/<uuid:user_id>")
@require_supervisor
@validate_route(Member)
def update_member(user_id: UUID, json: MemberUpdate) -> Member:
    """Rename, change the role, deactivate or reactivate. The last supervisor gives 409."""
    return service.update_member(get_current_user().account_id, user_id, json)


@blueprint.post("/users/<uuid:user_id>/password-reset")
@require_supervisor
@limit_account_invitations
@validate_route(MemberAccess)
def reset_member_password(user_id: UUID, json: AccessRequest) -> MemberAccess:
    """Email another user a link, or replace their password with a temporary one."""
    return service.reset_member_password(get_current_user(), user_id, json.method)
