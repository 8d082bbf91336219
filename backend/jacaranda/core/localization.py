"""Texts for users, from `jacaranda/locales/<locale>/<namespace>.toml`."""

import tomllib
from datetime import date, datetime
from decimal import Decimal
from enum import StrEnum
from functools import cache
from importlib.resources import files
from typing import Any

from babel import dates, numbers

from jacaranda.core.clock import BUSINESS_TIME_ZONE


class Locale(StrEnum):
    ENGLISH = "en"
    SPANISH = "es"
    GERMAN = "de"
    DUTCH = "nl"
    SWEDISH = "sv"
    FRENCH = "fr"


def _get_babel_locale(locale: Locale) -> str:
    return "en_GB" if locale is Locale.ENGLISH else locale.value


@cache
def load_namespace(locale: Locale, namespace: str) -> dict[str, Any]:
    path = files("jacaranda") / "locales" / locale.value / f"{namespace}.toml"
    return tomllib.loads(path.read_text("utf-8"))


def translate_text(locale: Locale, key: str, /, **parameters: object) -> str:
    """Format the text at `key`, a dotted path that starts with the namespace."""
    namespace, *path = key.split(".")
    node: Any = load_namespace(locale, namespace)
    for segment in path:
        node = node[segment]
    return str(node).format(**parameters)


def format_cents(locale: Locale, amount_cents: int) -> str:
    amount = Decimal(amount_cents) / 100
    return numbers.format_currency(amount, "EUR", locale=_get_babel_locale(locale))


def format_date(locale: Locale, value: date) -> str:
    return dates.format_date(value, "long", locale=_get_babel_locale(locale))


def format_instant(locale: Locale, instant: datetime) -> str:
    """Format `instant` as weekday, date and time in Spain."""
    local_time = instant.astimezone(BUSINESS_TIME_ZONE)
    day = dates.format_date(local_time, "full", locale=_get_babel_locale(locale))
    return f"{day}, {local_time:%H:%M}"
