from uuid import UUID

from flask import Blueprint

from packreel.api.validation import validate_route
from packreel.auth.guards import get_current_user, require_user
from packreel.scans import creation, queries, service
from packreel.scans.messages import ScanRequest, StopRequest
from packreel.scans.schemas import (
    ScanDetail,
    ScanEvent,
    ScanList,
    ScanLookupRequest,
    ScanPage,
    ScanPageQuery,
    WorkstationActivity,
)

blueprint = Blueprint("scans", __name__)


@blueprint.post("/scans")
@require_user
@validate_route(ScanEvent, 200, 201)
def create_scan(json: ScanRequest) -> tuple[ScanEvent, int]:
    """Store a phone's scan and send it to the recorder. A retry gives 200."""
    scan, is_created = creation.create_phone_scan(
        get_current_user(), json.device_id, json.workstation_id, json
    )
    return scan, 201 if is_created else 200


@blueprint.post("/scans/<uuid:scan_id>/stop")
@require_user
@validate_route(ScanEvent)
def stop_scan(scan_id: UUID, json: StopRequest) -> ScanEvent:
    """Stop the scan's recording. Repeating it changes nothing."""
    return service.stop_scan(get_current_user(), json.device_id, scan_id, json.command_age_ms)


@blueprint.get("/scans")
@require_user
@validate_route(ScanPage)
def list_scans(query: ScanPageQuery) -> ScanPage:
    """List the account's scans, newest first, 50 at a time."""
    return queries.get_scan_page(get_current_user().account_id, query)


@blueprint.post("/scans/lookup")
@require_user
@validate_route(ScanList)
def look_up_scans(json: ScanLookupRequest) -> ScanList:
    """Get the current state of the given scans, deleted ones included."""
    return ScanList(items=queries.look_up_scans(get_current_user().account_id, json.event_ids))


@blueprint.get("/scans/<uuid:scan_id>")
@require_user
@validate_route(ScanDetail)
def get_scan(scan_id: UUID) -> ScanDetail:
    """Get a scan with its timeline, its video and the other scans of its code."""
    return queries.get_scan_detail(get_current_user().account_id, scan_id)


@blueprint.delete("/scans/<uuid:scan_id>")
@require_user
@validate_route(ScanEvent)
def delete_scan(scan_id: UUID) -> ScanEvent:
    """Delete the user's own scan while it is pending. Later it gives 409."""
    return service.delete_scan(get_current_user(), scan_id)


@blueprint.get("/workstations/<uuid:workstation_id>/activity")
@require_user
@validate_route(WorkstationActivity)
def get_workstation_activity(workstation_id: UUID) -> WorkstationActivity:
    """Get a workstation's latest scans and today's counts."""
    return queries.get_workstation_activity(get_current_user().account_id, workstation_id)
