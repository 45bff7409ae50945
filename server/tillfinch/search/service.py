import re
from contextlib import suppress

from tillfinch.categories import Category
from tillfinch.gtin import normalize_gtin
from tillfinch.products.summaries import list_active_summaries
from tillfinch.schemas import PAGE_SIZE
from tillfinch.search.corrections import correct_query
from tillfinch.search.lexicon import Frequencies, load_frequencies
from tillfinch.search.matching import match_sorted_tiers, match_tail_tiers
from tillfinch.search.queries import TextQuery
from tillfinch.search.schemas import SearchPage
from tillfinch.search.tail_planning import plan_tail_scans
from tillfinch.tabular.cells import parse_gtin
from tillfinch.tabular.errors import RowError

MAX_PAGE = 50


def search_products(
    query_text: str, category: Category | None, page: int, region: str | None
) -> SearchPage:
    if page > MAX_PAGE:
        return SearchPage(items=[], next_page=None)
    page_end = page * PAGE_SIZE
    gtins = _match_barcode(query_text, category) or _match_text(
        TextQuery.parse(query_text, category), limit=page_end + 1
    )
    return SearchPage(
        items=list_active_summaries(gtins[page_end - PAGE_SIZE : page_end], region),
        next_page=page + 1 if len(gtins) > page_end and page < MAX_PAGE else None,
    )


def _match_barcode(query_text: str, category: Category | None) -> list[str]:
    digits = re.sub(r"[\s-]", "", query_text)
    gtin = normalize_gtin(digits)
    if gtin is None:
        return []
    gtins = [gtin]
    # An eight-digit code may be a UPC-E, which the catalogue holds in its expanded form.
    with suppress(RowError):
        gtins.append(parse_gtin(digits))
    return [
        product.id
        for product in list_active_summaries(gtins, region=None)
        if category in (None, product.category)
    ]


def _match_text(query: TextQuery, limit: int) -> list[str]:
    """Return up to `limit` GTINs: the exact matches, then those of a corrected spelling.

    A larger `limit` only appends to the list, so pages neither overlap nor skip a product.
    """
    if not (query.prefix or query.category):
        return []
    gtins = match_sorted_tiers(query.build_conditions(), query.build_boosts(), limit)
    if len(gtins) == limit:
        return gtins

    frequencies = load_frequencies(query.list_whole_words(), query.prefix)
    gtins += match_tail_tiers(plan_tail_scans(query, frequencies), limit - len(gtins))
    if len(gtins) < limit and (
        correction := correct_query(query, frequencies, has_matches=bool(gtins))
    ):
        # These may repeat exact matches, so `limit` of them are needed.
        gtins += _match_all_tiers(*correction, limit)
    return list(dict.fromkeys(gtins))[:limit]


def _match_all_tiers(query: TextQuery, frequencies: Frequencies, limit: int) -> list[str]:
    gtins = match_sorted_tiers(query.build_conditions(), query.build_boosts(), limit)
    if len(gtins) < limit:
        gtins += match_tail_tiers(plan_tail_scans(query, frequencies), limit - len(gtins))
    return gtins
