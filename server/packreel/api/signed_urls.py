"""URLs that grant access to one file for a short time, without a session token."""

import hmac
from datetime import timedelta

from flask import request

from packreel.api.errors import ApiError, ErrorCode
from packreel.clock import get_current_time
from packreel.signing import compute_signature

EXPIRY_STEP_SEC = int(timedelta(minutes=30).total_seconds())


def compute_url_signature(path: str, expiry: str) -> str:
    return compute_signature("signed-url", f"{path}:{expiry}")


def sign_path(path: str) -> str:
    """Return a URL that is valid for 30-60 minutes. It repeats within a step, so it caches."""
    step_index = int(get_current_time().timestamp()) // EXPIRY_STEP_SEC
    expiry = str((step_index + 2) * EXPIRY_STEP_SEC)
    return f"{path}?expires={expiry}&signature={compute_url_signature(path, expiry)}"


def verify_signed_request() -> None:
    expiry = request.args.get("expires", "")
    signature = request.args.get("signature", "")
    is_authentic = hmac.compare_digest(
        signature.encode(), compute_url_signature(request.path, expiry).encode()
    )
    if not is_authentic or int(expiry) < get_current_time().timestamp():
        raise ApiError(403, ErrorCode.LINK_EXPIRED, "URL signature is invalid or expired")
