"""Password hashing. bcrypt runs on a thread, since it would stall every socket."""

import os
import sys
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
    """One thread at the lowest priority, so that a whole shift signing in delays no scan."""
    pool = ThreadPool(1)
    # Only Linux applies this to the calling thread and not to the whole process.
    if sys.platform == "linux":
        pool.spawn(os.nice, 19)
    return pool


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
