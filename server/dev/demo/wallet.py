"""The test member's loyalty cards, and offers of the demo stores."""

from datetime import timedelta
from uuid import NAMESPACE_URL, UUID, uuid5

from sqlalchemy.dialects.postgresql import insert

from dev.demo.accounts import MEMBER_EMAIL
from tillfinch.cards.models import CardFormat, CardTombstone, LoyaltyCard
from tillfinch.database import db, get_utc_now
from tillfinch.offers.models import Offer, SavedOffer
from tillfinch.users.service import get_or_create_user

# Store, number, format and colour; most recently used first.
_CARDS = (
    ("Greenmart", "2900000044821", CardFormat.EAN13, "#1C6B48"),
    ("Basket Lane", "7789000412550937", CardFormat.CODE128, "#B8451F"),
    ("Cornerly", "2900000317710", CardFormat.EAN13, "#275E9E"),
    ("Dom Market", "DM-5530-2264", CardFormat.QR, "#5B4DA8"),
    ("Pill & Pot", "PP00415508", CardFormat.CODE128, "#0F6F78"),
)

# Store, title, code, link and days until the last day. The first is saved; the last has expired.
_OFFERS = (
    ("Greenmart", "15% off fruit and vegetables", "FRESH15", "https://example.com/fresh", 21),
    ("Greenmart", "Free delivery over 1,500 ₽", None, "https://example.com/delivery", 1),
    ("Cornerly", "300 ₽ off your first order", "HELLO300", "https://example.com/hello", 49),
    ("Fairday", "Two loaves for the price of one after 8 pm", None, None, 0),
    ("Fairday", "10% off household goods", "CLEAN10", "https://example.com/clean", 12),
    ("Pill & Pot", "Скидка 20% на витамины", "ВИТАМИН20", None, 30),
    ("Dom Market", "Double points at the weekend", "DOUBLE", None, -3),
)


def _build_demo_id(name: str) -> UUID:
    return uuid5(NAMESPACE_URL, name)


def _load_cards(user_id: UUID) -> None:
    for index, (store_name, number, card_format, color) in enumerate(_CARDS):
        card_id = _build_demo_id(number)
        if db.session.get(CardTombstone, (user_id, card_id)):
            continue
        used_at = get_utc_now() - timedelta(days=index + 1)
        statement = insert(LoyaltyCard).values(
            user_id=user_id,
            id=card_id,
            store_name=store_name,
            number=number,
            format=card_format,
            color=color,
            edited_at=used_at,
            last_used_at=used_at,
        )
        db.session.execute(statement.on_conflict_do_nothing())


def _load_offers() -> None:
    """An offer that has run out since the last load is dated from today again."""
    today = get_utc_now().date()
    for store_name, title, code, url, remaining_days in _OFFERS:
        valid_until = today + timedelta(days=remaining_days)
        statement = insert(Offer).values(
            id=_build_demo_id(title),
            store_name=store_name,
            title=title,
            code=code,
            url=url,
            valid_until=valid_until,
            active=True,
        )
        db.session.execute(
            statement.on_conflict_do_update(
                index_elements=[Offer.id],
                set_={"valid_until": valid_until},
                where=Offer.valid_until < today,
            )
        )


def load_wallet() -> None:
    user_id = get_or_create_user(MEMBER_EMAIL).id
    _load_cards(user_id)
    _load_offers()
    saved_offer = insert(SavedOffer).values(user_id=user_id, offer_id=_build_demo_id(_OFFERS[0][1]))
    db.session.execute(saved_offer.on_conflict_do_nothing())
    db.session.commit()
