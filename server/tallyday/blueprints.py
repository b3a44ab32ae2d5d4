"""Every blueprint that the application serves."""

from tallyday.accounts import routes as account_routes
from tallyday.auth import routes as auth_routes
from tallyday.billing import commands as billing_commands
from tallyday.billing import routes as billing_routes
from tallyday.booking import owner_routes as booking_owner_routes
from tallyday.booking import page_routes as booking_page_routes
from tallyday.booking import public_routes as booking_public_routes
from tallyday.contacts import routes as contact_routes
from tallyday.google import routes as google_routes
from tallyday.health import routes as health_routes
from tallyday.imports import routes as import_routes
from tallyday.notifications import routes as notification_routes
from tallyday.rates import commands as rate_commands
from tallyday.rates import routes as rate_routes
from tallyday.sync import commands as sync_commands
from tallyday.sync import routes as sync_routes
from tallyday.telegram import routes as telegram_routes
from tallyday.telegram import webhook as telegram_webhook

BLUEPRINTS = [
    account_routes.blueprint,
    auth_routes.blueprint,
    billing_commands.blueprint,
    billing_routes.blueprint,
    booking_owner_routes.blueprint,
    booking_page_routes.blueprint,
    booking_public_routes.blueprint,
    contact_routes.blueprint,
    google_routes.blueprint,
    health_routes.blueprint,
    import_routes.blueprint,
    notification_routes.blueprint,
    rate_commands.blueprint,
    rate_routes.blueprint,
    sync_commands.blueprint,
    sync_routes.blueprint,
    telegram_routes.blueprint,
    telegram_webhook.blueprint,
]
