"""The JSONL and tab-separated exports of Open Food Facts and its sister projects."""

import re
from collections.abc import Iterator
from typing import Any, NamedTuple

import orjson

from tillfinch.categories import Category
from tillfinch.products.importing import fields
from tillfinch.products.importing.categories import classify_food_name, classify_tags
from tillfinch.products.importing.fields import ProductFields
from tillfinch.tabular.header import Column
from tillfinch.tabular.lines import ENCODING_ERROR, has_undecodable_text
from tillfinch.tabular.reader import Row


class Project(NamedTuple):
    name: str
    host: str
    # The category of every product in the project, if they share one.
    category: Category | None = None


# Keyed by the export's `product_type`, which names the project and not a kind of product.
PROJECTS = {
    "food": Project("Open Food Facts", "openfoodfacts.org"),
    "beauty": Project("Open Beauty Facts", "openbeautyfacts.org", Category.COSMETICS),
    "petfood": Project("Open Pet Food Facts", "openpetfoodfacts.org", Category.PETS),
    "product": Project("Open Products Facts", "openproductsfacts.org"),
}

COLUMNS = (
    Column("code", required=True),
    Column("product_name", required=True),
    Column("brands", required=True),
    Column("generic_name"),
    Column("brand_owner"),
    Column("categories"),
    Column("categories_tags"),
    Column("ingredients_text"),
    Column("image_url"),
    Column("image_small_url"),
    Column("unique_scans_n"),
    Column("product_type"),
    Column("url"),
)

_FALLBACK_LANGUAGES = ("ru", "en")
_ALLERGEN_MARKUP = re.compile(r"_([^_]+)_")
_BRAND_SEPARATOR = re.compile(r"\s*,\s*")
# Phones refuse plain HTTP, which older exports use.
_INSECURE_PROJECT_URL = re.compile(r"^http(?=://\w+\.open\w+facts\.org/)")


def parse_json_rows(lines: Iterator[tuple[int, str]]) -> Iterator[Row]:
    """Yield each JSON record as the row that the tab-separated export has for it."""
    for line_number, line in lines:
        if line.isspace():
            continue
        try:
            record = orjson.loads(line)
        except orjson.JSONDecodeError as error:
            reason = ENCODING_ERROR if has_undecodable_text(line) else f"invalid JSON: {error.msg}"
            yield Row(line_number, {}, reason)
            continue
        if isinstance(record, dict):
            yield Row(line_number, _flatten_record(record))
        else:
            yield Row(line_number, {}, "the line is not a JSON object")


def parse_fields(row: Row) -> ProductFields:
    project = _detect_project(row.cells)
    values: ProductFields = {
        "name": row.parse_optional("product_name", fields.parse_label)
        or row.parse_optional("generic_name", fields.parse_label)
        or row.parse_required("product_name", fields.parse_name),
        "attribution": f"{project.name} (ODbL; photos CC BY-SA)",
    }
    if "brands" in row.cells:
        brands = _BRAND_SEPARATOR.split(row.parse_optional("brands", fields.parse_label) or "")
        values["brand"] = ", ".join(filter(None, brands))
    if "brand_owner" in row.cells:
        values["manufacturer"] = row.parse_optional("brand_owner", fields.parse_label) or ""
    tags_text = row.get_text("categories_tags") or row.get_text("categories")
    values |= fields.build_category_fields(classify_tags(tags_text))
    if project.category:
        values["category"] = project.category
    elif project is PROJECTS["food"] and "category" not in values:
        # Many records have no tags.
        values |= fields.build_category_fields(classify_food_name(values["name"]))
    if "ingredients_text" in row.cells:
        ingredients = row.parse_optional("ingredients_text", fields.parse_ingredients) or ""
        values |= fields.build_composition_fields(_ALLERGEN_MARKUP.sub(r"\1", ingredients))
    if image_url := row.parse_optional("image_url", _parse_image_url):
        values["image_url"] = image_url
        values["thumbnail_url"] = row.parse_optional("image_small_url", _parse_image_url)
    if "unique_scans_n" in row.cells:
        values["popularity"] = row.parse_optional("unique_scans_n", fields.parse_popularity) or 0
    return values


def _detect_project(cells: dict[str, str]) -> Project:
    urls = cells.get("url", "") + cells.get("image_url", "")
    projects_in_urls = (project for project in PROJECTS.values() if project.host in urls)
    return PROJECTS.get(cells.get("product_type", "")) or next(projects_in_urls, PROJECTS["food"])


def _parse_image_url(text: str) -> str:
    return _INSECURE_PROJECT_URL.sub("https", fields.parse_image_url(text))


def _flatten_record(record: dict[str, Any]) -> dict[str, str]:
    cells = {
        column.name: _format_value(record[column.name])
        for column in COLUMNS
        if column.name in record
    }
    languages = (_format_scalar(record.get("lang")), *_FALLBACK_LANGUAGES)
    for name in ("product_name", "ingredients_text"):
        for language in languages:
            if not cells.get(name) and (translation := record.get(f"{name}_{language}")):
                cells[name] = _format_value(translation)
    if not cells.get("image_url") and (stem := _find_image_url_stem(record, cells, languages)):
        cells |= {"image_url": f"{stem}.400.jpg", "image_small_url": f"{stem}.200.jpg"}
    return cells


def _format_value(value: object) -> str:
    return (
        ",".join(map(_format_scalar, value)) if isinstance(value, list) else _format_scalar(value)
    )


def _format_scalar(value: object) -> str:
    return str(value).replace("\0", "").strip() if isinstance(value, str | int | float) else ""


def _find_image_url_stem(
    record: dict[str, Any], cells: dict[str, str], languages: tuple[str, ...]
) -> str | None:
    """The full export holds no image addresses, only the revisions that they are built from."""
    images = record.get("images")
    for language in languages:
        revision = _get_nested_value(images, "selected", "front", language, "rev")
        if revision := revision or _get_nested_value(images, f"front_{language}", "rev"):
            code = cells.get("code", "").zfill(13)
            directory = f"{code[:3]}/{code[3:6]}/{code[6:9]}/{code[9:]}"
            host = _detect_project(cells).host
            return f"https://images.{host}/images/products/{directory}/front_{language}.{revision}"
    return None


def _get_nested_value(value: object, *keys: str) -> object:
    for key in keys:
        value = value.get(key) if isinstance(value, dict) else None
    return value
