from uuid import uuid4

import pytest

from tests.helpers import get_event_names
from tests.moderation.helpers import create_price, get_queue, get_status
from tests.reviews.factories import add_flags, create_review
from tests.reviews.helpers import get_notice_texts, get_reviews
from tillfinch.moderation.schemas import TargetKind
from tillfinch.prices.models import PriceFlagReason, PriceStatus


@pytest.fixture(params=[TargetKind.REVIEW, TargetKind.PRICE])
def kind(request):
    return request.param


@pytest.fixture
def target(kind, member):
    """A review or price by `member`."""
    return create_review(member) if kind is TargetKind.REVIEW else create_price(user_id=member.id)


def post_flag(client, kind, key):
    return client.post(f"/{kind}s/{key}/flags", json={"reason": "spam"})


@pytest.mark.parametrize(("count", "expected_status"), [(2, "visible"), (3, "flagged")])
def test_three_flags_set_a_target_to_flagged(kind, target, count, expected_status):
    add_flags(target, kind, count)

    assert get_status(target) == expected_status


def test_an_approved_outlier_that_members_flag_is_no_longer_an_outlier(moderator_client):
    price = create_price(status=PriceStatus.FLAGGED, flag_reason=PriceFlagReason.OUTLIER)
    moderator_client.post(f"/moderation/price-{price.id}/approve")

    add_flags(price, TargetKind.PRICE)

    [item] = get_queue(moderator_client)
    assert item["price"]["flagReason"] is None


def test_one_member_counts_once(kind, target, moderator_client):
    responses = [post_flag(moderator_client, kind, target.id) for _ in range(3)]

    assert {response.status_code for response in responses} == {204}
    assert get_status(target) == "visible"


def test_a_member_cannot_flag_their_own(kind, target, member_client):
    assert post_flag(member_client, kind, target.id).json["error"]["code"] == f"own_{kind}"


def test_an_unknown_target_cannot_be_flagged(kind, member_client):
    assert post_flag(member_client, kind, uuid4()).status_code == 404


def test_flags_do_not_bring_back_a_hidden_target(kind, target, moderator_client):
    moderator_client.post(f"/moderation/{kind}-{target.id}/hide")

    add_flags(target, kind)

    assert get_status(target) == "hidden"


@pytest.mark.parametrize(("count", "expected_status"), [(2, "visible"), (3, "flagged")])
def test_approval_clears_the_flags(kind, target, moderator_client, count, expected_status):
    add_flags(target, kind)
    moderator_client.post(f"/moderation/{kind}-{target.id}/approve")

    add_flags(target, kind, count)

    assert get_status(target) == expected_status


def test_the_author_and_moderators_hear_of_the_third_flag(
    kind, target, member, moderator, connect_socket
):
    author_socket, moderator_socket = connect_socket(member), connect_socket(moderator)

    add_flags(target, kind)

    [notice_text] = get_notice_texts(author_socket)
    assert notice_text.endswith("“Blueberry yogurt” is waiting for a moderator.")
    assert "moderationChanged" in get_event_names(moderator_socket)


def test_a_reported_review_is_marked_for_its_reporter(member_client):
    review = create_review()

    post_flag(member_client, "review", review.id)

    assert get_reviews(member_client, review.product_id)["items"][0]["isReported"] is True


def test_a_deleted_accounts_flag_keeps_counting(member_client):
    review = create_review()
    post_flag(member_client, "review", review.id)
    member_client.delete("/me")

    add_flags(review, count=2)

    assert get_status(review) == "flagged"
