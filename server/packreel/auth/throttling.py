"""Rate limits. They count mostly failures, and by user, because a warehouse shares one address."""

import hashlib

from flask import Flask, Response, request
from flask_limiter import Limiter
from flask_limiter.util import get_remote_address
from redis import ConnectionPool

from packreel.auth.guards import get_current_user
from packreel.settings import Settings

REDIS_TIMEOUT_SEC = 0.5

# While Redis is down, each process counts in its own memory.
limiter = Limiter(
    get_remote_address, headers_enabled=True, in_memory_fallback_enabled=True, swallow_errors=True
)


def init_throttling(app: Flask, settings: Settings) -> None:
    connection_pool = ConnectionPool.from_url(
        settings.redis_url,
        socket_timeout=REDIS_TIMEOUT_SEC,
        socket_connect_timeout=REDIS_TIMEOUT_SEC,
    )
    app.config.update(
        RATELIMIT_STORAGE_URI="redis://",
        RATELIMIT_STORAGE_OPTIONS={
            "connection_pool": connection_pool,
            "key_prefix": f"{settings.redis_key_prefix}:limits",
        },
    )
    limiter.init_app(app)


def get_email_key() -> str:
    """The key is a hash: people do type their password into the email field."""
    body = request.get_json(silent=True)
    email = body.get("email") if isinstance(body, dict) else None
    return hashlib.sha256(ascii(str(email).strip().lower()).encode()).hexdigest()


def get_email_and_address_key() -> str:
    return f"{get_email_key()}:{get_remote_address()}"


def get_user_key() -> str:
    return str(get_current_user().id)


def get_account_key() -> str:
    return str(get_current_user().account_id)


def is_wrong_secret(response: Response) -> bool:
    """Tell whether `response` refuses a password, a check-in code or an emailed token."""
    return response.status_code in (401, 403, 410)


# A limit that is keyed by user or account goes below the route's guard.
limit_user_failures = limiter.limit(
    "20 per 5 minutes", key_func=get_user_key, deduct_when=is_wrong_secret
)
limit_address_failures = limiter.limit("1000 per 15 minutes", deduct_when=is_wrong_secret)
limit_email_failures_at_address = limiter.limit(
    "10 per 5 minutes; 30 per hour", key_func=get_email_and_address_key, deduct_when=is_wrong_secret
)
# Higher than the limit of one address, so that a stranger can't lock a packer out from there.
limit_email_failures = limiter.limit(
    "100 per hour", key_func=get_email_key, deduct_when=is_wrong_secret
)
# A failure is counted only after its response, so this bounds guesses that run in parallel.
limit_email_attempts = limiter.limit("100 per minute", key_func=get_email_key)
limit_email_resets = limiter.limit("5 per hour", key_func=get_email_key)
limit_address_resets = limiter.limit("500 per hour")
limit_account_invitations = limiter.limit("500 per hour", key_func=get_account_key)
