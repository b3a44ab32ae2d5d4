"""What the bot says. A button's popup is limited to 200 characters."""

HELP = (
    "This bot only sends appointment reminders, and nobody reads replies. "
    "Please contact the business directly, or send /stop to turn reminders off."
)
INVITE_REQUIRED = "To get appointment reminders here, open the invite link that you were given."
INVITE_INVALID = "This invite has expired or was already used. Please ask for a new one."
OWNER_LINKED = "Tallyday is linked. You’ll hear about bookings and reminders here right away."
CLIENT_LINKED = "You’ll get reminders of your appointments{business} here. Send /stop to end them."
BOOKING_LINKED = "You’ll get updates about this booking{business} here. Send /stop to end them."
STOPPED = "You won’t get any more messages here. To turn them back on, ask for a new invite."

CONFIRMED = "Thank you, you’re confirmed for {start}."
OPEN_LINK = "Open the link in the chat to cancel or reschedule."
CHANGE_LINK = "Cancel or reschedule your appointment on {start}:\n{url}"

ALREADY_STARTED = "This reminder is out of date: the appointment’s time has passed."
CANCELLED = "This reminder is out of date: the appointment was cancelled."
MOVED = "This reminder is out of date: the appointment has moved to {start}."
NO_LONGER_BOOKED = "This reminder is out of date: the appointment is no longer booked."
CHAT_NOT_LINKED = "This chat no longer gets these reminders. Please contact the business directly."
