from tillfinch.auth.access import GUEST
from tillfinch.regions.selection import resolve_region
from tillfinch.routing import create_blueprint
from tillfinch.search import service
from tillfinch.search.schemas import SearchPage, SearchQuery

blueprint = create_blueprint("search")


@blueprint.get("/search", security=GUEST, responses={200: SearchPage})
def search_products(query: SearchQuery) -> SearchPage:
    """Paging ends at page 50. Without words or a category there are no results."""
    region = resolve_region(query.region)
    return service.search_products(query.q, query.category, query.page, region)
