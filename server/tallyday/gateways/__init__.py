"""The server's external dependencies, which an entry point passes to create_app."""

from dataclasses import dataclass

from tallyday.gateways.google_oauth import GoogleOAuthGateway, create_google_oauth_gateway
from tallyday.gateways.mail import MailGateway, SmtpMailGateway
from tallyday.gateways.sign_in_codes import CodeGenerator, RandomCodeGenerator
from tallyday.gateways.store_factory import create_store_gateways
from tallyday.gateways.stores import StoreGateway, StoreName
from tallyday.gateways.telegram import BotApiGateway, TelegramGateway
from tallyday.settings import Settings


@dataclass(frozen=True)
class Gateways:
    mail: MailGateway
    telegram: TelegramGateway
    code_generator: CodeGenerator
    stores: dict[StoreName, StoreGateway]
    google_oauth: GoogleOAuthGateway | None


def create_gateways(settings: Settings) -> Gateways:
    return Gateways(
        mail=SmtpMailGateway(settings),
        telegram=BotApiGateway(settings),
        code_generator=RandomCodeGenerator(),
        stores=create_store_gateways(settings),
        google_oauth=create_google_oauth_gateway(settings),
    )
