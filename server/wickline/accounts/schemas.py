from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import AfterValidator, EmailStr, StringConstraints

from wickline.accounts.codes import OneTimeCode
from wickline.plans.limits import Plan, PlanLimits, PlanSource
from wickline.schema import PRINTABLE, ApiModel, create_text_constraints

Email = Annotated[EmailStr, AfterValidator(str.lower)]
NewPassword = Annotated[str, StringConstraints(min_length=8, max_length=128)]


class LoginRequest(ApiModel):
    email: Email
    password: Annotated[str, StringConstraints(min_length=1, max_length=128)]


class RegistrationRequest(ApiModel):
    email: Email
    password: NewPassword


class SocialLoginRequest(ApiModel):
    id_token: Annotated[str, create_text_constraints(8192), PRINTABLE]


class ResetCodeRequest(ApiModel):
    email: Email


class PasswordResetRequest(ApiModel):
    email: Email
    code: OneTimeCode
    password: NewPassword


class AccessToken(ApiModel):
    access_token: str


class SocialNonce(ApiModel):
    nonce: str


class Account(ApiModel):
    id: UUID
    email: str
    plan: Plan
    plan_source: PlanSource
    plan_expires_at: datetime | None
    limits: PlanLimits
    disclaimer_accepted_at: datetime | None
    created_at: datetime


class SocialLoginProvider(ApiModel):
    name: str
    issuer: str
    client_id: str


class ServerFeatures(ApiModel):
    """Which optional services the operator has configured."""

    social_login: SocialLoginProvider | None
    password_reset: bool
    store: bool


class AccountChangedEvent(ApiModel):
    """The user's plan changed."""

    type: Literal["accountChanged"]


class SessionsRevokedEvent(ApiModel):
    """The user's tokens are no longer valid, and their sockets must close."""

    type: Literal["sessionsRevoked"]
