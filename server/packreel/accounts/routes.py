from flask import Blueprint

from packreel.accounts import service
from packreel.accounts.schemas import ProfileUpdate, User
from packreel.api.validation import validate_route
from packreel.auth.guards import get_current_user, require_user

blueprint = Blueprint("accounts", __name__)


@blueprint.patch("/me")
@require_user
@validate_route(User)
def update_profile(json: ProfileUpdate) -> User:
    """Store the user's choice of language."""
    return service.update_profile(get_current_user().id, json)
