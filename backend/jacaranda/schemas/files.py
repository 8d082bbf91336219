from uuid import UUID

from pydantic import AliasChoices, Field

from jacaranda.schemas.base import ApiModel


class FileResponse(ApiModel):
    file_key: UUID = Field(validation_alias=AliasChoices("fileKey", "id"))
    name: str
    mime: str
    size_bytes: int
    width: int | None
    height: int | None
