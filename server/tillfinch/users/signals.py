from blinker import Signal

account_deleting = Signal(
    "Sent with the `User` inside the deleting transaction, before the row is deleted. Receivers "
    "do what a foreign key's ON DELETE rule cannot, such as recounting or removing files."
)
