from uuid import uuid4

import pytest

from tests.helpers import get_event_names
from tests.moderation.helpers import (
    create_pending_product,
    create_price,
    get_log,
    get_queue,
    get_status,
    undo_decision,
)
from tests.reviews.factories import add_flags, create_review
from tests.reviews.helpers import (
    get_notice_texts,
    get_progress,
    get_rating,
    post_review,
)
from tillfinch.database import db
from tillfinch.moderation.schemas import TargetKind
from tillfinch.moderation.targets import get_gtin, get_target_id
from tillfinch.products.models import ProductSource


@pytest.fixture
def review(member):
    return add_flags(create_review(member, thanks_count=1))


@pytest.fixture
def price(member):
    return add_flags(create_price(user_id=member.id), TargetKind.PRICE)


@pytest.fixture
def product(member):
    return create_pending_product(name="Ryazhenka", submitted_by_id=member.id)


@pytest.fixture(params=["review", "price", "product"])
def target(request):
    return request.getfixturevalue(request.param)


@pytest.fixture
def post_decision(moderator_client):
    def post(target, decision, **query):
        path = f"/moderation/{get_target_id(target)}/{decision}"
        return moderator_client.post(path, query_string=query)

    return post


def search_names(client, text):
    return [item["name"] for item in client.get("/search", query_string={"q": text}).json["items"]]


@pytest.mark.parametrize(
    ("decision", "expected_statuses"), [("approve", ("visible", "active")), ("hide", ("hidden",))]
)
def test_a_decision_sets_the_status_and_empties_the_queue(
    moderator_client, post_decision, target, decision, expected_statuses
):
    [item] = get_queue(moderator_client)

    post_decision(target, decision, revision=item["revision"])

    assert get_status(target) in expected_statuses
    assert get_queue(moderator_client) == []


@pytest.mark.parametrize("decision", ["approve", "hide"])
def test_undo_restores_the_queue_item_with_its_reports(
    moderator_client, post_decision, target, decision
):
    queue_before = get_queue(moderator_client)

    undo_decision(moderator_client, post_decision(target, decision))

    assert get_queue(moderator_client) == queue_before


def test_a_decision_reaches_the_author_watchers_and_moderators(
    member, moderator, connect_socket, post_decision, target
):
    author_socket, moderator_socket = connect_socket(member), connect_socket(moderator)
    watcher_socket = connect_socket()
    watcher_socket.emit("watchProduct", get_gtin(target))

    post_decision(target, "hide")

    [notice_text] = get_notice_texts(author_socket)
    assert notice_text.startswith("A moderator")
    assert get_event_names(watcher_socket) == ["productChanged"]
    assert get_event_names(moderator_socket) == ["moderationChanged"]


def test_an_approved_review_counts_again(member_client, post_decision, review):
    post_decision(review, "approve")

    assert get_rating(member_client, review.product_id) == (4.0, 1)
    assert get_progress(member_client) == (1, 1, False)


def test_an_approved_price_counts_towards_the_average(client, post_decision, price):
    post_decision(price, "approve")

    assert client.get(f"/products/{price.gtin}?region=moscow").json["avgPrice"] == 10000


def test_an_approved_product_is_findable_at_once(client, post_decision, product):
    post_decision(product, "approve")

    assert search_names(client, "ryazh") == ["Ryazhenka"]


def test_a_hidden_product_vanishes(client, post_decision, product):
    post_decision(product, "approve")

    post_decision(product, "hide")

    assert search_names(client, "ryazh") == []
    assert client.get(f"/products/{product.id}").status_code == 404


def test_a_replayed_decision_is_logged_once(moderator_client, post_decision, review):
    [item] = get_queue(moderator_client)

    responses = [post_decision(review, "hide", revision=item["revision"]) for _ in range(2)]

    [entry] = get_log(moderator_client)
    assert [response.json["actionId"] for response in responses] == [entry["id"]] * 2


def test_a_review_edited_since_it_was_loaded_is_not_approved(
    member_client, moderator_client, post_decision, review
):
    [item] = get_queue(moderator_client)
    post_review(member_client, review.product_id, text="Something worse")

    assert post_decision(review, "approve", revision=item["revision"]).status_code == 409
    assert get_status(review) == "flagged"


def test_a_stale_decision_does_not_overrule_another(moderator_client, post_decision, review):
    [item] = get_queue(moderator_client)
    post_decision(review, "hide")

    assert post_decision(review, "approve", revision=item["revision"]).status_code == 409


def test_a_price_that_reuses_a_reviews_key_is_decided_separately(post_decision, review):
    price = create_price(id=review.id)

    post_decision(price, "hide")

    assert (get_status(price), get_status(review)) == ("hidden", "flagged")


def test_an_unknown_target_is_not_found(moderator_client):
    assert moderator_client.post(f"/moderation/review-{uuid4()}/hide").status_code == 404


def test_a_replayed_undo_leaves_a_later_decision_alone(moderator_client, post_decision, review):
    first_decision = post_decision(review, "hide")
    undo_decision(moderator_client, first_decision)
    post_decision(review, "hide")

    assert undo_decision(moderator_client, first_decision).status_code == 204
    assert get_status(review) == "hidden"


def test_a_superseded_decision_cannot_be_undone(moderator_client, post_decision, review):
    approval = post_decision(review, "approve")
    post_decision(review, "hide")

    assert undo_decision(moderator_client, approval).status_code == 409


def test_a_decision_cannot_be_undone_after_a_later_one_with_the_same_result(
    moderator_client, post_decision, review
):
    first_approval = post_decision(review, "approve")
    add_flags(review)
    post_decision(review, "approve")

    assert undo_decision(moderator_client, first_approval).status_code == 409


def test_the_log_offers_to_undo_only_the_latest_decision(moderator_client, post_decision, review):
    for decision in ("hide", "approve", "hide"):
        post_decision(review, decision)

    assert [entry["canUndo"] for entry in get_log(moderator_client)] == [True, False, False]


def test_decisions_can_be_undone_in_reverse_order(moderator_client, post_decision, review):
    decisions = [post_decision(review, decision) for decision in ("hide", "approve")]

    for decision in reversed(decisions):
        undo_decision(moderator_client, decision)

    assert get_status(review) == "flagged"


def test_undo_does_not_make_a_catalogue_product_pending(moderator_client, post_decision, product):
    approval = post_decision(product, "approve")
    product.source = ProductSource.CATALOGUE
    db.session.commit()

    assert undo_decision(moderator_client, approval).status_code == 409


def test_the_log_lists_actions_newest_first(moderator, moderator_client, post_decision, review):
    undo_decision(moderator_client, post_decision(review, "approve"))
    post_decision(review, "hide")

    entries = [
        (entry["decision"], entry["moderatorName"], entry["undoneAt"] is not None, entry["canUndo"])
        for entry in get_log(moderator_client)
    ]

    assert entries == [
        ("hide", moderator.display_name, False, True),
        ("approve", moderator.display_name, True, False),
    ]


def test_the_log_does_not_keep_a_deleted_review(
    member_client, moderator_client, post_decision, review
):
    post_decision(review, "hide")

    member_client.delete(f"/me/reviews/{review.product_id}")

    [entry] = get_log(moderator_client)
    assert (entry["item"], entry["canUndo"]) == (None, False)
