"""Finds the documents that match a query, tier by tier.

The order of the tail tiers depends on the planner settings of the read-only connection pool.
"""

from collections.abc import Sequence
from dataclasses import dataclass
from functools import lru_cache

from sqlalchemy import TextClause, text

from tillfinch.database import fetch_rows
from tillfinch.search.models import SORTED_TIERS, TAIL_TIERS

WHOLE_WORD_BOOST = 4
KEYWORD_BOOST = 3
MIN_SEPARATELY_RANKED_COUNT = 100

_RANKING_COLUMNS = f"""
    gtin,
    (CAST(popularity AS bigint) + 1)
        * CASE WHEN tokens @@ CAST(:whole_word AS tsquery) THEN {WHOLE_WORD_BOOST} ELSE 1 END
        * CASE WHEN tokens @@ CAST(:keyword AS tsquery) THEN {KEYWORD_BOOST} ELSE 1 END AS score,
    length(tokens) AS token_count
"""
_RANKING_ORDER = "score DESC, token_count, gtin"


@dataclass(frozen=True)
class Conditions:
    """tsquery literals that select documents."""

    # One for each word, so that GIN skips ahead in a common word's documents by a rare word's.
    required: Sequence[str]
    excluded: str | None = None

    def build_predicate(self, name_prefix: str = "") -> tuple[str, dict[str, str]]:
        """Return an SQL predicate and its parameters, whose names start with `name_prefix`."""
        parameters = {
            f"{name_prefix}required_{index}": tsquery for index, tsquery in enumerate(self.required)
        }
        clauses = [f"tokens @@ CAST(:{name} AS tsquery)" for name in parameters]
        if self.excluded:
            parameters[f"{name_prefix}excluded"] = self.excluded
            clauses.append(f"NOT tokens @@ CAST(:{name_prefix}excluded AS tsquery)")
        return " AND ".join(clauses), parameters


@dataclass(frozen=True)
class Boosts:
    """tsquery literals that raise a document's rank within a sorted tier."""

    whole_word: str
    keyword: str


def match_sorted_tiers(conditions: Conditions, boosts: Boosts, limit: int) -> list[str]:
    """Return up to `limit` GTINs, by relevance.

    A query with many matches in the first tier is ranked tier by tier, so that the larger second
    tier is read only once the first runs out. Any other query is ranked across both.
    """
    first_tier, second_tier = SORTED_TIERS
    predicate, parameters = conditions.build_predicate()
    statement = f"""
        WITH first_tier AS (
            SELECT {_RANKING_COLUMNS} FROM search_documents
            WHERE tier = {first_tier} AND {predicate}
            ORDER BY {_RANKING_ORDER} LIMIT :first_tier_limit
        )
        SELECT gtin FROM (
            SELECT *, false AS is_deferred FROM first_tier
            UNION ALL
            SELECT {_RANKING_COLUMNS},
                (SELECT count(*) FROM first_tier) >= {MIN_SEPARATELY_RANKED_COUNT}
            FROM search_documents
            WHERE tier = {second_tier} AND {predicate}
                AND (SELECT count(*) FROM first_tier) < :first_tier_limit
        ) AS documents
        ORDER BY is_deferred, {_RANKING_ORDER} LIMIT :limit
    """
    limits = {"limit": limit, "first_tier_limit": max(limit, MIN_SEPARATELY_RANKED_COUNT)}
    return _fetch_gtins(statement, {**parameters, **vars(boosts), **limits})


def match_tail_tiers(scans: Sequence[Conditions], limit: int) -> list[str]:
    """Return up to `limit` GTINs, scan by scan and tier by tier. PostgreSQL stops at the limit."""
    selects = []
    parameters: dict[str, object] = {"limit": limit}
    for scan_index, conditions in enumerate(scans):
        predicate, scan_parameters = conditions.build_predicate(f"scan_{scan_index}_")
        parameters |= scan_parameters
        selects += [
            f"SELECT gtin FROM search_documents WHERE tier = {tier} AND {predicate}"
            for tier in TAIL_TIERS
        ]
    return _fetch_gtins(f"{' UNION ALL '.join(selects)} LIMIT :limit", parameters)


@lru_cache(maxsize=500)
def _parse_statement(statement: str) -> TextClause:
    return text(statement)


def _fetch_gtins(statement: str, parameters: dict[str, object]) -> list[str]:
    return list(fetch_rows(_parse_statement(statement), parameters).scalars().all())
