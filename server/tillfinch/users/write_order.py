"""Refuses a write that a phone gave up on, if it arrives after a later one from that phone.

On a weak signal, a request can reach the server minutes after the app's timeout. Without this
check it would undo whatever the queue sent in the meantime. The queue numbers its requests in the
header `Write-Sequence: <stream id>:<number>`; a request without the header is not checked.
"""

import re

from flask import has_request_context, request
from sqlalchemy import event, or_
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from tillfinch.auth.access import find_current_user
from tillfinch.errors import ApiError
from tillfinch.users.models import WriteSequence

_HEADER_EXPRESSION = re.compile(r"([a-z0-9]{1,32}):([0-9]{1,9})")


def _record_write_sequence(session: Session) -> None:
    if not has_request_context():
        return
    match = _HEADER_EXPRESSION.fullmatch(request.headers.get("Write-Sequence", ""))
    user = find_current_user()
    # A user who is being deleted has left the session.
    if match is None or user is None or user not in session:
        return
    session.flush()
    stream_id, number = match[1], int(match[2])
    statement = (
        insert(WriteSequence)
        .values(user_id=user.id, stream_id=stream_id, number=number)
        .on_conflict_do_update(
            index_elements=[WriteSequence.user_id],
            set_={"stream_id": stream_id, "number": number},
            where=or_(WriteSequence.stream_id != stream_id, WriteSequence.number <= number),
        )
        .returning(WriteSequence.number)
    )
    if session.scalar(statement) is None:
        raise ApiError(409, "superseded", "A newer change has replaced this one.")


def register_write_ordering() -> None:
    if not event.contains(Session, "before_commit", _record_write_sequence):
        event.listen(Session, "before_commit", _record_write_sequence)
