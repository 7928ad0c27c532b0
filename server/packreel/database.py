"""The SQLAlchemy extension and the base class of every table."""

from datetime import datetime, timedelta
from enum import StrEnum
from typing import Any, ClassVar

from flask_sqlalchemy import SQLAlchemy
from sqlalchemy import (
    ColumnElement,
    CursorResult,
    DateTime,
    Enum,
    Executable,
    MetaData,
    SQLColumnExpression,
    Text,
    bindparam,
    func,
    literal_column,
    select,
)
from sqlalchemy.orm import DeclarativeBase


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
            "pk": "pk_%(table_name)s",
        }
    )
    type_annotation_map: ClassVar = {
        str: Text,
        datetime: DateTime(timezone=True),
        StrEnum: Enum(
            StrEnum,
            native_enum=False,
            length=32,
            values_callable=lambda enum_class: [member.value for member in enum_class],
        ),
    }


db = SQLAlchemy(metadata=Base.metadata, session_options={"expire_on_commit": False})


def execute_statement(statement: Executable, **parameters: object) -> CursorResult[Any]:
    """Run `statement` in the session's transaction without the ORM's per-call overhead."""
    return db.session.connection().execute(statement, parameters)


def use_autocommit() -> None:
    """Omit BEGIN and COMMIT, two round trips, for a transaction of one statement."""
    db.session.connection(execution_options={"isolation_level": "AUTOCOMMIT"})


def end_read_transaction() -> None:
    """Commit after a successful handler, whose last statements may have only read.

    The teardown would roll them back, and on a rollback psycopg discards the connection's prepared
    statements, so that PostgreSQL must plan each of them again.
    """
    if db.session().in_transaction():
        db.session.commit()


def match_any(column: SQLColumnExpression[Any], *members: StrEnum) -> ColumnElement[bool]:
    """Build `column IN (...)` with inline values, so a prepared plan can use a partial index."""
    return column.in_([literal_column(f"'{member.value}'") for member in members])


def advance_timestamp(
    column: SQLColumnExpression[datetime], now: SQLColumnExpression[datetime] | datetime
) -> ColumnElement[datetime]:
    """Return a value above `column`'s even within one millisecond: clients merge by it."""
    return func.greatest(now, column + timedelta(milliseconds=1), type_=DateTime(timezone=True))


ACQUIRE_LOCK = select(func.pg_advisory_xact_lock(func.hashtextextended(bindparam("lock_name"), 0)))


def acquire_transaction_lock(lock_name: str) -> None:
    """Wait for a named lock that is held until the transaction ends.

    It is a statement of its own: a statement takes its snapshot before it waits.
    """
    execute_statement(ACQUIRE_LOCK, lock_name=lock_name)
