from tillfinch.auth.access import MEMBER, MODERATOR, PUBLIC, get_current_user
from tillfinch.offers import service
from tillfinch.offers.schemas import (
    OfferActivation,
    OfferDetail,
    OfferInput,
    OfferList,
    OfferPage,
    OfferPath,
    OfferQuery,
    SavedOfferList,
)
from tillfinch.routing import create_blueprint
from tillfinch.schemas import PageQuery

blueprint = create_blueprint("offers")


@blueprint.get("/offers", security=PUBLIC, responses={200: OfferList})
def list_offers(query: OfferQuery) -> OfferList:
    """Active offers whose last day is `today` or later."""
    offers = service.list_valid_offers(query.today)
    return OfferList(items=[OfferDetail.model_validate(offer) for offer in offers])


@blueprint.get("/me/saved-offers", security=MEMBER, responses={200: SavedOfferList})
def list_saved_offers() -> SavedOfferList:
    return SavedOfferList(offer_ids=list(service.list_saved_offer_ids(get_current_user().id)))


@blueprint.put("/me/saved-offers/<offerId>", security=MEMBER, responses={204: None})
def save_offer(path: OfferPath) -> None:
    service.save_offer(get_current_user().id, path.offer_id)


@blueprint.delete("/me/saved-offers/<offerId>", security=MEMBER, responses={204: None})
def unsave_offer(path: OfferPath) -> None:
    service.unsave_offer(get_current_user().id, path.offer_id)


@blueprint.get("/moderation/offers", security=MODERATOR, responses={200: OfferPage})
def list_all_offers(query: PageQuery) -> OfferPage:
    """Every offer, including inactive and expired ones."""
    items = [OfferDetail.model_validate(offer) for offer in service.list_all_offers(query)]
    return OfferPage.from_lookahead(items, query.page)


@blueprint.get("/moderation/offers/<offerId>", security=MODERATOR, responses={200: OfferDetail})
def get_offer(path: OfferPath) -> OfferDetail:
    return OfferDetail.model_validate(service.get_offer(path.offer_id))


@blueprint.put("/moderation/offers/<offerId>", security=MODERATOR, responses={200: OfferDetail})
def upsert_offer(path: OfferPath, body: OfferInput) -> OfferDetail:
    """The phone chooses the id, so repeating a request creates no second offer."""
    return OfferDetail.model_validate(service.upsert_offer(path.offer_id, body))


@blueprint.patch("/moderation/offers/<offerId>", security=MODERATOR, responses={200: OfferDetail})
def set_offer_active(path: OfferPath, body: OfferActivation) -> OfferDetail:
    return OfferDetail.model_validate(service.set_offer_active(path.offer_id, body.active))
