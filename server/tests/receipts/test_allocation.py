from hypothesis import given
from hypothesis import strategies as st

from tillfinch.receipts.allocation import distribute_proportionally, prorate_item_sums

amounts = st.integers(min_value=0, max_value=10**12)


@given(total=amounts, weights=st.lists(amounts, min_size=1).filter(any))
def test_distributed_parts_add_up_to_the_total(total, weights):
    assert sum(distribute_proportionally(total, weights)) == total


@given(total=amounts, item_sums=st.lists(amounts))
def test_prorating_never_raises_an_item(total, item_sums):
    prorated_sums = prorate_item_sums(total, item_sums)

    assert all(0 <= new <= old for new, old in zip(prorated_sums, item_sums, strict=True))


def test_the_largest_remainder_gets_the_spare_unit():
    assert distribute_proportionally(100, [1, 1, 4]) == [17, 17, 66]


def test_an_excess_is_prorated():
    assert prorate_item_sums(900, [600, 400]) == [540, 360]


def test_a_shortfall_leaves_the_items_unchanged():
    assert prorate_item_sums(1200, [600, 400]) == [600, 400]
