import asyncio

from jacaranda.core.errors import UnavailableError
from jacaranda.models.files import FilePurpose
from jacaranda.schemas.scan import ScanInput, ScanResponse
from jacaranda.services.context import Actor, Runtime
from jacaranda.services.files import get_own_files

SCAN_TIMEOUT_SECONDS = 10


async def scan_request(runtime: Runtime, owner: Actor, form: ScanInput) -> ScanResponse:
    async with runtime.open_autocommit() as context:
        await get_own_files(context, owner, form.photo_keys, FilePurpose.PHOTO)
    classifier = runtime.gateways.classifier
    if classifier is None:
        raise UnavailableError("scan_unavailable", "the server has no classifier")
    try:
        async with asyncio.timeout(SCAN_TIMEOUT_SECONDS):
            classification = await classifier.classify_description(form.description)
    except TimeoutError as error:
        detail = f"the classifier exceeded timeout_seconds={SCAN_TIMEOUT_SECONDS}"
        raise UnavailableError("scan_unavailable", detail) from error
    return ScanResponse.model_validate(classification)
