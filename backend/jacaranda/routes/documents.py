from uuid import UUID

from fastapi import APIRouter

from jacaranda.http.dependencies import Owner, RequestContext, RunOnce
from jacaranda.schemas.documents import DocumentInput, DocumentPatch, DocumentResponse
from jacaranda.services import documents

router = APIRouter(tags=["vault"])


@router.post("/properties/{property_id}/documents", status_code=201)
async def create_document(
    context: RequestContext, owner: Owner, run_once: RunOnce, property_id: UUID, form: DocumentInput
) -> DocumentResponse:
    document_id = await run_once(
        lambda: documents.create_document(context, owner, property_id, form)
    )
    return await documents.get_document_detail(context, owner, document_id)


@router.get("/documents/{document_id}")
async def get_document(
    context: RequestContext, owner: Owner, document_id: UUID
) -> DocumentResponse:
    return await documents.get_document_detail(context, owner, document_id)


@router.patch("/documents/{document_id}")
async def update_document(
    context: RequestContext, owner: Owner, document_id: UUID, patch: DocumentPatch
) -> DocumentResponse:
    await documents.update_document(context, owner, document_id, patch)
    return await documents.get_document_detail(context, owner, document_id)


@router.delete("/documents/{document_id}", status_code=204)
async def delete_document(context: RequestContext, owner: Owner, document_id: UUID) -> None:
    await documents.delete_document(context, owner, document_id)
