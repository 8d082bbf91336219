from smtplib import SMTPNotSupportedError

import pytest
from pydantic import AnyUrl, NameEmail

from jacaranda.gateways.mail import Email, SmtpMailSender
from tests.support.production import run_smtp_server

SENDER = NameEmail("Sol y Mar, Málaga", "hola@example.com")


@pytest.fixture
def mailbox():
    with run_smtp_server() as mailbox:
        yield mailbox


async def test_line_break_in_a_subject_adds_no_header(mailbox):
    mail_sender = SmtpMailSender(AnyUrl(f"smtp://127.0.0.1:{mailbox.port}"), SENDER)

    await mail_sender.send_email(Email("karin@example.com", "Ático\r\nX-Note: 1", "Hej"))

    [message] = mailbox.messages
    assert (message["Subject"], message["X-Note"]) == ("Ático X-Note: 1", None)


async def test_sender_name_with_a_comma_stays_one_address(mailbox):
    mail_sender = SmtpMailSender(AnyUrl(f"smtp://127.0.0.1:{mailbox.port}"), SENDER)

    await mail_sender.send_email(Email("karin@example.com", "Hola", "Hej"))

    [address] = mailbox.messages[0]["From"].addresses
    assert (address.display_name, address.addr_spec) == (SENDER.name, SENDER.email)


async def test_password_is_not_sent_to_a_server_without_starttls(mailbox):
    mail_sender = SmtpMailSender(AnyUrl(f"smtp://user:secret@127.0.0.1:{mailbox.port}"), SENDER)

    with pytest.raises(SMTPNotSupportedError, match="STARTTLS"):
        await mail_sender.send_email(Email("karin@example.com", "Hola", "Hej"))
