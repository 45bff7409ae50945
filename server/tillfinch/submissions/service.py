"""Products that members add. A submission stays pending until a moderator decides on it."""

from sqlalchemy.dialects.postgresql import insert

from tillfinch.database import db, get_utc_now
from tillfinch.errors import ApiError
from tillfinch.events.publishing import publish_moderation_change, publish_product_change
from tillfinch.products.models import Product, ProductSource, ProductStatus
from tillfinch.submissions.quota import check_submission_quota, has_submitted_product
from tillfinch.submissions.schemas import ProductSubmission
from tillfinch.uploads.service import (
    PublicImage,
    delete_public_images,
    read_public_image,
    store_public_image,
)
from tillfinch.users.models import User


def submit_product(user: User, submission: ProductSubmission) -> Product:
    """Add a pending product, or replace the pending one of `user` or a rejected one."""
    is_new = not has_submitted_product(user, submission.gtin)
    # A large photo takes seconds to convert, so that follows a first check and holds no connection.
    if is_new:
        check_submission_quota(user, submission.gtin)
    db.session.commit()
    image = store_public_image(submission.photo) if submission.photo is not None else None
    unused_urls: list[str | None] = [image.url, image.thumbnail_url] if image else []
    try:
        product = _lock_or_insert_product(user, submission)
        has_same_details = _has_same_details(product, user, submission)
        if product.status is ProductStatus.ACTIVE and has_same_details:
            return product
        is_unchanged = has_same_details and _has_same_photo(product, image)
        _check_replaceable(product, user, is_unchanged)
        if is_new:
            check_submission_quota(user, submission.gtin)
        replaced_urls = [product.image_url, product.thumbnail_url]
        _apply_submission(product, user, submission, image)
        db.session.commit()
        unused_urls = replaced_urls
        return product
    finally:
        delete_public_images(*unused_urls)


def _lock_or_insert_product(user: User, submission: ProductSubmission) -> Product:
    db.session.execute(
        insert(Product)
        .values(
            id=submission.gtin,
            name=submission.name,
            category=submission.category,
            status=ProductStatus.PENDING,
            source=ProductSource.USER,
            submitted_by_id=user.id,
        )
        .on_conflict_do_nothing()
    )
    return db.session.get_one(Product, submission.gtin, with_for_update={"key_share": True})


def _has_same_details(product: Product, user: User, submission: ProductSubmission) -> bool:
    return (
        product.submitted_by_id == user.id
        and product.name == submission.name
        and product.brand == submission.brand
        and product.category is submission.category
    )


def _has_same_photo(product: Product, image: PublicImage | None) -> bool:
    return read_public_image(product.image_url) == read_public_image(image.url if image else None)


def _check_replaceable(product: Product, user: User, is_unchanged: bool) -> None:
    if product.status is ProductStatus.ACTIVE:
        raise ApiError(409, "product_exists", "This product is already in the catalogue.")
    if product.status is ProductStatus.PENDING and product.submitted_by_id != user.id:
        message = "Someone has already added this product. It's awaiting review."
        raise ApiError(409, "product_awaiting_review", message)
    if product.status is ProductStatus.HIDDEN:
        if product.source is ProductSource.CATALOGUE:
            message = "A moderator removed this product from the catalogue."
            raise ApiError(409, "product_removed", message)
        if is_unchanged:
            message = "A moderator didn't accept these details. Correct them and try again."
            raise ApiError(409, "product_rejected", message)


def _apply_submission(
    product: Product, user: User, submission: ProductSubmission, image: PublicImage | None
) -> None:
    product.name = submission.name
    product.brand = submission.brand
    product.category = submission.category
    product.image_url = image.url if image else None
    product.thumbnail_url = image.thumbnail_url if image else None
    product.status = ProductStatus.PENDING
    product.submitted_by_id = user.id
    product.submitted_at = get_utc_now()
    publish_product_change(product.id)
    publish_moderation_change()
