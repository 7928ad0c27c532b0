import pytest
from pydantic import ValidationError

from packreel.live.schemas import IceServer
from packreel.live.tasks import expire_live_sessions


def post_session(phone):
    return phone.http.post("/live", json={"deviceId": phone.device_id})


def report_state(client, session, state):
    return client.emit("live:state", {"sessionId": session["id"], "state": state})


def list_states(client):
    return [event["state"] for event in client.get_events("live:state")]


@pytest.fixture
def session(phone):
    return post_session(phone).json


def test_new_session_is_connecting_and_names_no_ice_server(phone):
    response = post_session(phone)

    assert response.status_code == 201
    assert (response.json["state"], response.json["iceServers"]) == ("connecting", [])


def test_unpaired_device_is_refused(supervisor):
    response = post_session(supervisor)

    assert (response.status_code, response.json["code"]) == (409, "not_paired")


def test_offline_desktop_is_unreachable(phone, recorder):
    recorder.socket.disconnect()

    response = post_session(phone)

    assert (response.status_code, response.json["code"]) == (409, "desktop_unreachable")


def test_new_session_ends_the_previous_one(phone, recorder, session):
    post_session(phone)

    [event] = recorder.get_events("live:state")
    assert (event["id"], event["state"]) == (session["id"], "off")


def test_two_phones_at_one_workstation_keep_their_sessions(warehouse, recorder, session):
    post_session(warehouse.add_packer("Somchai P.").pair(recorder))

    assert list_states(recorder) == []


def test_offer_reaches_the_recorder_with_the_packers_name(phone, recorder, session):
    phone.emit("live:start", {"sessionId": session["id"], "sdp": "v=0 offer"})

    assert recorder.get_events("live:start") == [
        {"sessionId": session["id"], "sdp": "v=0 offer", "userName": "Linh Tran", "iceServers": []}
    ]


def test_answer_reaches_the_phone(phone, recorder, session):
    recorder.emit("live:answer", {"sessionId": session["id"], "sdp": "v=0 answer"})

    assert phone.get_events("live:answer") == [{"sessionId": session["id"], "sdp": "v=0 answer"}]


def test_configured_ice_servers_reach_both_peers(phone, recorder, settings, monkeypatch):
    ice_server = {"urls": ["turn:turn.example.com"], "username": "desk", "credential": "secret"}
    monkeypatch.setattr(settings, "live_ice_servers", [IceServer(**ice_server)])

    session = post_session(phone).json
    phone.emit("live:start", {"sessionId": session["id"], "sdp": "v=0"})

    [offer] = recorder.get_events("live:start")
    assert session["iceServers"] == offer["iceServers"] == [ice_server]


@pytest.mark.parametrize("url", ["turn.example.com", "turn:turn.example.com"])
def test_ice_server_needs_a_scheme_and_turn_needs_credentials(url):
    with pytest.raises(ValidationError):
        IceServer(urls=[url])


def test_offer_for_an_ended_session_is_not_relayed(phone, recorder, session):
    report_state(phone, session, "off")

    phone.emit("live:start", {"sessionId": session["id"], "sdp": "v=0"})

    assert recorder.get_events("live:start") == []


def test_another_phone_cannot_use_the_session(warehouse, recorder, session):
    other_phone = warehouse.add_packer("Somchai P.").pair(recorder).connect()

    acknowledgement = other_phone.emit("live:start", {"sessionId": session["id"], "sdp": "v=0"})

    assert acknowledgement["error"]["code"] == "not_found"


def test_another_recorder_cannot_answer(warehouse, session):
    other_recorder = warehouse.add_workstation("Packing desk 2").connect()

    acknowledgement = other_recorder.emit("live:answer", {"sessionId": session["id"], "sdp": "v=0"})

    assert acknowledgement["error"]["code"] == "not_found"


def test_another_account_cannot_end_the_session(other_warehouse, session):
    acknowledgement = report_state(other_warehouse.supervisor.connect(), session, "off")

    assert acknowledgement["error"]["code"] == "not_found"


def test_repeated_live_report_keeps_the_start_time(phone, session, clock):
    report_state(phone, session, "live")
    clock.shift(20)

    result = report_state(phone, session, "live")["result"]

    assert (result["state"], result["startedAt"]) == ("live", "2027-01-11T03:00:00.000Z")


def test_each_change_is_announced_once(phone, recorder, session):
    for state in ("live", "live", "off", "off"):
        report_state(phone, session, state)

    assert list_states(recorder) == ["live", "off"]


def test_recorder_can_end_the_session(phone, recorder, session):
    report_state(recorder, session, "off")

    assert list_states(phone) == ["off"]


def test_failed_session_stays_failed(phone, recorder, session):
    report_state(recorder, session, "failed")

    assert report_state(phone, session, "live")["result"]["state"] == "failed"


def test_silent_session_fails_after_60_seconds(recorder, session, clock):
    clock.shift(61)

    expire_live_sessions.delay()

    assert list_states(recorder) == ["failed"]


def test_reporting_session_does_not_expire(phone, recorder, session, clock):
    clock.shift(40)
    report_state(phone, session, "live")
    clock.shift(40)

    expire_live_sessions.delay()

    assert list_states(recorder) == ["live"]


def test_session_of_an_ended_pairing_is_turned_off(phone, supervisor, recorder, session):
    supervisor.http.delete(f"/pairings/{phone.pairing['id']}")

    expire_live_sessions.delay()

    assert list_states(recorder) == ["off"]
