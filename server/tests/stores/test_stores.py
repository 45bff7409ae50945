import pytest

from tests.factories import ProductFactory
from tests.prices.factories import PriceEntryFactory, StoreFactory
from tillfinch.prices.models import PriceStatus


def list_names(client):
    return [store["name"] for store in client.get("/stores?region=moscow").json["items"]]


def run_command(app, *arguments):
    return app.test_cli_runner().invoke(args=["stores", *arguments])


def test_lists_the_stores_of_one_region_by_name(client):
    StoreFactory(name="fairday")
    StoreFactory(name="Greenmart")
    StoreFactory(name="Cornerly", region_id="kazan")

    assert list_names(client) == ["fairday", "Greenmart"]


@pytest.mark.parametrize(
    ("status", "expected"), [(PriceStatus.VISIBLE, ["Kiosk"]), (PriceStatus.HIDDEN, [])]
)
def test_typed_store_is_listed_only_while_it_has_a_visible_price(client, status, expected):
    store = StoreFactory(name="Kiosk", is_registered=False)
    PriceEntryFactory(gtin=ProductFactory().id, store=store, status=status)

    assert list_names(client) == expected


def test_add_command_registers_a_store_that_a_member_typed(app):
    StoreFactory(name="пятерочка", is_registered=False)

    run_command(app, "add", "moscow", "Пятёрочка", "--lat", "55.75", "--lng", "37.62")

    assert run_command(app, "list", "moscow").output == "Пятёрочка\t55.75,37.62\tregistered\n"


@pytest.mark.parametrize(
    ("arguments", "expected_message"),
    [
        (["atlantis", "Greenmart"], "no region has the id 'atlantis'"),
        (["moscow", "Greenmart", "--lat", "55"], "both --lat"),
        (["moscow", "Greenmart", "--lat", "nan", "--lng", "37"], "both --lat"),
        (["moscow", " "], "store's name"),
    ],
)
def test_add_command_names_invalid_input(app, arguments, expected_message):
    result = run_command(app, "add", *arguments)

    assert result.exit_code != 0
    assert expected_message in result.stderr
