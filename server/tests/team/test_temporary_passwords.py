from datetime import timedelta

import pytest

from tests.support.clients import Phone
from tests.support.warehouse import NEW_PASSWORD, PASSWORD

EMAIL = "budi@lotus.example.com"


@pytest.fixture
def temporary_password(warehouse):
    return warehouse.add_member("temporary_password").json["temporaryPassword"]


@pytest.fixture
def new_phone(app, temporary_password):
    return Phone(app, EMAIL, temporary_password)


def test_session_says_that_the_password_must_change(new_phone):
    assert new_phone.get_session()["user"]["mustChangePassword"] is True


def test_temporary_password_gives_no_access_to_scans(new_phone):
    response = new_phone.http.get("/scans")

    assert (response.status_code, response.json["code"]) == (403, "password_change_required")


def test_temporary_password_opens_no_socket(new_phone):
    assert not new_phone.connect().socket.is_connected()


def test_choosing_a_password_gives_access(new_phone):
    new_phone.http.post("/auth/password", json={"newPassword": NEW_PASSWORD})

    assert new_phone.http.get("/scans").status_code == 200


def test_temporary_password_cannot_be_kept(new_phone, temporary_password):
    response = new_phone.http.post("/auth/password", json={"newPassword": temporary_password})

    assert response.json["code"] == "password_unchanged"


def test_temporary_password_expires_after_7_days(visitor, temporary_password, clock):
    clock.shift(timedelta(days=7))

    assert visitor.sign_in(EMAIL, temporary_password).json["code"] == "password_expired"


def test_chosen_password_does_not_expire(new_phone, visitor, clock):
    new_phone.http.post("/auth/password", json={"newPassword": NEW_PASSWORD})
    clock.shift(timedelta(days=8))

    assert visitor.sign_in(EMAIL, NEW_PASSWORD).status_code == 200


def test_sign_in_name_need_not_be_a_mailbox(warehouse, visitor):
    access = warehouse.add_member("temporary_password", email="budi@lotus").json

    assert visitor.sign_in("budi@lotus", access["temporaryPassword"]).status_code == 200


def test_owner_of_a_made_up_address_gets_no_reset_link(temporary_password, visitor, inbox):
    visitor.request_reset(EMAIL)

    assert inbox.messages == []


def test_owner_of_a_mistyped_invitation_address_gets_no_reset_link(warehouse, visitor, inbox):
    member = warehouse.add_member("email").json["member"]
    warehouse.reset_password(member, "temporary_password")
    inbox.messages.clear()

    visitor.request_reset(EMAIL)

    assert inbox.messages == []


def test_confirmed_address_still_gets_a_reset_link(warehouse, phone, visitor, inbox):
    warehouse.reset_password(phone.user, "temporary_password")

    visitor.request_reset("linh@lotus.example.com")

    assert inbox.list_recipients() == ["linh@lotus.example.com"]


def test_reset_ends_the_old_password_and_its_sessions(warehouse, phone, visitor):
    warehouse.reset_password(phone.user, "temporary_password")

    assert visitor.sign_in("linh@lotus.example.com", PASSWORD).status_code == 401
    assert phone.get_session()["code"] == "unauthorized"


def test_supervisor_cannot_reset_their_own_password(warehouse, supervisor):
    assert warehouse.reset_password(supervisor.user, "temporary_password").status_code == 403


def test_deactivated_users_password_cannot_be_reset(warehouse, phone):
    warehouse.update_member(phone.user, isActive=False)

    response = warehouse.reset_password(phone.user, "temporary_password")

    assert response.json["code"] == "user_deactivated"


def test_operator_can_issue_a_temporary_password(app, visitor):
    result = app.test_cli_runner().invoke(args=["reset-password", "Mai@lotus.example.com"])

    login = visitor.sign_in("mai@lotus.example.com", result.output.split()[-1])

    assert login.json["user"]["mustChangePassword"] is True
