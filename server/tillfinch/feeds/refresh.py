"""One run of one feed: download, validate, merge and record, in a single transaction."""

import os
from typing import IO

import structlog
from sqlalchemy import select

from tillfinch.config import get_settings
from tillfinch.database import db, get_utc_now
from tillfinch.events.publishing import publish_catalogue_change, publish_moderation_change
from tillfinch.feeds.csv_format import read_csv_offers
from tillfinch.feeds.errors import FeedError
from tillfinch.feeds.merging import merge_offered_prices
from tillfinch.feeds.models import Feed, FeedFormat, FeedRun
from tillfinch.feeds.offers import SkipReason
from tillfinch.feeds.sources import open_feed
from tillfinch.feeds.staging import OfferCounts, drop_staging_tables, stage_offers
from tillfinch.feeds.yml_format import read_yml_offers
from tillfinch.prices.dates import get_today
from tillfinch.tabular.lines import DEFAULT_ENCODING

logger = structlog.get_logger()


def refresh_feed(feed_id: int) -> FeedRun | None:
    """Run the feed and return the record of the run, which may have failed.

    Returns None if the feed no longer exists or another process is running it.
    """
    feed = db.session.scalar(
        select(Feed).where(Feed.id == feed_id).with_for_update(key_share=True, skip_locked=True)
    )
    if feed is None:
        return None
    run = FeedRun(feed_id=feed.id, started_at=get_utc_now(), accepted_count=0)
    counts = OfferCounts()
    try:
        with db.session.begin_nested():
            _import_feed(feed, counts)
        run.accepted_count = counts.accepted_count
    except FeedError as error:
        run.error = str(error)
        run.is_retryable = error.is_retryable
    run.offer_count = counts.offer_count
    run.skipped_offers = counts.skipped_offers
    run.finished_at = get_utc_now()
    db.session.add(run)
    db.session.commit()
    if run.error:
        logger.warning("feed_run_failed", feed_id=feed.id, error=run.error)
    return run


def _import_feed(feed: Feed, counts: OfferCounts) -> None:
    currency = get_settings().currency
    with open_feed(feed.location) as stream:
        # XML has a closing tag. The only sign that a CSV file was cut is an unfinished last line.
        may_be_truncated = feed.format is FeedFormat.CSV and not _ends_with_line_break(stream)
        if feed.format is FeedFormat.CSV:
            offers = read_csv_offers(stream, feed.encoding or DEFAULT_ENCODING)
        else:
            offers = read_yml_offers(stream)
        stage_offers(offers, currency, counts)
    if counts.offer_count == 0:
        raise FeedError("the feed lists no offers")
    is_sold_out = set(counts.skipped_offers) == {SkipReason.UNAVAILABLE}
    if counts.accepted_count == 0 and not is_sold_out:
        raise FeedError("every offer was skipped")
    if may_be_truncated:
        _check_offer_count(feed, counts.offer_count)
    if merge_offered_prices(feed.store, currency, get_today()):
        publish_catalogue_change()
        # A repriced offer may have left the moderation queue.
        publish_moderation_change()
    drop_staging_tables()


def _ends_with_line_break(stream: IO[bytes]) -> bool:
    size = stream.seek(0, os.SEEK_END)
    stream.seek(max(size - 2, 0))
    last_bytes = stream.read()
    stream.seek(0)
    # The NUL is the second byte of a UTF-16 line break.
    return last_bytes.rstrip(b"\0").endswith((b"\n", b"\r"))


def _check_offer_count(feed: Feed, offer_count: int) -> None:
    previous_count = db.session.scalar(
        select(FeedRun.offer_count)
        .where(FeedRun.feed_id == feed.id, FeedRun.error.is_(None))
        .order_by(FeedRun.id.desc())
        .limit(1)
    )
    if previous_count is not None and offer_count < previous_count:
        raise FeedError(
            f"the file looks truncated: it has {offer_count} offers, down from {previous_count}, "
            "and its last line is unfinished; if it is complete, end it with a line break"
        )
