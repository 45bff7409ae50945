from tillfinch.auth.access import GUEST, MEMBER, find_current_user, get_current_user
from tillfinch.prices import service
from tillfinch.prices.schemas import PriceComparison, PriceSubmission, SavedPrice
from tillfinch.prices.summary import get_price_comparison
from tillfinch.products.service import get_visible_product
from tillfinch.regions.selection import resolve_region
from tillfinch.routing import create_blueprint
from tillfinch.schemas import GtinPath, RegionQuery

blueprint = create_blueprint("prices")


@blueprint.get("/products/<gtin>/prices", security=GUEST, responses={200: PriceComparison})
def list_prices(path: GtinPath, query: RegionQuery) -> PriceComparison:
    viewer = find_current_user()
    product = get_visible_product(path.gtin, viewer)
    region = resolve_region(query.region)
    if region is None:
        return PriceComparison()
    return get_price_comparison(product.id, region, viewer.id if viewer else None)


@blueprint.post("/prices", security=MEMBER, responses={200: SavedPrice})
def submit_price(body: PriceSubmission) -> SavedPrice:
    """A price above 5 times or below a fifth of the regional average is saved as flagged."""
    return SavedPrice.model_validate(service.submit_price(get_current_user(), body))
