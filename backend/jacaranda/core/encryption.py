"""Authenticated encryption of stored secrets, with a key derived from `secret_key`."""

from base64 import urlsafe_b64encode

from cryptography.fernet import Fernet
from cryptography.hazmat.primitives.hashes import SHA256
from cryptography.hazmat.primitives.kdf.hkdf import HKDF

from jacaranda.core.settings import Settings


def _create_cipher(settings: Settings) -> Fernet:
    derivation = HKDF(SHA256(), length=32, salt=None, info=b"jacaranda stored text")
    key = derivation.derive(settings.secret_key.get_secret_value().encode())
    return Fernet(urlsafe_b64encode(key))


def encrypt_text(settings: Settings, text: str) -> bytes:
    return _create_cipher(settings).encrypt(text.encode())


def decrypt_text(settings: Settings, ciphertext: bytes) -> str:
    """Raise `InvalidToken` if `ciphertext` was altered or `secret_key` has changed."""
    return _create_cipher(settings).decrypt(ciphertext).decode()
