"""Describes a product's ingredient text for the Product screen."""

from collections.abc import Sequence

from tillfinch.additives.mentions import AdditiveMention
from tillfinch.additives.table import get_additive
from tillfinch.products.schemas import CompositionSegment, ProductAdditive

# An additive that is not rated is listed above those with no known risk.
_UNRATED_SORT_HAZARD = 0.5


def split_composition(
    ingredients: str, mentions: Sequence[AdditiveMention]
) -> list[CompositionSegment]:
    segments = []
    offset = 0
    for mention in mentions:
        segments.append(CompositionSegment(text=ingredients[offset : mention.start]))
        mention_text = ingredients[mention.start : mention.end]
        segments.append(CompositionSegment(text=mention_text, additive_code=mention.code))
        offset = mention.end
    segments.append(CompositionSegment(text=ingredients[offset:]))
    return [segment for segment in segments if segment.text]


def _describe_additive(code: str) -> ProductAdditive:
    additive = get_additive(code)
    if additive is None:
        return ProductAdditive(code=code)
    return ProductAdditive.model_validate(additive).model_copy(update={"code": code})


def describe_additives(codes: Sequence[str]) -> list[ProductAdditive]:
    """Return the additives of `codes`, highest hazard first."""
    return sorted(
        map(_describe_additive, codes),
        key=lambda additive: _UNRATED_SORT_HAZARD if additive.hazard is None else additive.hazard,
        reverse=True,
    )
