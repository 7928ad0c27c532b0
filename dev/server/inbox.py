"""An aiosmtpd handler that prints each email's text and saves its HTML as a numbered file."""

from argparse import ArgumentParser
from email import message_from_bytes, policy
from pathlib import Path
from typing import Self
from urllib.parse import quote

from aiosmtpd.smtp import Envelope


class Inbox:
    def __init__(self, output_directory: Path) -> None:
        self.output_directory = output_directory

    @classmethod
    def from_cli(cls, _parser: ArgumentParser, output_directory: str) -> Self:
        return cls(Path(output_directory))

    async def handle_DATA(self, _server: object, _session: object, envelope: Envelope) -> str:  # noqa: N802
        message = message_from_bytes(envelope.original_content or b"", policy=policy.default)
        directory = self.output_directory / quote(message["To"], safe="@")
        directory.mkdir(parents=True, exist_ok=True)
        path = directory / f"{len(list(directory.iterdir())) + 1}.html"
        bodies = {part.get_content_type(): part for part in message.walk()}
        path.write_text(bodies["text/html"].get_content(), encoding="utf-8")
        print(f"To: {message['To']}\nSubject: {message['Subject']}\nSaved as {path}\n")
        print(bodies["text/plain"].get_content())
        return "250 OK"
