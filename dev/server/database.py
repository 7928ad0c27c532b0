from collections.abc import Iterator
from contextlib import contextmanager

from sqlalchemy import Connection, NullPool, create_engine, make_url, text


@contextmanager
def connect_to_cluster(database_url: str) -> Iterator[tuple[Connection, str]]:
    """Yield a connection to the maintenance database, and the name in `database_url`."""
    url = make_url(database_url)
    engine = create_engine(
        url.set(database="postgres"), isolation_level="AUTOCOMMIT", poolclass=NullPool
    )
    with engine.connect() as connection:
        yield connection, url.database or ""


def create_database(database_url: str) -> None:
    with connect_to_cluster(database_url) as (connection, name):
        query = text("SELECT 1 FROM pg_database WHERE datname = :name")
        if not connection.scalar(query, {"name": name}):
            quoted_name = connection.dialect.identifier_preparer.quote(name)
            connection.execute(text(f"CREATE DATABASE {quoted_name}"))


def drop_database(database_url: str) -> None:
    with connect_to_cluster(database_url) as (connection, name):
        quoted_name = connection.dialect.identifier_preparer.quote(name)
        connection.execute(text(f"DROP DATABASE IF EXISTS {quoted_name} WITH (FORCE)"))
