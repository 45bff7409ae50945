import gzip
import io
import json

import pytest

from tillfinch.products.importing.formats import open_catalogue
from tillfinch.tabular.errors import RowError, TabularFileError

RECORD = {
    "code": "4600000000015",
    "product_name": " <b>Сосиски</b> &quot;Молочные&quot; ",
    "brands": "Lugovo,Lugovo Farm",
    "brand_owner": "Lugovo LLC",
    "categories_tags": ["en:meats", "en:sausages"],
    "ingredients_text": "свинина, _молоко_, нитрит натрия",
    "image_url": "http://static.openfoodfacts.org/front.400.jpg",
    "image_small_url": "http://static.openfoodfacts.org/front.200.jpg",
    "unique_scans_n": 12,
}
RECORD_FIELDS = {
    "name": 'Сосиски "Молочные"',
    "brand": "Lugovo, Lugovo Farm",
    "manufacturer": "Lugovo LLC",
    "category": "meat_fish",
    "product_type": "sausages",
    "ingredients": "свинина, молоко, нитрит натрия",
    "additive_codes": ["E250"],
    "max_hazard": 3,
    "image_url": "https://static.openfoodfacts.org/front.400.jpg",
    "thumbnail_url": "https://static.openfoodfacts.org/front.200.jpg",
    "popularity": 12,
    "attribution": "Open Food Facts (ODbL; photos CC BY-SA)",
}


def open_content(content):
    data = content if isinstance(content, bytes) else content.encode()
    return open_catalogue(io.BufferedReader(io.BytesIO(data)), "utf-8-sig")


def parse_content(content):
    catalogue = open_content(content)
    return [catalogue.parse_fields(row) for row in catalogue.rows]


def parse_record(**values):
    [fields] = parse_content(json.dumps({"code": "4600000000015", **values}))
    return fields


def format_tab_separated(record):
    cells = [
        ",".join(value) if isinstance(value, list) else str(value) for value in record.values()
    ]
    return "\t".join(record) + "\n" + "\t".join(cells) + "\n"


@pytest.mark.parametrize("compress", [bytes, gzip.compress])
@pytest.mark.parametrize("format_record", [json.dumps, format_tab_separated])
def test_every_open_food_facts_export_gives_the_same_fields(format_record, compress):
    assert parse_content(compress(format_record(RECORD).encode())) == [RECORD_FIELDS]


def test_translations_stand_in_for_a_missing_name_and_ingredients():
    fields = parse_record(
        product_name="", lang="de", product_name_de="Milch", ingredients_text_en="Milk"
    )

    assert (fields["name"], fields["ingredients"]) == ("Milch", "Milk")


@pytest.mark.parametrize(
    "images", [{"front_ru": {"rev": "7"}}, {"selected": {"front": {"ru": {"rev": 7}}}}]
)
def test_image_address_is_built_from_its_revision(images):
    fields = parse_record(product_name="Milk", images=images)

    assert fields["thumbnail_url"] == (
        "https://images.openfoodfacts.org/images/products/460/000/000/0015/front_ru.7.200.jpg"
    )


@pytest.mark.parametrize(
    "values", [{"product_type": "beauty"}, {"url": "https://world.openbeautyfacts.org/product/1"}]
)
def test_sister_project_gets_its_own_category_and_credit(values):
    fields = parse_record(product_name="Body milk", **values)

    assert fields["category"] == "cosmetics"
    assert fields["attribution"].startswith("Open Beauty Facts")


def test_food_without_tags_is_classified_by_its_name():
    assert parse_record(product_name="Кефир 1%")["category"] == "dairy_eggs"


def test_values_of_unexpected_types_count_as_empty():
    fields = parse_record(
        product_name="Milk", brands={"en": "x"}, ingredients_text=None, images=[1]
    )

    assert (fields["brand"], fields["ingredients"], fields["max_hazard"]) == ("", None, None)


def test_damaged_json_lines_are_row_errors():
    rows = open_content('"code": "1"}\n\n{"code": "2"}\n[3]\n{"code": "4\n').rows

    assert [(row.line_number, (row.error or "")[:12]) for row in rows] == [
        (1, "invalid JSON"),
        (3, ""),
        (4, "the line is "),
        (5, "invalid JSON"),
    ]


def test_deeply_nested_json_field_is_ignored():
    nested_list = "[" * 1000 + "]" * 1000

    [fields] = parse_content(f'{{"code": "1", "product_name": "Kefir", "brands": {nested_list}}}')

    assert fields["brand"] == ""


def test_json_array_is_refused_with_the_cause():
    with pytest.raises(TabularFileError, match="one JSON document"):
        open_content(json.dumps([RECORD], indent=2))


def test_plain_csv_gives_the_fields_of_its_columns():
    content = "Штрихкод;Название;Категория;Состав;Popularity\n1;Кефир;Молоко/Кефир;молоко;3,0\n"

    assert parse_content(content) == [
        {
            "name": "Кефир",
            "category": "dairy_eggs",
            "product_type": "кефир",
            "ingredients": "молоко",
            "additive_codes": [],
            "max_hazard": 0,
            "popularity": 3,
        }
    ]


@pytest.mark.parametrize(
    ("column_name", "value", "cause"),
    [
        ("brand", "x" * 501, "brand: the text has 501 characters; the limit is 500"),
        ("image_url", "file:///photo.jpg", "image_url: .* is not an http or https address"),
        ("popularity", "-1", "popularity: '-1' is negative"),
    ],
)
def test_invalid_cell_names_the_cause(column_name, value, cause):
    with pytest.raises(RowError, match=cause):
        parse_content(f"gtin,name,{column_name}\n1,Milk,{value}\n")
