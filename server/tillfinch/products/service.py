from tillfinch.additives.extraction import find_additive_mentions
from tillfinch.database import AnyRow
from tillfinch.prices.comparison import LOWEST_PRICE
from tillfinch.prices.schemas import LowestPrice, PriceSummary
from tillfinch.prices.summary import (
    DAILY_PRICE_TOTALS,
    compute_average_and_history,
    get_window_parameters,
)
from tillfinch.products.composition import describe_additives, split_composition
from tillfinch.products.lookup import find_product, get_visible_row, select_product
from tillfinch.products.models import Product, ProductStatus
from tillfinch.products.schemas import GtinStatus, ProductDetail
from tillfinch.products.summaries import SUMMARY_COLUMNS, build_summary
from tillfinch.quality.service import build_verdict, get_verdict
from tillfinch.users.models import Viewer

_SELECT_DETAIL = select_product(
    *SUMMARY_COLUMNS,
    *(Product.manufacturer, Product.source, Product.attribution, Product.ingredients),
    *(DAILY_PRICE_TOTALS, LOWEST_PRICE),
)


def _build_price_summary(product: AnyRow) -> PriceSummary:
    average_minor, history = compute_average_and_history(product.daily_price_totals)
    summary = PriceSummary(average_minor=average_minor, history=history)
    if product.lowest_price:
        amount_minor, store_name, summary.store_count = product.lowest_price
        summary.lowest = LowestPrice(amount_minor=amount_minor, store_name=store_name)
    return summary


def get_product_detail(gtin: str, region: str | None, viewer: Viewer | None) -> ProductDetail:
    product = get_visible_row(_SELECT_DETAIL, gtin, viewer, **get_window_parameters(region))
    verdict = build_verdict(product.findings)
    prices = _build_price_summary(product)
    # Detected anew, so that the list and the highlights agree with the current additive table.
    ingredients = product.ingredients or ""
    mentions = find_additive_mentions(ingredients)
    additive_codes = list(dict.fromkeys(mention.code for mention in mentions))
    return ProductDetail(
        **dict(build_summary(product, verdict, prices.average_minor)),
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
    product = find_product(gtin)
    return GtinStatus(
        blacklist=get_verdict(gtin).blacklist,
        awaiting_review=product is not None and product.status is ProductStatus.PENDING,
    )
