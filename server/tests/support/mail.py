"""A real SMTP server on loopback, and the messages that it has received."""

import re
import socket
from email import message_from_bytes, policy

from aiosmtpd.controller import Controller


def get_free_port():
    with socket.socket() as probe:
        probe.bind(("127.0.0.1", 0))
        return probe.getsockname()[1]


def get_text(message, subtype="plain"):
    return message.get_body([subtype]).get_content()


class Inbox:
    """Runs while it is open as a context manager. `smtp_options` go to aiosmtpd."""

    def __init__(self, **smtp_options):
        self.messages = []
        self.refused_addresses = set()
        self.port = get_free_port()
        self.controller = Controller(self, hostname="127.0.0.1", port=self.port, **smtp_options)

    def __enter__(self):
        self.controller.start()
        return self

    def __exit__(self, *_exception):
        self.controller.stop()

    async def handle_RCPT(self, _server, _session, envelope, address, _options):  # noqa: N802
        if address in self.refused_addresses:
            return "550 No such user"
        envelope.rcpt_tos.append(address)
        return "250 OK"

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        return "250 OK"

    def list_recipients(self):
        return [message["To"] for message in self.messages]

    def get_latest_token(self):
        return re.search(r"/desktop/password/#(\S+)", get_text(self.messages[-1]))[1]
