"""Password hashing. bcrypt runs on a thread, since it would stall every socket."""

import unicodedata
from functools import cache

from gevent.threadpool import ThreadPool
from passlib.context import CryptContext

from packreel.settings import get_settings


@cache
def create_context(rounds: int) -> CryptContext:
    # Plain bcrypt ignores input after 72 bytes, which is 24 Thai characters.
    return CryptContext(schemes=["bcrypt_sha256"], bcrypt_sha256__rounds=rounds)


@cache
def get_hashing_pool() -> ThreadPool:
    """One thread, so that a whole shift signing in leaves CPU time for the scans."""
    return ThreadPool(1)


def normalize_password(password: str) -> str:
    """Make composed and decomposed input equal: Vietnamese keyboards produce both."""
    return unicodedata.normalize("NFKC", password)


def hash_password(password: str) -> str:
    context = create_context(get_settings().bcrypt_rounds)
    return get_hashing_pool().apply(context.hash, (normalize_password(password),))


def verify_password(password: str, password_hash: str | None) -> bool:
    """Return False if `password_hash` is None, after as much work as a real comparison."""
    context = create_context(get_settings().bcrypt_rounds)
    arguments = (normalize_password(password), password_hash)
    return get_hashing_pool().apply(context.verify, arguments)
