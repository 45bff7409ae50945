from io import BytesIO

from sqlalchemy import select
from werkzeug.datastructures import FileStorage

from dev.demo.catalogue import DemoProduct, get_demo_products
from dev.demo.packshots import draw_packshot
from tillfinch.database import db
from tillfinch.products.importing.fields import build_composition_fields
from tillfinch.products.models import Product
from tillfinch.search.indexing import index_product
from tillfinch.uploads.service import store_public_image


def _build_product(item: DemoProduct, popularity: int) -> Product:
    packshot = draw_packshot(item.shape, item.color, item.brand)
    image = store_public_image(FileStorage(BytesIO(packshot)))
    return Product(
        id=item.gtin,
        name=item.name,
        brand=item.brand,
        manufacturer=item.manufacturer,
        category=item.category,
        product_type=item.product_type,
        image_url=image.url,
        thumbnail_url=image.thumbnail_url,
        popularity=popularity,
        **build_composition_fields(item.ingredients),
    )


def load_products() -> None:
    items = get_demo_products()
    gtins = [item.gtin for item in items]
    loaded_gtins = set(db.session.scalars(select(Product.id).where(Product.id.in_(gtins))))
    for index, item in enumerate(items):
        if item.gtin not in loaded_gtins:
            product = _build_product(item, popularity=len(items) - index)
            db.session.add(product)
            index_product(product)
    db.session.commit()
