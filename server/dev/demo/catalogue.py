"""The invented products that all demo data refers to."""

import csv
from functools import cache
from pathlib import Path
from typing import Annotated

from pydantic import BaseModel, BeforeValidator, Field

from tillfinch.categories import Category
from tillfinch.money import parse_amount_minor


class DemoProduct(BaseModel):
    gtin: str
    name: str
    brand: str
    manufacturer: str
    category: Category
    product_type: str
    shape: str
    color: str
    price_minor: Annotated[int, BeforeValidator(parse_amount_minor), Field(alias="price")]
    ingredients: str


@cache
def get_demo_products() -> list[DemoProduct]:
    with Path(__file__).with_name("products.tsv").open(encoding="utf-8") as file:
        return [DemoProduct.model_validate(row) for row in csv.DictReader(file, delimiter="\t")]


def get_demo_product(name_prefix: str) -> DemoProduct:
    return next(item for item in get_demo_products() if item.name.startswith(name_prefix))
