"""The server's clock, at the millisecond precision that clients can represent."""

from datetime import UTC, datetime, timedelta


def get_current_time() -> datetime:
    now = datetime.now(UTC)
    return now.replace(microsecond=now.microsecond // 1000 * 1000)


def subtract_age(now: datetime, age_ms: int) -> datetime:
    """Convert an age measured on a client's clock to a time on the server's."""
    return now - timedelta(milliseconds=age_ms)
