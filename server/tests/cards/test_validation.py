import pytest


@pytest.mark.parametrize(
    ("card_format", "number"),
    [
        ("EAN13", "0000000000017"),
        ("CODE128", "d0340000000093"),
        ("CODE128", "6332040030541927282"),
        ("CODE128", " 007 'a\"; -- "),
        ("CODE128", "7"),
        ("CODE128", "A" * 40),
        ("QR", "Карта № 15"),
        ("QR", "🛒" * 40),
    ],
)
def test_number_is_stored_exactly_as_entered(put_card, list_cards, card_format, number):
    put_card(format=card_format, number=number)

    assert [card["number"] for card in list_cards()] == [number]


@pytest.mark.parametrize(
    ("card_format", "number", "expected_reason"),
    [
        ("EAN13", "1234567890123", "check digit"),
        ("EAN13", "6332040030541927282", "exactly 13 digits. This one has 19."),
        ("EAN13", "290000014821", "exactly 13 digits. This one has 12."),
        ("EAN13", "2 900000 148215", "only digits"),
        ("EAN13", "２９０００００１４８２１５", "only digits"),
        ("CODE128", "A" * 41, "up to 40 characters long. This one has 41."),
        ("CODE128", "Карта", "only Latin letters"),
        ("CODE128", "12a\t", "only Latin letters"),
        ("QR", "я" * 41, "up to 40 characters long. This one has 41."),
        ("QR", "", "Enter the card's number."),
        ("QR", "   ", "Enter the card's number."),
        ("QR", "a\0b", "can't be saved"),
    ],
)
def test_invalid_number_is_refused_with_the_reason(
    put_card, list_cards, card_format, number, expected_reason
):
    response = put_card(format=card_format, number=number)

    assert response.status_code == 422
    assert expected_reason in response.json["error"]["message"]
    assert list_cards() == []


@pytest.mark.parametrize(
    "fields",
    [
        {"number": 2900000148215},
        {"storeName": " "},
        {"storeName": "я" * 101},
        {"format": "PDF417"},
        {"color": "green"},
        {"editedAt": "2027-01-10T12:00:00"},
        {"editedAt": "9999-12-31T23:59:59-23:00"},
    ],
)
def test_invalid_field_is_refused(put_card, fields):
    assert put_card(**fields).status_code == 422


def test_refused_edit_keeps_the_stored_card(put_card, list_cards):
    card = put_card().json

    put_card(number="1234567890123", editedAt="2027-01-11T12:00:00Z")

    assert list_cards() == [card]
