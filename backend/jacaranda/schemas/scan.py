from enum import StrEnum
from uuid import UUID

from jacaranda.schemas.base import ApiModel
from jacaranda.schemas.requests import Description, PhotoKeys, Suggestion


class PhotoProblem(StrEnum):
    DARK = "dark"
    BLURRED = "blurred"


class ScanInput(ApiModel):
    description: Description
    photo_keys: PhotoKeys


class UnusablePhoto(ApiModel):
    file_key: UUID
    problem: PhotoProblem


class ScanResponse(Suggestion):
    unusable_photos: list[UnusablePhoto]
