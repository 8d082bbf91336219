from importlib.resources import files
from string import Formatter

import pytest

from jacaranda.core.localization import Locale, load_namespace
from jacaranda.core.modules import import_submodules
from jacaranda.services.notifications import NotificationKind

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


def list_notification_text_keys():
    """Return the `text_key` of each kind that a service declares as a constant or in a dict."""
    values = [
        value
        for module in import_submodules("jacaranda.services")
        for member in vars(module).values()
        for value in (member.values() if isinstance(member, dict) else [member])
    ]
    return {value.text_key for value in values if isinstance(value, NotificationKind)}


def test_every_notification_kind_has_a_title_and_a_body():
    text_names = set()
    for text_key in list_notification_text_keys():
        namespace, name = text_key.split(".")
        text_names.add(frozenset(load_namespace(Locale.ENGLISH, namespace)[name]))

    assert text_names == {frozenset({"title", "body"})}
