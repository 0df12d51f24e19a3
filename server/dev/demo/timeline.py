from collections.abc import Callable
from datetime import UTC, datetime, time, timedelta
from operator import itemgetter
from zoneinfo import ZoneInfo

Action = Callable[[datetime], object]


class Timeline:
    """Actions that run in time order, each with its own instant as the current time."""

    def __init__(self, now: datetime, timezone: ZoneInfo) -> None:
        self.now = now
        self.timezone = timezone
        self.events: list[tuple[datetime, Action]] = []

    def get_instant(self, day_offset: int, clock_time: str) -> datetime:
        """Return `clock_time`, such as "09:30", `day_offset` days after today in the clinic."""
        day = self.now.astimezone(self.timezone).date() + timedelta(days=day_offset)
        return datetime.combine(day, time.fromisoformat(clock_time), self.timezone).astimezone(UTC)

    def add_event(self, instant: datetime, action: Action) -> None:
        """An event in the future has not happened, so it is dropped."""
        if instant <= self.now:
            self.events.append((instant, action))

    def run_events(self) -> None:
        for instant, action in sorted(self.events, key=itemgetter(0)):
            action(instant)
