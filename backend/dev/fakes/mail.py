import logging

from jacaranda.gateways.mail import Email

logger = logging.getLogger(__name__)


class FakeMailSender:
    """Records and logs each email, so that a developer can read its code."""

    def __init__(self) -> None:
        self.emails: list[Email] = []
        self.remaining_failure_count = 0

    async def send_email(self, email: Email) -> None:
        if self.remaining_failure_count:
            self.remaining_failure_count -= 1
            raise ConnectionError("FakeMailSender has remaining_failure_count > 0")
        self.emails.append(email)
        logger.info("Email to %s: %s\n%s", email.recipient, email.subject, email.body)
