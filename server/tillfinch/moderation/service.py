"""Moderators' decisions, and undoing them."""

from collections.abc import Mapping
from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.dialects.postgresql import distinct_on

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
    for current_action in list_undoable_actions({target_id: target}):
        if current_action.decision is decision:
            return current_action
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
    if action not in list_undoable_actions({action.target_id: target}):
        raise ApiError(409, "item_changed", "This has changed since, so it can't be undone.")
    action.undone_at = get_utc_now()
    action.undone_by_id = moderator.id
    _reassign_flags(target, from_action_id=action.id, to_action_id=None)
    set_target_status(target, action.previous_status)
    db.session.commit()


def list_undoable_actions(targets_by_id: Mapping[str, Target]) -> list[ModerationAction]:
    """Return each target's latest action, if that still determines the target's status."""
    latest_actions = db.session.scalars(
        select(ModerationAction)
        .where(
            ModerationAction.target_id.in_(list(targets_by_id)),
            ModerationAction.undone_at.is_(None),
        )
        .ext(distinct_on(ModerationAction.target_id))
        .order_by(ModerationAction.target_id, ModerationAction.created_at.desc())
    )
    return [
        action
        for action in latest_actions
        if _is_in_effect(action, targets_by_id[action.target_id])
    ]


def _is_in_effect(action: ModerationAction, target: Target) -> bool:
    is_replaced_submission = (
        isinstance(target, Product)
        and target.source is ProductSource.CATALOGUE
        and action.previous_status == ProductStatus.PENDING
    )
    has_decided_status = target.status == get_decided_status(target, action.decision)
    return has_decided_status and not is_replaced_submission


def _reassign_flags(target: Target, from_action_id: UUID | None, to_action_id: UUID | None) -> None:
    """Change which action has cleared the flags of `target`. None stands for not cleared."""
    db.session.execute(
        update(Flag)
        .where(build_flag_condition(target), Flag.cleared_by_action_id == from_action_id)
        .values(cleared_by_action_id=to_action_id)
    )
