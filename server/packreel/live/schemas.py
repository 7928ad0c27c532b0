from typing import Annotated, Literal, Self
from uuid import UUID

from pydantic import Field, StringConstraints, model_validator

from packreel.api.schemas import DeviceId, Schema, Timestamp
from packreel.live.enums import LiveState

IceUrl = Annotated[str, StringConstraints(pattern=r"^(stun|turn)s?:\S+$")]
Sdp = Annotated[str, StringConstraints(min_length=1, max_length=50_000)]


class IceServer(Schema):
    urls: Annotated[list[IceUrl], Field(min_length=1)]
    username: str = ""
    credential: str = ""

    @model_validator(mode="after")
    def require_turn_credentials(self) -> Self:
        """WebRTC refuses the whole configuration if a TURN server lacks them."""
        has_turn_url = any(url.startswith("turn") for url in self.urls)
        if has_turn_url and not (self.username and self.credential):
            raise ValueError("a turn: or turns: URL requires username and credential")
        return self


class LiveSessionRequest(Schema):
    device_id: DeviceId


class LiveSession(Schema):
    id: UUID
    pairing_id: UUID
    state: LiveState
    started_at: Timestamp | None


class NewLiveSession(LiveSession):
    ice_servers: list[IceServer]


class LiveDescription(Schema):
    """A phone's offer or a recorder's answer, with its ICE candidates included."""

    session_id: UUID
    sdp: Sdp


class LiveOffer(LiveDescription):
    user_name: str
    ice_servers: list[IceServer]


class LiveStateReport(Schema):
    session_id: UUID
    state: Literal[LiveState.LIVE, LiveState.OFF, LiveState.FAILED]
