import hashlib
from typing import Literal
from uuid import UUID

from fastapi import APIRouter, Request
from fastapi.responses import StreamingResponse

from jacaranda.core.errors import InvalidInputError, NotFoundError
from jacaranda.http.dependencies import AnyUser, RequestContext, RunOnce, get_runtime
from jacaranda.http.transfers import build_download_headers, describe_upload, read_upload
from jacaranda.models.files import FilePurpose
from jacaranda.schemas.files import FileResponse
from jacaranda.services import files
from jacaranda.services.outbox import enqueue_side_effect

router = APIRouter(prefix="/files", tags=["files"])

PURPOSES = [purpose.value for purpose in files.MAX_FILE_BYTES]


@router.post(
    "", status_code=201, openapi_extra=describe_upload(purpose={"type": "string", "enum": PURPOSES})
)
async def upload_file(
    context: RequestContext, actor: AnyUser, run_once: RunOnce, request: Request
) -> FileResponse:
    upload = await read_upload(request, max(files.MAX_FILE_BYTES.values()))
    if upload.fields.get("purpose") not in PURPOSES:
        raise InvalidInputError("invalid_input", f"purpose must be one of {PURPOSES}", "purpose")
    purpose = FilePurpose(upload.fields["purpose"])
    stored_file = await files.store_upload(context, actor.id, purpose, upload.name, upload.content)
    file_key = await run_once(
        lambda: files.insert_file(context, stored_file),
        canonical_input=f"{purpose}:{hashlib.sha256(upload.content).hexdigest()}",
    )
    if file_key != stored_file.id:
        # A repeat returns the first upload, so its own copy is not needed.
        enqueue_side_effect(context, files.DELETE_FILE_CONTENT, stored_file.id)
    return FileResponse.model_validate(await files.get_file(context, actor, file_key))


@router.get("/{file_key}", response_class=StreamingResponse)
async def download_file(
    request: Request, actor: AnyUser, file_key: UUID, size: Literal["thumbnail"] | None = None
) -> StreamingResponse:
    runtime, is_thumbnail = get_runtime(request), size == "thumbnail"
    async with runtime.open_autocommit() as context:
        stored_file = await files.get_file(context, actor, file_key)
    if is_thumbnail and stored_file.width is None:
        raise NotFoundError("Thumbnail", file_key)
    path = files.get_storage_path(file_key, thumbnail=is_thumbnail)
    # An export holds access notes and IBANs in clear.
    is_export = stored_file.purpose is FilePurpose.EXPORT
    return StreamingResponse(
        await runtime.gateways.file_storage.open_object_stream(path),
        media_type="image/jpeg" if is_thumbnail else stored_file.mime,
        headers={
            **build_download_headers(stored_file.name),
            "Cache-Control": "no-store" if is_export else "private, max-age=31536000, immutable",
            "Vary": "Authorization",
        },
    )
