"""The fields of a Telegram update that the bot reads, and the schemas of the owner's routes."""

from uuid import UUID

from pydantic import BaseModel, Field


class Chat(BaseModel):
    id: int
    type: str


class IncomingMessage(BaseModel):
    chat: Chat
    text: str = ""


class Sender(BaseModel):
    # Equals the id of the sender's private chat with the bot.
    id: int


class CallbackQuery(BaseModel):
    id: str
    sender: Sender = Field(alias="from")
    data: str = ""


class ChatMember(BaseModel):
    status: str


class MembershipChange(BaseModel):
    chat: Chat
    new_chat_member: ChatMember


class Update(BaseModel):
    update_id: int
    message: IncomingMessage | None = None
    callback_query: CallbackQuery | None = None
    my_chat_member: MembershipChange | None = None


class InviteRequest(BaseModel):
    client_id: UUID | None = Field(description="Null invites the owner's own chat")


class InviteResponse(BaseModel):
    url: str
