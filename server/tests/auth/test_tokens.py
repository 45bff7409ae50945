from datetime import timedelta

import jwt
import pytest
from pydantic import SecretStr

from tillfinch.auth import tokens
from tillfinch.database import get_utc_now
from tillfinch.users.models import Role
from tillfinch.users.service import set_role


def test_token_holds_the_role_and_lasts_90_days(moderator):
    claims = jwt.decode(tokens.issue_token(moderator), options={"verify_signature": False})

    assert (claims["role"], claims["exp"] - claims["iat"]) == ("moderator", 90 * 24 * 60 * 60)


def test_expired_token_fails(member, create_client, monkeypatch):
    monkeypatch.setattr(tokens, "TOKEN_LIFETIME", timedelta(seconds=-1))

    response = create_client(member).get("/me")

    assert (response.status_code, response.json["error"]["code"]) == (401, "unauthorized")


def test_token_that_was_accepted_before_still_expires(member_client, monkeypatch):
    member_client.get("/me")
    monkeypatch.setattr(tokens, "get_utc_now", lambda: get_utc_now() + tokens.TOKEN_LIFETIME)

    assert member_client.get("/me").status_code == 401


def test_token_signed_with_another_key_fails(member_client, override_settings):
    member_client.get("/me")
    override_settings(secret_key=SecretStr("another-key-of-at-least-32-characters"))

    assert member_client.get("/me").status_code == 401


@pytest.mark.parametrize("header", ["Bearer", "Bearer nonsense", "Basic YTpi"])
def test_malformed_authorization_fails(client, header):
    assert client.get("/me", headers={"Authorization": header}).status_code == 401


def test_refreshed_token_works(client, member_client):
    token = member_client.post("/auth/refresh").json["token"]

    assert client.get("/me", headers={"Authorization": f"Bearer {token}"}).status_code == 200


def test_role_is_read_from_the_database(moderator, moderator_client):
    set_role(moderator, Role.MEMBER)

    assert moderator_client.get("/moderation/queue").status_code == 403
