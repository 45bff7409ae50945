"""Integer arithmetic that splits an amount without losing or inventing a minor unit."""

from collections.abc import Sequence


def distribute_proportionally(total: int, weights: Sequence[int]) -> list[int]:
    """Split `total` in proportion to `weights` by the largest remainder method.

    The parts add up to `total` exactly. `weights` must be non-negative with a positive sum.
    """
    weight_sum = sum(weights)
    parts = [total * weight // weight_sum for weight in weights]
    remainders = [total * weight % weight_sum for weight in weights]
    ranked_indexes = sorted(range(len(weights)), key=remainders.__getitem__, reverse=True)
    for index in ranked_indexes[: total - sum(parts)]:
        parts[index] += 1
    return parts


def prorate_item_sums(total_minor: int, item_sums: Sequence[int]) -> list[int]:
    """Return the amount that each item counts for: its sum, scaled down to fit `total_minor`."""
    if sum(item_sums) <= total_minor:
        return list(item_sums)
    return distribute_proportionally(total_minor, item_sums)
