from uuid import UUID

from flask import Blueprint

from packreel.api.validation import validate_route
from packreel.auth.guards import (
    get_current_user,
    get_current_workstation,
    require_supervisor,
    require_user,
    require_workstation,
)
from packreel.auth.throttling import limit_user_failures
from packreel.pairings import check_in_codes, queries, service
from packreel.pairings.models import PairingRow
from packreel.pairings.schemas import CheckInCode, Pairing, PairingList, PairingRequest

blueprint = Blueprint("pairings", __name__)


@blueprint.post("/check-in-codes")
@require_workstation
@validate_route(CheckInCode, 201)
def create_check_in_code() -> tuple[CheckInCode, int]:
    """Issue a single-use code that is valid for 5 minutes."""
    return check_in_codes.create_check_in_code(get_current_workstation().id), 201


@blueprint.post("/pairings")
@require_user
@limit_user_failures
@validate_route(Pairing, 201)
def create_pairing(json: PairingRequest) -> tuple[Pairing, int]:
    """Pair a device with a workstation. An invalid, used or expired code gives 410."""
    return service.create_pairing(get_current_user(), json), 201


@blueprint.get("/pairings")
@require_supervisor
@validate_route(PairingList)
def list_pairings() -> PairingList:
    """List the account's paired devices, newest first."""
    in_account = PairingRow.account_id == get_current_user().account_id
    return PairingList(items=queries.list_active_pairings(in_account))


@blueprint.delete("/pairings/<uuid:pairing_id>")
@require_user
@validate_route(None)
def delete_pairing(pairing_id: UUID) -> tuple[str, int]:
    """End the user's own pairing or, as a supervisor, anyone's."""
    service.delete_pairing(get_current_user(), pairing_id)
    return "", 204
