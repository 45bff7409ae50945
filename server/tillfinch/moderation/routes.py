from tillfinch.auth.access import MEMBER, MODERATOR, get_current_user
from tillfinch.moderation import flags, listing, service
from tillfinch.moderation.models import Decision
from tillfinch.moderation.schemas import (
    ActionPath,
    DecisionQuery,
    FlaggedPricePath,
    FlagSubmission,
    ModerationDecision,
    ModerationLogPage,
    ModerationQueueCount,
    ModerationQueuePage,
    TargetKind,
    TargetPath,
)
from tillfinch.reviews.schemas import ReviewPath
from tillfinch.routing import create_blueprint
from tillfinch.schemas import PageQuery

blueprint = create_blueprint("moderation")


@blueprint.post("/reviews/<reviewId>/flags", security=MEMBER, responses={204: None})
def flag_review(path: ReviewPath, body: FlagSubmission) -> None:
    flags.add_flag(get_current_user(), TargetKind.REVIEW, path.review_id, body.reason)


@blueprint.post("/prices/<priceId>/flags", security=MEMBER, responses={204: None})
def flag_price(path: FlaggedPricePath, body: FlagSubmission) -> None:
    flags.add_flag(get_current_user(), TargetKind.PRICE, path.price_id, body.reason)


@blueprint.get("/moderation/queue", security=MODERATOR, responses={200: ModerationQueuePage})
def list_queue_items(query: PageQuery) -> ModerationQueuePage:
    return listing.list_queue_items(query)


@blueprint.get("/moderation/queue/count", security=MODERATOR, responses={200: ModerationQueueCount})
def count_queue_items() -> ModerationQueueCount:
    return ModerationQueueCount(count=listing.count_queue_items())


@blueprint.post("/moderation/<id>/approve", security=MODERATOR, responses={200: ModerationDecision})
def approve_item(path: TargetPath, query: DecisionQuery) -> ModerationDecision:
    action = service.apply_decision(get_current_user(), path.id, Decision.APPROVE, query.revision)
    return ModerationDecision(action_id=action.id)


@blueprint.post("/moderation/<id>/hide", security=MODERATOR, responses={200: ModerationDecision})
def hide_item(path: TargetPath, query: DecisionQuery) -> ModerationDecision:
    action = service.apply_decision(get_current_user(), path.id, Decision.HIDE, query.revision)
    return ModerationDecision(action_id=action.id)


@blueprint.get("/moderation/actions", security=MODERATOR, responses={200: ModerationLogPage})
def list_log_entries(query: PageQuery) -> ModerationLogPage:
    return listing.list_log_entries(query)


@blueprint.post("/moderation/actions/<actionId>/undo", security=MODERATOR, responses={204: None})
def undo_action(path: ActionPath) -> None:
    service.undo_action(get_current_user(), path.action_id)
