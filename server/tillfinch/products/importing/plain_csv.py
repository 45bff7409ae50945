"""The plain CSV format that docs/data-imports.md describes."""

from tillfinch.products.importing import fields
from tillfinch.products.importing.categories import classify_path, normalize_product_type
from tillfinch.products.importing.fields import ProductFields
from tillfinch.tabular.header import Column
from tillfinch.tabular.reader import Row

COLUMNS = (
    Column("gtin", required=True, aliases=("barcode", "code", "ean", "upc", "штрихкод")),
    Column("name", required=True, aliases=("product_name", "название", "наименование")),
    Column("brand", aliases=("brands", "бренд", "торговая марка")),
    Column("manufacturer", aliases=("производитель", "изготовитель")),
    Column("category", aliases=("categories", "категория")),
    Column("product_type", aliases=("тип товара",)),
    Column("ingredients", aliases=("ingredients_text", "composition", "состав")),
    Column("image_url", aliases=("image", "изображение")),
    Column("popularity", aliases=("популярность",)),
)


def parse_fields(row: Row) -> ProductFields:
    values: ProductFields = {"name": row.parse_required("name", fields.parse_name)}
    for column_name in ("brand", "manufacturer"):
        if column_name in row.cells:
            values[column_name] = row.parse_optional(column_name, fields.parse_label) or ""
    values |= fields.build_category_fields(classify_path(row.get_text("category")))
    if product_type := row.parse_optional("product_type", normalize_product_type):
        values["product_type"] = product_type
    if "ingredients" in row.cells:
        ingredients = row.parse_optional("ingredients", fields.parse_ingredients)
        values |= fields.build_composition_fields(ingredients)
    if image_url := row.parse_optional("image_url", fields.parse_image_url):
        values |= {"image_url": image_url, "thumbnail_url": None}
    if "popularity" in row.cells:
        values["popularity"] = row.parse_optional("popularity", fields.parse_popularity) or 0
    return values
