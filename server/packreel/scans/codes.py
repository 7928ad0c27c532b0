"""Normalization of label codes. `src/core/code.ts` applies the same rule on the clients."""

import re
import unicodedata

from packreel.api.errors import ApiError, ErrorCode

MAX_CODE_LENGTH = 64
# ISO/IEC 15424 symbology identifiers, such as `]C1` for GS1-128, which some scanners prepend.
AIM_PREFIX = re.compile(r"^(\][A-Za-z][0-9])+")


def normalize_code(text: str) -> str:
    """Return the same string for a label however it was scanned or typed. Letter case is kept."""
    printable_text = "".join(
        character
        for character in unicodedata.normalize("NFKC", text)
        if unicodedata.category(character)[0] not in "CZ"
    )
    # Removing a character can leave a letter next to a combining mark, so compose again.
    return AIM_PREFIX.sub("", unicodedata.normalize("NFKC", printable_text))


def parse_code(text: str) -> str:
    code = normalize_code(text)
    if not 1 <= len(code) <= MAX_CODE_LENGTH:
        message = f"code must have 1-{MAX_CODE_LENGTH} characters, got {len(code)}"
        raise ApiError(422, ErrorCode.INVALID_CODE, message)
    return code


def get_code_key(code: str) -> str:
    """Return the key under which two normalized codes count as the same."""
    return code.upper()
