import json

from tests.factories import ProductFactory


def test_health_is_ok(client):
    assert client.get("/health").json == {"status": "ok"}


def test_config_lists_the_currency_and_regions(app, client):
    app.test_cli_runner().invoke(args=["regions", "add", "tver", "Tver"])

    config = client.get("/config").json

    assert config["currency"] == "RUB"
    assert {"id": "tver", "name": "Tver"} in config["regions"]


def test_unknown_route_has_the_error_shape(client):
    assert client.get("/nowhere").json == {"error": {"code": "not_found", "message": "Not Found."}}


def test_malformed_json_is_refused(member_client):
    response = member_client.patch("/me", data="{", content_type="application/json")

    assert response.json["error"]["code"] == "invalid_request"


def test_deeply_nested_json_is_refused(member_client):
    response = member_client.patch("/me", data="[" * 100_000, content_type="application/json")

    assert response.status_code == 422


def test_oversized_body_is_refused(member_client):
    assert member_client.patch("/me", json={"displayName": "x" * 300_000}).status_code == 413


def test_responses_are_compressed(client):
    product = ProductFactory(ingredients="milk, " * 200)

    response = client.get(f"/products/{product.id}", headers={"Accept-Encoding": "gzip"})

    assert response.headers["Content-Encoding"] == "gzip"


def test_request_log_names_the_route_template_and_nothing_of_the_request(client, capsys):
    client.get("/products/4600000000015?region=moscow")

    entry = json.loads(capsys.readouterr().err)

    assert entry["route"] == "/products/<gtin>"
    assert set(entry) == {"event", "level", "timestamp", "method", "route", "status", "duration_ms"}
