import pytest

from tillfinch.search.words import split_words


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("МЁД Липовый", ["мед", "липовый"]),
        ("Crème Brûlée", ["creme", "brulee"]),
        ("Cre\u0300me йо\u0301д и\u0306од", ["creme", "йод", "йод"]),
        ("Süße Œufs", ["susse", "oeufs"]),
        ("L'Oréal Reese’s", ["loreal", "reeses"]),
        ("Coca-Cola™ №5", ["coca", "cola", "5"]),
        ("3,2% 0.5л 7Up", ["3.2", "0.5", "л", "7", "up"]),
        pytest.param("Мoлoкo Nеstlе", ["молоко", "nestle"], id="look-alike letters"),
        pytest.param("Nordeпласт", ["norde", "пласт"], id="two scripts"),
        ("&|!():*\\'", []),
    ],
)
def test_splits_and_folds_words(text, expected):
    assert split_words(text) == expected
