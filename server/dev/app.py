"""The production application with stand-ins passed in and the development routes added."""

from dataclasses import replace

from apiflask import APIFlask
from flask import Response, request
from flask_cors import CORS

from dev import account_routes, inbox_routes, rate_routes, telegram_routes
from dev.fake_store import FakeStoreGateway
from dev.google import drive, people_routes
from dev.google.oauth import FakeGoogleOAuthGateway
from dev.inbox import InboxMailGateway
from dev.logins import LoginCodeGenerator
from dev.settings import DevSettings
from tallyday import create_app
from tallyday.gateways import create_gateways


def allow_inline_content(response: Response) -> Response:
    """The inbox page and the browser preview use inline styles, which production pages do not."""
    if request.path == "/" or request.path.startswith("/dev/"):
        response.headers["Content-Security-Policy"] = "frame-ancestors 'none'"
    return response


def create_dev_app(settings: DevSettings) -> APIFlask:
    gateways = replace(
        create_gateways(settings),
        mail=InboxMailGateway(),
        code_generator=LoginCodeGenerator(),
        stores={"app_store": FakeStoreGateway(), "play_store": FakeStoreGateway()},
        google_oauth=FakeGoogleOAuthGateway(),
    )
    app = create_app(settings, gateways)
    app.register_blueprint(account_routes.blueprint)
    app.register_blueprint(drive.blueprint)
    app.register_blueprint(inbox_routes.blueprint)
    app.register_blueprint(people_routes.blueprint)
    app.register_blueprint(rate_routes.blueprint)
    app.register_blueprint(telegram_routes.blueprint)
    app.after_request(allow_inline_content)
    # Metro serves the browser preview from another port.
    CORS(app, origins=[r"^http://(localhost|127\.0\.0\.1):\d+$"])
    return app
