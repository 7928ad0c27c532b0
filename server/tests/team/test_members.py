from concurrent.futures import ThreadPoolExecutor
from threading import Barrier
from uuid import UUID

import pytest

from packreel.api.errors import ApiError
from packreel.team.schemas import MemberUpdate
from packreel.team.service import update_member
from tests.support.warehouse import PASSWORD


def list_roles(supervisor):
    return [
        (user["displayName"], user["role"]) for user in supervisor.http.get("/users").json["items"]
    ]


def test_team_lists_only_the_accounts_users_by_name(supervisor, phone, other_warehouse):
    other_warehouse.add_packer("Aung Min")

    assert list_roles(supervisor) == [("Linh Tran", "packer"), ("Mai Nguyen", "supervisor")]


def test_new_members_email_ignores_case_and_surrounding_spaces(warehouse):
    response = warehouse.add_member("temporary_password", email=" Budi@Lotus.Example.com ")

    assert response.json["member"]["email"] == "budi@lotus.example.com"


def test_email_of_another_account_gets_the_same_reply_as_a_teammates(warehouse, other_warehouse):
    foreign = warehouse.add_member("temporary_password", email="mai@harbor.example.com")
    teammate = warehouse.add_member("temporary_password", email="mai@lotus.example.com")

    assert (foreign.status_code, foreign.json["code"]) == (409, "email_in_use")
    assert foreign.json == teammate.json


def test_adding_another_accounts_email_leaves_that_user_alone(warehouse, other_warehouse, visitor):
    warehouse.add_member("temporary_password", email="mai@harbor.example.com")

    user = visitor.sign_in("mai@harbor.example.com", PASSWORD).json["user"]

    assert user["accountId"] == other_warehouse.id


def test_role_change_reaches_the_users_phone(warehouse, phone):
    warehouse.update_member(phone.user, role="supervisor")

    assert [user["role"] for user in phone.get_events("user")] == ["supervisor"]


def test_demoted_supervisor_loses_access_at_once(warehouse, phone):
    warehouse.update_member(phone.user, role="supervisor")
    warehouse.update_member(phone.user, role="packer")

    assert phone.http.get("/users").status_code == 403


def test_rename_keeps_the_role(warehouse, supervisor):
    warehouse.update_member(supervisor.user, displayName="Nguyễn Thị Mai")

    assert list_roles(supervisor) == [("Nguyễn Thị Mai", "supervisor")]


def test_deactivation_ends_the_session_socket_and_pairing(warehouse, supervisor, phone):
    warehouse.update_member(phone.user, isActive=False)

    assert phone.get_session()["code"] == "unauthorized"
    assert not phone.socket.is_connected()
    assert supervisor.http.get("/pairings").json["items"] == []


def test_deactivation_keeps_the_users_scans(warehouse, supervisor, phone):
    scan = phone.create_scan()

    warehouse.update_member(phone.user, isActive=False)

    assert supervisor.http.get("/scans").json["items"][0]["userName"] == "Linh Tran"
    assert supervisor.list_codes() == [scan["code"]]


def test_deactivated_user_cannot_sign_in(warehouse, phone, visitor):
    warehouse.update_member(phone.user, isActive=False)

    assert visitor.sign_in("linh@lotus.example.com", PASSWORD).json["code"] == "invalid_credentials"


def test_reactivation_restores_the_password_but_no_session(warehouse, phone, visitor):
    warehouse.update_member(phone.user, isActive=False)
    warehouse.update_member(phone.user, isActive=True)

    assert visitor.sign_in("linh@lotus.example.com", PASSWORD).status_code == 200
    assert phone.get_session()["code"] == "unauthorized"


@pytest.mark.parametrize("change", [{"role": "packer"}, {"isActive": False}])
def test_last_supervisor_cannot_be_removed(warehouse, supervisor, change):
    response = warehouse.update_member(supervisor.user, **change)

    assert (response.status_code, response.json["code"]) == (409, "last_supervisor")
    assert list_roles(supervisor) == [("Mai Nguyen", "supervisor")]


@pytest.mark.parametrize("method", ["email", "temporary_password"])
def test_supervisor_who_never_signed_in_does_not_replace_the_last_one(
    warehouse, supervisor, inbox, method
):
    warehouse.add_member(method, role="supervisor")

    assert warehouse.update_member(supervisor.user, role="packer").status_code == 409


def test_concurrent_demotions_leave_one_supervisor(app, warehouse, supervisor):
    users = [supervisor.user] + [warehouse.add_packer(f"Packer{index}").user for index in range(7)]
    for user in users:
        warehouse.update_member(user, role="supervisor")
    barrier = Barrier(len(users))

    def demote_user(user):
        with app.app_context():
            barrier.wait()
            try:
                update_member(UUID(warehouse.id), UUID(user["id"]), MemberUpdate(role="packer"))
            except ApiError as error:
                return error.response.code
        return "demoted"

    with ThreadPoolExecutor(len(users)) as executor:
        outcomes = sorted(executor.map(demote_user, users))

    assert outcomes == ["demoted"] * 7 + ["last_supervisor"]
