import unicodedata

import pytest

from tests.support.warehouse import PASSWORD


@pytest.fixture
def sign_in(app, warehouse):
    def post_credentials(email="mai@lotus.example.com", password=PASSWORD):
        return app.test_client().post("/auth/login", json={"email": email, "password": password})

    return post_credentials


def test_sign_in_returns_the_user(sign_in):
    user = sign_in().json["user"]

    assert (user["displayName"], user["role"]) == ("Mai Nguyen", "supervisor")


def test_email_ignores_case_and_surrounding_spaces(sign_in):
    assert sign_in(email=" Mai@Lotus.Example.com ").status_code == 200


def test_wrong_password_is_refused(sign_in):
    response = sign_in(password="wrong password")

    assert (response.status_code, response.json["code"]) == (401, "invalid_credentials")


def test_unknown_email_gets_the_same_reply_as_a_wrong_password(sign_in):
    assert sign_in(email="nobody@example.com").json == sign_in(password="wrong password").json


def test_thai_passwords_that_differ_only_at_the_end_are_distinct(warehouse, sign_in):
    warehouse.add_packer("Somchai P.", password="ก" * 29 + "ข")

    assert sign_in("somchai@lotus.example.com", "ก" * 29 + "ข").status_code == 200
    assert sign_in("somchai@lotus.example.com", "ก" * 29 + "ค").status_code == 401


def test_decomposed_vietnamese_password_matches_the_composed_one(warehouse, sign_in):
    warehouse.add_packer("Linh Tran", password="mật khẩu kho hàng")

    decomposed_password = unicodedata.normalize("NFD", "mật khẩu kho hàng")

    assert sign_in("linh@lotus.example.com", decomposed_password).status_code == 200


def test_validation_error_does_not_echo_the_password(sign_in):
    response = sign_in(password="secret" * 50)

    assert response.status_code == 422
    assert "secret" not in response.text


def test_form_body_is_refused(app):
    response = app.test_client().post("/auth/login", data={"email": "a@example.com"})

    assert response.status_code == 415
