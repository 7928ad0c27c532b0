from packreel.api.schemas import DeviceId, Schema, Timestamp


class SocketHandshake(Schema):
    token: str
    device_id: DeviceId | None = None
    """Sent by a phone, omitted by a recorder."""


class ServerClock(Schema):
    server_time: Timestamp
