from jacaranda.schemas.base import ApiModel
from jacaranda.schemas.requests import Description, PhotoKeys, Suggestion


class ScanInput(ApiModel):
    description: Description
    photo_keys: PhotoKeys


class ScanResponse(Suggestion):
    pass
