import socket
import ssl

import pytest
import trustme

from dev.local_gateways import run_smtp_server
from dev.settings import DevSettings
from tallyday.gateways.mail import MailError, SmtpMailGateway


def send_mail(port, **overrides):
    settings = DevSettings(mail_server="127.0.0.1", mail_port=port, **overrides)
    SmtpMailGateway(settings).send_mail("ana@example.com", "Subject", "Body")


def test_message_reaches_the_smtp_server():
    with run_smtp_server() as server:
        send_mail(server.port, mail_use_tls=False)

    [message] = server.handler.messages
    assert (message["To"], message.get_payload().strip()) == ("ana@example.com", "Body")


def test_untrusted_certificate_is_refused():
    tls_context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    trustme.CA().issue_cert("127.0.0.1").configure_cert(tls_context)

    with (
        run_smtp_server(tls_context=tls_context) as server,
        pytest.raises(MailError, match="SSLCertVerificationError"),
    ):
        send_mail(server.port)


def test_unresponsive_server_times_out():
    with socket.create_server(("127.0.0.1", 0)) as listener, pytest.raises(MailError):
        send_mail(listener.getsockname()[1], mail_timeout_seconds=0.1)
