from tillfinch.auth.access import PUBLIC
from tillfinch.routing import create_blueprint
from tillfinch.stores import service
from tillfinch.stores.schemas import StoreDetail, StoreList, StoreQuery

blueprint = create_blueprint("stores")


@blueprint.get("/stores", security=PUBLIC, responses={200: StoreList})
def list_stores(query: StoreQuery) -> StoreList:
    """List a region's stores in one response, so that the app can search them offline."""
    stores = service.list_stores(query.region)
    return StoreList(items=[StoreDetail.model_validate(store) for store in stores])
