"""The base model of the API, and value types that several resources share."""

from datetime import UTC, date, datetime
from typing import Annotated, Generic, TypeVar

from pydantic import AwareDatetime, BaseModel, ConfigDict, Field, StringConstraints
from pydantic.alias_generators import to_camel

ItemT = TypeVar("ItemT")

# PostgreSQL cannot store NUL in text.
Text = Annotated[str, StringConstraints(strip_whitespace=True, pattern=r"^[^\x00]*$")]
Name = Annotated[Text, StringConstraints(min_length=1, max_length=120)]
Reason = Annotated[Text, StringConstraints(min_length=3, max_length=1000)]
Latitude = Annotated[float, Field(ge=-90, le=90)]
Longitude = Annotated[float, Field(ge=-180, le=180)]
CalendarDate = Annotated[date, Field(ge=date(1900, 1, 1), le=date(2200, 1, 1))]
Instant = Annotated[
    AwareDatetime, Field(ge=datetime(1900, 1, 1, tzinfo=UTC), le=datetime(2200, 1, 1, tzinfo=UTC))
]


class ApiModel(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        from_attributes=True,
        allow_inf_nan=False,
        json_schema_serialization_defaults_required=True,
    )


class Page(ApiModel, Generic[ItemT]):
    items: list[ItemT]
    next_cursor: str | None


class ErrorResponse(ApiModel):
    code: str
    detail: str
    # The error code of each invalid input field.
    fields: dict[str, str] | None = Field(default=None, exclude_if=lambda value: value is None)


def get_record_fields(schema: type[ApiModel], record: object) -> dict[str, object]:
    """Return the attributes of `record` that `schema` declares, to combine with computed ones."""
    return {name: getattr(record, name) for name in schema.model_fields if hasattr(record, name)}
