"""User-facing text, from `locales/<language>/<namespace>.json`, with English as the fallback."""

import json
import re
from functools import cache
from pathlib import Path
from typing import Any

from packreel.accounts.enums import Language

LOCALES_DIRECTORY = Path(__file__).parent / "locales"
# i18next's syntax, as in the clients' locale files.
PLACEHOLDER = re.compile(r"\{\{(\w+)\}\}")


def flatten_messages(messages: dict[str, Any], prefix: str) -> dict[str, str]:
    flattened: dict[str, str] = {}
    for key, value in messages.items():
        if isinstance(value, dict):
            flattened |= flatten_messages(value, f"{prefix}{key}.")
        else:
            flattened[f"{prefix}{key}"] = value
    return flattened


@cache
def load_messages(language: Language) -> dict[str, str]:
    """Return the language's own messages by `namespace:dotted.key`."""
    messages: dict[str, str] = {}
    for path in (LOCALES_DIRECTORY / language).glob("*.json"):
        messages |= flatten_messages(json.loads(path.read_bytes()), f"{path.stem}:")
    return messages


def translate(language: Language | None, key: str, /, **values: object) -> str:
    """Return the message for `key`, with each `{{name}}` replaced by `values[name]`."""
    template = (
        load_messages(language or Language.ENGLISH).get(key) or load_messages(Language.ENGLISH)[key]
    )
    return PLACEHOLDER.sub(lambda match: str(values[match[1]]), template)
