"""The moderation queue, which is derived from the targets' statuses, and the log."""

from collections.abc import Sequence

from sqlalchemy import Subquery, func, literal_column, select, union_all
from sqlalchemy.orm import joinedload

from tillfinch.database import db
from tillfinch.moderation.items import build_items
from tillfinch.moderation.models import ModerationAction
from tillfinch.moderation.schemas import ModerationLogEntry, ModerationLogPage, ModerationQueuePage
from tillfinch.moderation.service import list_undoable_actions
from tillfinch.moderation.targets import load_targets
from tillfinch.prices.models import PriceEntry
from tillfinch.products.models import Product
from tillfinch.reviews.models import IS_FLAGGED, Review
from tillfinch.schemas import PAGE_SIZE, PageQuery


def _select_queue() -> Subquery:
    # The values are inline, since a prepared statement cannot match a parameter to a partial index.
    return union_all(
        select(
            func.concat(literal_column("'review-'"), Review.id).label("target_id"),
            Review.updated_at.label("submitted_at"),
        ).where(IS_FLAGGED),
        select(func.concat(literal_column("'price-'"), PriceEntry.id), PriceEntry.created_at).where(
            PriceEntry.status == literal_column("'flagged'")
        ),
        select(func.concat(literal_column("'product-'"), Product.id), Product.submitted_at).where(
            Product.status == literal_column("'pending'")
        ),
    ).subquery()


def count_queue_items() -> int:
    return db.session.scalars(select(func.count()).select_from(_select_queue())).one()


def list_queue_items(query: PageQuery) -> ModerationQueuePage:
    queue = _select_queue()
    target_ids = db.session.scalars(
        select(queue.c.target_id)
        .order_by(queue.c.submitted_at, queue.c.target_id)
        .offset(query.offset)
        .limit(PAGE_SIZE + 1)
    ).all()
    items = build_items(load_targets(target_ids).values())
    # A target can be deleted between the two statements.
    ordered_items = [items[target_id] for target_id in target_ids if target_id in items]
    return ModerationQueuePage.from_lookahead(ordered_items, query.page)


def list_log_entries(query: PageQuery) -> ModerationLogPage:
    actions = db.session.scalars(
        select(ModerationAction)
        .options(joinedload(ModerationAction.moderator))
        .order_by(ModerationAction.created_at.desc(), ModerationAction.id)
        .offset(query.offset)
        .limit(PAGE_SIZE + 1)
    ).all()
    return ModerationLogPage.from_lookahead(_build_log_entries(actions), query.page)


def _build_log_entries(actions: Sequence[ModerationAction]) -> list[ModerationLogEntry]:
    targets = load_targets({action.target_id for action in actions})
    items = build_items(targets.values())
    undoable_actions = list_undoable_actions(targets)
    return [
        ModerationLogEntry(
            id=action.id,
            decision=action.decision,
            moderator_name=action.moderator.display_name if action.moderator else None,
            created_at=action.created_at,
            undone_at=action.undone_at,
            can_undo=action in undoable_actions,
            item=items.get(action.target_id),
        )
        for action in actions
    ]
