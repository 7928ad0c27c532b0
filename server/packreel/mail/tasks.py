import logging
from smtplib import SMTPRecipientsRefused
from uuid import UUID

from celery import shared_task

from packreel.accounts.models import UserRow
from packreel.accounts.service import find_active_user
from packreel.auth.password_tokens import issue_password_token
from packreel.database import db
from packreel.mail.daily_notice import claim_due_recipients, render_daily_notice
from packreel.mail.delivery import is_mail_configured, send_message
from packreel.mail.password_email import render_password_email

logger = logging.getLogger(__name__)

# Retries a failed delivery for up to 15 minutes.
mail_task = shared_task(
    autoretry_for=(OSError,),
    dont_autoretry_for=(SMTPRecipientsRefused,),
    retry_backoff=30,
    max_retries=5,
)


@mail_task
def send_password_email(email: str) -> None:
    """The token is created here, so that it never passes through Redis."""
    user = find_active_user(email)
    if user is None or not user.has_mailbox:
        return
    token = issue_password_token(user)
    user.has_mail_failed = False
    db.session.commit()
    try:
        send_message(render_password_email(user, token))
    except OSError as error:
        logger.error("could not send the password email of user %s: %r", user.id, error)
        user.has_mail_failed = True
        db.session.commit()
        raise


@shared_task
def schedule_daily_notices() -> None:
    if is_mail_configured():
        for user_id in claim_due_recipients():
            send_daily_notice.delay(str(user_id))


@mail_task
def send_daily_notice(user_id: str) -> None:
    message = render_daily_notice(db.session.get_one(UserRow, UUID(user_id)))
    if message is not None:
        send_message(message)
