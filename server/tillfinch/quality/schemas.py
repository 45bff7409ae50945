from datetime import date

from tillfinch.schemas import ApiModel


class BlacklistEntry(ApiModel):
    agency: str
    text: str
    published_on: date
    url: str | None


class QualityRating(BlacklistEntry):
    score: float


class Verdict(ApiModel):
    """What the agencies say about a GTIN. Both lists are ordered newest first."""

    blacklist: list[BlacklistEntry]
    ratings: list[QualityRating]

    @property
    def blacklist_reason(self) -> str | None:
        return self.blacklist[0].text if self.blacklist else None

    @property
    def quality_score(self) -> float | None:
        return self.ratings[0].score if self.ratings else None
