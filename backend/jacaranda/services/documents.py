from uuid import UUID

from sqlalchemy import exists

from jacaranda.core.clock import get_business_date
from jacaranda.models.documents import Document
from jacaranda.models.files import FilePurpose
from jacaranda.models.properties import Property
from jacaranda.schemas.base import get_record_fields
from jacaranda.schemas.documents import DocumentInput, DocumentPatch, DocumentResponse
from jacaranda.services.context import Actor, Context
from jacaranda.services.events import publish_invalidation
from jacaranda.services.files import attach_files, detach_file
from jacaranda.services.properties import get_property
from jacaranda.services.scopes import build_property_scope, get_scoped_record


def build_document_response(document: Document) -> DocumentResponse:
    return DocumentResponse.model_validate(
        get_record_fields(DocumentResponse, document)
        | {
            "file_name": document.file.name,
            "mime": document.file.mime,
            "size_bytes": document.file.size_bytes,
            "has_thumbnail": document.file.width is not None,
        }
    )


async def _get_document(
    context: Context, owner: Actor, document_id: UUID, *, lock: bool = False
) -> Document:
    scope = exists().where(Property.id == Document.property_id, build_property_scope(owner))
    return await get_scoped_record(context, Document, document_id, scope, lock=lock)


async def get_document_detail(
    context: Context, owner: Actor, document_id: UUID
) -> DocumentResponse:
    return build_document_response(await _get_document(context, owner, document_id))


async def create_document(
    context: Context, owner: Actor, property_id: UUID, form: DocumentInput
) -> UUID:
    # The lock keeps a concurrent deletion of the property from missing this file.
    await get_property(context, owner, property_id, lock=True)
    [stored_file] = await attach_files(
        context, owner, [form.file_key], FilePurpose.DOCUMENT, property_id=property_id
    )
    document = Document(
        property_id=property_id,
        file=stored_file,
        title=form.title,
        date=form.date or get_business_date(context.now),
        uploaded_at=context.now,
    )
    context.session.add(document)
    publish_invalidation(context, "properties", property_id, [owner.id])
    return document.id


async def update_document(
    context: Context, owner: Actor, document_id: UUID, patch: DocumentPatch
) -> None:
    document = await _get_document(context, owner, document_id, lock=True)
    document.title = patch.title or document.title
    document.date = patch.date or document.date
    publish_invalidation(context, "properties", document.property_id, [owner.id])


async def delete_document(context: Context, owner: Actor, document_id: UUID) -> None:
    document = await _get_document(context, owner, document_id, lock=True)
    await context.session.delete(document)
    await context.session.flush()
    await detach_file(context, document.file_key, property_id=document.property_id)
    publish_invalidation(context, "properties", document.property_id, [owner.id])
