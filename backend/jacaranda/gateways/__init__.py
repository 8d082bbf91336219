from dataclasses import dataclass

from jacaranda.core.clock import Clock
from jacaranda.gateways.classifier import Classifier
from jacaranda.gateways.file_storage import FileStorage
from jacaranda.gateways.mail import MailSender
from jacaranda.gateways.payment import PaymentGateway
from jacaranda.gateways.push import PushService


@dataclass(frozen=True)
class Gateways:
    """Everything outside the database. The entry point chooses the implementations."""

    clock: Clock
    file_storage: FileStorage
    mail: MailSender
    push: PushService
    payment: PaymentGateway | None
    classifier: Classifier | None
