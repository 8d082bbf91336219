"""Exports the price list, and previews and applies an import."""

from typing import Any
from uuid import UUID

from sqlalchemy import select
from uuid_utils.compat import uuid7

from jacaranda.core.csv_export import CsvValue, convert_cents_to_decimal, write_csv
from jacaranda.core.errors import InvalidInputError
from jacaranda.core.localization import Locale, translate_text
from jacaranda.models.price_items import PriceItem
from jacaranda.schemas.price_items import (
    ImportedItem,
    ImportProblem,
    PriceImportResponse,
    PriceItemInput,
)
from jacaranda.services.audit import list_changes
from jacaranda.services.context import Actor, Context
from jacaranda.services.events import publish_invalidation
from jacaranda.services.price_csv.cells import PriceFileError
from jacaranda.services.price_csv.parsing import PriceFile
from jacaranda.services.price_csv.table import REQUIRED_COLUMNS
from jacaranda.services.price_csv.vocabulary import TRANSLATION_COLUMNS
from jacaranda.services.price_items import change_item, insert_item, lock_price_list

MAX_IMPORT_BYTES = 5 * 1024 * 1024
MAX_PREVIEW_ITEM_COUNT = 100
EXPORT_HEADERS = (*REQUIRED_COLUMNS, "vat_rate", "active", "usage", *TRANSLATION_COLUMNS)


async def _load_items_by_code(context: Context) -> dict[str, PriceItem]:
    items = await context.session.scalars(select(PriceItem).order_by(PriceItem.code))
    return {item.code.lower(): item for item in items}


def _build_export_row(item: PriceItem) -> list[CsvValue]:
    return [
        item.code,
        item.label,
        item.category,
        convert_cents_to_decimal(item.unit_cents),
        item.vat_rate,
        "yes" if item.active else "no",
        item.usage,
        *(item.labels.get(locale) for locale in TRANSLATION_COLUMNS.values()),
    ]


async def export_price_list(context: Context) -> bytes:
    items = await _load_items_by_code(context)
    return write_csv([EXPORT_HEADERS, *map(_build_export_row, items.values())])


def _build_problem(error: PriceFileError, locale: Locale) -> ImportProblem:
    message = translate_text(locale, f"operator.import.{error.code}", **error.parameters)
    return ImportProblem(row=error.row, code=error.code, message=message)


def _get_new_values(item: PriceItem, form: PriceItemInput, locales: list[Locale]) -> dict[str, Any]:
    kept_labels = {locale: text for locale, text in item.labels.items() if locale not in locales}
    values = form.model_dump(exclude_unset=True, exclude={"code"})
    return values | {"labels": kept_labels | values["labels"]}


async def preview_import(
    context: Context, agent: Actor, price_file: PriceFile
) -> PriceImportResponse:
    if price_file.problems:
        problems = [_build_problem(error, agent.locale) for error in price_file.problems]
        return PriceImportResponse(problems=problems, ignored_columns=price_file.ignored_headers)
    items_by_code = await _load_items_by_code(context)
    created_items, updated_items = [], []
    for form in price_file.forms:
        summary = form.model_dump(include={"code", "label", "unit_cents"})
        if (item := items_by_code.get(form.code.lower())) is None:
            created_items.append(ImportedItem(**summary, is_new=True, changes=[]))
        elif changes := list_changes(item, _get_new_values(item, form, price_file.locales)):
            updated_items.append(ImportedItem(**summary, is_new=False, changes=changes))
    return PriceImportResponse(
        created_count=len(created_items),
        updated_count=len(updated_items),
        unchanged_count=len(price_file.forms) - len(created_items) - len(updated_items),
        items=[*updated_items, *created_items][:MAX_PREVIEW_ITEM_COUNT],
        ignored_columns=price_file.ignored_headers,
    )


async def apply_import(context: Context, agent: Actor, price_file: PriceFile) -> UUID:
    """Add and update items by code; items that the file lacks stay. Return an id for the import."""
    if price_file.problems:
        problems = (_build_problem(error, Locale.ENGLISH) for error in price_file.problems)
        detail = " ".join(
            f"Row {problem.row}: {problem.message}" if problem.row else problem.message
            for problem in problems
        )
        raise InvalidInputError("invalid_price_file", detail, "file")
    await lock_price_list(context)
    # The preview may have loaded the items before the lock was taken.
    context.session.expire_all()
    items_by_code = await _load_items_by_code(context)
    for form in price_file.forms:
        if item := items_by_code.get(form.code.lower()):
            await change_item(context, agent, item, _get_new_values(item, form, price_file.locales))
        else:
            await insert_item(context, agent, form)
    import_id = uuid7()
    publish_invalidation(context, "price-items", import_id, [])
    return import_id
