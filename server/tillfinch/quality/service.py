from collections.abc import Collection

from sqlalchemy import any_, bindparam, select

from tillfinch.database import db
from tillfinch.quality.models import Finding, FindingKind
from tillfinch.quality.schemas import BlacklistEntry, QualityRating, Verdict

_SELECT_FINDINGS = (
    select(Finding)
    .where(Finding.gtin == any_(bindparam("gtins")), ~Finding.is_delisted)
    .order_by(Finding.published_on.desc(), Finding.agency_key)
)


def get_verdicts(gtins: Collection[str]) -> dict[str, Verdict]:
    """Return a verdict for each of `gtins`, which is empty if no agency has looked at it."""
    verdicts = {gtin: Verdict(blacklist=[], ratings=[]) for gtin in gtins}
    for finding in db.session.scalars(_SELECT_FINDINGS, {"gtins": list(gtins)}):
        if finding.kind is FindingKind.SCORE:
            verdicts[finding.gtin].ratings.append(QualityRating.model_validate(finding))
        else:
            verdicts[finding.gtin].blacklist.append(BlacklistEntry.model_validate(finding))
    return verdicts


def get_verdict(gtin: str) -> Verdict:
    return get_verdicts([gtin])[gtin]
