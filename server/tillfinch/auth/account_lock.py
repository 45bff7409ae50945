"""Runs the write transactions of one account one after another.

Each therefore sees the rows of the last, which quotas and replays rely on, and none overlaps the
account's deletion. The lock is advisory and is taken before any row lock, so it cannot deadlock.
"""

from uuid import UUID

from flask import g, has_request_context
from sqlalchemy import BigInteger, Connection, bindparam, event, func, select
from sqlalchemy.orm import Session, SessionTransaction

from tillfinch.auth.tokens import create_account_deleted_error
from tillfinch.users.models import User

_LOCK_ACCOUNT = select(func.pg_advisory_xact_lock(bindparam("key", type_=BigInteger)))
_SELECT_USER_ID = select(User.id).where(User.id == bindparam("user_id"))


def enable_account_lock(user_id: UUID) -> None:
    """Lock the account at the start of each later transaction of this request."""
    g.locked_user_id = user_id


@event.listens_for(Session, "after_begin")
def _lock_account(
    session: Session, transaction: SessionTransaction, connection: Connection
) -> None:
    if not has_request_context() or "locked_user_id" not in g:
        return
    user_id: UUID = g.locked_user_id
    connection.execute(_LOCK_ACCOUNT, {"key": int.from_bytes(user_id.bytes[8:], signed=True)})
    # Authentication checks this in the first transaction. An upload has a second one.
    if "user" in g and connection.scalar(_SELECT_USER_ID, {"user_id": user_id}) is None:
        raise create_account_deleted_error()
