"""CSV in the dialect of Spanish spreadsheets: semicolons, decimal commas and a byte order mark."""

import csv
import re
from collections.abc import Iterable
from datetime import date
from decimal import Decimal
from io import StringIO

CsvValue = str | int | Decimal | date | None

CSV_MEDIA_TYPE = "text/csv; charset=utf-8"
# Leading apostrophes are part of the match, which makes the escape reversible.
_FORMULA_PATTERN = re.compile(r"'*(\s*[=+\-@]|[\t\r])")


def convert_cents_to_decimal(amount_cents: int) -> Decimal:
    return Decimal(amount_cents).scaleb(-2)


def escape_formula(text: str) -> str:
    """Prefix an apostrophe to `text` that a spreadsheet would evaluate."""
    return f"'{text}" if _FORMULA_PATTERN.match(text) else text


def unescape_formula(cell: str) -> str:
    """The inverse of `escape_formula`."""
    return cell.removeprefix("'") if _FORMULA_PATTERN.match(cell) else cell


def _format_cell(value: CsvValue) -> CsvValue:
    if isinstance(value, Decimal):
        return f"{value:f}".replace(".", ",")
    return escape_formula(value) if isinstance(value, str) else value


def write_csv(rows: Iterable[Iterable[CsvValue]]) -> bytes:
    """Serialize `rows`. Pass an amount as a `Decimal`, since a negative string is escaped."""
    buffer = StringIO()
    csv.writer(buffer, delimiter=";").writerows(map(_format_cell, row) for row in rows)
    return buffer.getvalue().encode("utf-8-sig")
