import pytest

from packreel import i18n
from packreel.accounts.enums import Language
from packreel.i18n import LOCALES_DIRECTORY, PLACEHOLDER, load_messages, translate


def list_placeholders(language):
    return {key: set(PLACEHOLDER.findall(text)) for key, text in load_messages(language).items()}


@pytest.mark.parametrize(
    "directory_name", sorted(path.name for path in LOCALES_DIRECTORY.iterdir())
)
def test_language_has_the_keys_and_placeholders_of_english(directory_name):
    assert list_placeholders(Language(directory_name)) == list_placeholders(Language.ENGLISH)


def test_value_that_looks_like_a_placeholder_stays_text():
    header = translate(Language.ENGLISH, "spreadsheet:columns.scannedAt", timeZone=r"{{name}}\1")

    assert header == r"Scanned ({{name}}\1)"


def test_missing_translation_falls_back_to_english(monkeypatch):
    messages = {Language.ENGLISH: {"a:one": "One", "a:two": "Two"}, Language.THAI: {"a:one": "หนึ่ง"}}
    monkeypatch.setattr(i18n, "load_messages", messages.get)

    assert [translate(Language.THAI, key) for key in ("a:one", "a:two")] == ["หนึ่ง", "Two"]
