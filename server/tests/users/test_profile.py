import pytest

from tests.factories import UserFactory


def test_display_name_is_trimmed(member_client):
    assert member_client.patch("/me", json={"displayName": " Оля "}).json["displayName"] == "Оля"


def test_display_name_is_one_line(member_client):
    response = member_client.patch("/me", json={"displayName": "Anna\n\n\nK."})

    assert response.json["displayName"] == "Anna K."


@pytest.mark.parametrize("display_name", ["  ", "\u200b", "x" * 41, "a\0b"])
def test_invalid_display_name_is_refused(member_client, display_name):
    assert member_client.patch("/me", json={"displayName": display_name}).status_code == 422


def test_changing_the_region_keeps_the_display_name(member, member_client):
    profile = member_client.patch("/me", json={"region": "kazan"}).json

    assert (profile["region"], profile["displayName"]) == ("kazan", member.display_name)


def test_unknown_region_is_refused(member_client):
    response = member_client.patch("/me", json={"region": "atlantis"})

    assert response.json["error"]["code"] == "unknown_region"


def test_member_cannot_change_the_role(member_client):
    assert member_client.patch("/me", json={"role": "moderator"}).json["role"] == "member"


@pytest.mark.parametrize(
    ("review_count", "thanks_received", "expected"),
    [(10, 50, True), (9, 50, False), (10, 49, False)],
)
def test_expert_needs_10_reviews_and_50_thanks(
    create_client, review_count, thanks_received, expected
):
    user = UserFactory(review_count=review_count, thanks_received=thanks_received)

    assert create_client(user).get("/me").json["isExpert"] is expected


def test_command_grants_the_moderator_role(app, member, member_client):
    app.test_cli_runner().invoke(args=["users", "set-role", member.email.upper(), "moderator"])

    assert member_client.get("/me").json["role"] == "moderator"


def test_command_finds_an_email_with_a_cyrillic_domain(app, create_client):
    user = UserFactory(email="anna@xn--80a1acny.xn--p1ai")

    app.test_cli_runner().invoke(args=["users", "set-role", "anna@почта.рф", "moderator"])

    assert create_client(user).get("/me").json["role"] == "moderator"


def test_command_reports_an_unknown_email(app):
    result = app.test_cli_runner().invoke(args=["users", "set-role", "a@example.com", "moderator"])

    assert "No account has the email 'a@example.com'" in result.output
