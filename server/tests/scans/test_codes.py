import pytest
from hypothesis import given
from hypothesis import strategies as st

from packreel.scans.codes import normalize_code


@pytest.mark.parametrize("code", ["004123456789", "S1.A1.1737345", "JD123456789012-1-2-", "=1+1"])
def test_clean_code_is_unchanged(code):
    assert normalize_code(code) == code


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("]C142078745\x1d9400111206206406260787", "420787459400111206206406260787"),
        (" spxvn 0482 1357 7301\r\n", "spxvn048213577301"),
        ("ＳＦ１２３\u3000４５", "SF12345"),
        ("\ufeffAB\u200b12\x00", "AB12"),
    ],
)
def test_prefix_spacing_and_invisible_characters_are_dropped(text, expected):
    assert normalize_code(text) == expected


@given(st.text())
def test_normalization_is_idempotent(text):
    assert normalize_code(normalize_code(text)) == normalize_code(text)


@given(st.lists(st.text("ABCXYZ0123456789-", min_size=1)), st.sampled_from(" \t\u00a0\x1d"))
def test_grouping_does_not_change_the_code(groups, separator):
    assert normalize_code(separator.join(groups)) == "".join(groups)
