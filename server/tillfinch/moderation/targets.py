"""One interface to the three things that a moderator decides on.

A target's id is its kind and its primary key, such as `product-4600000000015`. The kind keeps ids
distinct, since the phone chooses a price's key and could reuse a review's.
"""

from collections.abc import Collection
from hashlib import sha256
from uuid import UUID

from sqlalchemy import ColumnElement, false, select

from tillfinch.database import db
from tillfinch.errors import ApiError
from tillfinch.events.publishing import (
    AccountTopic,
    publish_account_change,
    publish_moderation_change,
    publish_product_change,
)
from tillfinch.moderation.models import Decision, Flag
from tillfinch.moderation.schemas import TargetKind
from tillfinch.prices.models import PriceEntry, PriceStatus
from tillfinch.prices.service import set_price_status
from tillfinch.products.models import Product, ProductStatus
from tillfinch.reviews.models import Review, ReviewStatus
from tillfinch.reviews.notices import create_product_notice
from tillfinch.reviews.service import set_review_status
from tillfinch.search.indexing import index_product
from tillfinch.uploads.service import restore_public_images, withdraw_public_images

Target = Review | PriceEntry | Product

_PRICE_NOTICES = {
    PriceStatus.VISIBLE: "A moderator approved your price for {product}.",
    PriceStatus.FLAGGED: "Your price for {product} is waiting for a moderator.",
    PriceStatus.HIDDEN: "A moderator hid your price for {product}.",
}
_PRODUCT_NOTICES = {
    ProductStatus.ACTIVE: "{product} is now in the catalogue. Thank you!",
    ProductStatus.PENDING: "{product} is waiting for a moderator.",
    ProductStatus.HIDDEN: "A moderator didn't accept {product}.",
}


def get_kind(target: Target) -> TargetKind:
    if isinstance(target, Review):
        return TargetKind.REVIEW
    return TargetKind.PRICE if isinstance(target, PriceEntry) else TargetKind.PRODUCT


def get_target_id(target: Target) -> str:
    return f"{get_kind(target)}-{target.id}"


def get_gtin(target: Target) -> str:
    if isinstance(target, Review):
        return target.product_id
    return target.gtin if isinstance(target, PriceEntry) else target.id


def get_author_id(target: Target) -> UUID | None:
    return target.submitted_by_id if isinstance(target, Product) else target.user_id


def get_revision(target: Target) -> str:
    """Return a digest of the status and of the content that the author can still edit."""
    content: tuple[object, ...] = ()
    if isinstance(target, Review):
        content = (target.stars, target.text)
    elif isinstance(target, Product):
        content = (target.name, target.brand, target.category.value, target.image_url)
    return sha256(repr((target.status.value, content)).encode()).hexdigest()[:16]


def get_decided_status(target: Target, decision: Decision) -> str:
    if decision is Decision.HIDE:
        return "hidden"
    return "active" if isinstance(target, Product) else "visible"


def build_flag_condition(target: Target) -> ColumnElement[bool]:
    if isinstance(target, Review):
        return Flag.review_id == target.id
    return Flag.price_entry_id == target.id if isinstance(target, PriceEntry) else false()


def load_targets(target_ids: Collection[str], *, for_update: bool = False) -> dict[str, Target]:
    """Return the targets that still exist, by id, in one statement per kind."""
    targets: list[Target] = []
    for kind, model, statement in (
        (TargetKind.REVIEW, Review, select(Review).where(~Review.is_deleted)),
        (TargetKind.PRICE, PriceEntry, select(PriceEntry)),
        (TargetKind.PRODUCT, Product, select(Product)),
    ):
        prefix = f"{kind}-"
        keys = [key.removeprefix(prefix) for key in target_ids if key.startswith(prefix)]
        if not keys:
            continue
        if for_update:
            statement = statement.with_for_update(key_share=True)
        statement = statement.where(model.id.in_(keys)).execution_options(populate_existing=True)
        targets.extend(db.session.scalars(statement))
    return {get_target_id(target): target for target in targets}


def lock_target(target_id: str) -> Target:
    target = load_targets([target_id], for_update=True).get(target_id)
    if target is None:
        raise ApiError(404, "item_not_found", "This has been deleted or replaced.")
    return target


def set_target_status(target: Target, status: str) -> None:
    """Set the status of the locked `target` and publish the change. The caller commits."""
    publish_moderation_change()
    if status == target.status:
        return
    if isinstance(target, Review):
        set_review_status(target, ReviewStatus(status))
    elif isinstance(target, PriceEntry):
        set_price_status(target, PriceStatus(status))
        _publish_status_change(target, _PRICE_NOTICES[target.status])
    else:
        _set_product_status(target, ProductStatus(status))
        _publish_status_change(target, _PRODUCT_NOTICES[target.status])


def _set_product_status(product: Product, status: ProductStatus) -> None:
    product.status = status
    index_product(product)
    # The files move under the row lock, so that concurrent decisions move them in commit order.
    if status is ProductStatus.HIDDEN:
        withdraw_public_images(product.image_url, product.thumbnail_url)
    else:
        restore_public_images(product.image_url, product.thumbnail_url)


def _publish_status_change(target: Target, notice_template: str) -> None:
    product = db.session.get_one(Product, get_gtin(target))
    publish_product_change(product.id)
    if author_id := get_author_id(target):
        notice = create_product_notice(notice_template, product)
        publish_account_change(author_id, AccountTopic.PROFILE, notice)
