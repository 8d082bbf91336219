from collections.abc import AsyncIterator, Iterator
from contextlib import contextmanager, suppress
from datetime import timedelta
from typing import IO

from obstore.exceptions import BaseError
from obstore.store import LocalStore, ObjectStore, S3Store

from jacaranda.core.settings import S3Settings

DOWNLOAD_CHUNK_BYTES = 1024 * 1024


def _create_s3_store(url: str, settings: S3Settings) -> S3Store:
    return S3Store.from_url(
        url,
        endpoint=str(settings.aws_endpoint_url).rstrip("/"),
        access_key_id=settings.aws_access_key_id,
        secret_access_key=settings.aws_secret_access_key.get_secret_value(),
        region=settings.aws_region,
        client_options={
            "allow_http": settings.aws_endpoint_url.scheme == "http",
            "connect_timeout": timedelta(seconds=3),
            "read_timeout": timedelta(seconds=10),
            # The total includes streaming a large export to a slow client.
            "timeout": timedelta(hours=1),
        },
        # The default retries for 3 minutes, and the app stops waiting after 15 seconds.
        retry_config={"max_retries": 2, "retry_timeout": timedelta(seconds=5)},
    )


@contextmanager
def _convert_store_errors() -> Iterator[None]:
    """Raise OSError, which the API answers with 503, so that the app retries."""
    try:
        yield
    except BaseError as error:
        raise OSError(f"file store request failed: {error}") from error


class FileStorage:
    """An object store at a `file://` URL, or at an `s3://` URL with `s3_settings`."""

    def __init__(self, file_storage_url: str, s3_settings: S3Settings | None = None) -> None:
        with _convert_store_errors():
            self._store: ObjectStore = (
                _create_s3_store(file_storage_url, s3_settings)
                if s3_settings
                else LocalStore.from_url(file_storage_url)
            )

    async def write_object(self, path: str, content: bytes | IO[bytes]) -> None:
        with _convert_store_errors():
            # With the default of 12 parallel parts, a large export takes about 150 MB of memory.
            await self._store.put_async(path, content, max_concurrency=1)

    async def read_object(self, path: str) -> bytes:
        with _convert_store_errors():
            result = await self._store.get_async(path)
            return bytes(await result.bytes_async())

    async def open_object_stream(self, path: str) -> AsyncIterator[bytes]:
        with _convert_store_errors():
            result = await self._store.get_async(path)
        return (bytes(chunk) async for chunk in result.stream(DOWNLOAD_CHUNK_BYTES))

    async def delete_object(self, path: str) -> None:
        with _convert_store_errors(), suppress(FileNotFoundError):
            await self._store.delete_async(path)


def create_file_storage(file_storage_url: str) -> FileStorage:
    """Return the store at `file_storage_url`, reading an S3 store's keys from the environment."""
    is_s3 = file_storage_url.startswith("s3://")
    return FileStorage(file_storage_url, S3Settings() if is_s3 else None)
