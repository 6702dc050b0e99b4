import pytest
from hypothesis import given, settings, strategies

from tillbook.admin.prices import format_price, parse_price
from tillbook.errors import InvalidInputError
from tillbook.schemas import MAX_AMOUNT


@pytest.mark.parametrize(
    ("text", "decimal_symbol", "expected"),
    [
        (" ", ".", None),
        ("0", ".", 0),
        ("15", ".", 1500),
        (".5", ".", 50),
        ("1,5", ".", 150),
        ("1.5", ",", 150),
        ("1,500", ".", 150_000),
        ("1,500", ",", 150),
        ("1,000.00", ",", 100_000),
        ("1.000,25", ".", 100_025),
        ("1 000,25", ",", 100_025),
        ("1,00,000", ".", 10_000_000),
        ("\uff11\uff12\u3002\uff15", ".", 1250),
    ],
)
def test_price_is_read_in_hundredths(text: str, decimal_symbol: str, expected: int | None) -> None:
    assert parse_price(text, decimal_symbol) == expected


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("abc", "invalidPrice"),
        ("-1", "invalidPrice"),
        (".", "invalidPrice"),
        ("1e3", "invalidPrice"),
        ("1.2.3", "invalidPrice"),
        ("1.000.00", "invalidPrice"),
        ("1.005", "tooManyDecimals"),
        ("0,125", "tooManyDecimals"),
        ("6901234567890", "priceTooLarge"),
        pytest.param("9" * 5000, "priceTooLarge", id="5000 digits"),
    ],
)
def test_invalid_price_is_refused(text: str, expected: str) -> None:
    with pytest.raises(InvalidInputError) as error:
        parse_price(text, ".")

    assert error.value.code == expected


@settings(derandomize=True, deadline=None)
@given(strategies.integers(0, MAX_AMOUNT), strategies.sampled_from(".,"))
def test_formatted_price_reads_back(amount: int, decimal_symbol: str) -> None:
    assert parse_price(format_price(amount, decimal_symbol), decimal_symbol) == amount
