from concurrent.futures import ThreadPoolExecutor
from io import BytesIO

import httpx
import pytest
from PIL import Image

from dev.processes import build_environment, run_gunicorn, run_redis
from tests.factories import ProductFactory, UserFactory
from tests.helpers import get_event_names
from tests.moderation.helpers import get_queue, undo_decision
from tests.submissions.helpers import FIELDS, GTIN, count_files, post_product
from tests.uploads.factories import create_image_bytes, create_png_header
from tillfinch.auth.tokens import issue_token
from tillfinch.products.models import ProductStatus
from tillfinch.uploads.service import MAX_UPLOAD_BYTES


@pytest.fixture(autouse=True)
def uploads_directory(override_settings, tmp_path):
    override_settings(uploads_directory=tmp_path)
    return tmp_path


def get_product(client):
    return client.get(f"/products/{GTIN}")


@pytest.fixture
def photo_urls(member_client):
    """The photo and the thumbnail of the member's pending submission."""
    post_product(member_client, create_image_bytes((2400, 1200)))
    product = get_product(member_client).json
    return product["imageUrl"], product["thumbnailUrl"]


def test_a_submission_is_visible_to_its_author_and_moderators_only(
    client, create_client, member_client, moderator_client
):
    assert post_product(member_client).json == {"id": GTIN, "status": "pending"}

    viewers = (member_client, moderator_client, create_client(UserFactory()), client)
    assert [get_product(viewer).status_code for viewer in viewers] == [200, 200, 404, 404]


def test_moderators_hear_of_a_submission(member_client, moderator, connect_socket):
    socket = connect_socket(moderator)

    post_product(member_client)

    assert get_event_names(socket) == ["moderationChanged"]


@pytest.mark.parametrize("brand", ["365", "null", "", "Простоквашка"])
def test_text_fields_stay_text(member_client, brand):
    post_product(member_client, name="  Kefir\n 1% ", brand=brand)

    product = get_product(member_client).json
    assert (product["name"], product["brand"]) == ("Kefir 1%", brand)


@pytest.mark.parametrize(
    ("fields", "expected_text"),
    [
        ({"gtin": "4607001770016"}, "wrong check digit"),
        ({"gtin": "2900000148215"}, "store's own code"),
        ({"name": "  "}, "Enter the product's name"),
        ({"name": "a" * 201}, "at most 200"),
        ({"category": "uncategorised"}, "Choose a category"),
        ({"photo": "text"}, "must be sent as a file"),
    ],
)
def test_invalid_fields_are_refused_with_the_reason(member_client, fields, expected_text):
    response = post_product(member_client, **fields)

    assert response.status_code == 422
    assert expected_text in response.json["error"]["message"]


def test_the_photo_and_its_thumbnail_are_public(client, photo_urls):
    sizes = [Image.open(BytesIO(client.get(url).data)).size for url in photo_urls]

    assert sizes == [(1200, 600), (256, 128)]


def test_caches_keep_a_photo_for_one_day(client, photo_urls):
    assert client.get(photo_urls[0]).headers["Cache-Control"] == "public, max-age=86400, immutable"


def test_a_photo_of_exactly_15_mb_is_accepted(member_client):
    content = create_image_bytes().ljust(MAX_UPLOAD_BYTES, b"\0")

    assert post_product(member_client, content).status_code == 200


@pytest.mark.parametrize(
    ("content", "expected_status", "expected_text"),
    [
        pytest.param(bytes(MAX_UPLOAD_BYTES + 1), 413, "15 MB", id="one byte over"),
        pytest.param(bytes(MAX_UPLOAD_BYTES + 2**20), 413, "15 MB", id="over the request limit"),
        pytest.param(create_png_header(8000, 8000), 413, "50 megapixels", id="64 megapixels"),
        pytest.param(b"%PDF-1.7", 415, "JPEG, PNG or WebP", id="not an image"),
    ],
)
def test_a_bad_photo_is_refused_and_nothing_is_saved(
    member_client, content, expected_status, expected_text
):
    response = post_product(member_client, content)

    assert response.status_code == expected_status
    assert expected_text in response.json["error"]["message"]
    assert get_product(member_client).status_code == 404


def test_a_replay_leaves_one_submission_and_one_photo(
    member_client, moderator_client, uploads_directory
):
    responses = [post_product(member_client, create_image_bytes()) for _ in range(2)]

    assert [response.status_code for response in responses] == [200, 200]
    [item] = get_queue(moderator_client)
    assert member_client.get(item["imageUrl"]).status_code == 200
    assert count_files(uploads_directory) == 2


def test_a_replay_after_approval_changes_nothing(
    member_client, moderator_client, uploads_directory
):
    post_product(member_client)
    moderator_client.post(f"/moderation/product-{GTIN}/approve")

    assert post_product(member_client, create_image_bytes()).json["status"] == "active"
    assert count_files(uploads_directory) == 0


def test_the_author_cannot_change_an_approved_product(member_client, moderator_client):
    post_product(member_client)
    moderator_client.post(f"/moderation/product-{GTIN}/approve")

    assert post_product(member_client, name="Spam").json["error"]["code"] == "product_exists"


def test_a_second_submitter_is_told_that_it_awaits_review(
    create_client, member_client, uploads_directory
):
    post_product(member_client)

    response = post_product(create_client(UserFactory()), create_image_bytes(), name="Other")

    assert response.json["error"]["code"] == "product_awaiting_review"
    assert get_product(member_client).json["name"] == "Kefir 1%"
    assert count_files(uploads_directory) == 0


def test_one_of_several_racing_submitters_wins(create_client):
    clients = [create_client(user) for user in UserFactory.create_batch(5)]

    with ThreadPoolExecutor(len(clients)) as executor:
        statuses = sorted(response.status_code for response in executor.map(post_product, clients))

    assert statuses == [200, 409, 409, 409, 409]


@pytest.mark.parametrize(
    ("status", "expected_code"),
    [(ProductStatus.ACTIVE, "product_exists"), (ProductStatus.HIDDEN, "product_removed")],
)
def test_a_catalogue_product_is_never_replaced(member_client, status, expected_code):
    ProductFactory(id=GTIN, status=status)

    assert post_product(member_client).json["error"]["code"] == expected_code


@pytest.mark.parametrize("content", [None, create_image_bytes()], ids=["no photo", "photo"])
def test_a_replay_does_not_reopen_a_rejected_submission(member_client, moderator_client, content):
    post_product(member_client, content)
    moderator_client.post(f"/moderation/product-{GTIN}/hide")

    assert post_product(member_client, content).json["error"]["code"] == "product_rejected"


def test_a_rejected_submission_can_be_corrected(member_client, moderator_client):
    post_product(member_client)
    moderator_client.post(f"/moderation/product-{GTIN}/hide")

    assert post_product(member_client, name="Kefir 1%, 900 ml").json["status"] == "pending"


@pytest.mark.parametrize(
    "content", [None, create_image_bytes(color="blue")], ids=["no photo", "another photo"]
)
def test_changing_only_the_photo_corrects_a_rejected_submission(
    member_client, moderator_client, content
):
    post_product(member_client, create_image_bytes(color="red"))
    moderator_client.post(f"/moderation/product-{GTIN}/hide")

    assert post_product(member_client, content).json["status"] == "pending"


def test_a_rejected_photo_is_not_served(client, moderator_client, photo_urls):
    moderator_client.post(f"/moderation/product-{GTIN}/hide")

    assert [client.get(url).status_code for url in photo_urls] == [404, 404]


def test_undoing_a_rejection_serves_the_photo_again(client, moderator_client, photo_urls):
    undo_decision(moderator_client, moderator_client.post(f"/moderation/product-{GTIN}/hide"))

    assert [client.get(url).status_code for url in photo_urls] == [200, 200]


def test_a_correction_deletes_the_rejected_photo(
    member_client, moderator_client, photo_urls, uploads_directory
):
    moderator_client.post(f"/moderation/product-{GTIN}/hide")

    post_product(member_client, name="Kefir 1%, 900 ml")

    assert count_files(uploads_directory) == 0


@pytest.mark.parametrize("is_rejected", [False, True])
def test_a_catalogue_import_deletes_the_photo_that_it_replaces(
    app, moderator_client, photo_urls, uploads_directory, is_rejected
):
    if is_rejected:
        moderator_client.post(f"/moderation/product-{GTIN}/hide")
    catalogue_path = uploads_directory / "catalogue.csv"
    catalogue_path.write_text(f"gtin,name\n{GTIN},Kefir\n", encoding="utf-8")

    app.test_cli_runner().invoke(args=["products", "import", str(catalogue_path), "--workers", "1"])

    assert count_files(uploads_directory) == 0


def test_a_gevent_worker_converts_and_refuses_photos(app, member):
    headers = {"Authorization": f"Bearer {issue_token(member)}"}
    with (
        run_redis() as redis_url,
        run_gunicorn(build_environment(app.config["SETTINGS"], redis_url=redis_url)) as base_url,
        httpx.Client(base_url=base_url, headers=headers, timeout=90, trust_env=False) as client,
    ):
        statuses = [
            client.post("/products", data=FIELDS, files={"photo": content}).status_code
            for content in (create_image_bytes(), b"not an image", bytes(20 * 2**20))
        ]

    assert statuses == [200, 415, 413]
