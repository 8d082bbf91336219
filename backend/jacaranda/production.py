"""The production entry: the application with its real gateways, configured by the environment."""

import gc

from starlette.types import ASGIApp

from jacaranda.core.clock import SystemClock
from jacaranda.core.log_format import configure_logging
from jacaranda.core.settings import ProcessSettings, Settings
from jacaranda.gateways import Gateways
from jacaranda.gateways.file_storage import create_file_storage
from jacaranda.gateways.mail import SmtpMailSender
from jacaranda.gateways.text_classifier import TextClassifier
from jacaranda.http.request_log import RequestLogMiddleware
from jacaranda.main import create_app
from jacaranda.services.push import WebSocketPushService


def build_production_gateways(settings: Settings) -> Gateways:
    return Gateways(
        clock=SystemClock(),
        file_storage=create_file_storage(settings.file_storage_url),
        mail=SmtpMailSender(settings.smtp_url, settings.mail_from),
        push=WebSocketPushService(settings.database_url),
        payment=settings.card_gateway() if settings.card_gateway else None,
        classifier=TextClassifier(),
    )


def create_production_app() -> ASGIApp:
    """Called once in each worker process."""
    configure_logging(ProcessSettings().log_level)
    settings = Settings()
    app = create_app(settings, build_production_gateways(settings))
    # A full collection would otherwise scan every imported object, and pause requests meanwhile.
    gc.collect()
    gc.freeze()
    # Outermost, so that the response to an unhandled exception is logged too.
    return RequestLogMiddleware(app)
