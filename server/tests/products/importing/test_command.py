import gzip

import pytest
from sqlalchemy import func, select

from tests.factories import create_gtin
from tillfinch.config import get_settings
from tillfinch.database import db
from tillfinch.products.importing.formats import open_catalogue
from tillfinch.products.importing.pipeline import import_catalogue
from tillfinch.products.models import Product


@pytest.fixture
def run_import(app, tmp_path):
    def run(content, *options):
        path = tmp_path / "catalogue"
        path.write_bytes(content if isinstance(content, bytes) else content.encode())
        return app.test_cli_runner().invoke(args=["products", "import", str(path), *options])

    return run


def count_products():
    return db.session.scalar(select(func.count()).select_from(Product))


def test_imported_product_is_served_searchable_credited_and_announced(
    run_import, client, connect_socket
):
    socket = connect_socket()
    content = "gtin;name;ingredients\n036000291452;Ветчина;свинина, Е250\n".encode("cp1251")

    result = run_import(content, "--encoding", "cp1251", "--attribution", "Example Ltd")

    assert result.stdout == "1 added, 0 updated, 0 unchanged, 0 duplicate, 0 rejected\n"
    body = client.get("/products/0036000291452").json
    assert (body["additiveCodes"], body["attribution"]) == (["E250"], "Example Ltd")
    assert [item["id"] for item in client.get("/search?q=ветч").json["items"]] == [body["id"]]
    assert "catalogueChanged" in [event["name"] for event in socket.get_received()]


def test_bad_rows_are_reported_and_the_rest_are_imported(run_import):
    result = run_import(
        "gtin,name\n4600000000015,\n4.6E+12,Tea\n4600000000015,Milk\n4600000000015,Kefir\n"
    )

    assert result.exit_code == 0
    assert "line 2: name is empty\nline 3: gtin: '4.6E+12' lost digits" in result.stderr
    assert result.stdout == "1 added, 0 updated, 0 unchanged, 1 duplicate, 2 rejected\n"
    assert db.session.get(Product, "4600000000015").name == "Kefir"


@pytest.mark.parametrize(
    ("content", "cause"),
    [
        ("sku,name\n1,Milk\n", "missing: gtin"),
        ("gtin,name\n", "no valid product rows"),
        ("gtin,name\n1,Milk\n", "no valid product rows"),
    ],
)
def test_file_without_products_fails_with_the_cause(run_import, content, cause):
    result = run_import(content)

    assert result.exit_code == 1
    assert cause in result.stderr


def test_interrupted_import_keeps_its_rows_and_a_rerun_completes_it(run_import):
    rows = "".join(f"{create_gtin(index)},Milk {index}\n" for index in range(4000))
    content = gzip.compress(f"gtin,name\n{rows}".encode())

    interrupted_result = run_import(content[: len(content) // 2])
    kept_count = count_products()
    result = run_import(content)

    assert interrupted_result.exit_code == 1
    assert "truncated" in interrupted_result.stderr
    assert kept_count > 0
    assert f"{4000 - kept_count:,} added, 0 updated, {kept_count:,} unchanged" in result.stdout


def test_unreachable_database_stops_the_import_with_one_line(run_import, override_settings):
    override_settings(database_url=f"{get_settings().database_url}_missing")

    result = run_import("gtin,name\n4600000000015,Milk\n")

    assert result.exit_code == 1
    assert "Error: the import stopped and can be run again" in result.stderr


def test_last_row_for_a_gtin_wins_across_parallel_batches(app, tmp_path):
    path = tmp_path / "catalogue.csv"
    rows = "".join(f"{create_gtin(index % 7)},Version {index}\n" for index in range(70))
    path.write_text(f"gtin,name\n{rows}")

    with path.open("rb") as stream:
        catalogue = open_catalogue(stream, "utf-8")
        database_url = get_settings().database_url
        list(
            import_catalogue(
                catalogue, database_url, worker_count=2, overrides={}, batch_row_count=2
            )
        )

    names = db.session.scalars(select(Product.name).order_by(Product.id)).all()
    assert names == [f"Version {index}" for index in range(63, 70)]
