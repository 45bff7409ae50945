"""Finds one product by its GTIN, if the viewer may see it."""

from typing import Any

from sqlalchemy import Executable, SQLColumnExpression, bindparam, select

from tillfinch.database import AnyRow, db, fetch_rows
from tillfinch.errors import ApiError
from tillfinch.products.models import Product, ProductStatus
from tillfinch.users.models import User, Viewer

_HAS_GTIN = Product.id == bindparam("gtin")
_SELECT_PRODUCT = select(Product).where(_HAS_GTIN)


def _is_visible_to(product: Product | AnyRow, viewer: User | Viewer | None) -> bool:
    if product.status is ProductStatus.PENDING and viewer is not None:
        return viewer.is_moderator or viewer.id == product.submitted_by_id
    return product.status is ProductStatus.ACTIVE


def _create_not_found_error() -> ApiError:
    return ApiError(404, "product_not_found", "This product isn't in the catalogue.")


def find_product(gtin: str) -> Product | None:
    return db.session.scalar(_SELECT_PRODUCT, {"gtin": gtin})


def get_visible_product(gtin: str, viewer: User) -> Product:
    product = find_product(gtin)
    if product is None or not _is_visible_to(product, viewer):
        raise _create_not_found_error()
    return product


def select_product(*columns: SQLColumnExpression[Any]) -> Executable:
    """Build a statement for `get_visible_row`. `columns` may use `:gtin` and `:viewer_id`."""
    return select(Product.status, Product.submitted_by_id, *columns).where(_HAS_GTIN)


def get_visible_row(
    statement: Executable, gtin: str, viewer: Viewer | None, **parameters: object
) -> AnyRow:
    """Like `get_visible_product`, but return the columns of `statement`."""
    parameters |= {"gtin": gtin, "viewer_id": viewer.id if viewer else None}
    row = fetch_rows(statement, parameters).first()
    if row is None or not _is_visible_to(row, viewer):
        raise _create_not_found_error()
    return row
