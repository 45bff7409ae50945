"""Moderators' decisions, and undoing them."""

from uuid import UUID

from sqlalchemy import select, update

from tillfinch.database import db, get_utc_now
from tillfinch.errors import ApiError
from tillfinch.moderation.models import Decision, Flag, ModerationAction
from tillfinch.moderation.targets import (
    Target,
    build_flag_condition,
    get_decided_status,
    get_revision,
    lock_target,
    set_target_status,
)
from tillfinch.products.models import Product, ProductSource, ProductStatus
from tillfinch.users.models import User


def apply_decision(
    moderator: User, target_id: str, decision: Decision, revision: str | None
) -> ModerationAction:
    """Approve or hide a target, and log it. Repeating a decision returns the earlier action."""
    target = lock_target(target_id)
    last_action = _find_last_action(target_id)
    if last_action and last_action.decision is decision and can_undo(last_action, target):
        return last_action
    if revision is not None and revision != get_revision(target):
        message = "This was edited or decided after you loaded it. Check it again."
        raise ApiError(409, "item_changed", message)

    action = ModerationAction(
        target_id=target_id, decision=decision, previous_status=target.status, moderator=moderator
    )
    db.session.add(action)
    db.session.flush()
    if decision is Decision.APPROVE:
        _reassign_flags(target, from_action_id=None, to_action_id=action.id)
    set_target_status(target, get_decided_status(target, decision))
    db.session.commit()
    return action


def undo_action(moderator: User, action_id: UUID) -> None:
    """Restore the status and flags that the target had before the action."""
    action = db.session.get(ModerationAction, action_id, with_for_update={"key_share": True})
    if action is None:
        raise ApiError(404, "action_not_found", "This action isn't in the log.")
    if action.undone_at:
        return
    target = lock_target(action.target_id)
    if not can_undo(action, target):
        raise ApiError(409, "item_changed", "This has changed since, so it can't be undone.")
    action.undone_at = get_utc_now()
    action.undone_by_id = moderator.id
    _reassign_flags(target, from_action_id=action.id, to_action_id=None)
    set_target_status(target, action.previous_status)
    db.session.commit()


def can_undo(action: ModerationAction, target: Target) -> bool:
    """Return whether `action` is still what determines the status of `target`."""
    is_replaced_submission = (
        isinstance(target, Product)
        and target.source is ProductSource.CATALOGUE
        and action.previous_status == ProductStatus.PENDING
    )
    return (
        action.undone_at is None
        and target.status == get_decided_status(target, action.decision)
        and not is_replaced_submission
    )


def _find_last_action(target_id: str) -> ModerationAction | None:
    return db.session.scalar(
        select(ModerationAction)
        .filter_by(target_id=target_id, undone_at=None)
        .order_by(ModerationAction.created_at.desc())
        .limit(1)
    )


def _reassign_flags(target: Target, from_action_id: UUID | None, to_action_id: UUID | None) -> None:
    """Change which action has cleared the flags of `target`. None stands for not cleared."""
    db.session.execute(
        update(Flag)
        .where(build_flag_condition(target), Flag.cleared_by_action_id == from_action_id)
        .values(cleared_by_action_id=to_action_id)
    )
