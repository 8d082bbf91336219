"""Reads the packaged training data in `jacaranda/corpus/`."""

import csv
from collections import defaultdict
from importlib.resources import files
from importlib.resources.abc import Traversable

from jacaranda.core.localization import Locale
from jacaranda.gateways.classifier import LabelledText
from jacaranda.models.price_items import Category
from jacaranda.models.requests import Urgency

CORPUS_DIRECTORY = files("jacaranda") / "corpus"


def read_rows(path: Traversable) -> list[dict[str, str]]:
    lines = path.read_text("utf-8").splitlines()
    return list(csv.DictReader(lines, delimiter="\t", quoting=csv.QUOTE_NONE))


def parse_example(row: dict[str, str]) -> LabelledText:
    return LabelledText(row["text"], Category(row["category"]), Urgency(row["urgency"]))


def load_corpus() -> list[LabelledText]:
    paths = [CORPUS_DIRECTORY / f"{locale}.tsv" for locale in Locale]
    return [parse_example(row) for path in paths for row in read_rows(path)]


def load_terms(file_name: str) -> dict[str, list[str]]:
    """Return the terms of all languages in a term list, by label."""
    terms_by_label: dict[str, list[str]] = defaultdict(list)
    for row in read_rows(CORPUS_DIRECTORY / file_name):
        terms_by_label[row["label"]] += row["terms"].split(", ")
    return terms_by_label
