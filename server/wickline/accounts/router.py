from http import HTTPStatus

from fastapi import APIRouter, BackgroundTasks

from wickline.accounts import password_reset, service, social_login
from wickline.accounts.dependencies import CurrentUser
from wickline.accounts.schemas import (
    AccessToken,
    Account,
    LoginRequest,
    PasswordResetRequest,
    RegistrationRequest,
    ResetCodeRequest,
    ServerFeatures,
    SocialLoginProvider,
    SocialLoginRequest,
    SocialNonce,
)
from wickline.accounts.tokens import issue_token
from wickline.core.dependencies import ClientAddress, DatabaseSession
from wickline.core.rate_limits import (
    clear_account_limit,
    enforce_account_limit,
    enforce_address_limit,
)
from wickline.core.settings import get_settings

router = APIRouter(tags=["accounts"])


def enforce_attempt_limits(action: str, address: str, email: str) -> None:
    enforce_address_limit(action, address)
    enforce_account_limit(action, email)


@router.get("/features")
def get_server_features() -> ServerFeatures:
    settings = get_settings()
    provider = None
    if settings.oidc_provider_name and settings.oidc_issuer and settings.oidc_client_id:
        provider = SocialLoginProvider(
            name=settings.oidc_provider_name,
            issuer=settings.oidc_issuer,
            client_id=settings.oidc_client_id,
        )
    return ServerFeatures(
        social_login=provider,
        password_reset=settings.smtp_host is not None,
        store=settings.store_entitlements_url is not None,
    )


@router.post("/auth/register", status_code=HTTPStatus.CREATED)
def register_user(
    body: RegistrationRequest, session: DatabaseSession, address: ClientAddress
) -> AccessToken:
    enforce_attempt_limits("register", address, body.email)
    user = service.register_user(session, email=body.email, password=body.password)
    return AccessToken(access_token=issue_token(user))


@router.post("/auth/login")
def log_in_with_password(
    body: LoginRequest, session: DatabaseSession, address: ClientAddress
) -> AccessToken:
    enforce_attempt_limits("login", address, body.email)
    user = service.authenticate_password(session, email=body.email, password=body.password)
    clear_account_limit("login", body.email)
    return AccessToken(access_token=issue_token(user))


@router.post("/auth/social/nonce")
def create_social_nonce(address: ClientAddress) -> SocialNonce:
    """Issue the single-use nonce that the ID token of the next social login must carry."""
    enforce_address_limit("nonce", address)
    return SocialNonce(nonce=social_login.issue_nonce())


@router.post("/auth/social")
def log_in_with_id_token(
    body: SocialLoginRequest, session: DatabaseSession, address: ClientAddress
) -> AccessToken:
    enforce_address_limit("login", address)
    user = social_login.authenticate_id_token(session, body.id_token)
    return AccessToken(access_token=issue_token(user))


@router.post("/auth/password-reset/code", status_code=HTTPStatus.NO_CONTENT)
def request_reset_code(
    body: ResetCodeRequest,
    session: DatabaseSession,
    address: ClientAddress,
    background_tasks: BackgroundTasks,
) -> None:
    """Email a reset code. The response is the same whether or not the account exists."""
    enforce_attempt_limits("reset-code", address, body.email)
    code = password_reset.create_reset_code(session, body.email)
    if code is not None:
        background_tasks.add_task(password_reset.send_reset_code, body.email, code)


@router.post("/auth/password-reset")
def reset_password(
    body: PasswordResetRequest, session: DatabaseSession, address: ClientAddress
) -> AccessToken:
    enforce_attempt_limits("reset", address, body.email)
    user = password_reset.reset_password(
        session, email=body.email, code=body.code, password=body.password
    )
    clear_account_limit("login", body.email)
    return AccessToken(access_token=issue_token(user))


@router.get("/me")
def get_account(user: CurrentUser) -> Account:
    return Account.model_validate(user)


@router.put("/me/disclaimer")
def accept_disclaimer(user: CurrentUser, session: DatabaseSession) -> Account:
    service.accept_disclaimer(session, user)
    return Account.model_validate(user)


@router.delete("/me", status_code=HTTPStatus.NO_CONTENT)
def delete_account(user: CurrentUser, session: DatabaseSession) -> None:
    service.delete_user(session, user)
