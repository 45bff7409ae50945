from dev.demo.accounts import NEAR_EXPERT_EMAIL, load_accounts
from dev.demo.community import load_community
from dev.demo.products import load_products
from tests.reviews.helpers import assert_counters_equal_a_recount
from tillfinch.users.service import find_user_by_email


def test_the_near_expert_login_is_one_review_short(app):
    load_accounts()
    load_products()

    load_community()

    near_expert = find_user_by_email(NEAR_EXPERT_EMAIL)
    assert (near_expert.review_count, near_expert.thanks_received) == (9, 50)
    assert_counters_equal_a_recount()
