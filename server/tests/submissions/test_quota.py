from concurrent.futures import ThreadPoolExecutor

import pytest

from tests.factories import UserFactory, create_gtin
from tests.submissions.helpers import count_files, post_product
from tests.uploads.factories import create_image_bytes
from tillfinch.submissions import quota

QUOTA = 2
OWN_GTINS = [create_gtin(index) for index in range(QUOTA)]


@pytest.fixture(autouse=True)
def fill_quota(member_client, monkeypatch, override_settings, tmp_path):
    override_settings(uploads_directory=tmp_path)
    monkeypatch.setattr(quota, "MAX_UNAPPROVED_PRODUCT_COUNT", QUOTA)
    for gtin in OWN_GTINS:
        assert post_product(member_client, gtin=gtin).status_code == 200


def test_one_more_product_is_refused_with_the_limit(member_client):
    response = post_product(member_client)

    assert (response.status_code, response.json["error"]["code"]) == (409, "too_many_products")
    assert response.json["error"]["message"].startswith("You've added 2 products")


def test_the_product_is_refused_before_its_photo_is_decoded(member_client):
    assert post_product(member_client, b"not an image").json["error"]["code"] == "too_many_products"


def test_a_replay_of_a_pending_product_succeeds(member_client):
    assert post_product(member_client, gtin=OWN_GTINS[0]).status_code == 200


def test_a_replay_of_an_approved_product_succeeds(member_client, moderator_client):
    moderator_client.post(f"/moderation/product-{OWN_GTINS[0]}/approve")
    post_product(member_client)

    assert post_product(member_client, gtin=OWN_GTINS[0]).json["status"] == "active"


@pytest.mark.parametrize(("decision", "expected_status"), [("approve", 200), ("hide", 409)])
def test_only_an_approved_product_stops_counting(
    member_client, moderator_client, decision, expected_status
):
    moderator_client.post(f"/moderation/product-{OWN_GTINS[0]}/{decision}")

    assert post_product(member_client).status_code == expected_status


def test_another_member_is_not_affected(create_client):
    assert post_product(create_client(UserFactory())).status_code == 200


def test_concurrent_submissions_cannot_exceed_it(member, create_client, monkeypatch, tmp_path):
    monkeypatch.setattr(quota, "MAX_UNAPPROVED_PRODUCT_COUNT", QUOTA + 1)
    clients = [create_client(member) for _ in range(6)]

    def submit_product(index):
        gtin = create_gtin(QUOTA + index)
        return post_product(clients[index], create_image_bytes(), gtin=gtin).status_code

    with ThreadPoolExecutor(len(clients)) as executor:
        statuses = sorted(executor.map(submit_product, range(len(clients))))

    assert statuses == [200] + [409] * 5
    # One photo and its thumbnail.
    assert count_files(tmp_path) == 2
