"""The SQLAlchemy extension, the declarative base and transaction hooks."""

from collections.abc import Callable
from datetime import UTC, datetime
from enum import StrEnum
from typing import Any, ClassVar

from flask_sqlalchemy import SQLAlchemy
from sqlalchemy import DateTime, Enum, MetaData, Text, event
from sqlalchemy.orm import DeclarativeBase, Session, SessionTransaction

GtinColumn = Text(collation="C")

_AFTER_COMMIT_KEY = "after_commit_callbacks"


def _get_enum_values(enum_class: type[StrEnum]) -> list[str]:
    return [member.value for member in enum_class]


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
        }
    )
    type_annotation_map: ClassVar[dict[Any, Any]] = {
        str: Text,
        datetime: DateTime(timezone=True),
        StrEnum: Enum(StrEnum, native_enum=False, length=32, values_callable=_get_enum_values),
    }


db = SQLAlchemy(metadata=Base.metadata, session_options={"expire_on_commit": False})


def get_utc_now() -> datetime:
    return datetime.now(UTC)


def run_after_commit(callback: Callable[[], object]) -> None:
    """Run `callback` once the current transaction commits. A rollback discards it.

    The callback must not use the database session.
    """
    session = db.session()
    if not session.in_transaction():
        session.begin()
    session.info.setdefault(_AFTER_COMMIT_KEY, []).append(callback)


@event.listens_for(Session, "after_commit")
def _run_callbacks(session: Session) -> None:
    if not session.in_nested_transaction():
        for callback in session.info.pop(_AFTER_COMMIT_KEY, []):
            callback()


@event.listens_for(Session, "after_transaction_end")
def _discard_callbacks(session: Session, transaction: SessionTransaction) -> None:
    if transaction.parent is None:
        session.info.pop(_AFTER_COMMIT_KEY, None)
