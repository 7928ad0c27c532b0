"""The invitation and the password reset email."""

from flask_mail import Message

from packreel.accounts.models import UserRow
from packreel.accounts.service import get_account
from packreel.i18n import translate
from packreel.mail.rendering import EmailContent, render_message
from packreel.settings import get_settings


def render_password_email(user: UserRow, token: str) -> Message:
    section = "invitation" if user.is_invited else "reset"
    values = {"account": get_account(user.account_id).name, "email": user.email}

    def get_text(key: str) -> str:
        return translate(user.language, f"mail:{section}.{key}", **values)

    content = EmailContent(
        subject=get_text("subject"),
        heading=get_text("heading"),
        paragraphs=[get_text("introduction"), get_text("instruction")],
        action_label=get_text("action"),
        # A browser doesn't send the fragment, so the token appears in no log.
        action_url=f"{get_settings().public_url}/desktop/password/#{token}",
        footnote=get_text("footnote"),
    )
    return render_message(user, content)
