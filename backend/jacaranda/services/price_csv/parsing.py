"""Turns a file into validated price items, or into problems that name their row and cause."""

from collections.abc import Callable
from dataclasses import dataclass, field
from functools import partial
from typing import Any

from pydantic import TypeAdapter, ValidationError

from jacaranda.core.localization import Locale
from jacaranda.schemas.base import Name
from jacaranda.schemas.price_items import (
    MAX_PRICE_CENTS,
    MAX_VAT_RATE,
    PriceCents,
    PriceCode,
    PriceItemInput,
    VatRate,
)
from jacaranda.services.price_csv.cells import (
    PriceFileError,
    parse_cents,
    parse_choice,
    parse_vat_rate,
)
from jacaranda.services.price_csv.table import REQUIRED_COLUMNS, Table, TableRow, read_table
from jacaranda.services.price_csv.vocabulary import (
    BOOLEANS,
    CATEGORIES,
    TRANSLATION_COLUMNS,
    USAGES,
)

MAX_PROBLEM_COUNT = 50
MAX_QUOTED_VALUE_LENGTH = 60

_validate_name = TypeAdapter(Name).validate_python
_validate_cents = TypeAdapter(PriceCents).validate_python
_validate_vat_rate = TypeAdapter(VatRate).validate_python
CELL_PARSERS: dict[str, Callable[[str], Any]] = {
    "code": TypeAdapter(PriceCode).validate_python,
    "label": _validate_name,
    "category": partial(parse_choice, CATEGORIES),
    "price": lambda text: _validate_cents(parse_cents(text)),
    "vat_rate": lambda text: _validate_vat_rate(parse_vat_rate(text)),
    "active": partial(parse_choice, BOOLEANS),
    "usage": partial(parse_choice, USAGES),
    **dict.fromkeys(TRANSLATION_COLUMNS, _validate_name),
}
# The problem, and its limit, when a well-formed number breaks the schema's bounds.
RANGE_PROBLEMS = {
    "price": ("price_out_of_range", MAX_PRICE_CENTS // 100),
    "vat_rate": ("vat_rate_out_of_range", MAX_VAT_RATE),
}


@dataclass
class PriceFile:
    # The fields that the file leaves open are unset in each form.
    forms: list[PriceItemInput] = field(default_factory=list)
    # The languages that have a column. An empty cell there removes the translation.
    locales: list[Locale] = field(default_factory=list)
    ignored_headers: list[str] = field(default_factory=list)
    problems: list[PriceFileError] = field(default_factory=list)


def _parse_cell(column: str, text: str) -> Any:
    if not text:
        if column in REQUIRED_COLUMNS:
            raise PriceFileError("empty_cell")
        return None
    try:
        return CELL_PARSERS[column](text)
    except ValidationError as error:
        problem = error.errors()[0]
        # The other columns hold text, whose errors are string_too_long and code_reserved.
        text_problem = (problem["type"], problem.get("ctx", {}).get("max_length"))
        code, limit = RANGE_PROBLEMS.get(column, text_problem)
        raise PriceFileError(code, limit=limit) from error


def _parse_row(table: Table, row: TableRow) -> PriceItemInput:
    if any(row.cells[len(table.headers) :]):
        raise PriceFileError("extra_cells")
    values = {}
    for column, index in table.column_indexes.items():
        text = row.cells[index] if index < len(row.cells) else ""
        try:
            values[column] = _parse_cell(column, text)
        except PriceFileError as error:
            error.parameters.update(
                column=table.headers[index], value=text[:MAX_QUOTED_VALUE_LENGTH]
            )
            raise
    labels = {
        locale: label
        for column, locale in TRANSLATION_COLUMNS.items()
        if (label := values.pop(column, None))
    }
    fields = {name: value for name, value in values.items() if value is not None or name == "usage"}
    return PriceItemInput.model_validate(fields | {"unit_cents": values["price"], "labels": labels})


def _claim_unique_values(
    form: PriceItemInput, row: TableRow, row_numbers: dict[tuple[str, str], int]
) -> None:
    for column, value in (("code", form.code), ("usage", form.usage)):
        if value:
            first_row = row_numbers.setdefault((column, value.lower()), row.number)
            if first_row != row.number:
                raise PriceFileError("duplicate_value", value=value, first_row=first_row)


def parse_price_file(content: bytes) -> PriceFile:
    try:
        table = read_table(content)
    except PriceFileError as error:
        return PriceFile(problems=[error])
    locales = [
        locale for column, locale in TRANSLATION_COLUMNS.items() if column in table.column_indexes
    ]
    price_file = PriceFile(locales=locales, ignored_headers=table.ignored_headers)
    row_numbers: dict[tuple[str, str], int] = {}
    for row in table.rows:
        try:
            form = _parse_row(table, row)
            _claim_unique_values(form, row, row_numbers)
            price_file.forms.append(form)
        except PriceFileError as error:
            error.row = row.number
            price_file.problems.append(error)
            if len(price_file.problems) == MAX_PROBLEM_COUNT:
                break
    return price_file
