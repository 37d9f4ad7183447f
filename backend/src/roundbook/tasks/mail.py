"""Renders mail from `templates/` and sends it over SMTP."""

import smtplib
import ssl
from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from email.message import EmailMessage
from email.utils import formatdate, make_msgid
from urllib.parse import unquote, urlsplit

from jinja2 import Environment, PackageLoader, StrictUndefined, select_autoescape

from roundbook.config import get_settings
from roundbook.domain.enums import Language

SMTP_TIMEOUT_SECONDS = 20

template_environment = Environment(
    loader=PackageLoader("roundbook.tasks"),
    autoescape=select_autoescape(["html"]),
    undefined=StrictUndefined,
    trim_blocks=True,
    lstrip_blocks=True,
)


@dataclass(frozen=True)
class MailAttachment:
    file_name: str
    mime_type: str
    content: bytes


def send_mail(
    *,
    recipients: Sequence[str],
    subject: str,
    template_name: str,
    language: Language,
    values: Mapping[str, object],
    attachments: Sequence[MailAttachment] = (),
    reply_to: str | None = None,
) -> list[str]:
    """Send `<template_name>.txt` and `.html` as one message and return the refused recipients.

    Raises `OSError`, the base class of smtplib's errors, if no recipient was accepted.
    """
    settings = get_settings()
    sender_domain = settings.mail_from.email.rpartition("@")[2]
    template_values = {**values, "subject": subject, "language": language}

    message = EmailMessage()
    message["From"] = str(settings.mail_from)
    message["To"] = ", ".join(recipients)
    message["Subject"] = collapse_whitespace(subject)
    message["Date"] = formatdate(usegmt=True)
    message["Message-ID"] = make_msgid(domain=sender_domain)
    message["Auto-Submitted"] = "auto-generated"
    if reply_to:
        message["Reply-To"] = reply_to
    message.set_content(render_template(f"{template_name}.txt", template_values))
    message.add_alternative(
        render_template(f"{template_name}.html", template_values), subtype="html"
    )
    for attachment in attachments:
        maintype, _, subtype = attachment.mime_type.partition("/")
        message.add_attachment(
            attachment.content,
            maintype=maintype,
            subtype=subtype,
            filename=collapse_whitespace(attachment.file_name),
        )
    return transmit_message(message, str(settings.smtp_url))


def render_template(file_name: str, values: Mapping[str, object]) -> str:
    return template_environment.get_template(file_name).render(values)


def collapse_whitespace(header_value: str) -> str:
    """Users' text may hold line breaks, which are not valid in a header."""
    return " ".join(header_value.split())


def transmit_message(message: EmailMessage, smtp_url: str) -> list[str]:
    """`smtps://` uses implicit TLS. `smtp://` requires STARTTLS if the URL has credentials."""
    url = urlsplit(smtp_url)
    host, port = url.hostname or "", url.port or 0
    connection = (
        smtplib.SMTP_SSL(
            host, port, timeout=SMTP_TIMEOUT_SECONDS, context=ssl.create_default_context()
        )
        if url.scheme == "smtps"
        else smtplib.SMTP(host, port, timeout=SMTP_TIMEOUT_SECONDS)
    )
    with connection:
        if url.username:
            if url.scheme == "smtp":
                connection.starttls(context=ssl.create_default_context())
            connection.login(unquote(url.username), unquote(url.password or ""))
        return list(connection.send_message(message))
