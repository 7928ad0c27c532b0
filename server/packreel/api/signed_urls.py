"""URLs that grant access to one file for a short time, without a session token."""

import hmac
from datetime import timedelta

from flask import request

from packreel.api.errors import ApiError, ErrorCode
from packreel.clock import get_current_time
from packreel.settings import get_settings

EXPIRY_STEP_SEC = int(timedelta(minutes=30).total_seconds())


def compute_signature(path: str, expiry: str) -> str:
    key = get_settings().secret_key.get_secret_value().encode()
    return hmac.digest(key, f"signed-url:{path}:{expiry}".encode(), "sha256").hex()


def sign_path(path: str) -> str:
    """Return a URL that is valid for 30-60 minutes. It repeats within a step, so it caches."""
    step_index = int(get_current_time().timestamp()) // EXPIRY_STEP_SEC
    expiry = str((step_index + 2) * EXPIRY_STEP_SEC)
    return f"{path}?expires={expiry}&signature={compute_signature(path, expiry)}"


def verify_signed_request() -> None:
    expiry = request.args.get("expires", "")
    signature = request.args.get("signature", "")
    is_authentic = hmac.compare_digest(
        signature.encode(), compute_signature(request.path, expiry).encode()
    )
    if not is_authentic or int(expiry) < get_current_time().timestamp():
        raise ApiError(403, ErrorCode.LINK_EXPIRED, "URL signature is invalid or expired")
