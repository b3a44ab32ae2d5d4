"""A Bot API and an SMTP server on loopback ports, for the real gateways in tests and benchmarks."""

import json
import socket
from collections.abc import Iterator
from contextlib import contextmanager, suppress
from email.message import Message
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer
from threading import Event, Thread
from typing import Any

from aiosmtpd import handlers
from aiosmtpd.controller import Controller

HOST = "127.0.0.1"


class BotApiServer(ThreadingHTTPServer):
    def __init__(self) -> None:
        super().__init__((HOST, 0), BotApiHandler)
        self.url = f"http://{HOST}:{self.server_port}"
        self.accepted_calls: list[tuple[str, dict[str, Any]]] = []
        # Each is the response body of one call, in order. Later calls succeed.
        self.errors: list[dict[str, Any]] = []
        # While this is cleared, calls get no response.
        self.responding = Event()
        self.responding.set()

    def fail_next_call(self, error_code: int, **parameters: int) -> None:
        error = {"error_code": error_code, "description": "Refused", "parameters": parameters}
        self.errors.append({"ok": False, **error})

    def list_calls(self, method: str = "sendMessage") -> list[dict[str, Any]]:
        return [parameters for name, parameters in self.accepted_calls if name == method]


class BotApiHandler(BaseHTTPRequestHandler):
    server: BotApiServer
    protocol_version = "HTTP/1.1"
    disable_nagle_algorithm = True

    def do_POST(self) -> None:
        parameters = json.loads(self.rfile.read(int(self.headers["Content-Length"])))
        response: dict[str, Any] = {"ok": True, "result": True}
        if self.server.errors:
            response = self.server.errors.pop(0)
        else:
            self.server.accepted_calls.append((self.path.rpartition("/")[2], parameters))
        self.server.responding.wait()
        body = json.dumps(response).encode()
        # A caller that timed out has closed the connection.
        with suppress(ConnectionError):
            self.send_response_only(response.get("error_code", 200))
            self.send_header("Content-Length", str(len(body)))
            self.end_headers()
            self.wfile.write(body)


@contextmanager
def run_bot_api_server() -> Iterator[BotApiServer]:
    with BotApiServer() as server:
        Thread(target=server.serve_forever, kwargs={"poll_interval": 0.01}).start()
        try:
            yield server
        finally:
            server.responding.set()
            server.shutdown()


class RecordingSmtpHandler(handlers.Message):
    def __init__(self) -> None:
        super().__init__()
        self.messages: list[Message] = []

    def handle_message(self, message: Message) -> None:
        self.messages.append(message)


@contextmanager
def run_smtp_server(**options: Any) -> Iterator[Controller]:
    with socket.create_server((HOST, 0)) as probe:
        port = probe.getsockname()[1]
    controller = Controller(RecordingSmtpHandler(), hostname=HOST, port=port, **options)
    controller.start()
    try:
        yield controller
    finally:
        controller.stop()
