from flask import Blueprint

from packreel.api.validation import validate_route
from packreel.auth.guards import get_current_user, require_user
from packreel.live import service
from packreel.live.schemas import LiveSessionRequest, NewLiveSession

blueprint = Blueprint("live", __name__)


@blueprint.post("/live")
@require_user
@validate_route(NewLiveSession, 201)
def create_live_session(json: LiveSessionRequest) -> tuple[NewLiveSession, int]:
    """Open a Live session. An unpaired device or an offline desktop gives 409."""
    return service.create_session(get_current_user(), json.device_id), 201
