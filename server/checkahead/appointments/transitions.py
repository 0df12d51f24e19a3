"""The transition table: which role may take which action, in which status, and when."""

from collections.abc import Callable
from dataclasses import dataclass
from datetime import datetime, timedelta
from enum import StrEnum

from checkahead.accounts.actor import Actor, Role
from checkahead.appointments.models import BOOKED_STATUSES, OPEN_STATUSES, Appointment
from checkahead.appointments.models import AppointmentStatus as Status
from checkahead.errors import ConflictError
from checkahead.formatting import format_visit_time

PRECHECKIN_LEAD_TIME = timedelta(hours=72)
CANCELLATION_CUTOFF = timedelta(hours=2)
# A visit, its pre check-in and its token stay open for this long after `scheduled_at`.
GRACE_PERIOD = timedelta(hours=2)


class AppointmentAction(StrEnum):
    CANCEL = "cancel"
    RESCHEDULE = "reschedule"
    PRECHECKIN = "precheckin"
    SHOW_BARCODE = "showBarcode"
    DIRECTIONS = "directions"
    CALL_CLINIC = "callClinic"
    CONFIRM = "confirm"
    DECLINE = "decline"
    OPEN_PRECHECKIN = "openPrecheckin"
    ARRIVE = "arrive"
    UNDO_ARRIVAL = "undoArrival"
    NO_SHOW = "noShow"
    UNDO_NO_SHOW = "undoNoShow"
    MOVE = "move"
    REMIND = "remind"


@dataclass(frozen=True)
class TimeRule:
    """A predicate of `scheduled_at` and `now`, with the 409 response for when it is false."""

    predicate: Callable[[datetime, datetime], bool]
    error_code: str
    error_message: str


BEFORE_CUTOFF = TimeRule(
    lambda scheduled_at, now: now <= scheduled_at - CANCELLATION_CUTOFF,
    "past_cutoff",
    "It's too late to change this visit in the app. Please call the clinic.",
)
FROM_CUTOFF_UNTIL_CLOSE = TimeRule(
    lambda scheduled_at, now: -CANCELLATION_CUTOFF < now - scheduled_at < GRACE_PERIOD,
    "outside_cutoff",
    "There is no need to call the clinic about this visit.",
)
BEFORE_START = TimeRule(
    lambda scheduled_at, now: now < scheduled_at,
    "visit_started",
    "This visit has already started.",
)
AFTER_START = TimeRule(
    lambda scheduled_at, now: now >= scheduled_at,
    "visit_not_started",
    "This visit hasn't started yet.",
)
BEFORE_CLOSE = TimeRule(
    lambda scheduled_at, now: now < scheduled_at + GRACE_PERIOD,
    "visit_closed",
    "The time for this visit has passed.",
)


@dataclass(frozen=True)
class Transition:
    """The status stays the same when there is no `target` and `is_undo` is false."""

    sources: tuple[Status, ...]
    target: Status | None = None
    time_rule: TimeRule | None = None
    is_undo: bool = False

    def find_violated_rule(self, scheduled_at: datetime | None, now: datetime) -> TimeRule | None:
        """A request has no `scheduled_at`, so no time rule applies to it."""
        if self.time_rule and scheduled_at and not self.time_rule.predicate(scheduled_at, now):
            return self.time_rule
        return None


ARRIVAL = Transition(BOOKED_STATUSES, Status.ARRIVED)

TRANSITIONS: dict[Role, dict[AppointmentAction, Transition]] = {
    Role.PATIENT: {
        AppointmentAction.CANCEL: Transition(OPEN_STATUSES, Status.CANCELLED, BEFORE_CUTOFF),
        AppointmentAction.RESCHEDULE: Transition(OPEN_STATUSES, Status.REQUESTED, BEFORE_CUTOFF),
        AppointmentAction.PRECHECKIN: Transition(
            (Status.PRECHECKIN_READY,), Status.PRECHECKED_IN, BEFORE_CLOSE
        ),
        AppointmentAction.SHOW_BARCODE: Transition((Status.PRECHECKED_IN,), time_rule=BEFORE_CLOSE),
        AppointmentAction.DIRECTIONS: Transition(OPEN_STATUSES, time_rule=BEFORE_CLOSE),
        AppointmentAction.CALL_CLINIC: Transition(
            BOOKED_STATUSES, time_rule=FROM_CUTOFF_UNTIL_CLOSE
        ),
    },
    Role.STAFF: {
        AppointmentAction.CONFIRM: Transition((Status.REQUESTED,), Status.CONFIRMED),
        AppointmentAction.DECLINE: Transition((Status.REQUESTED,), Status.DECLINED),
        AppointmentAction.OPEN_PRECHECKIN: Transition(
            (Status.CONFIRMED,), Status.PRECHECKIN_READY, BEFORE_CLOSE
        ),
        AppointmentAction.ARRIVE: ARRIVAL,
        AppointmentAction.UNDO_ARRIVAL: Transition((Status.ARRIVED,), is_undo=True),
        AppointmentAction.NO_SHOW: Transition(BOOKED_STATUSES, Status.NO_SHOW, AFTER_START),
        AppointmentAction.UNDO_NO_SHOW: Transition((Status.NO_SHOW,), is_undo=True),
        AppointmentAction.MOVE: Transition(BOOKED_STATUSES),
        AppointmentAction.CANCEL: Transition(OPEN_STATUSES, Status.CANCELLED),
        AppointmentAction.REMIND: Transition(BOOKED_STATUSES, time_rule=BEFORE_START),
    },
    Role.KIOSK: {AppointmentAction.ARRIVE: ARRIVAL},
}

STATUS_DESCRIPTIONS = {
    Status.REQUESTED: "waiting for the clinic to confirm a time",
    Status.CONFIRMED: "confirmed for {time}, and pre check-in is not open yet",
    Status.PRECHECKIN_READY: "confirmed for {time}, and ready for pre check-in",
    Status.PRECHECKED_IN: "confirmed for {time}, and pre check-in is done",
    Status.ARRIVED: "marked as arrived",
    Status.NO_SHOW: "marked as a no-show",
    Status.CANCELLED: "cancelled",
    Status.DECLINED: "declined",
}


def list_allowed_actions(
    role: Role, status: Status, scheduled_at: datetime | None, now: datetime
) -> list[AppointmentAction]:
    return [
        action
        for action, transition in TRANSITIONS[role].items()
        if status in transition.sources and not transition.find_violated_rule(scheduled_at, now)
    ]


def check_action(
    actor: Actor, appointment: Appointment, action: AppointmentAction, now: datetime
) -> None:
    transition = TRANSITIONS[actor.role][action]
    if appointment.status not in transition.sources:
        message = f"This visit is {describe_status(actor, appointment)}."
        raise ConflictError("invalid_status", message)
    if rule := transition.find_violated_rule(appointment.scheduled_at, now):
        raise ConflictError(rule.error_code, rule.error_message)


def describe_status(actor: Actor, appointment: Appointment) -> str:
    visit_time = format_visit_time(appointment.sort_at, actor.timezone)
    return STATUS_DESCRIPTIONS[appointment.status].format(time=visit_time)
