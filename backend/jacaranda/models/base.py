from datetime import datetime
from enum import StrEnum
from typing import Any, ClassVar
from uuid import UUID

from sqlalchemy import DateTime, Enum, MetaData, Text, Uuid
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import DeclarativeBase, Mapped, mapped_column
from uuid_utils.compat import uuid7

from jacaranda.core.modules import import_submodules

JsonObject = dict[str, Any]


def _get_enum_values(enum_type: type[StrEnum]) -> list[str]:
    return [member.value for member in enum_type]


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
        }
    )
    type_annotation_map: ClassVar[dict[Any, Any]] = {
        str: Text,
        datetime: DateTime(timezone=True),
        StrEnum: Enum(StrEnum, native_enum=False, length=40, values_callable=_get_enum_values),
        list[str]: ARRAY(Text),
        list[UUID]: ARRAY(Uuid),
        JsonObject: JSONB(none_as_null=True),
        list[JsonObject]: JSONB,
    }


class Record(Base):
    """A row with a time-ordered id, which is assigned on construction."""

    __abstract__ = True

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid7, sort_order=-1)

    def __init__(self, **columns: Any) -> None:
        super().__init__(**{"id": uuid7(), **columns})


def load_metadata() -> MetaData:
    """Return the metadata of every table in `jacaranda.models`."""
    import_submodules("jacaranda.models")
    return Base.metadata
