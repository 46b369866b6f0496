"""Column types that store member text as Fernet tokens."""

import json
from typing import cast

from cryptography.fernet import Fernet, MultiFernet
from flask import current_app
from sqlalchemy import Dialect, LargeBinary, TypeDecorator

from understory.settings import Settings


def create_cipher(settings: Settings) -> MultiFernet:
    """Return a cipher that encrypts with the first key and decrypts with any key."""
    return MultiFernet([Fernet(key.get_secret_value()) for key in settings.encryption_keys])


def get_cipher() -> MultiFernet:
    return cast(MultiFernet, current_app.extensions["cipher"])


def encrypt_text(text: str | None) -> bytes | None:
    return None if text is None else get_cipher().encrypt(text.encode())


class EncryptedText(TypeDecorator[str]):
    impl = LargeBinary
    cache_ok = True

    def process_bind_param(self, value: str | None, _dialect: Dialect) -> bytes | None:
        return encrypt_text(value)

    def process_result_value(self, value: bytes | None, _dialect: Dialect) -> str | None:
        return None if value is None else get_cipher().decrypt(value).decode()


class EncryptedJson(TypeDecorator[object]):
    impl = EncryptedText
    cache_ok = True

    def process_bind_param(self, value: object, _dialect: Dialect) -> str | None:
        return None if value is None else json.dumps(value)

    def process_result_value(self, value: str | None, _dialect: Dialect) -> object:
        return None if value is None else json.loads(value)
