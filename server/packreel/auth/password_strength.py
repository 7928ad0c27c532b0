"""Refuses passwords that an attacker would try first."""

from zxcvbn import zxcvbn

from packreel.api.errors import ApiError, ErrorCode
from packreel.auth.passwords import normalize_password

# zxcvbn's score for a password that takes at least a million guesses.
MIN_SCORE = 2
# Scoring blocks the process, for a time that grows with the square of the length.
MAX_SCORED_LENGTH = 32


def check_password_strength(password: str, email: str, display_name: str) -> None:
    known_words = ["packreel", email, email.partition("@")[0], *display_name.split()]
    result = zxcvbn(normalize_password(password)[:MAX_SCORED_LENGTH], user_inputs=known_words)
    if result["score"] < MIN_SCORE:
        raise ApiError(422, ErrorCode.PASSWORD_TOO_WEAK, "password is too easy to guess")
