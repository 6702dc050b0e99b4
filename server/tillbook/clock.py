from datetime import UTC, datetime


def get_current_time() -> datetime:
    return datetime.now(UTC)


def to_timestamp(moment: datetime) -> int:
    """Return milliseconds since the Unix epoch, the API's form of a time."""
    return int(moment.timestamp() * 1000)


def from_timestamp(timestamp: int) -> datetime:
    return datetime.fromtimestamp(timestamp / 1000, UTC)
