"""Invented receipt lines in the tax service's format."""

from random import Random
from typing import Any

from dev.demo.catalogue import DemoProduct, get_demo_products
from tillfinch.categories import Category
from tillfinch.money import divide_half_up

Line = dict[str, Any]

_PRICES_PER_KILOGRAM = {
    "Bananas": 13990,
    "Apples, red": 15990,
    "Огурцы гладкие вес": 18990,
    "Картофель мытый вес": 6490,
    "Chicken thighs, chilled": 34900,
    "Beef mince, chilled": 62900,
}
_EXCLUDED_CATEGORIES = (Category.BABY, Category.TOBACCO)
_BLACKLISTED_NAME_PREFIXES = ("Milk sausages", "Country butter")


def build_product_line(product: DemoProduct, quantity: int = 1, markup_percent: int = 0) -> Line:
    price_minor = product.price_minor * (100 + markup_percent) // 1000 * 10
    return {
        "name": f"{product.brand} {product.name}",
        "price": price_minor,
        "quantity": quantity,
        "sum": price_minor * quantity,
        "productCodeNew": {"ean13": {"gtin": product.gtin}},
    }


def _build_weighed_line(name: str, price_minor: int, grams: int) -> Line:
    sum_minor = divide_half_up(price_minor * grams, 1000)
    return {"name": name, "price": price_minor, "quantity": grams / 1000, "sum": sum_minor}


def build_basket(random: Random, line_count: int) -> list[Line]:
    """Return `line_count` lines, about a quarter of them loose goods without a GTIN."""
    products = [
        product
        for product in get_demo_products()
        if product.category not in _EXCLUDED_CATEGORIES
        and not product.name.startswith(_BLACKLISTED_NAME_PREFIXES)
    ]
    weighed_goods = random.sample(list(_PRICES_PER_KILOGRAM.items()), line_count // 4)
    lines = [
        *(_build_weighed_line(*goods, random.randint(400, 1400)) for goods in weighed_goods),
        *(
            build_product_line(product, random.choice((1, 1, 1, 2)), random.randint(-2, 9))
            for product in random.sample(products, line_count - len(weighed_goods))
        ),
    ]
    random.shuffle(lines)
    return lines


def build_basket_for_total(random: Random, total_minor: int) -> list[Line]:
    """Return lines that add up to `total_minor` exactly."""
    lines = []
    remaining_minor = total_minor
    for line in build_basket(random, 24):
        if line["sum"] < remaining_minor:
            lines.append(line)
            remaining_minor -= line["sum"]
    price_minor = 8990
    weight = round(remaining_minor / price_minor, 3)
    return [
        *lines,
        {"name": "Onions", "price": price_minor, "quantity": weight, "sum": remaining_minor},
    ]


def build_long_basket(random: Random, total_minor: int, line_count: int) -> list[Line]:
    """Return `line_count` lines with distinct names, which add up to `total_minor` exactly."""
    basket = build_basket(random, 24)
    share_minor, remainder_minor = divmod(total_minor, line_count)

    def build_line(index: int) -> Line:
        line = random.choice(basket)
        sum_minor = share_minor + (index < remainder_minor)
        name = f"{10_000 + index} {line['name']}"
        return line | {"name": name, "price": sum_minor, "quantity": 1, "sum": sum_minor}

    return list(map(build_line, range(line_count)))
