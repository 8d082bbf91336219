"""Finds the header and the data rows in a file as a spreadsheet saved it."""

import csv
from dataclasses import dataclass
from io import StringIO
from itertools import islice

from charset_normalizer import from_bytes

from jacaranda.core.csv_export import unescape_formula
from jacaranda.services.price_csv.cells import PriceFileError
from jacaranda.services.price_csv.vocabulary import find_column

ENCODINGS = ["utf_8", "utf_16", "cp1252"]
DELIMITERS = ";,\t|"
REQUIRED_COLUMNS = ("code", "label", "category", "price")
MAX_ROW_COUNT = 5000
# The header is looked for within these bounds, below any title.
HEADER_SEARCH_LINE_COUNT = 50
HEADER_SEARCH_CHARACTER_COUNT = 20_000


@dataclass(frozen=True)
class TableRow:
    number: int
    cells: list[str]


@dataclass(frozen=True)
class Table:
    headers: list[str]
    # The index of each recognized column.
    column_indexes: dict[str, int]
    ignored_headers: list[str]
    rows: list[TableRow]


def _count_known_columns(cells: list[str]) -> int:
    return len({find_column(cell) for cell in cells} - {None})


def _detect_delimiter(text: str) -> str:
    """Return the delimiter that splits one of the first lines into the most column names."""
    lines = text[:HEADER_SEARCH_CHARACTER_COUNT].splitlines()[:HEADER_SEARCH_LINE_COUNT]
    return max(
        DELIMITERS,
        key=lambda delimiter: max(
            (_count_known_columns(line.split(delimiter)) for line in lines), default=0
        ),
    )


def _read_filled_rows(text: str) -> list[TableRow]:
    delimiter = _detect_delimiter(text)
    reader = csv.reader(
        StringIO(text, newline=""), delimiter=delimiter, skipinitialspace=True, strict=True
    )
    rows, number = [], 0
    try:
        for number, cells in enumerate(reader, start=1):
            if "".join(cells).strip():
                rows.append(TableRow(number, [unescape_formula(cell.strip()) for cell in cells]))
            if len(rows) > MAX_ROW_COUNT + HEADER_SEARCH_LINE_COUNT:
                break
    except csv.Error as error:
        raise PriceFileError("malformed_row", number + 1) from error
    return rows


def _index_columns(header: TableRow) -> dict[str, int]:
    column_indexes: dict[str, int] = {}
    for index, cell in enumerate(header.cells):
        if column := find_column(cell):
            if column in column_indexes:
                other_header = header.cells[column_indexes[column]]
                raise PriceFileError("duplicate_column", header.number, a=other_header, b=cell)
            column_indexes[column] = index
    if missing_columns := [column for column in REQUIRED_COLUMNS if column not in column_indexes]:
        raise PriceFileError("missing_columns", header.number, columns=", ".join(missing_columns))
    return column_indexes


def _find_header(rows: list[TableRow]) -> TableRow:
    candidates = [
        row
        for row in islice(rows, HEADER_SEARCH_LINE_COUNT)
        if len(row.cells) + sum(map(len, row.cells)) <= HEADER_SEARCH_CHARACTER_COUNT
    ]
    header = max(candidates, key=lambda row: _count_known_columns(row.cells), default=None)
    if header is None or _count_known_columns(header.cells) < 2:
        raise PriceFileError("no_header", columns=", ".join(REQUIRED_COLUMNS))
    return header


def read_table(content: bytes) -> Table:
    text = str(from_bytes(content, cp_isolation=ENCODINGS, threshold=1).best() or "")
    if not text or "\x00" in text:
        raise PriceFileError("not_csv")
    rows = _read_filled_rows(text)
    header = _find_header(rows)
    column_indexes = _index_columns(header)
    data_rows = [row for row in rows if row.number > header.number and row.cells != header.cells]
    if not data_rows:
        raise PriceFileError("no_items")
    if len(data_rows) > MAX_ROW_COUNT or len(rows) > MAX_ROW_COUNT + HEADER_SEARCH_LINE_COUNT:
        raise PriceFileError("too_many_rows", limit=MAX_ROW_COUNT)
    column_count = max(index for index, cell in enumerate(header.cells) if cell) + 1
    ignored_headers = [cell for cell in header.cells if cell and not find_column(cell)]
    return Table(header.cells[:column_count], column_indexes, ignored_headers, data_rows)
