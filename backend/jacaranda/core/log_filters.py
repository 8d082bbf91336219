import logging
import re

_TOKEN_PARAMETER = re.compile(r"(?<=[?&]token=)[^&\s\"]+")


def _redact_token(value: object) -> object:
    return _TOKEN_PARAMETER.sub("[redacted]", value) if isinstance(value, str) else value


class TokenRedactionFilter(logging.Filter):
    """Hides the `token` query parameter, which uvicorn logs with a WebSocket's path."""

    def filter(self, record: logging.LogRecord) -> bool:
        if isinstance(record.args, tuple):
            record.args = tuple(map(_redact_token, record.args))
        return True


_FILTER = TokenRedactionFilter()


def install_token_redaction() -> None:
    for logger_name in ("uvicorn.error", "uvicorn.access"):
        logging.getLogger(logger_name).addFilter(_FILTER)
