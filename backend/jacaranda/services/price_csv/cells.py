"""Parses one cell's text."""

import re
from decimal import Decimal

from jacaranda.services.price_csv.vocabulary import normalize_word

_EURO_PATTERN = re.compile(r"€|euros?|eur|(?<=\d)[.,][-–]+", re.IGNORECASE)
_OTHER_CURRENCY_PATTERN = re.compile(r"[£$¥]|gbp|usd|chf|sek|kr", re.IGNORECASE)
_AMBIGUOUS_AMOUNT_PATTERN = re.compile(r"[1-9][0-9]{0,2}[.,][0-9]{3}")
# Digits, grouped in threes or not, then up to two decimals after a mark other than the group's.
_AMOUNT_PATTERN = re.compile(
    r"(?P<whole>[0-9]{0,9}|[0-9]{1,3}(?P<group>[., '’])[0-9]{3}((?P=group)[0-9]{3})?)"
    r"((?!(?P=group))[.,](?P<fraction>[0-9]{1,2})0*)?"
)
_PERCENTAGE_PATTERN = re.compile(r"(?P<number>[0-9]{1,3}([.,][0-9]{1,6})?) ?(?P<sign>%)?")


class PriceFileError(ValueError):
    """A problem that the text at the locale key `operator.import.<code>` explains."""

    def __init__(self, code: str, row: int | None = None, **parameters: object) -> None:
        super().__init__(f"{code} in row={row}: {parameters}")
        self.code, self.row, self.parameters = code, row, parameters


def parse_cents(text: str) -> int:
    """Accept a decimal comma or point. "1.234" is refused, as it can mean either."""
    if _OTHER_CURRENCY_PATTERN.search(text):
        raise PriceFileError("other_currency")
    number = " ".join(_EURO_PATTERN.sub("", text).split())
    if _AMBIGUOUS_AMOUNT_PATTERN.fullmatch(number):
        raise PriceFileError("ambiguous_price")
    match = _AMOUNT_PATTERN.fullmatch(number)
    if not number or match is None:
        raise PriceFileError("invalid_price")
    return int(re.sub(r"\D", "", match["whole"]) + (match["fraction"] or "").ljust(2, "0"))


def parse_vat_rate(text: str) -> int:
    """Accept "21", "21,00 %", and the "0.21" that a spreadsheet stores for 21%."""
    match = _PERCENTAGE_PATTERN.fullmatch(" ".join(text.split()))
    if match is None:
        raise PriceFileError("invalid_vat_rate")
    rate = Decimal(match["number"].replace(",", "."))
    if rate < 1 and not match["sign"]:
        rate *= 100
    if rate != int(rate):
        raise PriceFileError("invalid_vat_rate")
    return int(rate)


def parse_choice(values_by_word: dict[str, str], text: str) -> str:
    if (value := values_by_word.get(normalize_word(text))) is None:
        choices = ", ".join(dict.fromkeys(values_by_word.values()))
        raise PriceFileError("unknown_choice", choices=choices)
    return value
