from tillfinch.auth.access import MEMBER, get_current_user
from tillfinch.cards import service
from tillfinch.cards.schemas import CardDetail, CardInput, CardList, CardPath, CardUse
from tillfinch.routing import create_blueprint

blueprint = create_blueprint("cards")


@blueprint.get("/cards", security=MEMBER, responses={200: CardList})
def list_cards() -> CardList:
    cards = service.list_cards(get_current_user().id)
    items = [CardDetail.model_validate(card) for card in cards]
    return CardList(items=items, max_count=service.MAX_CARD_COUNT)


@blueprint.put("/cards/<cardId>", security=MEMBER, responses={200: CardDetail})
def save_card(path: CardPath, body: CardInput) -> CardDetail:
    """The version with the latest `editedAt` wins. A deleted card answers 410."""
    return CardDetail.model_validate(service.save_card(get_current_user().id, path.card_id, body))


@blueprint.delete("/cards/<cardId>", security=MEMBER, responses={204: None})
def delete_card(path: CardPath) -> None:
    service.delete_card(get_current_user().id, path.card_id)


@blueprint.put("/cards/<cardId>/last-use", security=MEMBER, responses={204: None})
def record_card_use(path: CardPath, body: CardUse) -> None:
    service.record_card_use(get_current_user().id, path.card_id, body.used_at)
