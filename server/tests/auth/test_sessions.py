from datetime import timedelta

from tests.support.clients import ApiClient


def sign_out(phone):
    phone.http.post("/auth/logout", json={"deviceId": phone.device_id})


def test_sign_out_revokes_the_token(phone):
    sign_out(phone)

    assert phone.get_session()["code"] == "unauthorized"


def test_sign_out_disconnects_the_socket(phone):
    sign_out(phone)

    assert not phone.socket.is_connected()


def test_sign_out_ends_the_pairing(phone, supervisor):
    sign_out(phone)

    assert supervisor.http.get("/pairings").json["items"] == []


def test_session_expires_after_30_idle_days(supervisor, clock):
    clock.shift(timedelta(days=30))

    assert supervisor.http.get("/session").status_code == 401


def test_session_renews_while_in_use(supervisor, clock):
    clock.shift(timedelta(days=29))
    supervisor.http.get("/session")
    clock.shift(timedelta(days=29))

    assert supervisor.http.get("/session").status_code == 200


def test_socket_with_an_invalid_token_is_refused(app, warehouse):
    assert not ApiClient(app, "not-a-token").connect().socket.is_connected()


def test_session_includes_the_device_pairing(phone):
    assert phone.get_session()["pairing"]["workstation"]["name"] == "Packing desk 1"


def test_language_choice_is_stored_on_the_user(phone):
    phone.http.patch("/me", json={"language": "my"})

    assert phone.get_session()["user"]["language"] == "my"
