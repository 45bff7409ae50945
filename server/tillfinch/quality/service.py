from collections.abc import Collection

from sqlalchemy import Text, any_, literal, select
from sqlalchemy.dialects.postgresql import ARRAY

from tillfinch.database import db
from tillfinch.quality.models import Finding, FindingKind
from tillfinch.quality.schemas import BlacklistEntry, QualityRating, Verdict


def get_verdicts(gtins: Collection[str]) -> dict[str, Verdict]:
    """Return a verdict for each of `gtins`, which is empty if no agency has looked at it."""
    verdicts = {gtin: Verdict(blacklist=[], ratings=[]) for gtin in gtins}
    findings = db.session.scalars(
        select(Finding)
        .where(Finding.gtin == any_(literal(list(gtins), ARRAY(Text))), ~Finding.is_delisted)
        .order_by(Finding.published_on.desc(), Finding.agency_key)
    )
    for finding in findings:
        if finding.kind is FindingKind.SCORE:
            verdicts[finding.gtin].ratings.append(QualityRating.model_validate(finding))
        else:
            verdicts[finding.gtin].blacklist.append(BlacklistEntry.model_validate(finding))
    return verdicts


def get_verdict(gtin: str) -> Verdict:
    return get_verdicts([gtin])[gtin]
