from email import message_from_bytes, policy

from aiosmtpd.controller import Controller

from tests.support.services import find_free_port


class Mailbox:
    """A real SMTP server that keeps what it receives. Set `reply` to refuse mail."""

    def __init__(self):
        self._controller = Controller(self, hostname="127.0.0.1", port=find_free_port())
        self.url = f"smtp://127.0.0.1:{self._controller.port}"
        self.clear()

    def __enter__(self):
        self._controller.start()
        return self

    def __exit__(self, *_):
        self._controller.stop()

    def clear(self):
        self.messages = []
        self.reply = "250 OK"

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802 (named by aiosmtpd)
        if self.reply.startswith("2"):
            self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        return self.reply
