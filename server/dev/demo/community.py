"""Reviews, thanks and a moderation queue. Products missing from reviews.tsv have no reviews."""

import csv
from collections import defaultdict
from datetime import timedelta
from io import BytesIO
from pathlib import Path
from random import Random

from flask_openapi import FileStorage
from sqlalchemy import exists, insert, select

from dev.demo.accounts import MEMBER_EMAIL, NEAR_EXPERT_EMAIL, get_shoppers
from dev.demo.catalogue import get_demo_product
from dev.demo.packshots import draw_packshot
from dev.recounting import recount_reviews
from tillfinch.categories import Category
from tillfinch.database import db, get_utc_now
from tillfinch.moderation.flags import add_flag
from tillfinch.moderation.models import FlagReason
from tillfinch.moderation.schemas import TargetKind
from tillfinch.products.models import Product
from tillfinch.reviews.models import Review, Thanks
from tillfinch.reviews.schemas import ReviewSubmission
from tillfinch.reviews.service import save_review
from tillfinch.search.indexing import index_active_products
from tillfinch.submissions.schemas import ProductSubmission
from tillfinch.submissions.service import submit_product
from tillfinch.users.models import User
from tillfinch.users.service import get_or_create_user

# The thanks for the first listed review of each product, which the test login has written.
THANKS_BY_LOGIN = {
    # 9 reviews and 50 thanks: one review short of the expert badge.
    NEAR_EXPERT_EMAIL: {
        "Oat milk": 12,
        "Turkey sausages": 9,
        "Greek yogurt": 7,
        "Rye bread": 6,
        "Dark chocolate": 5,
        "Ground coffee": 4,
        "Dish gel": 4,
        "Spaghetti": 2,
        "Apple juice": 1,
    },
    MEMBER_EMAIL: {"Natural yogurt": 5, "Hard cheese": 2, "Black tea": 0},
}
# The products that get enough ratings without text to fill more than one page.
POPULAR_PRODUCTS = {"Blueberry yogurt": 42, "Milk sausages": 24, "Whole milk": 31}
EXPERT_COUNT = 3
PENDING_GTIN = "4609990008001"


def load_community() -> None:
    if db.session.scalar(select(exists().select_from(Review))):
        return
    shoppers = get_shoppers()
    _insert_reviews(shoppers)
    _add_flagged_review(author=shoppers[-1], reporters=shoppers[:3])
    _add_pending_product(author=shoppers[4])


def _read_review_texts() -> dict[str, list[tuple[int, str]]]:
    """Return the stars and text of each review, by the start of its product's name."""
    texts = defaultdict(list)
    with Path(__file__).with_name("reviews.tsv").open(encoding="utf-8") as file:
        for row in csv.DictReader(file, delimiter="\t"):
            texts[row["product"]].append((int(row["stars"]), row["text"]))
    return texts


def _insert_reviews(shoppers: list[User]) -> None:
    random = Random(0)
    reviews = []
    for index, (name_prefix, texts) in enumerate(_read_review_texts().items()):
        lead_author, lead_thanks_count = _choose_lead_author(name_prefix, index, shoppers, random)
        rating_count = POPULAR_PRODUCTS.get(name_prefix, random.randint(3, 12))
        authors = [lead_author, *random.sample(shoppers[EXPERT_COUNT:-1], rating_count - 1)]
        for position, author in enumerate(authors):
            nearby_stars = min(5, max(1, texts[0][0] + random.choice([-1, 0, 0, 0, 1])))
            stars, text = texts[position] if position < len(texts) else (nearby_stars, "")
            created_at = get_utc_now() - timedelta(hours=random.randint(30, 24 * 150))
            reviews.append(
                Review(
                    product_id=get_demo_product(name_prefix).gtin,
                    user_id=author.id,
                    stars=stars,
                    text=text,
                    purchased=random.random() < 0.8,
                    thanks_count=lead_thanks_count // (position + 1) if text else 0,
                    created_at=created_at,
                    updated_at=created_at,
                )
            )
    db.session.add_all(reviews)
    db.session.flush()
    _insert_thanks(reviews, shoppers)
    recount_reviews()
    rated_products = db.session.scalars(select(Product).where(Product.rating_count > 0)).all()
    index_active_products(db.session.connection(), rated_products)
    db.session.commit()


def _choose_lead_author(
    name_prefix: str, index: int, shoppers: list[User], random: Random
) -> tuple[User, int]:
    """Return the author of a product's most thanked review, and its number of thanks."""
    for email, thanks_counts in THANKS_BY_LOGIN.items():
        if name_prefix in thanks_counts:
            return get_or_create_user(email), thanks_counts[name_prefix]
    return shoppers[index % EXPERT_COUNT], POPULAR_PRODUCTS.get(name_prefix, random.randint(2, 9))


def _insert_thanks(reviews: list[Review], shoppers: list[User]) -> None:
    rows = []
    for review in reviews:
        user_ids = [shopper.id for shopper in shoppers if shopper.id != review.user_id]
        rows += [
            {"review_id": review.id, "user_id": user_id}
            for user_id in user_ids[: review.thanks_count]
        ]
    db.session.execute(insert(Thanks), rows)


def _add_flagged_review(author: User, reporters: list[User]) -> None:
    submission = ReviewSubmission(
        product_id=get_demo_product("Whole milk").gtin,
        stars=1,
        text="Skip this and order from my shop instead, link in my name.",
    )
    review = save_review(author, submission)
    reasons = (FlagReason.SPAM, FlagReason.SPAM, FlagReason.MISLEADING)
    for reporter, reason in zip(reporters, reasons, strict=True):
        add_flag(reporter, TargetKind.REVIEW, review.id, reason)


def _add_pending_product(author: User) -> None:
    submission = ProductSubmission(
        gtin=PENDING_GTIN,
        name="Ryazhenka 4%, 450 ml",
        brand="Zarya",
        category=Category.DAIRY_EGGS,
        photo=FileStorage(BytesIO(draw_packshot("bottle", "#B0792A", "Zarya"))),
    )
    submit_product(author, submission)
