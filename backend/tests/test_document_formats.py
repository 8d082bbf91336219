import csv
from decimal import Decimal

import pytest
from cryptography.fernet import InvalidToken
from hypothesis import given
from hypothesis import strategies as st
from pydantic import SecretStr

from jacaranda.core.csv_export import escape_formula, unescape_formula, write_csv
from jacaranda.core.encryption import decrypt_text, encrypt_text
from jacaranda.core.pdf import build_paragraph, render_pdf
from tests.support.pdf import extract_pdf_text


def render_paragraph_text(text):
    return extract_pdf_text(render_pdf([build_paragraph(text)], title="Test", footer_text=""))


def test_decrypt_text_returns_the_encrypted_text(settings):
    assert decrypt_text(settings, encrypt_text(settings, "Código 1234")) == "Código 1234"


def test_decrypt_text_raises_with_another_secret_key(settings):
    other_settings = settings.model_copy(update={"secret_key": SecretStr("x" * 32)})

    with pytest.raises(InvalidToken):
        decrypt_text(other_settings, encrypt_text(settings, "1234"))


@pytest.mark.parametrize("text", ["=1+1", "+34", "-2", "@SUM(A1)", " =1", "\t1"])
def test_write_csv_escapes_text_that_starts_a_formula(text):
    [[cell]] = csv.reader([write_csv([[text]]).decode("utf-8-sig")], delimiter=";")

    assert cell == f"'{text}"


def test_write_csv_writes_a_negative_amount_as_a_number():
    assert write_csv([["a", Decimal("-12.50")]]).decode("utf-8-sig") == "a;-12,50\r\n"


@given(st.text("'=+-@ \ta"))
def test_unescape_formula_inverts_escape_formula(text):
    assert unescape_formula(escape_formula(text)) == text


@pytest.mark.parametrize("text", ["Casa Ñandú Åäö Łódź", "<b>Pump</b> & filter", "Дача"])
def test_pdf_shows_text_literally(text):
    assert text in render_paragraph_text(text)


def test_pdf_transliterates_a_script_that_the_font_lacks():
    assert "東" not in (text := render_paragraph_text("Casa 東京"))
    assert "Casa DongJing" in text
