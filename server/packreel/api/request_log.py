"""Gives each HTTP request an id and one log line."""

import logging
import re
import time
from uuid import UUID, uuid4

from flask import Response, g, request

from packreel.logs import request_id

logger = logging.getLogger(__name__)

REQUEST_ID_HEADER = "X-Request-Id"
REQUEST_ID_PATTERN = re.compile(r"[\w-]{8,64}", re.ASCII)


def start_request_log() -> None:
    """Adopt the reverse proxy's request id, so that its log and this one can be joined."""
    proxy_id = request.headers.get(REQUEST_ID_HEADER, "")
    request_id.set(proxy_id if REQUEST_ID_PATTERN.fullmatch(proxy_id) else uuid4().hex)
    g.request_started_at = time.perf_counter()


def finish_request_log(response: Response) -> Response:
    """Log the route and its ids, but not the URL, which can hold a signature or a share token."""
    path_values = request.view_args or {}
    fields = {
        "method": request.method,
        "route": request.url_rule.rule if request.url_rule else None,
        **{name: value for name, value in path_values.items() if isinstance(value, UUID)},
        "status": response.status_code,
        "duration_ms": round((time.perf_counter() - g.request_started_at) * 1000),
        "address": request.remote_addr,
        "caller_id": g.principal.id if "principal" in g else None,
    }
    logger.info("request", extra={"fields": fields})
    response.headers[REQUEST_ID_HEADER] = request_id.get()
    return response
