from io import BytesIO

import pytest
from PIL import Image
from sqlalchemy import func, select

from tests.factories import ProductFactory, UserFactory
from tests.receipts.factories import create_receipt, upload_photo
from tests.uploads.factories import create_image_bytes
from tillfinch.database import db
from tillfinch.receipts.models import (
    CategoryCorrection,
    FiscalDriveStore,
    ProductLink,
    Receipt,
    ReceiptItem,
)
from tillfinch.uploads import service as uploads_service
from tillfinch.uploads.images import convert_to_jpegs


@pytest.fixture
def list_stored_photos(override_settings, tmp_path):
    override_settings(uploads_directory=tmp_path)
    return lambda: list(tmp_path.rglob("*.jpg"))


@pytest.fixture
def receipt_url(member_client, list_stored_photos):
    url = create_receipt(member_client)
    upload_photo(member_client, url, create_image_bytes(size=(64, 48)))
    return url


def get_photo_size(client, receipt_url):
    return Image.open(BytesIO(client.get(client.get(receipt_url).json["photoUrl"]).data)).size


def test_the_owner_fetches_the_photo(member_client, receipt_url):
    assert get_photo_size(member_client, receipt_url) == (64, 48)


def test_nobody_else_fetches_the_photo(
    client, create_client, moderator_client, receipt_url, list_stored_photos
):
    clients = [client, create_client(UserFactory()), moderator_client]

    assert [client.get(f"{receipt_url}/photo").status_code for client in clients] == [401, 404, 404]
    assert client.get(f"/uploads/{list_stored_photos()[0].name}").status_code == 404


def test_a_replaced_photo_is_deleted(member_client, receipt_url, list_stored_photos):
    upload_photo(member_client, receipt_url, create_image_bytes(size=(20, 30)))

    assert get_photo_size(member_client, receipt_url) == (20, 30)
    assert len(list_stored_photos()) == 1


def test_a_refused_upload_keeps_the_earlier_photo(member_client, receipt_url):
    assert upload_photo(member_client, receipt_url, b"not an image").status_code == 415
    assert get_photo_size(member_client, receipt_url) == (64, 48)


def test_a_photo_is_converted_without_holding_a_database_connection(
    member_client, receipt_url, monkeypatch
):
    connection_counts = []

    def convert_and_count(content, max_sides):
        connection_counts.append(db.engine.pool.checkedout())
        return convert_to_jpegs(content, max_sides)

    monkeypatch.setattr(uploads_service, "convert_to_jpegs", convert_and_count)
    db.session.commit()

    upload_photo(member_client, receipt_url, create_image_bytes())

    assert connection_counts == [0]


def test_a_photo_for_a_deleted_receipt_is_not_kept(member_client, list_stored_photos):
    assert upload_photo(member_client, "/receipts/1-1-1", create_image_bytes()).status_code == 404
    assert list_stored_photos() == []


def test_a_removed_photo_is_deleted(member_client, receipt_url, list_stored_photos):
    member_client.delete(f"{receipt_url}/photo")

    assert member_client.get(receipt_url).json["photoUrl"] is None
    assert list_stored_photos() == []


def test_account_deletion_removes_photos_receipts_corrections_and_links(
    member_client, receipt_url, list_stored_photos
):
    items = [{"name": "Litter", "category": "pets"}, {"product": ProductFactory()}]
    create_receipt(member_client, storeName="Greenmart", items=items)
    member_client.delete(receipt_url)

    member_client.delete("/me")

    assert list_stored_photos() == []
    for model in (Receipt, ReceiptItem, FiscalDriveStore, CategoryCorrection, ProductLink):
        assert db.session.scalar(select(func.count()).select_from(model)) == 0
