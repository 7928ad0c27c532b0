"""A phone and a recorder that use the server only through its routes and socket events."""

import hashlib
from uuid import uuid4

from packreel.realtime.server import socketio


class ApiClient:
    def __init__(self, app, token=None):
        self.app = app
        self.token = token
        self.http = app.test_client()
        if token:
            self.http.environ_base["HTTP_AUTHORIZATION"] = f"Bearer {token}"
        self.socket = None
        self.received_events = []

    def get_handshake(self):
        return {"token": self.token}

    def connect(self):
        self.socket = socketio.test_client(self.app, auth=self.get_handshake())
        return self

    def emit(self, event_name, payload=None):
        """Return the acknowledgement."""
        return self.socket.emit(event_name, payload or {}, callback=True)

    def get_events(self, event_name):
        """Return the payloads received since the last `clear_events`."""
        self.received_events += self.socket.get_received()
        return [event["args"][0] for event in self.received_events if event["name"] == event_name]

    def clear_events(self):
        self.socket.get_received()
        self.received_events = []


class Visitor(ApiClient):
    """A caller without a session."""

    def sign_in(self, email, password):
        return self.http.post("/auth/login", json={"email": email, "password": password})

    def request_reset(self, email):
        return self.http.post("/auth/password-reset", json={"email": email})

    def redeem_token(self, token, new_password):
        body = {"token": token, "newPassword": new_password}
        return self.http.post("/auth/password-token/redeem", json=body)


class Phone(ApiClient):
    def __init__(self, app, email, password):
        credentials = {"email": email, "password": password}
        login = app.test_client().post("/auth/login", json=credentials).json
        super().__init__(app, login["token"])
        self.user = login["user"]
        self.device_id = str(uuid4())
        self.pairing = None

    def get_handshake(self):
        return {"token": self.token, "deviceId": self.device_id}

    def post_pairing(self, code):
        return self.http.post("/pairings", json={"code": code, "deviceId": self.device_id})

    def pair(self, recorder):
        self.pairing = self.post_pairing(recorder.create_check_in_code()).json
        return self

    def get_session(self):
        return self.http.get("/session", query_string={"deviceId": self.device_id}).json

    def post_scan(self, code="SPXVN048213577301", **fields):
        body = {
            "eventId": str(uuid4()),
            "deviceId": self.device_id,
            "workstationId": self.pairing and self.pairing["workstationId"],
            "code": code,
            "commandType": "new_packing",
            "commandAgeMs": 0,
        }
        return self.http.post("/scans", json=body | fields)

    def create_scan(self, code="SPXVN048213577301", **fields):
        response = self.post_scan(code, **fields)
        assert response.status_code == 201, response.json
        return response.json

    def stop_scan(self, scan, age_ms=0):
        body = {"deviceId": self.device_id, "commandAgeMs": age_ms}
        return self.http.post(f"/scans/{scan['id']}/stop", json=body)

    def get_scan(self, scan):
        return self.http.get(f"/scans/{scan['id']}").json

    def list_codes(self, **query):
        return [scan["code"] for scan in self.http.get("/scans", query_string=query).json["items"]]


class Recorder(ApiClient):
    def __init__(self, app, credentials):
        super().__init__(app, credentials["token"])
        self.id = credentials["workstation"]["id"]

    def create_check_in_code(self):
        return self.http.post("/check-in-codes").json["code"]

    def report_status(self, scan, status, **fields):
        return self.emit("status", {"eventId": scan["id"], "status": status, **fields})

    def report_state(self, **fields):
        return self.emit("recorder:state", {"openEventIds": [], **fields})

    def create_scan(self, code="SPXVN048213577301", **fields):
        payload = {"eventId": str(uuid4()), "code": code, "commandType": "new_packing", **fields}
        return self.emit("scan", payload)["result"]

    def upload_video(self, scan, content, sha256=None):
        headers = {"X-Content-SHA256": sha256 or hashlib.sha256(content).hexdigest()}
        path = f"/scans/{scan['id']}/video"
        return self.http.put(path, data=content, headers=headers, content_type="video/mp4")
