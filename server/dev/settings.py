"""Settings with defaults for a development machine, which needs only PostgreSQL."""

from urllib.parse import urljoin

from pydantic import Field, HttpUrl, SecretStr

from tallyday.settings import Settings

# Tables of the development tooling are in their own schema, where Alembic does not see them.
DEV_SCHEMA = "dev"
SMS_ADDRESS_SUFFIX = "@sms.tallyday.example"
TELEGRAM_API_PATH = "/dev/telegram"


class DevSettings(Settings):
    database_url: str = "postgresql:///tallyday"
    redis_url: str = "redis://localhost"
    secret_key: SecretStr = SecretStr("development-only-secret-key-0123456789")
    public_base_url: HttpUrl = HttpUrl("http://localhost:8000")
    booking_ip_rate_limit: str = "10000 per hour"
    sign_in_ip_rate_limit: str = "10000 per hour"
    mail_server: str = "localhost"
    mail_default_sender: str = "Tallyday <hello@tallyday.example>"
    sms_gateway_address: str | None = "{phone}" + SMS_ADDRESS_SUFFIX
    telegram_bot_token: SecretStr | None = SecretStr("1000:development-only-bot-token")
    telegram_bot_username: str | None = "tallyday_dev_bot"
    telegram_webhook_secret: SecretStr | None = SecretStr("development-only-webhook-secret")
    # The real Telegram gateway calls the stand-in that this server hosts.
    telegram_api_url: HttpUrl = Field(
        default_factory=lambda values: HttpUrl(
            urljoin(str(values["public_base_url"]), TELEGRAM_API_PATH)
        )
    )

    @property
    def broker_url(self) -> str:
        url = self.sqlalchemy_url.update_query_dict({"options": f"-csearch_path={DEV_SCHEMA}"})
        return f"sqla+{url.render_as_string(hide_password=False)}"

    @property
    def rate_limit_storage_url(self) -> str:
        return "memory://"
