"""Queues password emails on behalf of a request."""

from email_validator import EmailNotValidError, validate_email

from packreel.accounts.models import UserRow
from packreel.api.errors import ApiError, ErrorCode
from packreel.database import db
from packreel.jobs import enqueue_task
from packreel.mail.delivery import is_mail_configured
from packreel.mail.tasks import send_password_email


def check_mail_configured() -> None:
    if not is_mail_configured():
        raise ApiError(409, ErrorCode.MAIL_NOT_CONFIGURED, "MAIL_SERVER is not set")


def request_reset_email(email: str) -> None:
    """The task looks `email` up, so that the reply takes as long for an unknown one."""
    check_mail_configured()
    if not enqueue_task(send_password_email, email):
        raise ApiError(503, ErrorCode.UNAVAILABLE, "job queue is unavailable")


def request_member_email(user: UserRow) -> None:
    """Record that `user` has a mailbox, commit, and queue their invitation or reset email."""
    check_mail_configured()
    try:
        validate_email(user.email, allow_smtputf8=False, check_deliverability=False)
    except EmailNotValidError as error:
        raise ApiError(422, ErrorCode.EMAIL_UNDELIVERABLE, str(error)) from None
    user.has_mailbox = True
    user.has_mail_failed = False
    db.session.commit()
    if not enqueue_task(send_password_email, user.email):
        user.has_mail_failed = True
        db.session.commit()
