"""Passes a delivery to its channel's gateway, and classifies the failure."""

from tallyday.context import get_gateways, get_settings
from tallyday.gateways.mail import MailError, MailRejectedError
from tallyday.gateways.telegram import TelegramError
from tallyday.messaging.templates import render_template
from tallyday.models.messaging import Delivery, Message
from tallyday.telegram.button_data import build_reminder_buttons


class DeliveryError(Exception):
    """`code` is stored in `messages.error`, and the app maps it to the owner's words."""

    def __init__(
        self, code: str, *, is_permanent: bool, retry_after_seconds: int | None = None
    ) -> None:
        super().__init__(code)
        self.code = code
        self.is_permanent = is_permanent
        self.retry_after_seconds = retry_after_seconds


def call_provider(delivery: Delivery, message: Message | None) -> None:
    match delivery.channel:
        case "telegram":
            send_telegram_message(delivery, message)
        case "sms":
            send_sms(delivery)
        case _:
            send_mail("email", delivery.recipient, delivery.subject, delivery.body)


def send_telegram_message(delivery: Delivery, message: Message | None) -> None:
    buttons = build_reminder_buttons(message) if message and message.kind == "reminder" else []
    try:
        get_gateways().telegram.send_message(delivery.recipient, delivery.body, buttons)
    except TelegramError as error:
        permanent_code = "telegram_blocked" if error.status_code == 403 else "telegram_rejected"
        raise DeliveryError(
            permanent_code if error.is_permanent else "telegram_unavailable",
            is_permanent=error.is_permanent,
            retry_after_seconds=error.retry_after_seconds,
        ) from error


def send_sms(delivery: Delivery) -> None:
    settings = get_settings()
    if settings.sms_gateway_address is None:
        raise DeliveryError("sms_unavailable", is_permanent=True)
    phone = delivery.recipient
    values = {"phone": phone, "digits": phone.removeprefix("+"), "text": delivery.body}
    send_mail(
        "sms",
        render_template(settings.sms_gateway_address, values),
        render_template(settings.sms_gateway_subject, values),
        render_template(settings.sms_gateway_body, values),
    )


def send_mail(channel: str, recipient: str, subject: str, body: str) -> None:
    # A header cannot hold a line break.
    single_line_subject = " ".join(subject.split())
    try:
        get_gateways().mail.send_mail(recipient, single_line_subject, body)
    except MailRejectedError as error:
        raise DeliveryError(f"{channel}_rejected", is_permanent=True) from error
    except MailError as error:
        raise DeliveryError(f"{channel}_unavailable", is_permanent=False) from error
