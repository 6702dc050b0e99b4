from dataclasses import dataclass
from datetime import date, datetime
from decimal import Decimal

from babel import Locale, dates, numbers

from tillbook.web.messages import Messages

MONEY_SCALE = 100
QUANTITY_SCALE = 1000


@dataclass(frozen=True)
class Localizer:
    """Translates and formats for one visitor. Every result is plain text that Jinja escapes."""

    locale: Locale
    messages: Messages

    def translate(self, key: str, **values: object) -> str:
        """Fill the message's `{name}` fields. A `count` value selects `key_one` or `key_other`."""
        count = values.get("count")
        if isinstance(count, int):
            key = self._get_plural_key(key, count)
            values["count"] = numbers.format_decimal(count, locale=self.locale)
        return self.messages[key].format_map(values)

    def format_money(self, amount: int, currency: str) -> str:
        """`amount` is in hundredths. A currency without minor units shows them only if present."""
        is_whole = numbers.get_currency_precision(currency) == 0 and amount % MONEY_SCALE == 0
        value = Decimal(amount) / MONEY_SCALE
        return numbers.format_currency(
            value, currency, locale=self.locale, currency_digits=is_whole
        )

    def format_quantity(self, quantity: int) -> str:
        """`quantity` is in thousandths."""
        return numbers.format_decimal(Decimal(quantity) / QUANTITY_SCALE, locale=self.locale)

    def format_unit(self, unit: str, quantity: int = QUANTITY_SCALE) -> str:
        """Translate a built-in unit. Any other unit is shown as it was typed."""
        key = self._get_plural_key(f"units.{unit}", Decimal(quantity) / QUANTITY_SCALE)
        return self.messages.get(key, unit)

    def format_date(self, day: date) -> str:
        return dates.format_date(day, locale=self.locale)

    def format_datetime(self, moment: datetime) -> str:
        """Show `moment` in its own time zone."""
        time = dates.format_time(moment.time(), "short", locale=self.locale)
        return f"{self.format_date(moment.date())} · {time}"

    def _get_plural_key(self, key: str, count: int | Decimal) -> str:
        plural_key = f"{key}_{self.locale.plural_form(count)}"
        return plural_key if plural_key in self.messages else f"{key}_other"
