"""Lays an email's content out as an HTML part and a text part."""

from dataclasses import dataclass

from flask import render_template
from flask_mail import Message

from packreel.accounts.enums import Language
from packreel.accounts.models import UserRow
from packreel.i18n import translate


@dataclass(frozen=True)
class EmailContent:
    subject: str
    heading: str
    paragraphs: list[str]
    action_label: str
    action_url: str
    footnote: str


def render_message(user: UserRow, content: EmailContent) -> Message:
    language = user.language or Language.ENGLISH
    context = {
        "content": content,
        "language": language.value,
        "greeting": translate(language, "mail:greeting", name=user.display_name),
        "link_hint": translate(language, "mail:linkHint"),
    }
    return Message(
        subject=content.subject,
        recipients=[user.email],
        body=render_template("email.txt", **context),
        html=render_template("email.html", **context),
        extra_headers={"Auto-Submitted": "auto-generated"},
    )
