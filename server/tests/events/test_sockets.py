import pytest

from tests.factories import UserFactory
from tests.helpers import get_event_names
from tillfinch.database import db
from tillfinch.events.publishing import (
    AccountTopic,
    publish_account_change,
    publish_moderation_change,
    publish_product_change,
)

GTIN = "4600000000015"


def test_guest_hears_of_a_watched_product_only(connect_socket):
    socket = connect_socket()
    socket.emit("watchProduct", GTIN)

    publish_product_change(GTIN)
    publish_product_change("4600000000022")
    db.session.commit()

    assert [event["args"] for event in socket.get_received()] == [[{"gtin": GTIN}]]


def test_unwatched_product_is_silent(connect_socket):
    socket = connect_socket()
    socket.emit("watchProduct", GTIN)
    socket.emit("unwatchProduct", GTIN)

    publish_product_change(GTIN)
    db.session.commit()

    assert get_event_names(socket) == []


def test_account_event_reaches_its_owner_only(connect_socket, member):
    sockets = [connect_socket(member), connect_socket(UserFactory()), connect_socket()]

    publish_account_change(member.id, AccountTopic.CARDS)
    db.session.commit()

    assert [get_event_names(socket) for socket in sockets] == [["accountChanged"], [], []]


def test_moderation_event_reaches_moderators_only(connect_socket, member, moderator):
    sockets = [connect_socket(moderator), connect_socket(member), connect_socket()]

    publish_moderation_change()
    db.session.commit()

    assert [get_event_names(socket) for socket in sockets] == [["moderationChanged"], [], []]


def test_invalid_token_is_refused(app):
    socket = app.extensions["socketio"].test_client(app, auth={"token": "nonsense"})

    assert not socket.is_connected()


def test_event_waits_for_the_commit(connect_socket, member):
    socket = connect_socket(member)

    publish_account_change(member.id, AccountTopic.CARDS)

    assert get_event_names(socket) == []


def test_rollback_discards_the_event(connect_socket, member):
    socket = connect_socket(member)

    publish_account_change(member.id, AccountTopic.CARDS)
    db.session.rollback()
    db.session.commit()

    assert get_event_names(socket) == []


@pytest.mark.parametrize("end_savepoint", ["commit", "rollback"])
def test_savepoint_neither_sends_nor_discards_the_event(connect_socket, member, end_savepoint):
    socket = connect_socket(member)
    publish_account_change(member.id, AccountTopic.CARDS)

    getattr(db.session.begin_nested(), end_savepoint)()
    names_before_commit = get_event_names(socket)
    db.session.commit()

    assert (names_before_commit, get_event_names(socket)) == ([], ["accountChanged"])
