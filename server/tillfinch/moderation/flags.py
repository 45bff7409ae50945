"""Members' reports of reviews and prices."""

from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.dialects.postgresql import insert

from tillfinch.database import db
from tillfinch.errors import ApiError
from tillfinch.events.publishing import publish_moderation_change
from tillfinch.moderation.models import Flag, FlagReason
from tillfinch.moderation.schemas import TargetKind
from tillfinch.moderation.targets import (
    Target,
    build_flag_condition,
    get_author_id,
    lock_target,
    set_target_status,
)
from tillfinch.prices.models import PriceEntry
from tillfinch.users.models import User

FLAG_THRESHOLD = 3


def add_flag(user: User, kind: TargetKind, key: UUID, reason: FlagReason) -> None:
    """Record the flag of `user` on a review or price. Repeating it changes nothing."""
    target = lock_target(f"{kind}-{key}")
    if get_author_id(target) == user.id:
        raise ApiError(403, f"own_{kind}", f"You can't report your own {kind}.")
    target_column = "review_id" if kind is TargetKind.REVIEW else "price_entry_id"
    db.session.execute(
        insert(Flag)
        .values({target_column: key, "user_id": user.id, "reason": reason})
        .on_conflict_do_nothing()
    )
    if target.status == "visible" and _count_open_flags(target) >= FLAG_THRESHOLD:
        if isinstance(target, PriceEntry):
            # A moderator has overruled the reason for which the price was saved as flagged.
            target.flag_reason = None
        set_target_status(target, "flagged")
    elif target.status == "flagged":
        publish_moderation_change()
    db.session.commit()


def _count_open_flags(target: Target) -> int:
    conditions = (build_flag_condition(target), Flag.cleared_by_action_id.is_(None))
    return db.session.scalars(select(func.count()).select_from(Flag).where(*conditions)).one()
