from collections.abc import Sequence

from tillfinch.prices.summary import get_average_prices
from tillfinch.products.models import Product
from tillfinch.products.schemas import ProductSummary
from tillfinch.quality.schemas import Verdict
from tillfinch.quality.service import get_verdicts


def build_product_summary(
    product: Product, verdict: Verdict, average_minor: int | None
) -> ProductSummary:
    return ProductSummary(
        id=product.id,
        name=product.name,
        brand=product.brand,
        category=product.category,
        thumbnail_url=product.thumbnail_url or product.image_url,
        rating_avg=product.rating_avg,
        rating_count=product.rating_count,
        avg_price=average_minor,
        quality_score=verdict.quality_score,
        blacklisted=bool(verdict.blacklist),
        blacklist_reason=verdict.blacklist_reason,
    )


def build_product_summaries(
    products: Sequence[Product], region: str | None
) -> list[ProductSummary]:
    """Summarise `products` in at most two statements. Without a `region` there are no prices."""
    if not products:
        return []
    gtins = [product.id for product in products]
    verdicts = get_verdicts(gtins)
    averages = get_average_prices(gtins, region) if region else {}
    return [
        build_product_summary(product, verdicts[product.id], averages.get(product.id))
        for product in products
    ]
