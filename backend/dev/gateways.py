from dataclasses import dataclass, field

from dev.fakes.classifier import FakeClassifier
from dev.fakes.clock import FakeClock
from dev.fakes.mail import FakeMailSender
from dev.fakes.payment import FakePaymentGateway
from dev.fakes.push import FakePushService
from jacaranda.gateways import Gateways
from jacaranda.gateways.file_storage import FileStorage


@dataclass(frozen=True)
class Fakes:
    clock: FakeClock = field(default_factory=FakeClock)
    mail: FakeMailSender = field(default_factory=FakeMailSender)
    push: FakePushService = field(default_factory=FakePushService)
    payment: FakePaymentGateway = field(default_factory=FakePaymentGateway)
    classifier: FakeClassifier = field(default_factory=FakeClassifier)

    def build_gateways(self, file_storage_url: str) -> Gateways:
        return Gateways(
            clock=self.clock,
            file_storage=FileStorage(file_storage_url),
            mail=self.mail,
            push=self.push,
            payment=self.payment,
            classifier=self.classifier,
        )
