"""Sends a message over SMTP."""

import smtplib
import ssl
from contextlib import closing, suppress
from email import charset
from email.header import Header

from flask import Flask, current_app
from flask_mail import Connection, Mail, Message

from packreel.settings import Settings, get_settings

SMTP_TIMEOUT_SEC = 20

# Flask-Mail sends UTF-8 unencoded, and a Thai or Burmese paragraph can exceed SMTP's line limit.
charset.add_charset("utf-8", charset.SHORTEST, charset.BASE64, "utf-8")

mail = Mail()


class VerifiedConnection(Connection):
    """Flask-Mail's own connection accepts any certificate and has no timeout."""

    def configure_host(self) -> smtplib.SMTP:
        server, port = self.mail.server, self.mail.port
        context = ssl.create_default_context()
        host = (
            smtplib.SMTP_SSL(server, port, timeout=SMTP_TIMEOUT_SEC, context=context)
            if self.mail.use_ssl
            else smtplib.SMTP(server, port, timeout=SMTP_TIMEOUT_SEC)
        )
        if self.mail.use_tls:
            host.starttls(context=context)
        if self.mail.username:
            host.login(self.mail.username, self.mail.password)
        return host

    def __exit__(self, *_exception: object) -> None:
        """A failed QUIT must not hide the delivery's result, or a sent message would be resent."""
        if self.host is not None:
            with closing(self.host), suppress(OSError):
                self.host.quit()


def init_mail(app: Flask, settings: Settings) -> None:
    app.config.update(
        MAIL_SERVER=settings.mail_server,
        MAIL_PORT=settings.mail_port,
        MAIL_USE_TLS=settings.mail_security == "starttls",
        MAIL_USE_SSL=settings.mail_security == "tls",
        MAIL_USERNAME=settings.mail_username,
        MAIL_PASSWORD=settings.mail_password.get_secret_value(),
        MAIL_DEFAULT_SENDER=settings.mail_sender,
    )
    mail.init_app(app)


def is_mail_configured() -> bool:
    return get_settings().mail_server is not None


def send_message(message: Message) -> None:
    """Raise `OSError`, which includes `SMTPException`, unless the mail server accepts `message`."""
    # Flask-Mail's own folding leaves a long first line, and Python loses spaces as it refolds it.
    message.subject = Header(message.subject, header_name="Subject").encode(linesep="\r\n")
    with VerifiedConnection(current_app.extensions["mail"]) as connection:
        connection.send(message)
