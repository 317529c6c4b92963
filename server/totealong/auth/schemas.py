from typing import Annotated
from uuid import UUID

from pydantic import StringConstraints

from totealong.core.localization import Language
from totealong.core.schemas import InputSchema, ResponseSchema, constrain_text
from totealong.users.schemas import EmailAddress, ProfileResponse

Code = Annotated[str, StringConstraints(pattern=r"^[0-9]{6}$")]


class SignInCodeCreate(InputSchema):
    email: EmailAddress
    language: Language = "en"


class SessionCreate(SignInCodeCreate):
    """`language` applies only to a new account."""

    code: Code


class SessionResponse(ResponseSchema):
    token: str
    user: ProfileResponse


class SessionRevocation(InputSchema):
    """`sessionId` is the token's `sid` claim. It is random, and grants nothing but revocation."""

    session_id: UUID


class CodeSentResponse(ResponseSchema):
    """Empty, so that it reveals nothing about the recipient."""


class PhoneCodeCreate(InputSchema):
    phone_number: Annotated[str, constrain_text(40)]


class PhoneVerification(PhoneCodeCreate):
    code: Code
