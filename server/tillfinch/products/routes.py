from tillfinch.auth.access import GUEST, find_viewer
from tillfinch.products import service
from tillfinch.products.alternatives import find_alternatives
from tillfinch.products.schemas import AlternativeList, GtinStatus, ProductDetail
from tillfinch.regions.selection import resolve_region
from tillfinch.routing import create_blueprint
from tillfinch.schemas import GtinPath, RegionQuery

blueprint = create_blueprint("products")


@blueprint.get("/products/<gtin>", security=GUEST, responses={200: ProductDetail})
def get_product(path: GtinPath, query: RegionQuery) -> ProductDetail:
    """The check digit is not tested: a Data Matrix code is looked up as it was read."""
    return service.get_product_detail(path.gtin, resolve_region(query.region), find_viewer())


@blueprint.get("/products/<gtin>/status", security=GUEST, responses={200: GtinStatus})
def get_gtin_status(path: GtinPath) -> GtinStatus:
    return service.get_gtin_status(path.gtin)


@blueprint.get("/products/<gtin>/alternatives", security=GUEST, responses={200: AlternativeList})
def list_alternatives(path: GtinPath, query: RegionQuery) -> AlternativeList:
    region = resolve_region(query.region)
    return AlternativeList(items=find_alternatives(path.gtin, region, find_viewer()))
