"""A link's token is its id and a signature, so it is never stored and can be shown again."""

import hmac
import re
from uuid import UUID

from packreel.settings import get_settings
from packreel.signing import compute_signature

# Hex digits survive chat apps, which cut a URL at a trailing `-` or `_`.
TOKEN_PATTERN = re.compile(r"[0-9a-f]{64}")
SIGNATURE_DIGIT_COUNT = 32


def create_token(link_id: UUID) -> str:
    return link_id.hex + compute_signature("share-link", str(link_id))[:SIGNATURE_DIGIT_COUNT]


def parse_token(text: str) -> UUID | None:
    """Return the link's id if `text` starts with an authentic token.

    What follows is ignored: a link at the end of a sentence often takes the punctuation with it.
    """
    match = TOKEN_PATTERN.match(text)
    if match is None:
        return None
    link_id = UUID(match[0][:32])
    return link_id if hmac.compare_digest(match[0], create_token(link_id)) else None


def create_page_url(link_id: UUID) -> str:
    """Browsers don't send a fragment, so the token stays out of access logs and referrers."""
    return f"{get_settings().public_url}/desktop/share/#{create_token(link_id)}"
