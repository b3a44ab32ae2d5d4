from pydantic import BaseModel


class SelfServiceLinkResponse(BaseModel):
    url: str
