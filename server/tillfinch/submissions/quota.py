"""Bounds the products, and so the photos, that one member can store without approval."""

from sqlalchemy import exists, func, select

from tillfinch.database import db
from tillfinch.errors import ApiError
from tillfinch.products.models import Product, ProductStatus
from tillfinch.users.models import User

MAX_UNAPPROVED_PRODUCT_COUNT = 1_000


def has_submitted_product(user: User, gtin: str) -> bool:
    is_submitted = exists().where(Product.id == gtin, Product.submitted_by_id == user.id)
    return db.session.scalars(select(is_submitted)).one()


def check_submission_quota(user: User, new_gtin: str) -> None:
    """A rejected product counts, since its photo stays on disk."""
    statement = select(func.count()).where(
        Product.submitted_by_id == user.id,
        Product.status != ProductStatus.ACTIVE,
        Product.id != new_gtin,
    )
    if db.session.scalars(statement).one() >= MAX_UNAPPROVED_PRODUCT_COUNT:
        raise ApiError(
            409,
            "too_many_products",
            f"You've added {MAX_UNAPPROVED_PRODUCT_COUNT:,} products that haven't been approved. "
            "You can add more once a moderator approves some.",
        )
