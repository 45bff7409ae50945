from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import pytest
from sqlalchemy import func, select, update

from tests.factories import UserFactory
from tests.receipts.factories import build_receipt_body, create_receipt, upload_photo
from tillfinch.database import db, get_utc_now
from tillfinch.receipts import quotas
from tillfinch.receipts.models import Receipt
from tillfinch.receipts.service import purge_deleted_receipts

QUOTA = 2


def post_receipt(client, **fields):
    return client.post("/receipts", json=build_receipt_body(**fields))


def get_sorted_statuses(send_request, arguments):
    with ThreadPoolExecutor(len(arguments)) as executor:
        return sorted(response.status_code for response in executor.map(send_request, arguments))


class TestReceiptQuota:
    @pytest.fixture(autouse=True)
    def receipt_urls(self, member_client, monkeypatch):
        monkeypatch.setattr(quotas, "MAX_RECEIPT_COUNT", QUOTA)
        return [create_receipt(member_client, docNumber=f"90{index}") for index in range(QUOTA)]

    def test_one_more_receipt_is_refused_with_the_limit(self, member_client):
        response = post_receipt(member_client)

        assert (response.status_code, response.json["error"]["code"]) == (409, "too_many_receipts")
        assert response.json["error"]["message"].startswith("You can keep up to 2 receipts.")

    def test_a_refused_receipt_is_not_stored(self, member_client):
        post_receipt(member_client)

        assert db.session.scalar(select(func.count(Receipt.id))) == QUOTA

    def test_a_replay_succeeds_above_the_quota(self, member_client, monkeypatch):
        monkeypatch.setattr(quotas, "MAX_RECEIPT_COUNT", QUOTA - 1)

        assert post_receipt(member_client, docNumber="900").status_code == 200

    def test_another_member_is_not_affected(self, create_client):
        assert post_receipt(create_client(UserFactory())).status_code == 200

    def test_a_deleted_receipt_still_counts(self, member_client, receipt_urls):
        member_client.delete(receipt_urls[0])

        assert post_receipt(member_client).status_code == 409

    def test_a_deleted_receipt_can_be_scanned_again(self, member_client, receipt_urls):
        member_client.delete(receipt_urls[0])

        assert post_receipt(member_client, docNumber="900").status_code == 200

    def test_a_purged_receipt_does_not_count(self, member_client):
        deleted_at = get_utc_now() - timedelta(days=8)
        db.session.execute(
            update(Receipt).filter_by(doc_number="900").values(deleted_at=deleted_at)
        )
        purge_deleted_receipts()

        assert post_receipt(member_client).status_code == 200

    def test_concurrent_requests_cannot_exceed_it(self, member, create_client, monkeypatch):
        monkeypatch.setattr(quotas, "MAX_RECEIPT_COUNT", QUOTA + 1)
        clients = [create_client(member) for _ in range(6)]

        assert get_sorted_statuses(post_receipt, clients) == [200] + [409] * 5


class TestPhotoQuota:
    @pytest.fixture(autouse=True)
    def photographed_urls(self, member_client, monkeypatch, override_settings, tmp_path):
        override_settings(uploads_directory=tmp_path)
        monkeypatch.setattr(quotas, "MAX_PHOTO_COUNT", QUOTA)
        urls = [create_receipt(member_client) for _ in range(QUOTA)]
        assert [upload_photo(member_client, url).status_code for url in urls] == [204] * QUOTA
        return urls

    def test_one_more_photo_is_refused_with_the_limit(self, member_client):
        response = upload_photo(member_client, create_receipt(member_client))

        assert (response.status_code, response.json["error"]["code"]) == (409, "too_many_photos")
        assert response.json["error"]["message"].startswith("You can keep up to 2 receipt photos.")

    def test_the_photo_is_refused_before_it_is_decoded(self, member_client):
        response = upload_photo(member_client, create_receipt(member_client), b"not an image")

        assert response.json["error"]["code"] == "too_many_photos"

    def test_a_replay_succeeds_above_the_quota(self, member_client, photographed_urls, monkeypatch):
        monkeypatch.setattr(quotas, "MAX_PHOTO_COUNT", QUOTA - 1)

        assert upload_photo(member_client, photographed_urls[0]).status_code == 204

    def test_another_member_is_not_affected(self, create_client):
        client = create_client(UserFactory())

        assert upload_photo(client, create_receipt(client)).status_code == 204

    def test_a_removed_photo_does_not_count(self, member_client, photographed_urls):
        member_client.delete(f"{photographed_urls[0]}/photo")

        assert upload_photo(member_client, create_receipt(member_client)).status_code == 204

    def test_the_photo_of_a_deleted_receipt_still_counts(self, member_client, photographed_urls):
        member_client.delete(photographed_urls[0])

        assert upload_photo(member_client, create_receipt(member_client)).status_code == 409

    def test_concurrent_uploads_cannot_exceed_it(
        self, member, create_client, monkeypatch, tmp_path
    ):
        monkeypatch.setattr(quotas, "MAX_PHOTO_COUNT", QUOTA + 1)
        clients = [create_client(member) for _ in range(6)]
        uploads = [(client, create_receipt(client)) for client in clients]

        statuses = get_sorted_statuses(lambda upload: upload_photo(*upload), uploads)

        assert statuses == [204] + [409] * 5
        assert len(list(tmp_path.rglob("*.jpg"))) == QUOTA + 1
