import re

from tillfinch.additives.table import get_additive, load_additives

# The method in docs/additives.md.
HAZARD_BY_FINDING = {
    "eu-ban": 3,
    "iarc-2a": 3,
    "iarc-2b": 2,
    "us-ban": 2,
    "eu-warning": 2,
    "eu-allergen": 2,
    "eu-reprotoxic": 2,
    "exposure": 1,
    "aluminium": 1,
    "laxative": 1,
    "reactions": 1,
    "iarc-non-dietary": 1,
    "not-eu": 1,
}
ESCALATING_FINDINGS = {"iarc-2b", "iarc-non-dietary", "us-ban"}


def calculate_hazard(basis):
    if "not-eu" in basis and ESCALATING_FINDINGS.intersection(basis):
        return 3
    return max((HAZARD_BY_FINDING[finding] for finding in basis), default=0)


def test_holds_at_least_300_additives():
    assert len(load_additives()) >= 300


def test_every_hazard_follows_from_its_basis():
    for additive in load_additives().values():
        assert additive.hazard == calculate_hazard(additive.basis), additive.code


def test_every_row_is_complete():
    for additive in load_additives().values():
        assert re.fullmatch(r"E[0-9]{3,4}[a-h]?", additive.code)
        assert re.search("[a-z]", additive.name), additive.code
        assert re.search("[а-я]", additive.name_ru), additive.code
        assert additive.function, additive.code
        assert additive.note.endswith("."), additive.code


def test_gets_an_additive_by_code():
    additive = get_additive("E250")

    assert (additive.name, additive.name_ru) == ("Sodium nitrite", "Нитрит натрия")
    assert (additive.function, additive.hazard) == ("Preservative", 3)


def test_a_code_missing_from_the_table_gives_none():
    assert get_additive("E199") is None
