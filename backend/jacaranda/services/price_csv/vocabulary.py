"""The words that a file may use for columns and values, in the form of `normalize_word`."""

import re

from anyascii import anyascii

from jacaranda.core.localization import Locale
from jacaranda.models.price_items import Category, PriceUsage

# Words in a header that do not change its meaning. "Net" and "without VAT" are absent on purpose.
_UNIT_PATTERN = re.compile(
    r"\b(in |en )?(euros?|eur)\b|\b(incl?|including|inkl|con) (vat|iva|mwst)\b|\biva incl\w*"
)


def normalize_word(text: str) -> str:
    """Return `text` in lower-case ASCII, with single spaces in place of punctuation."""
    return " ".join(re.findall(r"[a-z0-9]+", anyascii(text).lower()))


def _index_synonyms(synonyms: dict[str, str]) -> dict[str, str]:
    return {
        word: value
        for value, words in synonyms.items()
        for word in (normalize_word(value), *words.split(", "))
    }


_COLUMNS = _index_synonyms(
    {
        "code": "item code, sku, ref, reference, codigo, referencia, artikelnummer, artikelnr, "
        "artikel nr, art nr, kod",
        "label": "name, description, item, etiqueta, nombre, descripcion, concepto, bezeichnung, "
        "beschreibung, leistung, omschrijving, beskrivning, libelle",
        "category": "categoria, kategorie, categorie, kategori",
        "price": "unit price, unitprice, precio, precio unitario, pvp, importe, preis, "
        "einzelpreis, bruttopreis, prijs, pris, prix",
        "vat_rate": "vat, vatrate, iva, tipo de iva, tipo iva, mwst, mwst satz, ust, "
        "steuersatz, btw, moms, tva",
        "active": "activo, activa, aktiv, actief, actif",
        "usage": "uso, verwendung",
    }
)
CATEGORIES = _index_synonyms(
    {
        Category.PLUMBING: "fontaneria, sanitar, sanitaer, klempner, loodgieter, vvs, plomberie",
        Category.ELECTRICAL: "electricidad, elektrik, elektro, elektra, el, electricite",
        Category.POOL: "piscina, schwimmbad, zwembad, piscine",
        Category.GARDEN: "gardening, jardin, jardineria, garten, tuin, tradgard",
        Category.CLEANING: "limpieza, reinigung, schoonmaak, stadning, menage, nettoyage",
        Category.HANDYMAN: "arreglos, manitas, reparaciones, handwerk, handwerker, reparaturen, "
        "klussen, klusjes, klusjesman, hantverk, hantverkare, bricolage",
        Category.INSPECTION: "inspeccion, revision, inspektion, kontrolle, inspectie, besiktning, "
        "tillsyn",
        Category.OTHER: "otro, otros, sonstiges, overig, ovrigt, autre",
    }
)
USAGES = {normalize_word(usage): usage.value for usage in PriceUsage}
BOOLEANS = _index_synonyms(
    {
        "true": "yes, y, 1, x, si, verdadero, ja, wahr, waar, sant, oui, vrai",
        "false": "no, n, 0, falso, nein, falsch, nee, onwaar, nej, falskt, non, faux",
    }
)
TRANSLATION_COLUMNS = {f"label_{locale}": locale for locale in Locale}


def find_column(header: str) -> str | None:
    """Return the column that `header` names. "Label (es)" names `label_es`."""
    word = " ".join(_UNIT_PATTERN.sub("", normalize_word(header)).split())
    base_word, _, suffix = word.rpartition(" ")
    if _COLUMNS.get(base_word) == "label" and f"label_{suffix}" in TRANSLATION_COLUMNS:
        return f"label_{suffix}"
    return _COLUMNS.get(word)
