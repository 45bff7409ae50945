from tillfinch.categories import Category
from tillfinch.search.lexicon import Frequencies
from tillfinch.search.matching import Conditions
from tillfinch.search.queries import TextQuery
from tillfinch.search.tail_planning import plan_tail_scans


def test_rarest_word_is_the_first_condition():
    query = TextQuery.parse("tea 500 oolong gr", Category.DRINKS)
    frequencies = Frequencies({"tea": 900_000, "oolong": 40}, {}, has_all_completions=True)

    [conditions] = plan_tail_scans(query, frequencies)

    assert conditions.required[:2] == ["'oolong'", "'tea'"]


def test_common_completions_are_whole_words_and_rare_ones_share_prefixes():
    completions = {"choc": 9, "chocolate": 80_000, "chocolatier": 7, "chocopie": 5, "chocopops": 3}
    frequencies = Frequencies({}, completions, has_all_completions=True)

    assert plan_tail_scans(TextQuery.parse("choc", None), frequencies) == [
        Conditions(["'chocolate'"]),
        Conditions(["'choc' | 'chocolati':* | 'chocop':*"], excluded="'chocolate'"),
    ]
