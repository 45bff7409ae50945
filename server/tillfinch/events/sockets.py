"""The Socket.IO endpoint. Anyone may watch a product; the other rooms need a valid token."""

from typing import Literal

from flask import Flask
from flask_socketio import SocketIO, join_room, leave_room, rooms
from socketio import RedisManager

from tillfinch.auth.tokens import get_account, verify_token
from tillfinch.config import Settings
from tillfinch.errors import ApiError
from tillfinch.events.publishing import MODERATORS_ROOM, get_account_room, get_product_room
from tillfinch.gtin import normalize_gtin

AsyncMode = Literal["threading", "gevent"]

MAX_ROOMS_PER_SOCKET = 50
MAX_MESSAGE_BYTES = 10_000
REDIS_CONNECT_TIMEOUT_SECONDS = 0.5


def _handle_connect(auth: object = None) -> bool:
    token = auth.get("token") if isinstance(auth, dict) else None
    if token is None:
        return True
    try:
        user = get_account(verify_token(str(token)))
    except ApiError:
        return False
    join_room(get_account_room(user.id))
    if user.is_moderator:
        join_room(MODERATORS_ROOM)
    return True


def _watch_product(code: object) -> None:
    gtin = normalize_gtin(str(code))
    if gtin is not None and len(rooms()) < MAX_ROOMS_PER_SOCKET:
        join_room(get_product_room(gtin))


def _unwatch_product(code: object) -> None:
    gtin = normalize_gtin(str(code))
    if gtin is not None:
        leave_room(get_product_room(gtin))


def register_sockets(app: Flask, settings: Settings, async_mode: AsyncMode) -> None:
    client_manager = None
    if settings.redis_url is not None:
        client_manager = RedisManager(
            settings.redis_url,
            channel="tillfinch",
            redis_options={"socket_connect_timeout": REDIS_CONNECT_TIMEOUT_SECONDS},
        )
    socketio = SocketIO(  # type: ignore[call-arg]  # The stubs lack `transports`.
        app,
        async_mode=async_mode,
        client_manager=client_manager,
        # Without HTTP long-polling, API processes need no sticky sessions.
        transports=["websocket"],
        # Android sends an Origin header. No cookie is read, so any origin is safe.
        cors_allowed_origins="*",
        max_http_buffer_size=MAX_MESSAGE_BYTES,
    )
    socketio.on_event("connect", _handle_connect)
    socketio.on_event("watchProduct", _watch_product)
    socketio.on_event("unwatchProduct", _unwatch_product)
