import io

import pytest
from hypothesis import given
from hypothesis import strategies as st

from tillfinch.tabular.cells import parse_decimal
from tillfinch.tabular.errors import RowError, TabularFileError
from tillfinch.tabular.header import Column
from tillfinch.tabular.lines import MAX_LINE_LENGTH
from tillfinch.tabular.reader import read_rows

COLUMNS = [
    Column("item_name", required=True, aliases=("название",)),
    Column("price", required=True),
    Column("note"),
]


def read_text(content, **options):
    data = content if isinstance(content, bytes) else content.encode()
    return list(read_rows(io.BytesIO(data), COLUMNS, **options))


@pytest.mark.parametrize(
    "content",
    [
        pytest.param('item_name,price\nСыр,"4,5"\n', id="commas"),
        pytest.param("item_name;price\nСыр;4,5\n", id="semicolons"),
        pytest.param("item_name\tprice\nСыр\t4,5\n", id="tabs"),
        pytest.param("item_name|price\nСыр|4,5", id="pipes without a final newline"),
        pytest.param("\ufeffitem_name;price\r\nСыр;4,5\r\n", id="BOM and CRLF"),
        pytest.param("item_name;price\rСыр;4,5\r", id="CR"),
        pytest.param("sep=;\nPrices, March;\n\nitem_name;price\nСыр;4,5\n", id="title rows"),
        pytest.param("item_name;price\n\n;\nСыр;4,5\n ; \n", id="empty rows"),
        pytest.param(" Item Name ;PRICE\nСыр;4,5\n", id="header case and spacing"),
        pytest.param("Название;price\nСыр;4,5\n", id="alias"),
        pytest.param("название;item_name;price\nx;Сыр;4,5\n", id="name beside its alias"),
        pytest.param("price;extra;item_name\n4,5;x;Сыр\n", id="other order and extra column"),
        pytest.param('"item_name", "price"\n Сыр , "4,5"\n', id="spaces around cells"),
        pytest.param("item_name;price\nСыр\0\0;\u00a04,5\n", id="padding"),
        pytest.param("item_name;price\nСыр;4,5;;\n", id="trailing separators"),
        pytest.param("item_name;price\nСыр;4,5\nitem_name;price\n", id="repeated header"),
    ],
)
def test_reads_the_same_cells_however_the_file_was_saved(content):
    assert [row.cells for row in read_text(content)] == [{"item_name": "Сыр", "price": "4,5"}]


def test_line_numbers_count_skipped_lines_and_multi_line_cells():
    rows = read_text('Title\nitem_name,price\n\n"two\nlines",1\nlast,2\n')

    assert [(row.line_number, row.get_text("item_name")) for row in rows] == [
        (4, "two\nlines"),
        (6, "last"),
    ]


def test_quotation_marks_are_text_in_an_unquoted_tab_separated_file():
    rows = read_text('item_name\tprice\n"Best" tea\t1\n"Open\t2\nPizza 12"\t3\n')

    assert [row.get_text("item_name") for row in rows] == ['"Best" tea', '"Open', 'Pizza 12"']


def test_unclosed_quotation_mark_spoils_only_its_own_line():
    first_row, second_row = read_text('item_name,price\n"Tea,1\nMilk,2\n')

    assert "quotation mark" in first_row.error
    assert (second_row.line_number, second_row.get_text("item_name")) == (3, "Milk")


def test_unquoted_decimal_comma_is_an_error_and_not_a_truncated_number():
    [row] = read_text("item_name,price\nTea,4,5\n")

    with pytest.raises(RowError, match="3 cells but the header has 2"):
        row.get_text("price")


def test_undecodable_bytes_spoil_only_their_own_row():
    first_row, second_row = read_text("item_name,price\nСыр,1\nTea,2\n".encode("cp1251"))

    assert "save the file as UTF-8" in first_row.error
    assert second_row.get_text("item_name") == "Tea"


def test_reads_a_named_encoding():
    [row] = read_text("item_name,price\nСыр,1\n".encode("cp1251"), encoding="cp1251")

    assert row.get_text("item_name") == "Сыр"


def test_cell_errors_name_the_column():
    [row] = read_text("item_name,price\n,free\n")

    with pytest.raises(RowError, match="price: 'free' is not a number"):
        row.parse_required("price", parse_decimal)
    with pytest.raises(RowError, match="item_name is empty"):
        row.parse_required("item_name", str)


def test_absent_optional_column_parses_to_none():
    [row] = read_text("item_name,price\nTea,1\n")

    assert row.parse_optional("note", str) is None


@pytest.mark.parametrize(
    ("content", "cause"),
    [
        (b"\n", "the file is empty"),
        (b"item_name,cost\nTea,1\n", r"missing: price\)"),
        (b"item_name,price,Price\n", "columns 2 and 3 both hold 'price'"),
        ("item_name,price\n".encode("utf-16"), "save the file as UTF-8"),
        (b"PK\x03\x04\x14\x00", "workbook"),
    ],
)
def test_unreadable_file_names_the_cause(content, cause):
    with pytest.raises(TabularFileError, match=cause):
        read_text(content)


def test_overlong_line_is_refused():
    with pytest.raises(TabularFileError, match="line 2 exceeds"):
        read_text("item_name,price\n" + "x" * MAX_LINE_LENGTH)


@given(st.text(alphabet='a,"\n\r\t \0'))
def test_any_body_gives_rows_in_line_order(body):
    line_numbers = [row.line_number for row in read_text(f"item_name,price\n{body}")]

    assert line_numbers == sorted(set(line_numbers))
