"""Outgoing mail over SMTP."""

import smtplib
import ssl
from typing import Protocol

from flask import current_app
from flask_mail import Connection, Mail, Message

from tallyday.settings import Settings


class MailError(Exception):
    """The SMTP server was unreachable or refused the message."""


class MailRejectedError(MailError):
    """The SMTP server refused the recipient or the content with a 5xx reply, which is final."""


def is_final_rejection(error: OSError) -> bool:
    if isinstance(error, smtplib.SMTPRecipientsRefused):
        return all(code >= 500 for code, _ in error.recipients.values())
    return isinstance(error, smtplib.SMTPDataError) and error.smtp_code >= 500


class MailGateway(Protocol):
    def send_mail(self, recipient: str, subject: str, body: str) -> None:
        """Send a plain-text message, or raise MailError."""


class VerifiedConnection(Connection):
    """Adds the timeout and the certificate verification that Flask-Mail omits."""

    def __init__(self, mail: Mail, settings: Settings) -> None:
        super().__init__(mail)
        self.settings = settings

    def configure_host(self) -> smtplib.SMTP:
        settings = self.settings
        address = (settings.mail_server, settings.mail_port)
        timeout = settings.mail_timeout_seconds
        host: smtplib.SMTP
        if settings.mail_use_ssl:
            host = smtplib.SMTP_SSL(*address, timeout=timeout, context=ssl.create_default_context())
        else:
            host = smtplib.SMTP(*address, timeout=timeout)
            if settings.mail_use_tls:
                host.starttls(context=ssl.create_default_context())
        if settings.mail_username and settings.mail_password:
            host.login(settings.mail_username, settings.mail_password.get_secret_value())
        return host


class SmtpMailGateway:
    def __init__(self, settings: Settings) -> None:
        self.settings = settings

    def send_mail(self, recipient: str, subject: str, body: str) -> None:
        message = Message(subject, [recipient], body, sender=self.settings.mail_default_sender)
        try:
            with VerifiedConnection(current_app.extensions["mail"], self.settings) as connection:
                connection.send(message)
        except OSError as error:
            error_class = MailRejectedError if is_final_rejection(error) else MailError
            # The exception text can quote the recipient, so only its type is reported.
            raise error_class(f"SMTP delivery failed with {type(error).__name__}") from None
