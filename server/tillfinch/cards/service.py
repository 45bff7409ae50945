"""A member's cards. The same writes give the same result in any order and with any replays."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import delete, func, select, update
from sqlalchemy.dialects.postgresql import insert

from tillfinch.cards.models import CardTombstone, LoyaltyCard
from tillfinch.cards.schemas import CardInput
from tillfinch.database import db
from tillfinch.errors import ApiError
from tillfinch.events.publishing import AccountTopic, publish_account_change

MAX_CARD_COUNT = 200


def list_cards(user_id: UUID) -> Sequence[LoyaltyCard]:
    return db.session.scalars(
        select(LoyaltyCard)
        .filter_by(user_id=user_id)
        .order_by(LoyaltyCard.last_used_at.desc(), LoyaltyCard.id)
    ).all()


def save_card(user_id: UUID, card_id: UUID, card_input: CardInput) -> LoyaltyCard:
    """Create the card, or replace it unless the stored version has a later `edited_at`."""
    card = db.session.get(LoyaltyCard, (user_id, card_id))
    if card is None:
        _require_creatable_card(user_id, card_id)
        card = LoyaltyCard(user_id=user_id, id=card_id, last_used_at=card_input.edited_at)
        db.session.add(card)
    elif card.edited_at > card_input.edited_at:
        return card
    for name, value in card_input:
        setattr(card, name, value)
    _commit_wallet(user_id)
    return card


def record_card_use(user_id: UUID, card_id: UUID, used_at: datetime) -> None:
    """Do nothing if the card is gone or has a later use."""
    db.session.execute(
        update(LoyaltyCard)
        .filter_by(user_id=user_id, id=card_id)
        .where(LoyaltyCard.last_used_at < used_at)
        .values(last_used_at=used_at)
    )
    _commit_wallet(user_id)


def delete_card(user_id: UUID, card_id: UUID) -> None:
    """An unknown `card_id` gets a tombstone too, since its creation may still be in transit."""
    db.session.execute(delete(LoyaltyCard).filter_by(user_id=user_id, id=card_id))
    db.session.execute(
        insert(CardTombstone).values(user_id=user_id, card_id=card_id).on_conflict_do_nothing()
    )
    _commit_wallet(user_id)


def _require_creatable_card(user_id: UUID, card_id: UUID) -> None:
    if db.session.get(CardTombstone, (user_id, card_id)):
        raise ApiError(410, "card_deleted", "This card has been deleted on another phone.")
    count_query = select(func.count()).select_from(LoyaltyCard).filter_by(user_id=user_id)
    if db.session.scalars(count_query).one() >= MAX_CARD_COUNT:
        raise ApiError(
            409,
            "too_many_cards",
            f"Your wallet holds up to {MAX_CARD_COUNT} cards. Delete one to add another.",
        )


def _commit_wallet(user_id: UUID) -> None:
    publish_account_change(user_id, AccountTopic.CARDS)
    db.session.commit()
