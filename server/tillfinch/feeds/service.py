from collections.abc import Sequence

from sqlalchemy import select, update
from sqlalchemy.orm import joinedload

from tillfinch.database import db
from tillfinch.events.publishing import publish_catalogue_change
from tillfinch.feeds.models import Feed, FeedFormat, FeedRun
from tillfinch.prices.models import IS_FROM_FEED, PriceEntry
from tillfinch.stores.models import Store


def list_feeds() -> Sequence[Feed]:
    return db.session.scalars(select(Feed).options(joinedload(Feed.store)).order_by(Feed.id)).all()


def list_runs(feed: Feed, limit: int) -> Sequence[FeedRun]:
    """Return the latest runs of `feed`, newest first."""
    return db.session.scalars(
        select(FeedRun).where(FeedRun.feed_id == feed.id).order_by(FeedRun.id.desc()).limit(limit)
    ).all()


def save_feed(
    store: Store, location: str, feed_format: FeedFormat, encoding: str | None = None
) -> Feed:
    """Create the feed of `store`, or change the one that it has."""
    feed = db.session.scalar(select(Feed).where(Feed.store_id == store.id)) or Feed(store=store)
    feed.location = location
    feed.format = feed_format
    feed.encoding = encoding
    db.session.add(feed)
    db.session.commit()
    return feed


def delete_feed(feed: Feed) -> None:
    """Delete `feed` and its runs. Its prices leave Compare Prices and stay in the history."""
    db.session.delete(feed)
    # The delete waits for a run in progress, whose prices the update then sees.
    db.session.flush()
    db.session.execute(
        update(PriceEntry)
        .where(PriceEntry.store_id == feed.store_id, IS_FROM_FEED, PriceEntry.is_listed)
        .values(is_listed=False),
        execution_options={"synchronize_session": False},
    )
    publish_catalogue_change()
    db.session.commit()
