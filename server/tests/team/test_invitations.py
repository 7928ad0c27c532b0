from datetime import timedelta

from kombu.exceptions import OperationalError

from packreel.mail.tasks import send_password_email
from tests.support.mail import get_text
from tests.support.warehouse import NEW_PASSWORD, PASSWORD

EMAIL = "budi@lotus.example.com"


def list_emails(supervisor):
    return [user["email"] for user in supervisor.http.get("/users").json["items"]]


def test_invited_user_chooses_a_password_and_signs_in(warehouse, inbox, visitor):
    warehouse.add_member("email")

    visitor.redeem_token(inbox.get_latest_token(), NEW_PASSWORD)

    user = visitor.sign_in(EMAIL, NEW_PASSWORD).json["user"]
    assert (user["accountId"], user["mustChangePassword"]) == (warehouse.id, False)


def test_invitation_names_the_account(warehouse, inbox):
    warehouse.add_member("email")

    [message] = inbox.messages
    assert (message["To"], message["Subject"]) == (EMAIL, "Join lotus.example.com on Packreel")


def test_html_part_has_the_same_link_as_the_text_part(warehouse, inbox):
    warehouse.add_member("email")

    assert f'/password/#{inbox.get_latest_token()}"' in get_text(inbox.messages[0], "html")


def test_markup_in_a_name_stays_text(warehouse, inbox):
    warehouse.add_member("email", displayName="<b>Budi</b>")

    assert "Hello <b>Budi</b>," in get_text(inbox.messages[0])
    assert "Hello &lt;b&gt;Budi&lt;/b&gt;," in get_text(inbox.messages[0], "html")


def test_link_says_whom_it_is_for(warehouse, inbox, visitor):
    warehouse.add_member("email", language="id")

    body = {"token": inbox.get_latest_token()}

    assert visitor.http.post("/auth/password-token/lookup", json=body).json == {
        "email": EMAIL,
        "accountName": "lotus.example.com",
        "language": "id",
        "isInvited": True,
    }


def test_invitation_lasts_6_days(warehouse, inbox, visitor, clock):
    warehouse.add_member("email")
    clock.shift(timedelta(days=6))

    assert visitor.redeem_token(inbox.get_latest_token(), NEW_PASSWORD).status_code == 204


def test_invitation_expires_after_7_days(warehouse, inbox, visitor, clock):
    warehouse.add_member("email")
    clock.shift(timedelta(days=7))

    assert visitor.redeem_token(inbox.get_latest_token(), NEW_PASSWORD).status_code == 410


def test_deactivation_withdraws_the_invitation_for_good(warehouse, inbox, visitor):
    member = warehouse.add_member("email").json["member"]

    warehouse.update_member(member, isActive=False)
    warehouse.update_member(member, isActive=True)

    assert visitor.redeem_token(inbox.get_latest_token(), NEW_PASSWORD).status_code == 410


def test_supervisors_reset_email_leaves_the_password_until_it_is_used(
    warehouse, phone, inbox, visitor
):
    warehouse.reset_password(phone.user, "email")

    assert inbox.messages[0]["Subject"] == "Reset your Packreel password"
    assert visitor.sign_in("linh@lotus.example.com", PASSWORD).status_code == 200


def test_invitation_without_a_mail_server_adds_nobody(warehouse, supervisor):
    response = warehouse.add_member("email")

    assert (response.status_code, response.json["code"]) == (409, "mail_not_configured")
    assert list_emails(supervisor) == ["mai@lotus.example.com"]


def test_invitation_to_an_address_without_a_domain_adds_nobody(warehouse, supervisor, inbox):
    assert warehouse.add_member("email", email="budi@lotus").json["code"] == "email_undeliverable"
    assert list_emails(supervisor) == ["mai@lotus.example.com"]


def test_supervisor_sees_that_the_mail_server_refused_an_invitation(warehouse, supervisor, inbox):
    inbox.refused_addresses.add(EMAIL)

    warehouse.add_member("email")

    assert supervisor.http.get("/users").json["items"][0]["hasMailFailed"] is True


def test_supervisor_sees_that_an_invitation_could_not_be_queued(warehouse, inbox, monkeypatch):
    def raise_broker_error(*_arguments, **_options):
        raise OperationalError

    monkeypatch.setattr(send_password_email, "apply_async", raise_broker_error)

    assert warehouse.add_member("email").json["member"]["hasMailFailed"] is True
