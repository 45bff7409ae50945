import pytest

from tests.factories import ProductFactory, UserFactory


def rename(client, display_name, sequence):
    headers = {"Write-Sequence": sequence}
    return client.patch("/me", json={"displayName": display_name}, headers=headers)


def test_late_request_does_not_undo_a_later_write(member_client):
    rename(member_client, "Second", "phone:2")

    response = rename(member_client, "First", "phone:1")

    assert response.json["error"]["code"] == "superseded"
    assert member_client.get("/me").json["displayName"] == "Second"


def test_late_request_does_not_restore_a_deleted_review(member_client):
    gtin = ProductFactory().id
    review = {"productId": gtin, "stars": 4, "text": "", "purchased": False}
    member_client.post("/reviews", json=review, headers={"Write-Sequence": "phone:2"})
    member_client.delete(f"/me/reviews/{gtin}", headers={"Write-Sequence": "phone:3"})

    member_client.post("/reviews", json=review, headers={"Write-Sequence": "phone:1"})

    assert member_client.get(f"/products/{gtin}").json["ratingCount"] == 0


@pytest.mark.parametrize("sequence", ["phone:2", "phone:10", "tablet:1"])
def test_replayed_later_or_unrelated_write_is_accepted(member_client, sequence):
    rename(member_client, "First", "phone:2")

    assert rename(member_client, "Second", sequence).status_code == 200


def test_sequences_of_two_members_are_separate(member_client, create_client):
    rename(member_client, "First", "phone:2")

    assert rename(create_client(UserFactory()), "Second", "phone:1").status_code == 200


def test_account_deletion_ignores_the_header(member_client):
    assert member_client.delete("/me", headers={"Write-Sequence": "phone:1"}).status_code == 204
