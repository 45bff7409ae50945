from tillfinch.events.publishing import Notice
from tillfinch.products.models import Product

MAX_NAME_LENGTH = 40


def create_product_notice(template: str, product: Product) -> Notice:
    """Return a notice that opens `product`, with its name in place of `{product}` in `template`."""
    name = product.name
    if len(name) > MAX_NAME_LENGTH:
        name = name[: MAX_NAME_LENGTH - 1].rstrip() + "…"
    return Notice(template.format(product=f"“{name}”"), f"product/{product.id}")
