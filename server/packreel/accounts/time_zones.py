"""The time zones that an account can choose from."""

from importlib.resources import files
from zoneinfo import ZoneInfo

from packreel.accounts.schemas import TimeZoneList, TimeZoneOption
from packreel.clock import get_current_time


def list_time_zone_options() -> TimeZoneList:
    """`zone.tab` has each country's own zones, without the database's aliases."""
    lines = (files("tzdata.zoneinfo") / "zone.tab").read_text(encoding="utf-8").splitlines()
    # Skips the comments and Antarctica's research stations.
    names = sorted(line.split("\t")[2] for line in lines if not line.startswith(("#", "AQ")))
    now = get_current_time()
    return TimeZoneList(
        items=[
            TimeZoneOption(name=name, utc_offset=now.astimezone(ZoneInfo(name)).isoformat()[-6:])
            for name in names
        ]
    )
