"""Partners' offers. One is live while it is active and its last day has not ended everywhere."""

from collections.abc import Sequence
from datetime import date, timedelta
from uuid import UUID

import structlog
from sqlalchemy import ColumnElement, delete, func, select
from sqlalchemy.dialects.postgresql import insert

from tillfinch.database import db, get_utc_now
from tillfinch.errors import ApiError
from tillfinch.events.publishing import (
    AccountTopic,
    publish_account_change,
    publish_offers_change,
)
from tillfinch.offers.models import Offer, SavedOffer
from tillfinch.offers.schemas import OfferInput
from tillfinch.schemas import PAGE_SIZE, PageQuery

# Phones cache the whole list, to show a store's coupons at the till without a network.
MAX_LIVE_OFFER_COUNT = 500

_SMALLEST_UTC_OFFSET = timedelta(hours=-12)

logger = structlog.get_logger()


def _is_live() -> ColumnElement[bool]:
    earliest_date_on_earth = (get_utc_now() + _SMALLEST_UTC_OFFSET).date()
    return Offer.active & (Offer.valid_until >= earliest_date_on_earth)


def get_offer(offer_id: UUID) -> Offer:
    offer = db.session.get(Offer, offer_id)
    if offer is None:
        raise ApiError(404, "offer_not_found", "This coupon is no longer available.")
    return offer


def list_valid_offers(today: date | None) -> Sequence[Offer]:
    return db.session.scalars(
        select(Offer)
        .where(_is_live(), Offer.valid_until >= (today or get_utc_now().date()))
        .order_by(Offer.valid_until, Offer.id)
    ).all()


def list_all_offers(query: PageQuery) -> Sequence[Offer]:
    """Return a page of offers, latest end date first, and one more if a next page exists."""
    return db.session.scalars(
        select(Offer)
        .order_by(Offer.valid_until.desc(), Offer.id)
        .offset(query.offset)
        .limit(PAGE_SIZE + 1)
    ).all()


def upsert_offer(offer_id: UUID, offer_input: OfferInput) -> Offer:
    fields = offer_input.model_dump()
    offer = db.session.scalars(
        insert(Offer)
        .values(id=offer_id, **fields)
        .on_conflict_do_update(index_elements=[Offer.id], set_=fields)
        .returning(Offer)
    ).one()
    _commit_offer(offer)
    return offer


def set_offer_active(offer_id: UUID, active: bool) -> Offer:
    offer = get_offer(offer_id)
    offer.active = active
    _commit_offer(offer)
    return offer


def _commit_offer(offer: Offer) -> None:
    live_offer_count = db.session.scalars(select(func.count()).where(_is_live())).one()
    if offer.active and live_offer_count > MAX_LIVE_OFFER_COUNT:
        raise ApiError(
            409,
            "too_many_offers",
            f"Up to {MAX_LIVE_OFFER_COUNT} offers can run at once. Deactivate one first.",
        )
    publish_offers_change()
    db.session.commit()
    logger.info("offer_changed", offer_id=str(offer.id), active=offer.active)


def list_saved_offer_ids(user_id: UUID) -> Sequence[UUID]:
    return db.session.scalars(
        select(Offer.id).join(SavedOffer).where(SavedOffer.user_id == user_id, _is_live())
    ).all()


def save_offer(user_id: UUID, offer_id: UUID) -> None:
    """An offer that ended while the write waited offline is saved too, and stays hidden."""
    offer = get_offer(offer_id)
    db.session.execute(
        insert(SavedOffer).values(user_id=user_id, offer_id=offer.id).on_conflict_do_nothing()
    )
    publish_account_change(user_id, AccountTopic.SAVED_OFFERS)
    db.session.commit()


def unsave_offer(user_id: UUID, offer_id: UUID) -> None:
    db.session.execute(delete(SavedOffer).filter_by(user_id=user_id, offer_id=offer_id))
    publish_account_change(user_id, AccountTopic.SAVED_OFFERS)
    db.session.commit()
