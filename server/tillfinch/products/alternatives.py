"""Better alternatives: products of the same type, sold in the region, that are safer or better."""

from collections.abc import Sequence
from dataclasses import dataclass

from sqlalchemy import bindparam, exists, select

from tillfinch.additives.table import get_additive
from tillfinch.database import AnyRow, fetch_rows
from tillfinch.prices.models import PriceEntry
from tillfinch.prices.summary import IS_COUNTED, get_window_parameters
from tillfinch.products.lookup import get_visible_row, select_product
from tillfinch.products.models import Product, ProductStatus
from tillfinch.products.schemas import Alternative, AlternativeReason, ProductSummary
from tillfinch.products.summaries import FINDINGS, SELECT_SUMMARIES, build_listed_summary
from tillfinch.quality.service import build_verdict
from tillfinch.users.models import Viewer

MAX_ALTERNATIVES = 5
MIN_RECOMMENDED_SCORE = 3
# These bound the work for a type with very many products: of its best-known products, the first
# that have a price in the region are compared.
SCANNED_PRODUCT_LIMIT = 500
COMPARED_PRODUCT_LIMIT = 40
MAX_HAZARD = 3

_HAZARD_COLUMNS = (Product.max_hazard, Product.additive_codes)
_SELECT_PRODUCT = select_product(Product.id, Product.product_type, FINDINGS, *_HAZARD_COLUMNS)

# The nested limits keep the work in two indexes: only the compared products' rows are read.
_BEST_KNOWN = (
    select(Product.id, Product.popularity, Product.max_hazard)
    .where(Product.product_type == bindparam("product_type"), Product.max_hazard.is_not(None))
    .order_by(Product.popularity.desc())
    .limit(SCANNED_PRODUCT_LIMIT)
    .subquery()
)
_HAS_PRICE = exists().where(PriceEntry.gtin == _BEST_KNOWN.c.id, IS_COUNTED)
_COMPARED_IDS = (
    select(_BEST_KNOWN.c.id)
    .where(_BEST_KNOWN.c.max_hazard <= bindparam("max_hazard"), _HAS_PRICE)
    .order_by(_BEST_KNOWN.c.popularity.desc())
    .limit(COMPARED_PRODUCT_LIMIT)
)
_SELECT_CANDIDATES = SELECT_SUMMARIES.add_columns(*_HAZARD_COLUMNS).where(
    Product.id.in_(_COMPARED_IDS),
    Product.id != bindparam("gtin"),
    Product.status == ProductStatus.ACTIVE,
)


@dataclass(frozen=True)
class Standing:
    """What a product is compared on. None means unknown."""

    hazard: int | None
    quality_score: float | None


def _get_highest_hazard(product: AnyRow) -> int | None:
    """Return None if the composition, or the hazard of one of its additives, is unknown."""
    is_rated = all(get_additive(code) for code in product.additive_codes)
    return product.max_hazard if is_rated else None


def _get_own_standing(product: AnyRow) -> Standing:
    verdict = build_verdict(product.findings)
    quality_score = 0 if verdict.blacklist else verdict.quality_score
    return Standing(_get_highest_hazard(product), quality_score)


def _find_reason(candidate: Standing, own: Standing) -> AlternativeReason | None:
    """Return why `candidate` is better, or None if it is no better or is worse in any way."""
    if candidate.hazard is None:
        return None
    if own.hazard is not None and candidate.hazard > own.hazard:
        return None
    minimum_score = max(own.quality_score or 0, MIN_RECOMMENDED_SCORE)
    if candidate.quality_score is not None and candidate.quality_score < minimum_score:
        return None

    if own.hazard is not None and candidate.hazard < own.hazard:
        if candidate.hazard == 0:
            return AlternativeReason.NO_RISKY_ADDITIVES
        return AlternativeReason.SAFER_ADDITIVES
    if own.quality_score is not None and (candidate.quality_score or 0) > own.quality_score:
        return AlternativeReason.HIGHER_QUALITY
    return None


def _find_candidates(product: AnyRow, own: Standing, region: str) -> Sequence[AnyRow]:
    parameters = {
        "gtin": product.id,
        "product_type": product.product_type,
        "max_hazard": MAX_HAZARD if own.hazard is None else own.hazard,
        **get_window_parameters(region),
    }
    return fetch_rows(_SELECT_CANDIDATES, parameters).all()


def _can_be_improved(own: Standing) -> bool:
    """Without a risky additive or a score, there is nothing for another product to improve on."""
    return bool(own.hazard) or own.quality_score is not None


def _get_sort_key(summary: ProductSummary, standing: Standing) -> tuple[float, ...]:
    """Order by hazard, then quality score, then rating, then price."""
    return (
        standing.hazard or 0,
        -(standing.quality_score or 0),
        -(summary.rating_avg or 0),
        summary.avg_price or 0,
    )


def find_alternatives(gtin: str, region: str | None, viewer: Viewer | None) -> list[Alternative]:
    product = get_visible_row(_SELECT_PRODUCT, gtin, viewer)
    own_standing = _get_own_standing(product)
    if region is None or product.product_type is None or not _can_be_improved(own_standing):
        return []
    ranked_alternatives = []
    for candidate in _find_candidates(product, own_standing, region):
        summary = build_listed_summary(candidate)
        standing = Standing(_get_highest_hazard(candidate), summary.quality_score)
        reason = _find_reason(standing, own_standing)
        if reason and not summary.blacklisted:
            alternative = Alternative(product=summary, reason=reason)
            ranked_alternatives.append((_get_sort_key(summary, standing), alternative))
    ranked_alternatives.sort(key=lambda ranked: ranked[0])
    return [alternative for _, alternative in ranked_alternatives[:MAX_ALTERNATIVES]]
