from io import BytesIO

import pytest
from werkzeug.datastructures import FileStorage
from werkzeug.exceptions import NotFound

from tests.uploads.factories import create_image_bytes
from tillfinch.uploads.service import delete_private_image, send_private_image, store_private_image


@pytest.fixture
def file_name(app):
    return store_private_image(FileStorage(BytesIO(create_image_bytes())))


@pytest.mark.parametrize("prefix", ["", "../private/", "..%2Fprivate%2F"])
def test_the_public_route_does_not_serve_a_private_image(client, file_name, prefix):
    assert client.get(f"/uploads/{prefix}{file_name}").status_code == 404


def test_deleting_twice_removes_the_image(app, file_name):
    delete_private_image(file_name)
    delete_private_image(file_name)

    with app.test_request_context(), pytest.raises(NotFound):
        send_private_image(file_name)
