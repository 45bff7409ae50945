from tillfinch.cards.models import CardFormat
from tillfinch.gtin import has_valid_check_digit

MAX_NUMBER_LENGTH = 40
EAN13_LENGTH = 13


def validate_card_number(number: str, card_format: CardFormat) -> None:
    """Raise `ValueError` with a message for the user if `card_format` cannot encode `number`."""
    if not number.strip():
        raise ValueError("Enter the card's number.")
    if len(number) > MAX_NUMBER_LENGTH:
        raise ValueError(
            f"A card number can be up to {MAX_NUMBER_LENGTH} characters long. "
            f"This one has {len(number)}."
        )
    if card_format is CardFormat.EAN13:
        _validate_ean13(number)
    if card_format is CardFormat.CODE128 and not (number.isascii() and number.isprintable()):
        raise ValueError("CODE128 takes only Latin letters, digits and basic symbols. Choose QR.")


def _validate_ean13(number: str) -> None:
    if not (number.isascii() and number.isdigit()):
        raise ValueError("EAN13 takes only digits, without spaces.")
    if len(number) != EAN13_LENGTH:
        raise ValueError(f"EAN13 needs exactly {EAN13_LENGTH} digits. This one has {len(number)}.")
    if not has_valid_check_digit(number):
        raise ValueError("The check digit doesn't match. Compare the number with your card.")
