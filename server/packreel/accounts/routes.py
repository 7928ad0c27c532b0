from flask import Blueprint

from packreel.accounts import service
from packreel.accounts.schemas import Account, AccountUpdate, ProfileUpdate, TimeZoneList, User
from packreel.accounts.time_zones import list_time_zone_options
from packreel.api.validation import validate_route
from packreel.auth.guards import get_current_user, require_session, require_supervisor

blueprint = Blueprint("accounts", __name__)


@blueprint.patch("/me")
@require_session
@validate_route(User)
def update_profile(json: ProfileUpdate) -> User:
    """Store the user's choice of language."""
    return service.update_profile(get_current_user().id, json)


@blueprint.patch("/account")
@require_supervisor
@validate_route(Account)
def update_account(json: AccountUpdate) -> Account:
    """Change the account's settings, on every connected phone and recorder too."""
    return service.update_account(get_current_user().account_id, json)


@blueprint.get("/time-zones")
@require_supervisor
@validate_route(TimeZoneList)
def list_time_zones() -> TimeZoneList:
    """List the time zones by name. A phone's JavaScript engine can't list them."""
    return list_time_zone_options()
