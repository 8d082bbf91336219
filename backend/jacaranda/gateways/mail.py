import asyncio
import smtplib
import ssl
from dataclasses import dataclass
from email.headerregistry import Address
from email.message import EmailMessage
from email.utils import formatdate, make_msgid
from typing import Protocol
from urllib.parse import unquote

from pydantic import AnyUrl, NameEmail

SMTP_TIMEOUT_SECONDS = 20


@dataclass(frozen=True)
class Email:
    recipient: str
    subject: str
    body: str


class MailSender(Protocol):
    async def send_email(self, email: Email) -> None: ...


class SmtpMailSender:
    """Sends plain-text mail.

    `smtps://` connects over TLS. `smtp://` upgrades with STARTTLS whenever the server offers it,
    and always before sending credentials.
    """

    def __init__(self, smtp_url: AnyUrl, mail_from: NameEmail) -> None:
        self._url = smtp_url
        # Loading the root certificates takes about 30 ms.
        self._tls_context = ssl.create_default_context()
        self._mail_from = Address(mail_from.name, addr_spec=mail_from.email)

    async def send_email(self, email: Email) -> None:
        message = EmailMessage()
        message["From"] = self._mail_from
        message["To"] = email.recipient
        message["Subject"] = " ".join(email.subject.split())
        message["Date"] = formatdate()
        message["Message-ID"] = make_msgid(domain=self._mail_from.domain)
        message.set_content(email.body)
        await asyncio.to_thread(self._deliver_message, message)

    def _deliver_message(self, message: EmailMessage) -> None:
        url, tls_context = self._url, self._tls_context
        host, port = url.host or "", url.port or 0
        with (
            smtplib.SMTP_SSL(host, port, timeout=SMTP_TIMEOUT_SECONDS, context=tls_context)
            if url.scheme == "smtps"
            else smtplib.SMTP(host, port, timeout=SMTP_TIMEOUT_SECONDS)
        ) as client:
            client.ehlo()
            if url.scheme == "smtp" and (url.username or client.has_extn("starttls")):
                client.starttls(context=tls_context)
            if url.username:
                client.login(unquote(url.username), unquote(url.password or ""))
            client.send_message(message)
