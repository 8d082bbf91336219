"""Price lists as Spanish, German and British spreadsheets save them."""

import pytest
from babel.numbers import format_currency
from hypothesis import given, strategies

from jacaranda.core.localization import Locale, translate_text
from jacaranda.schemas.price_items import MAX_PRICE_CENTS
from jacaranda.services.price_csv.cells import parse_cents, parse_vat_rate
from jacaranda.services.price_csv.parsing import parse_price_file
from jacaranda.services.price_csv.table import MAX_ROW_COUNT
from tests.support.builders import build_jpeg

HEADER = "code;label;category;price\n"
SPANISH_FILE = (
    "Tarifas 2027;;;\r\n;;;\r\nCÓDIGO;Descripción;Categoría;Precio (€)\r\n"
    "P1;Revisión, baño;Piscina;1.234,50 €\r\n;;;\r\n"
)
EQUIVALENT_FILES = {
    "clean": 'code,label,category,price\nP1,"Revisión, baño",pool,1234.50\n'.encode(),
    "spanish_windows_1252": SPANISH_FILE.encode("cp1252"),
    "spanish_utf_8_with_bom": SPANISH_FILE.encode("utf-8-sig"),
    "german": "sep=;\nPreis;Artikelnummer;Bezeichnung;Kategorie\n"
    "1234,5;P1;Revisión, baño;Schwimmbad".encode("cp1252"),
    "british": '"Prices, 2027",,,\r\n Code ,Description,Category,Unit Price (inc. VAT)\r\n'
    'P1,"Revisión, baño",Pool,"€1,234.50"\r\n'.encode(),
    "unicode_text": "code\tlabel\tcategory\tprice\nP1\tRevisión, baño\tpool\t1234.5".encode(
        "utf-16"
    ),
    "empty_margins": ";code;label;category;price;\r;P1;Revisión, baño;pool;1234,50;".encode(),
}


@pytest.mark.parametrize("content", EQUIVALENT_FILES.values(), ids=EQUIVALENT_FILES)
def test_spreadsheet_file_reads_like_a_clean_one(content):
    [form] = parse_price_file(content).forms

    assert (form.code, form.label, form.category, form.unit_cents) == (
        ("P1", "Revisión, baño", "pool", 123450)
    )


@pytest.mark.parametrize(
    ("text", "expected_cents"),
    [("19,99", 1999), ("19.99", 1999), (" 35 ", 3500), ("35,- €", 3500), ("EUR 0,5", 50)],
)
def test_amount_is_parsed_as_typed(text, expected_cents):
    assert parse_cents(text) == expected_cents


@given(
    strategies.integers(1, MAX_PRICE_CENTS),
    strategies.sampled_from(["es_ES", "de_DE", "de_CH", "en_GB", "nl_NL", "sv_SE", "fr_FR"]),
)
def test_formatted_amount_is_parsed_in_every_locale(cents, locale):
    assert parse_cents(format_currency(cents / 100, "EUR", locale=locale)) == cents


@pytest.mark.parametrize("text", ["21", "21%", "21,00 %", "0.21", "0,21"])
def test_vat_rate_is_parsed_as_typed(text):
    assert parse_vat_rate(text) == 21


INVALID_FILES = [
    (b"", None, "not_csv"),
    (build_jpeg(), None, "not_csv"),
    ("P1;Pump;pool;10", None, "no_header"),
    (HEADER, None, "no_items"),
    ("Prices\ncode;label;category;Precio sin IVA\nP1;A;pool;1", 2, "missing_columns"),
    ("code;label;category;price;PVP\nP1;A;pool;1;2", 1, "duplicate_column"),
    (HEADER + "P;A;pool;1\n" * (MAX_ROW_COUNT + 1), None, "too_many_rows"),
    (HEADER + 'P1;"Pump;pool;10\nP2;Sand;pool;20', 2, "malformed_row"),
    ("code,label,category,price\nP1,Pump,pool,19,99", 2, "extra_cells"),
    (HEADER + "P1;Pump;pool", 2, "empty_cell"),
    (HEADER + f"P1;{'x' * 121};pool;10", 2, "string_too_long"),
    (HEADER + "callout;Van;other;35", 2, "code_reserved"),
    (HEADER + "P1;A;pool;1\np1;B;pool;2", 3, "duplicate_value"),
    (HEADER + "P1;A;roofing;1", 2, "unknown_choice"),
    (HEADER + "P1;A;pool;£35.00", 2, "other_currency"),
    (HEADER + "P1;A;pool;1.234", 2, "ambiguous_price"),
    (HEADER + "P1;A;pool;-5", 2, "invalid_price"),
    (HEADER + "P1;A;pool;12,34,56", 2, "invalid_price"),
    (HEADER + "P1;A;pool;0,00", 2, "price_out_of_range"),
    ("code;label;category;price;IVA\nP1;A;pool;1;7,5", 2, "invalid_vat_rate"),
    ("code;label;category;price;IVA\nP1;A;pool;1;121", 2, "vat_rate_out_of_range"),
]


@pytest.mark.parametrize(
    ("content", "expected_row", "expected_code"),
    INVALID_FILES,
    ids=[code for *_, code in INVALID_FILES],
)
def test_invalid_file_names_the_row_and_the_cause(content, expected_row, expected_code):
    content = content.encode() if isinstance(content, str) else content

    [problem] = parse_price_file(content).problems

    assert (problem.row, problem.code) == (expected_row, expected_code)
    for locale in Locale:
        assert translate_text(locale, f"operator.import.{problem.code}", **problem.parameters)


def test_unknown_column_is_reported_as_ignored():
    content = b"code;label;category;price;Supplier\nP1;A;pool;1;Astral"

    assert parse_price_file(content).ignored_headers == ["Supplier"]
