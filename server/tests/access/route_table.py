"""Who may call each route, with a valid request for it. A new route must be added here."""

from dataclasses import dataclass, field

GUEST, MEMBER, MODERATOR = "guest", "member", "moderator"


@dataclass(frozen=True)
class Route:
    access: str
    query: dict = field(default_factory=dict)
    body: dict | None = None
    # Sent as multipart data, with a photo.
    form: dict | None = None


_REGION = {"region": "moscow"}
_MONTH = {"month": "2026-01"}
_RECEIPT = {
    "fiscalDrive": "9287440300000001",
    "docNumber": "12345",
    "fiscalSign": "1234567890",
    "purchasedAt": "2026-01-05T12:30:00",
    "totalMinor": 30000,
}
_ITEM = {"id": "{itemId}", "name": "{marker}", "qty": 1, "sumMinor": 100, "category": "other"}
_PRICE = {
    "id": "{newPriceId}",
    "productId": "{gtin}",
    "region": "moscow",
    "storeName": "Greenmart",
    "amountMinor": 10000,
    "observedAt": "{today}",
}
_REVIEW = {"productId": "{gtin}", "stars": 4, "text": "Good", "purchased": True}
_PRODUCT = {"gtin": "{newGtin}", "name": "Kefir", "brand": "Zarya", "category": "dairy_eggs"}
_CARD = {
    "storeName": "Greenmart",
    "number": "{marker}",
    "format": "CODE128",
    "color": "#1C6B48",
    "editedAt": "{today}T00:00:00Z",
}
_OFFER = {
    "storeName": "Greenmart",
    "title": "10% off",
    "code": "TEN",
    "validUntil": "2999-01-01",
    "active": True,
}

ROUTES = {
    "GET /health": Route(GUEST),
    "GET /config": Route(GUEST),
    "POST /auth/code": Route(GUEST, body={"email": "a@example.com"}),
    "POST /auth/verify": Route(GUEST, body={"email": "b@example.com", "code": "000000"}),
    "POST /auth/refresh": Route(MEMBER),
    "GET /me": Route(MEMBER),
    "PATCH /me": Route(MEMBER, body={"displayName": "Marina"}),
    "DELETE /me": Route(MEMBER),
    "GET /search": Route(GUEST, {"q": "yogurt"}),
    "GET /products/{gtin}": Route(GUEST, _REGION),
    "GET /products/{gtin}/status": Route(GUEST),
    "GET /products/{gtin}/alternatives": Route(GUEST, _REGION),
    "GET /products/{gtin}/prices": Route(GUEST, _REGION),
    "GET /products/{gtin}/reviews": Route(GUEST),
    "POST /products": Route(MEMBER, form=_PRODUCT),
    "GET /uploads/{fileName}": Route(GUEST),
    "GET /stores": Route(GUEST, _REGION),
    "POST /prices": Route(MEMBER, body=_PRICE),
    "POST /prices/{priceId}/flags": Route(MEMBER, body={"reason": "other"}),
    "POST /reviews": Route(MEMBER, body=_REVIEW),
    "POST /reviews/{reviewId}/thanks": Route(MEMBER),
    "POST /reviews/{reviewId}/flags": Route(MEMBER, body={"reason": "other"}),
    "GET /me/reviews": Route(MEMBER),
    "DELETE /me/reviews/{gtin}": Route(MEMBER),
    "GET /receipts": Route(MEMBER, _MONTH),
    "POST /receipts": Route(MEMBER, body=_RECEIPT),
    "GET /receipts/{id}": Route(MEMBER),
    "PATCH /receipts/{id}": Route(MEMBER, body={"storeName": "{marker}"}),
    "DELETE /receipts/{id}": Route(MEMBER),
    "POST /receipts/{id}/restore": Route(MEMBER),
    "GET /receipts/{id}/status": Route(MEMBER),
    "POST /receipts/{id}/fetch-items": Route(MEMBER),
    "POST /receipts/{id}/items": Route(MEMBER, body=_ITEM),
    "PATCH /receipts/{id}/items/{itemId}": Route(
        MEMBER, body={"name": "{marker}", "productId": "{gtin}", "category": "other"}
    ),
    "DELETE /receipts/{id}/items/{itemId}": Route(MEMBER),
    "GET /receipts/{id}/photo": Route(MEMBER),
    "PUT /receipts/{id}/photo": Route(MEMBER, form={}),
    "DELETE /receipts/{id}/photo": Route(MEMBER),
    "GET /spending": Route(MEMBER, _MONTH),
    "GET /spending/months": Route(MEMBER),
    "GET /spending/items": Route(MEMBER, _MONTH | {"category": "other"}),
    "GET /blacklist-notices": Route(MEMBER),
    "DELETE /blacklist-notices/{gtin}": Route(MEMBER),
    "GET /cards": Route(MEMBER),
    "PUT /cards/{cardId}": Route(MEMBER, body=_CARD),
    "DELETE /cards/{cardId}": Route(MEMBER),
    "PUT /cards/{cardId}/last-use": Route(MEMBER, body={"usedAt": "{today}T23:00:00Z"}),
    "GET /offers": Route(GUEST),
    "GET /me/saved-offers": Route(MEMBER),
    "PUT /me/saved-offers/{offerId}": Route(MEMBER),
    "DELETE /me/saved-offers/{offerId}": Route(MEMBER),
    "GET /moderation/queue": Route(MODERATOR),
    "GET /moderation/queue/count": Route(MODERATOR),
    "POST /moderation/{id}/approve": Route(MODERATOR),
    "POST /moderation/{id}/hide": Route(MODERATOR),
    "GET /moderation/actions": Route(MODERATOR),
    "POST /moderation/actions/{actionId}/undo": Route(MODERATOR),
    "GET /moderation/offers": Route(MODERATOR),
    "GET /moderation/offers/{offerId}": Route(MODERATOR),
    "PUT /moderation/offers/{offerId}": Route(MODERATOR, body=_OFFER),
    "PATCH /moderation/offers/{offerId}": Route(MODERATOR, body={"active": False}),
}
