import asyncio
from dataclasses import asdict
from uuid import UUID

from jacaranda.core.errors import UnavailableError
from jacaranda.models.files import FilePurpose
from jacaranda.schemas.scan import ScanInput, ScanResponse, UnusablePhoto
from jacaranda.services.context import Actor, Runtime
from jacaranda.services.files import get_own_files, get_storage_path
from jacaranda.services.photo_quality import find_photo_problem

SCAN_TIMEOUT_SECONDS = 10


async def _list_unusable_photos(runtime: Runtime, photo_keys: list[UUID]) -> list[UnusablePhoto]:
    unusable_photos = []
    for file_key in dict.fromkeys(photo_keys):
        path = get_storage_path(file_key, thumbnail=True)
        thumbnail = await runtime.gateways.file_storage.read_object(path)
        if problem := await asyncio.to_thread(find_photo_problem, thumbnail):
            unusable_photos.append(UnusablePhoto(file_key=file_key, problem=problem))
    return unusable_photos


async def scan_request(runtime: Runtime, owner: Actor, form: ScanInput) -> ScanResponse:
    async with runtime.open_autocommit() as context:
        await get_own_files(context, owner, form.photo_keys, FilePurpose.PHOTO)
    classifier = runtime.gateways.classifier
    if classifier is None:
        raise UnavailableError("scan_unavailable", "the server has no classifier")
    try:
        async with asyncio.timeout(SCAN_TIMEOUT_SECONDS):
            classification = await classifier.classify_description(form.description)
            unusable_photos = await _list_unusable_photos(runtime, form.photo_keys)
    except TimeoutError as error:
        detail = f"the scan exceeded timeout_seconds={SCAN_TIMEOUT_SECONDS}"
        raise UnavailableError("scan_unavailable", detail) from error
    return ScanResponse(**asdict(classification), unusable_photos=unusable_photos)
