from collections.abc import AsyncIterator
from contextlib import suppress
from typing import IO

from obstore.store import from_url

DOWNLOAD_CHUNK_BYTES = 1024 * 1024


class FileStorage:
    """An object store at a `file://` or `s3://` URL."""

    def __init__(self, file_storage_url: str) -> None:
        self._store = from_url(file_storage_url)

    async def write_object(self, path: str, content: bytes | IO[bytes]) -> None:
        await self._store.put_async(path, content)

    async def read_object(self, path: str) -> bytes:
        result = await self._store.get_async(path)
        return bytes(await result.bytes_async())

    async def open_object_stream(self, path: str) -> AsyncIterator[bytes]:
        result = await self._store.get_async(path)
        return (bytes(chunk) async for chunk in result.stream(DOWNLOAD_CHUNK_BYTES))

    async def delete_object(self, path: str) -> None:
        with suppress(FileNotFoundError):
            await self._store.delete_async(path)
