"""Reviews and flags are made through the services, so that the counters follow."""

from tests.factories import ProductFactory, UserFactory
from tillfinch.moderation.flags import add_flag
from tillfinch.moderation.models import FlagReason
from tillfinch.moderation.schemas import TargetKind
from tillfinch.reviews.schemas import ReviewSubmission
from tillfinch.reviews.service import save_review, thank_review


def create_review(user=None, product=None, stars=4, text="Thick and tasty.", thanks_count=0):
    product = product or ProductFactory()
    submission = ReviewSubmission(product_id=product.id, stars=stars, text=text)
    review = save_review(user or UserFactory(), submission)
    for thanker in UserFactory.create_batch(thanks_count):
        thank_review(thanker, review.id)
    return review


def add_flags(target, kind=TargetKind.REVIEW, count=3, reason=FlagReason.SPAM):
    for reporter in UserFactory.create_batch(count):
        add_flag(reporter, kind, target.id, reason)
    return target
