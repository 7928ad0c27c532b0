"""Signatures made with SECRET_KEY."""

import hmac

from packreel.settings import get_settings


def compute_signature(purpose: str, message: str) -> str:
    """Return a hex HMAC-SHA256. `purpose` keeps one kind of signature from passing as another."""
    key = get_settings().secret_key.get_secret_value().encode()
    return hmac.digest(key, f"{purpose}:{message}".encode(), "sha256").hex()
