import pytest

from tests.feeds.documents import build_offer, build_yml
from tillfinch.feeds.service import list_feeds


@pytest.fixture
def run_command(app):
    return lambda *arguments: app.test_cli_runner().invoke(args=["feeds", *map(str, arguments)])


@pytest.fixture
def add_feed(run_command, store, feed_server):
    """Registers a YML feed that serves `content`, and returns its id."""

    def add(content, status=200):
        url = feed_server.add_response(content, status=status)
        run_command("add", "moscow", "greenmart", url, "--format", "yml")
        return list_feeds()[0].id

    return add


def test_refresh_reports_accepted_and_skipped_offers(run_command, add_feed, gtin):
    feed_id = add_feed(build_yml(build_offer(gtin), build_offer(gtin, "0")))

    result = run_command("refresh", feed_id)

    assert result.exit_code == 0
    assert "accepted 1 of 2 offers" in result.output
    assert "skipped 1 zero_price (first on line 5: price is '0')" in result.output


def test_failed_refresh_exits_with_an_error(run_command, add_feed):
    assert run_command("refresh", add_feed(b"", status=404)).exit_code == 1


def test_list_and_runs_show_the_cause_of_a_failure(run_command, add_feed):
    feed_id = add_feed(b"", status=404)
    run_command("refresh", feed_id)

    assert "HTTP 404" in run_command("list").output
    assert "HTTP 404" in run_command("runs", feed_id).output


def test_store_has_one_feed(add_feed):
    assert add_feed(b"") == add_feed(b"")


def test_removed_feed_leaves_the_comparison(run_command, add_feed, list_amounts, gtin):
    feed_id = add_feed(build_yml(build_offer(gtin)))
    run_command("refresh", feed_id)

    run_command("remove", feed_id)

    assert (list_feeds(), list_amounts(gtin)) == ([], [])


@pytest.mark.parametrize(
    ("arguments", "expected_message"),
    [
        ("add moscow Fairday https://example.com/feed --format csv", "has no store 'Fairday'"),
        ("add moscow Greenmart ftp://example.com/feed --format csv", "neither an http"),
        ("add moscow Greenmart https://example.com --format csv --encoding x", "unknown encoding"),
        ("refresh 999999", "no feed has the id 999999"),
    ],
)
def test_invalid_input_is_named(run_command, store, arguments, expected_message):
    result = run_command(*arguments.split())

    assert result.exit_code != 0
    assert expected_message in result.stderr
