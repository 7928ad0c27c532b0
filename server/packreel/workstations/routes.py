from uuid import UUID

from flask import Blueprint

from packreel.api.validation import validate_route
from packreel.auth.guards import get_current_user, require_supervisor, require_user
from packreel.workstations import queries, service
from packreel.workstations.models import WorkstationRow
from packreel.workstations.schemas import (
    Workstation,
    WorkstationCredentials,
    WorkstationList,
    WorkstationRequest,
    WorkstationUpdate,
)

blueprint = Blueprint("workstations", __name__)


@blueprint.get("/workstations")
@require_user
@validate_route(WorkstationList)
def list_workstations() -> WorkstationList:
    """List the account's workstations by name, archived ones included."""
    in_account = WorkstationRow.account_id == get_current_user().account_id
    return WorkstationList(items=queries.list_workstations(in_account))


@blueprint.post("/workstations")
@require_supervisor
@validate_route(WorkstationCredentials, 201)
def create_workstation(json: WorkstationRequest) -> tuple[WorkstationCredentials, int]:
    """Create a workstation and its token."""
    return service.create_workstation(get_current_user().account_id, json.name), 201


@blueprint.post("/workstations/<uuid:workstation_id>/token")
@require_supervisor
@validate_route(WorkstationCredentials)
def issue_workstation_token(workstation_id: UUID) -> WorkstationCredentials:
    """Replace a workstation's token, to move it to another PC."""
    return service.issue_workstation_token(get_current_user().account_id, workstation_id)


@blueprint.delete("/workstations/<uuid:workstation_id>/token")
@require_supervisor
@validate_route(Workstation)
def revoke_workstation(workstation_id: UUID) -> Workstation:
    """Invalidate a workstation's token, disconnect its recorder and unpair its phones."""
    return service.revoke_workstation(get_current_user().account_id, workstation_id)


@blueprint.patch("/workstations/<uuid:workstation_id>")
@require_supervisor
@validate_route(Workstation)
def update_workstation(workstation_id: UUID, json: WorkstationUpdate) -> Workstation:
    """Rename, archive or restore a workstation. Its scans and videos stay."""
    return service.update_workstation(get_current_user().account_id, workstation_id, json)
