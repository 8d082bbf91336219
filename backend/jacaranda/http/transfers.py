"""Uploads and downloads."""

from dataclasses import dataclass
from typing import Any
from urllib.parse import quote, unquote

from fastapi import Request
from starlette.datastructures import UploadFile

from jacaranda.core.errors import InvalidInputError, TooLargeError


@dataclass(frozen=True)
class Upload:
    name: str
    content: bytes
    # The form's other fields.
    fields: dict[str, str]


def describe_upload(**field_schemas: dict[str, Any]) -> dict[str, Any]:
    """Return the `openapi_extra` of a route that calls `read_upload`."""
    properties = {"file": {"type": "string", "format": "binary"}, **field_schemas}
    schema = {"type": "object", "required": list(properties), "properties": properties}
    return {
        "requestBody": {"required": True, "content": {"multipart/form-data": {"schema": schema}}}
    }


async def read_upload(request: Request, max_bytes: int) -> Upload:
    """Parse the body after authorization; an `UploadFile` parameter would be parsed before it."""
    async with request.form(max_files=1, max_fields=10) as form:
        file = form.get("file")
        if not isinstance(file, UploadFile):
            raise InvalidInputError("invalid_input", "the form has no part named file", "file")
        if (file.size or 0) > max_bytes:
            raise TooLargeError("file_too_large", f"size={file.size} exceeds max_bytes={max_bytes}")
        fields = {name: value for name, value in form.items() if isinstance(value, str)}
        # React Native percent-encodes the file name.
        return Upload(unquote(file.filename or ""), await file.read(), fields)


def build_download_headers(file_name: str) -> dict[str, str]:
    return {
        "Content-Disposition": f"attachment; filename*=UTF-8''{quote(file_name, safe='')}",
        "X-Content-Type-Options": "nosniff",
    }
