from sqlalchemy import update

from tests.factories import ProductFactory
from tillfinch.database import db
from tillfinch.search.indexing import index_active_products, index_product
from tillfinch.search.models import SearchDocument


def create_indexed_product(name, brand="", **values):
    product = ProductFactory(name=name, brand=brand, **values)
    index_product(product)
    db.session.commit()
    return product


def create_indexed_products(field_sets):
    products = [ProductFactory.build(**{"brand": "", **fields}) for fields in field_sets]
    db.session.add_all(products)
    db.session.flush()
    index_active_products(db.session.connection(), products)
    db.session.commit()
    return products


def move_to_tier(products, tier):
    gtins = [product.id for product in products]
    db.session.execute(
        update(SearchDocument).where(SearchDocument.gtin.in_(gtins)).values(tier=tier)
    )
    db.session.commit()
