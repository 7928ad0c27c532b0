import pytest

from tests.support.clients import Phone


@pytest.fixture
def create_account(app, empty_database):
    def invoke_command(time_zone="Asia/Bangkok", password="a long password"):
        options = {
            "name": "Siam Parcel",
            "time-zone": time_zone,
            "email": "Nok@Example.com",
            "display-name": "Nok",
            "password": password,
        }
        arguments = [f"--{name}={value}" for name, value in options.items()]
        return app.test_cli_runner().invoke(args=["create-account", *arguments])

    return invoke_command


def test_first_supervisor_can_sign_in_to_the_new_account(app, create_account):
    create_account()

    session = Phone(app, "nok@example.com", "a long password").get_session()

    assert session["user"]["role"] == "supervisor"
    assert session["account"]["timeZone"] == "Asia/Bangkok"


def test_unknown_time_zone_is_refused(create_account):
    assert "must be an IANA time zone" in create_account(time_zone="Bangkok").output


def test_email_in_use_is_refused(create_account):
    create_account()

    assert "is already in use" in create_account().output


def test_guessable_password_is_refused(create_account):
    assert "too easy to guess" in create_account(password="password1").output
