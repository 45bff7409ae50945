from datetime import timedelta

import pytest
from sqlalchemy import select, update

from dev.ports import find_free_port
from tillfinch.auth.models import SignInCode
from tillfinch.database import db, get_utc_now

EMAIL = "marina@example.com"


@pytest.fixture
def request_code(client, mailbox):
    def request(email=EMAIL):
        assert client.post("/auth/code", json={"email": email}).status_code == 204
        return mailbox[-1].subject[:6]

    return request


def verify_code(client, code, email=EMAIL):
    return client.post("/auth/verify", json={"email": email, "code": code})


def get_other_code(code):
    return f"{(int(code) + 1) % 1_000_000:06d}"


def test_mailed_code_gives_a_working_token(client, request_code):
    token = verify_code(client, request_code()).json["token"]

    response = client.get("/me", headers={"Authorization": f"Bearer {token}"})

    assert response.json["email"] == EMAIL


def test_new_account_has_no_display_name(client, request_code):
    assert verify_code(client, request_code()).json["user"]["displayName"] is None


def test_email_case_and_spaces_do_not_matter(client, member, request_code):
    code = request_code(f"  {member.email.upper()} ")

    assert verify_code(client, code, member.email.title()).json["user"]["id"] == str(member.id)


def test_code_is_stored_hashed(request_code):
    code = request_code()

    code_hash = db.session.scalar(select(SignInCode.code_hash))

    assert len(code_hash) == 64
    assert code_hash != code


def test_reused_code_fails(client, request_code):
    code = request_code()
    verify_code(client, code)

    assert verify_code(client, code).json["error"]["code"] == "code_expired"


def test_expired_code_fails(client, request_code):
    code = request_code()
    db.session.execute(update(SignInCode).values(expires_at=get_utc_now() - timedelta(seconds=1)))
    db.session.commit()

    assert verify_code(client, code).json["error"]["code"] == "code_expired"


def test_guessed_code_fails(client, request_code):
    response = verify_code(client, get_other_code(request_code()))

    assert (response.status_code, response.json["error"]["code"]) == (400, "code_incorrect")


@pytest.mark.parametrize(("guess_count", "expected_status"), [(4, 200), (5, 400)])
def test_code_allows_five_attempts(client, request_code, guess_count, expected_status):
    code = request_code()
    for _ in range(guess_count):
        verify_code(client, get_other_code(code))

    assert verify_code(client, code).status_code == expected_status


def test_code_does_not_open_another_account(client, member, request_code):
    assert verify_code(client, request_code(), member.email).status_code == 400


def test_answers_do_not_reveal_whether_an_account_exists(client, member):
    known_response = verify_code(client, "000000", member.email)
    unknown_response = verify_code(client, "000000", "nobody@example.com")

    assert known_response.json == unknown_response.json


def test_requests_are_limited_per_email(client, override_settings):
    override_settings(sign_in_limit_per_email="2 per hour")
    emails = [EMAIL, EMAIL.upper(), EMAIL, "other@example.com"]

    statuses = [client.post("/auth/code", json={"email": email}).status_code for email in emails]

    assert statuses == [204, 204, 429, 204]


def test_requests_are_limited_per_address_whatever_the_forwarded_header(client, override_settings):
    override_settings(sign_in_limit_per_address="2 per hour")

    statuses = [
        client.post(
            "/auth/code",
            json={"email": f"shopper{index}@example.com"},
            headers={"X-Forwarded-For": f"127.0.1.{index}"},
        ).status_code
        for index in range(3)
    ]

    assert statuses == [204, 204, 429]


@pytest.mark.parametrize("email", ["", "marina", "marina@example.com\r\nBcc: other@example.com"])
def test_malformed_email_is_refused_with_the_reason(client, email):
    response = client.post("/auth/code", json={"email": email})

    assert response.json["error"]["message"] == "That doesn't look like an email address."


def test_mail_outage_is_reported(client, override_settings):
    override_settings(mail_port=find_free_port())

    response = client.post("/auth/code", json={"email": EMAIL})

    assert (response.status_code, response.json["error"]["code"]) == (503, "mail_unavailable")


def test_mail_outage_keeps_the_previous_code(client, override_settings, request_code):
    code = request_code()
    override_settings(mail_port=find_free_port())
    client.post("/auth/code", json={"email": EMAIL})

    assert verify_code(client, code).status_code == 200


def test_code_is_not_sent_in_clear_text_if_the_server_lacks_starttls(
    client, mailbox, override_settings
):
    override_settings(mail_security="starttls")

    response = client.post("/auth/code", json={"email": EMAIL})

    assert (response.status_code, mailbox) == (503, [])
