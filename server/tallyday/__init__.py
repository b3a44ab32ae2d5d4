"""Tallyday's server."""

from pathlib import Path

from apiflask import APIFlask
from flask_compress import Compress
from flask_mail import Mail
from flask_migrate import Migrate
from werkzeug.middleware.proxy_fix import ProxyFix

from tallyday.auth.tokens import jwt_manager
from tallyday.blueprints import BLUEPRINTS
from tallyday.celery_app import create_celery_app
from tallyday.config import build_flask_config
from tallyday.errors import register_error_handlers
from tallyday.extensions import db, limiter
from tallyday.gateways import Gateways
from tallyday.json_request import DepthLimitedJsonProvider, JsonRequest
from tallyday.security_headers import add_security_headers
from tallyday.settings import Settings
from tallyday.structured_logging import register_request_logging

MIGRATIONS_DIRECTORY = Path(__file__).parent.parent / "migrations"


def create_app(settings: Settings, gateways: Gateways) -> APIFlask:
    app = APIFlask(__name__, title="Tallyday API", version="1.0.0", docs_path=None)
    app.config.update(build_flask_config(settings))
    app.request_class = JsonRequest
    app.json = DepthLimitedJsonProvider(app)
    app.wsgi_app = ProxyFix(  # type: ignore[method-assign]
        app.wsgi_app, x_for=settings.trusted_proxy_count, x_proto=settings.trusted_proxy_count
    )
    app.extensions["settings"] = settings
    app.extensions["gateways"] = gateways
    app.extensions["celery"] = create_celery_app(app, settings.broker_url)

    register_request_logging(app)
    app.after_request(add_security_headers)
    db.init_app(app)
    jwt_manager.init_app(app)
    limiter.init_app(app)
    Migrate(app, db, directory=str(MIGRATIONS_DIRECTORY))
    Mail(app)
    Compress(app)

    register_error_handlers(app)
    for blueprint in BLUEPRINTS:
        app.register_blueprint(blueprint)
    return app
