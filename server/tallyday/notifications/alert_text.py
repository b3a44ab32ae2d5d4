"""The text of alerts that reach the owner by Telegram and email."""

from tallyday.messaging.formatting import format_date_time
from tallyday.models.users import Profile
from tallyday.sync.synced_table import Row

# Keeps a grouped alert within Telegram's 4,096 characters.
MAX_LISTED_NOTIFICATIONS = 10

TITLES = {
    "message_sent": "Reminder sent",
    "message_failed": "Message not sent",
    "booking_requested": "New booking request",
    "booking_accepted": "New online booking",
    "booking_overlap": "Two appointments overlap",
    "client_cancelled": "Cancelled by the client",
    "client_rescheduled": "Rescheduled by the client",
    "client_confirmed": "Confirmed by the client",
}

NEXT_STEPS = {
    "message_failed": "Open Tallyday to see why and send it by hand.",
    "booking_requested": "Open Tallyday to approve or decline.",
    "booking_overlap": "Open Tallyday to move one of them.",
}


def describe_notification(notification: Row, profile: Profile) -> str:
    client_name = notification["client_name"] or "Deleted client"
    start = format_date_time(notification["start_at"], profile)
    line = f"{TITLES[notification['kind']]}: {client_name}, {start}"
    if notification["previous_start_at"]:
        return f"{line} (was {format_date_time(notification['previous_start_at'], profile)})"
    return line


def build_alert_subject(notifications: list[Row]) -> str:
    title = TITLES[notifications[0]["kind"]]
    other_count = len(notifications) - 1
    return f"{title}, and {other_count} more" if other_count else title


def build_alert_body(notifications: list[Row], profile: Profile) -> str:
    listed = notifications[:MAX_LISTED_NOTIFICATIONS]
    lines = [describe_notification(notification, profile) for notification in listed]
    if len(notifications) > len(listed):
        lines.append(f"And {len(notifications) - len(listed)} more.")
    kinds = {notification["kind"] for notification in notifications}
    lines += [next_step for kind, next_step in NEXT_STEPS.items() if kind in kinds]
    return "\n".join(lines)
