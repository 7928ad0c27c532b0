from datetime import timedelta

import pytest
from sqlalchemy import select

from packreel.auth import service
from packreel.auth.models import PasswordTokenRow
from packreel.database import db
from tests.support.clients import ApiClient, Phone
from tests.support.warehouse import NEW_PASSWORD, PASSWORD

EMAIL = "linh@lotus.example.com"


def change_password(phone, current_password=PASSWORD, new_password=NEW_PASSWORD):
    body = {"currentPassword": current_password, "newPassword": new_password}
    return phone.http.post("/auth/password", json=body)


@pytest.fixture
def reset_token(phone, visitor, inbox):
    visitor.request_reset(" Linh@Lotus.Example.com ")
    return inbox.get_latest_token()


def test_change_replaces_the_password(phone, visitor):
    change_password(phone)

    assert visitor.sign_in(EMAIL, NEW_PASSWORD).status_code == 200
    assert visitor.sign_in(EMAIL, PASSWORD).status_code == 401


def test_change_ends_only_the_other_sessions(app, phone):
    other_phone = Phone(app, EMAIL, PASSWORD).connect()

    change_password(phone)

    assert (phone.socket.is_connected(), other_phone.socket.is_connected()) == (True, False)
    assert other_phone.get_session()["code"] == "unauthorized"


@pytest.mark.parametrize("current_password", ["wrong password", None])
def test_change_needs_the_current_password(phone, current_password):
    response = change_password(phone, current_password)

    assert (response.status_code, response.json["code"]) == (403, "wrong_password")


@pytest.mark.parametrize("new_password", ["password1", "12345678", "packreel1", "linhtran"])
def test_guessable_password_is_refused(phone, new_password):
    assert change_password(phone, new_password=new_password).json["code"] == "password_too_weak"


@pytest.mark.parametrize("new_password", ["ม้าลายกินมะม่วง", "mật khẩu kho hàng", "k3-vw " * 20 + "z"])
def test_password_in_any_script_or_of_any_length_is_accepted(phone, new_password):
    assert change_password(phone, new_password=new_password).status_code == 200


def test_change_invalidates_an_emailed_link(phone, reset_token, visitor):
    change_password(phone)

    assert visitor.redeem_token(reset_token, "another fine phrase").status_code == 410


def test_reset_link_sets_the_password(reset_token, visitor):
    visitor.redeem_token(reset_token, NEW_PASSWORD)

    assert visitor.sign_in(EMAIL, NEW_PASSWORD).status_code == 200


def test_reset_ends_every_session(phone, reset_token, visitor):
    visitor.redeem_token(reset_token, NEW_PASSWORD)

    assert phone.get_session()["code"] == "unauthorized"


def test_reset_link_works_once(reset_token, visitor):
    visitor.redeem_token(reset_token, NEW_PASSWORD)

    assert visitor.redeem_token(reset_token, "another fine phrase").json["code"] == "link_expired"


def test_reset_link_survives_a_refused_password(reset_token, visitor):
    visitor.redeem_token(reset_token, "password1")

    assert visitor.redeem_token(reset_token, NEW_PASSWORD).status_code == 204


def test_reset_link_expires_after_an_hour(reset_token, visitor, clock):
    clock.shift(timedelta(hours=1))

    assert visitor.redeem_token(reset_token, NEW_PASSWORD).status_code == 410


def test_stored_hash_is_not_a_reset_token(app, reset_token, visitor):
    with app.app_context():
        stored_value = db.session.scalars(select(PasswordTokenRow.token_hash)).one()

    assert visitor.redeem_token(stored_value, NEW_PASSWORD).status_code == 410


def test_reset_token_is_not_a_session_token(app, reset_token):
    assert ApiClient(app, reset_token).http.get("/session").status_code == 401


def test_session_and_workstation_tokens_are_not_reset_tokens(phone, recorder, visitor):
    assert visitor.redeem_token(phone.token, NEW_PASSWORD).status_code == 410
    assert visitor.redeem_token(recorder.token, NEW_PASSWORD).status_code == 410


def test_unknown_email_gets_the_same_reply_and_no_mail(visitor, inbox):
    assert visitor.request_reset("nobody@example.com").status_code == 204
    assert inbox.messages == []


def test_reset_without_a_mail_server_says_so(visitor):
    assert visitor.request_reset(EMAIL).json["code"] == "mail_not_configured"


def test_sign_in_fails_if_the_password_is_reset_while_it_is_verified(
    app, warehouse, phone, visitor, monkeypatch
):
    def reset_during_verification(*_arguments):
        with app.app_context():
            warehouse.reset_password(phone.user, "temporary_password")
        return True

    monkeypatch.setattr(service, "verify_password", reset_during_verification)

    assert visitor.sign_in(EMAIL, PASSWORD).status_code == 401
