from sqlalchemy import bindparam, select

from tillfinch.additives.extraction import find_additive_mentions
from tillfinch.database import db
from tillfinch.errors import ApiError
from tillfinch.prices.schemas import PriceSummary
from tillfinch.prices.summary import get_price_summary
from tillfinch.products.composition import describe_additives, split_composition
from tillfinch.products.models import Product, ProductStatus
from tillfinch.products.schemas import GtinStatus, ProductDetail
from tillfinch.products.summaries import build_product_summary
from tillfinch.quality.service import get_verdict
from tillfinch.users.models import User

# Built once: constructing a statement costs about as much as running it.
_SELECT_PRODUCT = select(Product).where(Product.id == bindparam("gtin"))


def _find_product(gtin: str) -> Product | None:
    return db.session.scalar(_SELECT_PRODUCT, {"gtin": gtin})


def _is_visible_to(product: Product, viewer: User | None) -> bool:
    if product.status is ProductStatus.PENDING and viewer is not None:
        return viewer.is_moderator or viewer.id == product.submitted_by_id
    return product.status is ProductStatus.ACTIVE


def get_visible_product(gtin: str, viewer: User | None) -> Product:
    product = _find_product(gtin)
    if product is None or not _is_visible_to(product, viewer):
        raise ApiError(404, "product_not_found", "This product isn't in the catalogue.")
    return product


def build_product_detail(product: Product, region: str | None) -> ProductDetail:
    verdict = get_verdict(product.id)
    prices = get_price_summary(product.id, region) if region else PriceSummary()
    # Detected anew, so that the list and the highlights agree with the current additive table.
    ingredients = product.ingredients or ""
    mentions = find_additive_mentions(ingredients)
    additive_codes = list(dict.fromkeys(mention.code for mention in mentions))
    return ProductDetail(
        **dict(build_product_summary(product, verdict, prices.average_minor)),
        manufacturer=product.manufacturer,
        image_url=product.image_url,
        status=product.status,
        source=product.source,
        attribution=product.attribution,
        ingredients=product.ingredients,
        composition=split_composition(ingredients, mentions),
        additive_codes=additive_codes,
        additives=describe_additives(additive_codes),
        blacklist=verdict.blacklist,
        quality_ratings=verdict.ratings,
        region=region,
        prices=prices,
    )


def get_gtin_status(gtin: str) -> GtinStatus:
    product = _find_product(gtin)
    return GtinStatus(
        blacklist=get_verdict(gtin).blacklist,
        awaiting_review=product is not None and product.status is ProductStatus.PENDING,
    )
