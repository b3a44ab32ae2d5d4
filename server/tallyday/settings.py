"""Settings, read from the environment and validated at start."""

from pydantic import Field, FilePath, HttpUrl, NonNegativeInt, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict
from sqlalchemy import URL, make_url


class Settings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: str = Field(pattern=r"^postgres(ql)?(\+psycopg)?://", repr=False)
    redis_url: str = Field(pattern=r"^rediss?://", repr=False)
    secret_key: SecretStr = Field(min_length=32)
    public_base_url: HttpUrl
    trusted_proxy_count: NonNegativeInt = 0
    sign_in_ip_rate_limit: str = "60 per hour"

    application_id: str = "app.tallyday"
    app_store_private_key_file: FilePath | None = None
    app_store_key_id: str | None = None
    app_store_issuer_id: str | None = None
    app_store_accepts_sandbox: bool = False
    play_store_service_account_file: FilePath | None = None

    mail_server: str
    mail_port: int = 587
    mail_use_tls: bool = True
    mail_use_ssl: bool = False
    mail_username: str | None = None
    mail_password: SecretStr | None = None
    mail_default_sender: str
    mail_timeout_seconds: float = 10

    @property
    def sqlalchemy_url(self) -> URL:
        return make_url(self.database_url).set(drivername="postgresql+psycopg")

    @property
    def broker_url(self) -> str:
        return self.redis_url

    @property
    def rate_limit_storage_url(self) -> str:
        return self.redis_url
