"""Password hashes and keyed digests."""

import asyncio
import hmac
from concurrent.futures import ThreadPoolExecutor

from passlib.context import CryptContext

from jacaranda.core.settings import Settings

# A hash takes about 300 ms of CPU. A pool of its own keeps a burst of sign-ins from occupying the
# threads that uploads and PDFs use.
_password_executor = ThreadPoolExecutor(max_workers=1, thread_name_prefix="password")
# Plain bcrypt would ignore everything past 72 bytes.
_crypt_context = CryptContext(schemes=["bcrypt_sha256"])


async def hash_password(settings: Settings, password: str) -> str:
    hasher = _crypt_context.copy(bcrypt_sha256__rounds=settings.password_hash_rounds)
    loop = asyncio.get_running_loop()
    return await loop.run_in_executor(_password_executor, hasher.hash, password)


async def verify_password(password: str, password_hash: str) -> bool:
    loop = asyncio.get_running_loop()
    return await loop.run_in_executor(
        _password_executor, _crypt_context.verify, password, password_hash
    )


def calculate_keyed_digest(settings: Settings, value: str) -> bytes:
    """Return the HMAC of `value`, which cannot be brute-forced without `secret_key`."""
    return hmac.digest(settings.secret_key.get_secret_value().encode(), value.encode(), "sha256")
