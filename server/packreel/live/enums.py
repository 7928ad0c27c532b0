from enum import StrEnum


class LiveState(StrEnum):
    OFF = "off"
    CONNECTING = "connecting"
    LIVE = "live"
    FAILED = "failed"
