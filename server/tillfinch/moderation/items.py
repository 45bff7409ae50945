"""Gathers the context that a moderator needs, for a page of targets at a time."""

from collections import defaultdict
from collections.abc import Collection
from uuid import UUID

from sqlalchemy import func, or_, select

from tillfinch.database import db
from tillfinch.moderation.models import Flag
from tillfinch.moderation.schemas import (
    ModeratedPrice,
    ModeratedReview,
    ModerationItem,
    ReportCount,
    TargetKind,
)
from tillfinch.moderation.targets import (
    Target,
    build_flag_condition,
    get_author_id,
    get_gtin,
    get_kind,
    get_revision,
    get_target_id,
)
from tillfinch.prices.models import PriceEntry
from tillfinch.prices.summary import get_average_prices
from tillfinch.products.models import Product
from tillfinch.products.summaries import get_summaries_without_prices
from tillfinch.reviews.models import Review
from tillfinch.stores.models import Store
from tillfinch.users.models import User


def build_items(targets: Collection[Target]) -> dict[str, ModerationItem]:
    """Return an item for each of `targets`, by target id."""
    if not targets:
        return {}
    gtins = {get_gtin(target) for target in targets}
    statement = select(Product.id, Product.image_url).where(Product.id.in_(gtins))
    image_urls = dict(db.session.execute(statement).all())
    summaries = get_summaries_without_prices(gtins)
    author_names = _get_author_names(targets)
    reports = _count_reports(targets)
    prices = _describe_prices([target for target in targets if isinstance(target, PriceEntry)])

    def build_item(target: Target) -> ModerationItem:
        return ModerationItem(
            id=get_target_id(target),
            kind=get_kind(target),
            revision=get_revision(target),
            product=summaries[get_gtin(target)],
            image_url=image_urls[get_gtin(target)],
            author_name=author_names.get(get_author_id(target)),
            reports=reports[get_target_id(target)],
            review=ModeratedReview.model_validate(target) if isinstance(target, Review) else None,
            price=prices[target.id] if isinstance(target, PriceEntry) else None,
        )

    return {get_target_id(target): build_item(target) for target in targets}


def _get_author_names(targets: Collection[Target]) -> dict[UUID | None, str | None]:
    author_ids = {get_author_id(target) for target in targets}
    statement = select(User.id, User.display_name).where(User.id.in_(author_ids))
    return {author.id: author.display_name for author in db.session.execute(statement)}


def _count_reports(targets: Collection[Target]) -> defaultdict[str, list[ReportCount]]:
    columns = (Flag.review_id, Flag.price_entry_id, Flag.reason)
    rows = db.session.execute(
        select(*columns, func.count())
        .where(or_(*map(build_flag_condition, targets)), Flag.cleared_by_action_id.is_(None))
        .group_by(*columns)
        .order_by(func.count().desc(), Flag.reason)
    )
    reports: defaultdict[str, list[ReportCount]] = defaultdict(list)
    for review_id, price_entry_id, reason, count in rows:
        kind = TargetKind.REVIEW if review_id else TargetKind.PRICE
        target_id = f"{kind}-{review_id or price_entry_id}"
        reports[target_id].append(ReportCount(reason=reason, count=count))
    return reports


def _describe_prices(entries: Collection[PriceEntry]) -> dict[UUID, ModeratedPrice]:
    if not entries:
        return {}
    statement = select(Store).where(Store.id.in_({entry.store_id for entry in entries}))
    store_names = {store.id: store.name for store in db.session.scalars(statement)}
    averages_by_region = {
        region: get_average_prices({entry.gtin for entry in entries}, region)
        for region in {entry.region_id for entry in entries}
    }
    return {
        entry.id: ModeratedPrice(
            amount_minor=entry.amount_minor,
            average_minor=averages_by_region[entry.region_id].get(entry.gtin),
            store_name=store_names[entry.store_id],
            observed_at=entry.observed_at,
            source=entry.source,
            flag_reason=entry.flag_reason,
        )
        for entry in entries
    }
