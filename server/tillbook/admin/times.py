from datetime import UTC, datetime

from tillbook.clock import from_timestamp, to_timestamp

# Sync accepts any safe integer from a device's clock, and `datetime` ends with the year 9999.
MAX_TIMESTAMP = to_timestamp(datetime(9999, 12, 31, tzinfo=UTC))


def format_utc_time(timestamp: int) -> str:
    """Return the ISO 8601 form, such as `2025-03-14T11:00:00Z`."""
    return from_timestamp(min(timestamp, MAX_TIMESTAMP)).strftime("%Y-%m-%dT%H:%M:%SZ")
