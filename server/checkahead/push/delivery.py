"""Claiming a delivery row, sending its push and recording the result."""

import logging
from datetime import datetime, timedelta

from sqlalchemy import bindparam, delete, exists, select

from checkahead.appointments.models import BOOKED_STATUSES, Appointment
from checkahead.database import db
from checkahead.messages.models import Message, MessageKind
from checkahead.messages.queries import count_unread_messages
from checkahead.push.models import DeliveryStatus, Device, PushDelivery
from checkahead.push.notification import Notification, build_notification
from checkahead.push.sender import PushSender, PushSenders, SendOutcome, SendResult

# The last delay repeats until the notification expires.
RETRY_DELAYS = [timedelta(seconds=seconds) for seconds in (10, 30, 60, 120, 300, 900)]
FINISHED_DELIVERY_RETENTION = timedelta(days=7)

IS_DUE = PushDelivery.finished_at.is_(None) & (
    PushDelivery.next_attempt_at.is_(None) | (PushDelivery.next_attempt_at <= bindparam("now"))
)
# The lock is held during the request to the push service. If the worker dies, PostgreSQL releases
# it and the row is due again.
CLAIM_DUE_DELIVERY = (
    select(PushDelivery)
    .where(IS_DUE)
    .order_by(PushDelivery.id)
    .limit(1)
    .with_for_update(skip_locked=True)
)
# Joined in the claim, these tables would be read for the whole backlog before its LIMIT applies.
SELECT_RELATED_RECORDS = (
    select(Device, Message, Appointment)
    .join_from(PushDelivery, Device)
    .join_from(PushDelivery, Message)
    .outerjoin_from(Message, Appointment)
    .where(PushDelivery.id == bindparam("delivery_id"))
)

logger = logging.getLogger(__name__)


def has_due_deliveries(now: datetime) -> bool:
    return bool(db.session.scalar(select(exists().where(IS_DUE)), {"now": now}))


def deliver_next_push(senders: PushSenders, now: datetime) -> bool:
    """Try the oldest due delivery once. Return False when no unclaimed delivery is due."""
    delivery = db.session.scalar(CLAIM_DUE_DELIVERY, {"now": now})
    if delivery is None:
        return False
    related_records = db.session.execute(SELECT_RELATED_RECORDS, {"delivery_id": delivery.id})
    device, message, appointment = related_records.one()
    unread_count = count_unread_messages(message.recipient_id)
    notification = build_notification(message, appointment, unread_count)
    is_obsolete = (
        now >= notification.expires_at
        or message.read_at is not None
        or device.user_id != message.recipient_id
        or is_outdated_reminder(delivery, message, appointment)
    )
    if is_obsolete:
        finish_delivery(delivery, DeliveryStatus.OBSOLETE, now)
    elif sender := senders.get(device.platform):
        attempt_delivery(sender, delivery, device, notification, now)
    else:
        finish_delivery(delivery, DeliveryStatus.UNCONFIGURED, now)
    return True


def is_outdated_reminder(
    delivery: PushDelivery, message: Message, appointment: Appointment | None
) -> bool:
    if message.kind is not MessageKind.REMINDER or appointment is None:
        return False
    was_moved = appointment.scheduled_at != delivery.visit_scheduled_at
    return was_moved or appointment.status not in BOOKED_STATUSES


def attempt_delivery(
    sender: PushSender,
    delivery: PushDelivery,
    device: Device,
    notification: Notification,
    now: datetime,
) -> None:
    delivery.attempt_count += 1
    try:
        result = sender.send(device, notification, now)
    except Exception as error:
        # Raising would leave this row due, ahead of every other delivery.
        logger.warning("Push sender raised an exception", exc_info=error)
        result = SendResult(SendOutcome.RETRY, type(error).__name__)
    log_attempt(delivery, device, result)

    match result.outcome:
        case SendOutcome.ACCEPTED:
            finish_delivery(delivery, DeliveryStatus.ACCEPTED, now)
        case SendOutcome.REJECTED:
            finish_delivery(delivery, DeliveryStatus.REJECTED, now)
        case SendOutcome.UNREGISTERED:
            finish_delivery(delivery, DeliveryStatus.REJECTED, now)
            delete_unlocked_device(device)
        case SendOutcome.RETRY:
            backoff = RETRY_DELAYS[min(delivery.attempt_count, len(RETRY_DELAYS)) - 1]
            delay = max(backoff, result.min_retry_delay)
            delivery.next_attempt_at = now + min(delay, notification.expires_at - now)


def finish_delivery(delivery: PushDelivery, status: DeliveryStatus, now: datetime) -> None:
    delivery.status = status
    delivery.finished_at = now


def delete_unlocked_device(device: Device) -> None:
    """Skip a locked `device`: a transaction that deletes it is waiting for the claimed delivery."""
    unlocked_id = select(Device.id).where(Device.id == device.id).with_for_update(skip_locked=True)
    db.session.execute(delete(Device).where(Device.id.in_(unlocked_id)))


def log_attempt(delivery: PushDelivery, device: Device, result: SendResult) -> None:
    fields = {
        "deliveryId": delivery.id,
        "platform": device.platform,
        "attempt": delivery.attempt_count,
        "outcome": result.outcome,
        "detail": result.detail,
    }
    level = logging.ERROR if result.outcome is SendOutcome.REJECTED else logging.INFO
    logger.log(level, "Push attempted", extra={"fields": fields})


def delete_finished_deliveries(now: datetime) -> None:
    is_expired = PushDelivery.finished_at < now - FINISHED_DELIVERY_RETENTION
    db.session.execute(delete(PushDelivery).where(is_expired))
