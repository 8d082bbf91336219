from importlib.resources import files
from string import Formatter

import pytest

from jacaranda.core.localization import Locale, load_namespace

NAMESPACES = [
    path.name.removesuffix(".toml") for path in (files("jacaranda") / "locales/en").iterdir()
]


def extract_placeholders(node):
    """Return `node` with each text replaced by the names of its placeholders."""
    if isinstance(node, dict):
        return {key: extract_placeholders(value) for key, value in node.items()}
    return {name for _, name, _, _ in Formatter().parse(str(node)) if name}


@pytest.mark.parametrize("locale", [locale for locale in Locale if locale is not Locale.ENGLISH])
def test_locale_has_the_keys_and_placeholders_of_english(locale):
    actual, expected = (
        {
            namespace: extract_placeholders(load_namespace(each, namespace))
            for namespace in NAMESPACES
        }
        for each in (locale, Locale.ENGLISH)
    )

    assert actual == expected
