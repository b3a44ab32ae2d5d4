"""Production API entry: `gunicorn tallyday.wsgi:app`."""

from tallyday import create_app
from tallyday.gateways import create_gateways
from tallyday.settings import Settings
from tallyday.structured_logging import configure_logging

configure_logging()
settings = Settings()
app = create_app(settings, create_gateways(settings))
