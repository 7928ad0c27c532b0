import smtplib
import ssl
import subprocess
from unittest.mock import patch

import pytest
from aiosmtpd.smtp import AuthResult
from flask_mail import Message
from pydantic import SecretStr

from packreel.accounts.enums import Language
from packreel.i18n import translate
from packreel.mail.delivery import send_message
from tests.support.mail import Inbox, get_text


@pytest.fixture(scope="module")
def certificate_path(tmp_path_factory):
    """A self-signed certificate for 127.0.0.1, with its key."""
    path = tmp_path_factory.mktemp("tls") / "smtp.pem"
    key_options = ["-newkey", "ec", "-pkeyopt", "ec_paramgen_curve:P-256", "-nodes"]
    subject = ["-subj", "/CN=smtp", "-addext", "subjectAltName=IP:127.0.0.1"]
    command = ["openssl", "req", "-x509", *key_options, *subject, "-keyout", path, "-out", path]
    subprocess.run(command, check=True, capture_output=True)
    return path


@pytest.fixture
def secure_inbox(configure_mail, certificate_path):
    """An inbox that requires STARTTLS and a login."""

    def authenticate(_server, _session, _envelope, _mechanism, credentials):
        return AuthResult(success=tuple(credentials) == (b"packreel", b"smtp password"))

    context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    context.load_cert_chain(certificate_path)
    with Inbox(
        tls_context=context, require_starttls=True, authenticator=authenticate, auth_required=True
    ) as inbox:
        configure_mail(
            inbox,
            mail_security="starttls",
            mail_username="packreel",
            mail_password=SecretStr("smtp password"),
        )
        yield inbox


def send_text(app, subject="Hello", body="Hello"):
    with app.app_context():
        send_message(Message(subject, ["mai@example.com"], body))


def test_mail_is_sent_over_starttls_with_a_login(app, secure_inbox, certificate_path, monkeypatch):
    monkeypatch.setenv("SSL_CERT_FILE", str(certificate_path))

    send_text(app)

    assert secure_inbox.list_recipients() == ["mai@example.com"]


def test_untrusted_certificate_is_refused(app, secure_inbox):
    with pytest.raises(ssl.SSLCertVerificationError):
        send_text(app)


def test_disconnect_after_acceptance_is_not_a_failure(warehouse, inbox):
    with patch("smtplib.SMTP.quit", side_effect=smtplib.SMTPServerDisconnected):
        member = warehouse.add_member("email").json["member"]

    assert (inbox.list_recipients(), member["hasMailFailed"]) == ([member["email"]], False)


def test_long_burmese_subject_and_paragraph_arrive_intact(app, inbox):
    subject, body = "စကားဝှက်အသစ် ရွေးချယ်ပါ" * 4, "ကုန်လှောင်ရုံ" * 100

    send_text(app, subject, body)

    assert (inbox.messages[0]["Subject"], get_text(inbox.messages[0])) == (subject, body)


@pytest.mark.parametrize("language", Language)
def test_invitation_is_in_the_recipients_language(warehouse, inbox, language):
    warehouse.add_member("email", language=language)

    [message] = inbox.messages
    assert f'<html lang="{language}">' in get_text(message, "html")
    assert message["Subject"] == translate(
        language, "mail:invitation.subject", account="lotus.example.com"
    )
