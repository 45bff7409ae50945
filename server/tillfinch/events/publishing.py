"""Live updates. Call these before the commit: each event is sent once the transaction commits.

An event names what changed and the app refetches it, so a lost event loses no data.
"""

from dataclasses import asdict, dataclass
from enum import StrEnum
from typing import Any, cast
from uuid import UUID

from flask import current_app
from flask_socketio import SocketIO

from tillfinch.database import run_after_commit

MODERATORS_ROOM = "moderators"


class AccountTopic(StrEnum):
    PROFILE = "profile"
    REVIEWS = "reviews"
    RECEIPTS = "receipts"
    CARDS = "cards"
    SAVED_OFFERS = "savedOffers"


@dataclass(frozen=True)
class Notice:
    """A message for the user. `path` is the deep link that it opens, such as `product/<gtin>`."""

    text: str
    path: str


def get_product_room(gtin: str) -> str:
    return f"product:{gtin}"


def get_account_room(user_id: UUID) -> str:
    return f"account:{user_id}"


def _get_socketio() -> SocketIO:
    return cast(SocketIO, current_app.extensions["socketio"])


def _publish_event(name: str, payload: dict[str, Any], room: str | None) -> None:
    socketio = _get_socketio()
    run_after_commit(lambda: socketio.emit(name, payload, to=room))


def publish_product_change(gtin: str) -> None:
    _publish_event("productChanged", {"gtin": gtin}, get_product_room(gtin))


def publish_catalogue_change() -> None:
    """Announce a bulk change, such as a feed run, to every connected app."""
    _publish_event("catalogueChanged", {}, None)


def publish_account_change(
    user_id: UUID, topic: AccountTopic, notice: Notice | None = None
) -> None:
    payload = {"topic": topic.value, "notice": asdict(notice) if notice else None}
    _publish_event("accountChanged", payload, get_account_room(user_id))


def publish_moderation_change() -> None:
    _publish_event("moderationChanged", {}, MODERATORS_ROOM)


def publish_offers_change() -> None:
    _publish_event("offersChanged", {}, None)


def close_account_room(user_id: UUID) -> None:
    """Make the user's other phones refetch, which signs them out, and stop their events."""
    publish_account_change(user_id, AccountTopic.PROFILE)
    socketio = _get_socketio()
    run_after_commit(lambda: socketio.close_room(get_account_room(user_id)))
