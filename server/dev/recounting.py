"""Derives the review counters from the rows, after a bulk insert that bypassed the service."""

from sqlalchemy import text

from tillfinch.database import db

_VISIBLE_REVIEWS = "reviews WHERE status = 'visible' AND NOT is_deleted"
_STATEMENTS = (
    f"""
    UPDATE products SET rating_sum = totals.stars, rating_count = totals.review_count
    FROM (
        SELECT product_id, sum(stars) AS stars, count(*) AS review_count
        FROM {_VISIBLE_REVIEWS} GROUP BY product_id
    ) AS totals
    WHERE products.id = totals.product_id
    """,
    f"""
    UPDATE users SET review_count = totals.review_count, thanks_received = totals.thanks_count
    FROM (
        SELECT user_id, count(*) AS review_count, sum(thanks_count) AS thanks_count
        FROM {_VISIBLE_REVIEWS} GROUP BY user_id
    ) AS totals
    WHERE users.id = totals.user_id
    """,
    "DELETE FROM star_counts",
    f"""
    INSERT INTO star_counts (product_id, stars, review_count)
    SELECT product_id, stars, count(*) FROM {_VISIBLE_REVIEWS} GROUP BY product_id, stars
    """,
)


def recount_reviews() -> None:
    for statement in _STATEMENTS:
        db.session.execute(text(statement))
    db.session.expire_all()
