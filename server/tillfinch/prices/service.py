"""Changes to prices: members' submissions and moderation status."""

from itertools import takewhile

from sqlalchemy import bindparam, select

from tillfinch.config import get_settings
from tillfinch.database import db
from tillfinch.errors import ApiError
from tillfinch.events.publishing import publish_moderation_change, publish_product_change
from tillfinch.prices.models import (
    IS_FROM_FEED,
    PriceEntry,
    PriceFlagReason,
    PriceSource,
    PriceStatus,
)
from tillfinch.prices.schemas import PriceSubmission
from tillfinch.prices.summary import get_average_prices
from tillfinch.products.lookup import get_visible_product
from tillfinch.regions.service import get_region
from tillfinch.stores.service import get_or_create_store
from tillfinch.users.models import User

OUTLIER_FACTOR = 5

_LOCK_USER_PRICE = (
    select(PriceEntry)
    .filter_by(**{name: bindparam(name) for name in ("user_id", "gtin", "store_id", "observed_at")})
    .with_for_update()
)


def submit_price(user: User, submission: PriceSubmission) -> PriceEntry:
    """Save the user's price, replacing theirs for the same product, store and day.

    A replay changes nothing, and neither does repeating an amount that is not hidden.
    """
    if replayed_entry := db.session.get(PriceEntry, submission.id):
        if replayed_entry.user_id != user.id:
            raise ApiError(409, "id_conflict", "This price couldn't be saved. Add it again.")
        return replayed_entry

    gtin = get_visible_product(submission.product_id, user).id
    store = get_or_create_store(get_region(submission.region).id, submission.store_name)
    key = {
        "user_id": user.id,
        "gtin": gtin,
        "store_id": store.id,
        "observed_at": submission.observed_at,
    }
    replaced_entry = db.session.scalar(_LOCK_USER_PRICE, key)
    if replaced_entry:
        is_unchanged = replaced_entry.amount_minor == submission.amount_minor
        if is_unchanged and replaced_entry.status is not PriceStatus.HIDDEN:
            return replaced_entry
        # Deleting first keeps the replaced amount out of the outlier baseline.
        db.session.delete(replaced_entry)
        db.session.flush()

    flag_reason = _get_flag_reason(submission, replaced_entry)
    entry = PriceEntry(
        **key,
        id=submission.id,
        region_id=store.region_id,
        amount_minor=submission.amount_minor,
        currency=get_settings().currency,
        source=PriceSource.USER,
        status=PriceStatus.FLAGGED if flag_reason else PriceStatus.VISIBLE,
        flag_reason=flag_reason,
    )
    db.session.add(entry)
    publish_product_change(gtin)
    if flag_reason or (replaced_entry and replaced_entry.status is PriceStatus.FLAGGED):
        publish_moderation_change()
    db.session.commit()
    return entry


def _get_flag_reason(
    submission: PriceSubmission, replaced_entry: PriceEntry | None
) -> PriceFlagReason | None:
    if replaced_entry and _is_under_moderation(replaced_entry):
        return PriceFlagReason.RESUBMITTED
    gtin, amount_minor = submission.product_id, submission.amount_minor
    average = get_average_prices([gtin], submission.region).get(gtin)
    if average and max(amount_minor, average) > OUTLIER_FACTOR * min(amount_minor, average):
        return PriceFlagReason.OUTLIER
    return None


def _is_under_moderation(entry: PriceEntry) -> bool:
    """An outlier that no moderator has hidden is exempt, so its author can correct a typo."""
    if entry.status is PriceStatus.FLAGGED:
        return entry.flag_reason is not PriceFlagReason.OUTLIER
    return entry.status is PriceStatus.HIDDEN


def set_price_status(entry: PriceEntry, status: PriceStatus) -> None:
    """Set the status of `entry`. The caller commits and publishes the change.

    A feed repeats a false price daily, so its earlier days are hidden and restored with it.
    """
    if entry.source is PriceSource.FEED:
        for repeated_entry in _list_earlier_repeats(entry):
            is_hidden = status is PriceStatus.HIDDEN
            repeated_entry.status = PriceStatus.HIDDEN if is_hidden else PriceStatus.VISIBLE
    entry.status = status


def _list_earlier_repeats(entry: PriceEntry) -> list[PriceEntry]:
    """Return the feed's entries before `entry`, back to the last change of amount."""
    earlier_entries = db.session.scalars(
        select(PriceEntry)
        .filter_by(store_id=entry.store_id, gtin=entry.gtin)
        .where(IS_FROM_FEED, PriceEntry.observed_at < entry.observed_at)
        .order_by(PriceEntry.observed_at.desc())
    ).all()
    return list(takewhile(lambda other: other.amount_minor == entry.amount_minor, earlier_entries))
