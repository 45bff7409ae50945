from pathlib import Path

import click
from flask.cli import AppGroup

from tillfinch.database import db
from tillfinch.feeds import refresh, service
from tillfinch.feeds.models import Feed, FeedFormat, FeedRun
from tillfinch.schemas import is_web_url
from tillfinch.stores.service import find_store

cli = AppGroup("feeds", help="Manage and run the stores' price feeds.")

feed_id_argument = click.argument("feed_id", type=click.IntRange(1, 2**31 - 1))


@cli.command("add")
@click.argument("region_id")
@click.argument("store_name")
@click.argument("location")
@click.option(
    "--format", "feed_format", type=click.Choice(FeedFormat, case_sensitive=False), required=True
)
@click.option("--encoding", help="The encoding of a CSV feed that is not UTF-8, such as cp1251.")
def add_feed(
    region_id: str, store_name: str, location: str, feed_format: FeedFormat, encoding: str | None
) -> None:
    """Read a store's prices from LOCATION, a URL or a file. This replaces its previous feed."""
    store = find_store(region_id, store_name)
    if store is None:
        raise click.ClickException(
            f"region {region_id!r} has no store {store_name!r}; register it with `flask stores add`"
        )
    if encoding:
        _validate_encoding(encoding, feed_format)
    feed = service.save_feed(store, _resolve_location(location), feed_format, encoding)
    click.echo(f"Saved feed {feed.id}. Run it now with `flask feeds refresh {feed.id}`.")


@cli.command("list")
def list_feeds() -> None:
    """Print each feed's id, region, store, format, location and latest run."""
    for feed in service.list_feeds():
        runs = service.list_runs(feed, limit=1)
        outcome = _describe_outcome(runs[0]) if runs else "never run"
        columns = (feed.id, feed.store.region_id, feed.store.name, feed.format, feed.location)
        click.echo("\t".join(map(str, (*columns, outcome))))


@cli.command("refresh")
@feed_id_argument
def refresh_feed(feed_id: int) -> None:
    """Run the feed FEED_ID now, without retries. Exits with status 1 if the run fails."""
    run = refresh.refresh_feed(_get_feed(feed_id).id)
    if run is None:
        raise click.ClickException(f"feed {feed_id} is already running")
    _print_run(run)
    if run.error:
        raise SystemExit(1)


@cli.command("runs")
@feed_id_argument
@click.option("--limit", type=click.IntRange(1, 10_000), default=10, show_default=True)
def list_runs(feed_id: int, limit: int) -> None:
    """Print what the latest runs of FEED_ID accepted and skipped, newest first."""
    for run in service.list_runs(_get_feed(feed_id), limit):
        _print_run(run)


@cli.command("remove")
@feed_id_argument
def remove_feed(feed_id: int) -> None:
    """Stop reading FEED_ID. Its prices leave Compare Prices and stay in the history."""
    service.delete_feed(_get_feed(feed_id))


def _get_feed(feed_id: int) -> Feed:
    feed = db.session.get(Feed, feed_id)
    if feed is None:
        raise click.ClickException(f"no feed has the id {feed_id}; see `flask feeds list`")
    return feed


def _resolve_location(location: str) -> str:
    if is_web_url(location):
        return location
    if not Path(location).is_file():
        raise click.BadParameter(
            f"{location!r} is neither an http or https URL nor a file", param_hint="LOCATION"
        )
    return str(Path(location).absolute())


def _validate_encoding(encoding: str, feed_format: FeedFormat) -> None:
    if feed_format is not FeedFormat.CSV:
        raise click.BadParameter("a YML feed declares its own encoding", param_hint="--encoding")
    try:
        "".encode(encoding)
    except LookupError as error:
        raise click.BadParameter(str(error), param_hint="--encoding") from error


def _describe_outcome(run: FeedRun) -> str:
    accepted = f"accepted {run.accepted_count} of {run.offer_count} offers"
    outcome = f"failed, prices unchanged: {run.error}" if run.error else accepted
    return f"{run.started_at:%Y-%m-%d %H:%M:%S%z} {outcome}"


def _print_run(run: FeedRun) -> None:
    click.echo(_describe_outcome(run))
    for reason, skipped in sorted(run.skipped_offers.items()):
        click.echo(
            f"  skipped {skipped['count']} {reason} "
            f"(first on line {skipped['line_number']}: {skipped['detail']})"
        )
