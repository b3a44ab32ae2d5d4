from typing import Literal

from pydantic import BaseModel


class ContactLeaseRequest(BaseModel):
    source: Literal["phone", "google"]
