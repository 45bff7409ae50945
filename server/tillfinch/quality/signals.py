from blinker import Signal

products_blacklisted = Signal(
    "Sent with the set of GTINs that were not blacklisted before, inside the import's transaction."
)
