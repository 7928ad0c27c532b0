"""One of each resource in one account, each created when a test first needs it."""

from functools import cached_property

from tests.support.clients import Phone

CODE = "SPXVN048213577301"


class Scenario:
    def __init__(self, warehouse, recorder, phone, video_bytes):
        self.warehouse = warehouse
        self.supervisor = warehouse.supervisor
        self.recorder = recorder
        self.phone = phone
        self.video_bytes = video_bytes

    @cached_property
    def pending_scan(self):
        return self.phone.create_scan(CODE)

    @cached_property
    def saved_scan(self):
        scan = self.phone.create_scan(CODE)
        self.recorder.upload_video(scan, self.video_bytes)
        return scan

    @cached_property
    def share_link(self):
        return self.supervisor.http.post(
            f"/scans/{self.saved_scan['id']}/share-links", json={}
        ).json

    @cached_property
    def export(self):
        body = {"filter": {}, "language": "en"}
        return self.phone.http.post("/exports/spreadsheet", json=body).json

    @cached_property
    def live_session(self):
        return self.phone.http.post("/live", json={"deviceId": self.phone.device_id}).json

    @cached_property
    def member(self):
        return self.warehouse.add_packer("Aung Min").user

    def get_path_value(self, parameter_name):
        """Return an existing id for one of the routes' path parameters."""
        getters = {
            "export_id": lambda: self.export["id"],
            "link_id": lambda: self.share_link["id"],
            "pairing_id": lambda: self.phone.pairing["id"],
            "scan_id": lambda: self.saved_scan["id"],
            "user_id": lambda: self.member["id"],
            "workstation_id": lambda: self.recorder.id,
        }
        return getters[parameter_name]()

    def sign_in_with_temporary_password(self):
        access = self.warehouse.add_member("temporary_password", role="supervisor").json
        return Phone(self.warehouse.app, access["member"]["email"], access["temporaryPassword"])
