"""Calls every route as every kind of caller, with valid input and the first account's ids."""

import hashlib
import re
from uuid import uuid4

import pytest

from tests.support.scenario import CODE
from tests.support.warehouse import NEW_PASSWORD, PASSWORD

# fmt: off
EXPECTED_STATUSES = {
    #                                                    other account
    #                                       anon  temp   desk  super   desk  packer super
    "GET /":                                (302,  302,  302,  302,    302,  302,   302),
    "GET /desktop/":                        (200,  200,  200,  200,    200,  200,   200),
    "GET /desktop/<file_path>":             (200,  200,  200,  200,    200,  200,   200),
    "GET /health":                          (200,  200,  200,  200,    200,  200,   200),
    "POST /auth/login":                     (200,  200,  200,  200,    200,  200,   200),
    "POST /auth/password-reset":            (204,  204,  204,  204,    204,  204,   204),
    # A bearer token replaces neither an emailed token, a share token nor a URL's signature.
    "POST /auth/password-token/lookup":     (410,  410,  410,  410,    410,  410,   410),
    "POST /auth/password-token/redeem":     (410,  410,  410,  410,    410,  410,   410),
    "POST /shared-videos/lookup":           (404,  404,  404,  404,    404,  404,   404),
    "GET /shared-videos/<link_id>.mp4":     (403,  403,  403,  403,    403,  403,   403),
    "GET /exports/<export_id>/file":        (403,  403,  403,  403,    403,  403,   403),
    "GET /videos/<scan_id>.jpg":            (403,  403,  403,  403,    403,  403,   403),
    "GET /videos/<scan_id>.mp4":            (403,  403,  403,  403,    403,  403,   403),
    "GET /videos/<scan_id>/original":       (403,  403,  403,  403,    403,  403,   403),
    # Any session
    "GET /session":                         (401,  200,  403,  200,    403,  200,   200),
    "PATCH /me":                            (401,  200,  403,  200,    403,  200,   200),
    "POST /auth/logout":                    (401,  204,  403,  204,    403,  204,   204),
    "POST /auth/password":                  (401,  200,  403,  200,    403,  200,   200),
    # Users
    "GET /scans":                           (401,  403,  403,  200,    403,  200,   200),
    "POST /scans":                          (401,  403,  403,  404,    403,  201,   201),
    "POST /scans/lookup":                   (401,  403,  403,  200,    403,  200,   200),
    "GET /scans/<scan_id>":                 (401,  403,  403,  404,    403,  200,   200),
    "DELETE /scans/<scan_id>":              (401,  403,  403,  404,    403,  200,   403),
    "POST /scans/<scan_id>/stop":           (401,  403,  403,  404,    403,  200,   403),
    "POST /pairings":                       (401,  403,  403,  410,    403,  201,   201),
    "DELETE /pairings/<pairing_id>":        (401,  403,  403,  404,    403,  204,   204),
    "POST /live":                           (401,  403,  403,  409,    403,  201,   409),
    "POST /exports/spreadsheet":            (401,  403,  403,  202,    403,  202,   202),
    "POST /exports/video":                  (401,  403,  403,  404,    403,  202,   202),
    "GET /exports/<export_id>":             (401,  403,  403,  404,    403,  200,   200),
    "GET /workstations":                    (401,  403,  403,  200,    403,  200,   200),
    "GET /workstations/<workstation_id>/activity":
                                            (401,  403,  403,  404,    403,  200,   200),
    # Supervisors
    "PATCH /account":                       (401,  403,  403,  200,    403,  403,   200),
    "GET /time-zones":                      (401,  403,  403,  200,    403,  403,   200),
    "GET /pairings":                        (401,  403,  403,  200,    403,  403,   200),
    "GET /storage":                         (401,  403,  403,  200,    403,  403,   200),
    "GET /summary":                         (401,  403,  403,  200,    403,  403,   200),
    "PUT /scans/<scan_id>/hold":            (401,  403,  403,  404,    403,  403,   204),
    "DELETE /scans/<scan_id>/hold":         (401,  403,  403,  404,    403,  403,   204),
    "GET /scans/<scan_id>/share-links":     (401,  403,  403,  404,    403,  403,   200),
    "POST /scans/<scan_id>/share-links":    (401,  403,  403,  404,    403,  403,   201),
    "DELETE /share-links/<link_id>":        (401,  403,  403,  404,    403,  403,   204),
    "GET /users":                           (401,  403,  403,  200,    403,  403,   200),
    "POST /users":                          (401,  403,  403,  201,    403,  403,   201),
    "PATCH /users/<user_id>":               (401,  403,  403,  404,    403,  403,   200),
    "POST /users/<user_id>/password-reset": (401,  403,  403,  404,    403,  403,   200),
    "POST /workstations":                   (401,  403,  403,  201,    403,  403,   201),
    "PATCH /workstations/<workstation_id>": (401,  403,  403,  404,    403,  403,   200),
    "POST /workstations/<workstation_id>/token":
                                            (401,  403,  403,  404,    403,  403,   200),
    "DELETE /workstations/<workstation_id>/token":
                                            (401,  403,  403,  404,    403,  403,   200),
    # Workstations
    "POST /check-in-codes":                 (401,  403,  201,  403,    201,  403,   403),
    "PUT /scans/<scan_id>/video":           (401,  403,  404,  403,    200,  403,   403),
}
# fmt: on


def build_body(route, scenario, caller):
    device = {"deviceId": scenario.phone.device_id}
    new_email = f"{uuid4().hex}@example.com"
    token = {"token": caller.token or "none"}
    builders = {
        "PATCH /me": lambda: {"language": "th"},
        "POST /auth/login": lambda: {"email": "mai@harbor.example.com", "password": PASSWORD},
        "POST /auth/password": lambda: {"currentPassword": PASSWORD, "newPassword": NEW_PASSWORD},
        "POST /auth/password-reset": lambda: {"email": new_email},
        "POST /auth/password-token/lookup": lambda: token,
        "POST /auth/password-token/redeem": lambda: token | {"newPassword": NEW_PASSWORD},
        "POST /exports/spreadsheet": lambda: {"filter": {}, "language": "en"},
        "POST /exports/video": lambda: {
            "scanId": scenario.saved_scan["id"],
            "kind": "frame",
            "language": "en",
        },
        "POST /live": lambda: device,
        "POST /pairings": lambda: device | {"code": scenario.recorder.create_check_in_code()},
        "POST /scans": lambda: {
            **device,
            "eventId": str(uuid4()),
            "workstationId": scenario.recorder.id,
            "code": CODE,
            "commandType": "refund",
        },
        "POST /scans/<scan_id>/stop": lambda: device,
        "POST /scans/lookup": lambda: {"eventIds": [scenario.pending_scan["id"]]},
        "POST /shared-videos/lookup": lambda: {"token": token["token"][:200]},
        "POST /users": lambda: {
            "email": new_email,
            "displayName": "Eko",
            "role": "packer",
            "method": "email",
        },
        "POST /users/<user_id>/password-reset": lambda: {"method": "temporary_password"},
        "POST /workstations": lambda: {"name": "Returns desk"},
        "PUT /scans/<scan_id>/hold": lambda: {"note": "Claim 17"},
    }
    return builders.get(route, dict)()


def build_path(route, scenario):
    def get_value(match):
        if match[1] == "file_path":
            return "index.html"
        if route == "DELETE /scans/<scan_id>":
            return scenario.pending_scan["id"]
        return scenario.get_path_value(match[1])

    return re.sub(r"<(\w+)>", get_value, route.split()[1])


def call_route(route, scenario, caller):
    if route == "PUT /scans/<scan_id>/video":
        digest = hashlib.sha256(scenario.video_bytes).hexdigest()
        options = {"data": scenario.video_bytes, "headers": {"X-Content-SHA256": digest}}
    else:
        options = {"json": build_body(route, scenario, caller)}
    return caller.http.open(build_path(route, scenario), method=route.split()[0], **options)


def test_table_has_every_route(app):
    routes = {
        f"{method} {re.sub(r'<[a-z]+:', '<', rule.rule)}"
        for rule in app.url_map.iter_rules()
        for method in rule.methods - {"HEAD", "OPTIONS"}
    }

    assert set(EXPECTED_STATUSES) == routes


@pytest.mark.parametrize("route", EXPECTED_STATUSES)
def test_route_admits_only_its_callers(route, scenario, callers, settings, inbox):
    (settings.desktop_directory / "index.html").write_text("recorder")

    statuses = {
        name: call_route(route, scenario, caller).status_code for name, caller in callers.items()
    }

    assert statuses == dict(zip(callers, EXPECTED_STATUSES[route], strict=True))


def test_other_account_sees_nothing_of_the_first_one(scenario, other_warehouse, inbox):
    private_values = [
        scenario.warehouse.id,
        scenario.recorder.id,
        scenario.phone.user["id"],
        scenario.saved_scan["id"],
        CODE,
        "lotus.example.com",
    ]
    successful_routes = [
        route for route, statuses in EXPECTED_STATUSES.items() if statuses[3] == 200
    ]

    leaking_routes = []
    for route in successful_routes:
        response_text = call_route(route, scenario, other_warehouse.supervisor).text
        if any(value in response_text for value in private_values):
            leaking_routes.append(route)

    assert leaking_routes == []
