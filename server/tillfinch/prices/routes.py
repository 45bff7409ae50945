from tillfinch.auth.access import GUEST, MEMBER, find_viewer, get_current_user
from tillfinch.prices import service
from tillfinch.prices.comparison import get_price_comparison
from tillfinch.prices.schemas import PriceComparison, PriceSubmission, SavedPrice
from tillfinch.regions.selection import resolve_region
from tillfinch.routing import create_blueprint
from tillfinch.schemas import GtinPath, RegionQuery

blueprint = create_blueprint("prices")


@blueprint.get("/products/<gtin>/prices", security=GUEST, responses={200: PriceComparison})
def list_prices(path: GtinPath, query: RegionQuery) -> PriceComparison:
    return get_price_comparison(path.gtin, resolve_region(query.region), find_viewer())


@blueprint.post("/prices", security=MEMBER, responses={200: SavedPrice})
def submit_price(body: PriceSubmission) -> SavedPrice:
    """A price above 5 times or below a fifth of the regional average is saved as flagged."""
    return SavedPrice.model_validate(service.submit_price(get_current_user(), body))
