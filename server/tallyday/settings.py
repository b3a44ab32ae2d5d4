"""Settings, read from the environment and validated at start."""

from typing import Self

from pydantic import Field, FilePath, HttpUrl, NonNegativeInt, SecretStr, model_validator
from pydantic_settings import BaseSettings, SettingsConfigDict
from sqlalchemy import URL, make_url

SMS_ADDRESS_PATTERN = r"^([^{}@\s]|\{(phone|digits)\})+@[^{}@\s]+$"
SMS_TEMPLATE_PATTERN = r"^([^{}]|\{(phone|digits|text)\})*$"


class Settings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: str = Field(pattern=r"^postgres(ql)?(\+psycopg)?://", repr=False)
    redis_url: str = Field(pattern=r"^rediss?://", repr=False)
    secret_key: SecretStr = Field(min_length=32)
    public_base_url: HttpUrl
    trusted_proxy_count: NonNegativeInt = 0
    booking_ip_rate_limit: str = "20 per hour"
    sign_in_ip_rate_limit: str = "60 per hour"

    application_id: str = "app.tallyday"
    app_store_private_key_file: FilePath | None = None
    app_store_key_id: str | None = None
    app_store_issuer_id: str | None = None
    app_store_accepts_sandbox: bool = False
    play_store_service_account_file: FilePath | None = None

    google_client_id: str | None = None
    google_client_secret: SecretStr | None = None

    mail_server: str
    mail_port: int = 587
    mail_use_tls: bool = True
    mail_use_ssl: bool = False
    mail_username: str | None = None
    mail_password: SecretStr | None = None
    mail_default_sender: str
    mail_timeout_seconds: float = 10

    rates_source_url: HttpUrl | None = Field(default=None, repr=False)

    # Templates with {phone} (E.164), {digits} (without the plus) and, except the address, {text}.
    sms_gateway_address: str | None = Field(default=None, pattern=SMS_ADDRESS_PATTERN)
    sms_gateway_subject: str = Field(default="", pattern=SMS_TEMPLATE_PATTERN, repr=False)
    sms_gateway_body: str = Field(default="{text}", pattern=SMS_TEMPLATE_PATTERN, repr=False)
    sms_daily_limit: NonNegativeInt = 30

    telegram_bot_token: SecretStr | None = None
    telegram_bot_username: str | None = Field(default=None, pattern=r"^[A-Za-z0-9_]+$")
    telegram_webhook_secret: SecretStr | None = None
    telegram_api_url: HttpUrl = HttpUrl("https://api.telegram.org")
    telegram_timeout_seconds: float = 10

    @model_validator(mode="after")
    def validate_telegram_settings(self) -> Self:
        if self.has_telegram and not (self.telegram_bot_username and self.telegram_webhook_secret):
            raise ValueError(
                "TELEGRAM_BOT_TOKEN requires TELEGRAM_BOT_USERNAME and TELEGRAM_WEBHOOK_SECRET"
            )
        return self

    @property
    def has_sms(self) -> bool:
        return self.sms_gateway_address is not None

    @property
    def has_telegram(self) -> bool:
        return self.telegram_bot_token is not None

    @property
    def sqlalchemy_url(self) -> URL:
        return make_url(self.database_url).set(drivername="postgresql+psycopg")

    @property
    def broker_url(self) -> str:
        return self.redis_url

    @property
    def rate_limit_storage_url(self) -> str:
        return self.redis_url
