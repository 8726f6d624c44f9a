from uuid import UUID

from flask_jwt_extended import get_current_user

from sadyba.core.access import ALL_ROLES, MANAGERS, OWNERS, Actor, Anonymous
from sadyba.core.db.pagination import Page, PageQuery
from sadyba.core.http.rate_limits import limiter
from sadyba.core.http.router import Router
from sadyba.features.accounts import (
    codes,
    email_change,
    invites,
    operations,
    queries,
    sessions,
    sign_in,
)
from sadyba.features.accounts.authentication import require_actor
from sadyba.features.accounts.schemas import (
    EmailChange,
    InviteListQuery,
    InviteResponse,
    ProfileUpdate,
    SessionResponse,
    SignInCodeRequest,
    SignInCodeResponse,
    SignInResponse,
    SignInVerification,
    UserResponse,
)

# High, because the residents of a town often share one address.
CODE_REQUESTS_PER_ADDRESS = "600/hour"
EMAIL_CHANGES_PER_ACCOUNT = "10/hour"

routes = Router("accounts")


def describe_actor(actor: Actor) -> UserResponse:
    return UserResponse.model_validate(actor, from_attributes=True)


@routes.post("/auth/request", access=Anonymous.PUBLIC)
@limiter.limit(CODE_REQUESTS_PER_ADDRESS)
def request_sign_in_code(json: SignInCodeRequest) -> SignInCodeResponse:
    codes.request_code(json.email)
    return SignInCodeResponse(expires_in_seconds=codes.CODE_LIFETIME.seconds)


@routes.post("/auth/verify", access=Anonymous.PUBLIC)
def verify_sign_in_code(json: SignInVerification) -> SignInResponse:
    """An invite adds a membership and signs in with it. A new e-mail without one gets 409."""
    session = sign_in.verify_code(json)
    user = describe_actor(require_actor(session.id))
    return SignInResponse(token=sessions.create_token(session), user=user)


@routes.post("/auth/sign-out", access=ALL_ROLES, is_account_route=True)
def sign_out(actor: Actor) -> None:
    operations.sign_out(actor)


@routes.get("/me", access=ALL_ROLES)
def get_profile(actor: Actor) -> UserResponse:
    return describe_actor(actor)


@routes.patch("/me", access=ALL_ROLES)
def update_profile(actor: Actor, json: ProfileUpdate) -> UserResponse:
    operations.update_profile(actor, json)
    return describe_actor(require_actor(actor.session_id, actor.id))


@routes.post("/me/email/request", access=ALL_ROLES)
@limiter.limit(EMAIL_CHANGES_PER_ACCOUNT, key_func=lambda: str(get_current_user().account_id))
def request_email_change(actor: Actor, json: SignInCodeRequest) -> SignInCodeResponse:
    """Mails a code to the new address. The answer is the same if another account has it."""
    email_change.request_email_change(actor, json.email)
    return SignInCodeResponse(expires_in_seconds=codes.CODE_LIFETIME.seconds)


@routes.post("/me/email/verify", access=ALL_ROLES)
def verify_email_change(actor: Actor, json: EmailChange) -> UserResponse:
    """Changes the address and mails a notice to the old one. Answers 409 `email_taken`."""
    email_change.change_email(actor, json.email, json.code)
    return describe_actor(require_actor(actor.session_id, actor.id))


@routes.get("/me/sessions", access=ALL_ROLES)
def list_sessions(actor: Actor, query: PageQuery) -> Page[SessionResponse]:
    """The caller's signed-in devices, newest first."""
    return queries.list_sessions(actor, query)


@routes.post("/me/sessions/sign-out-others", access=ALL_ROLES)
def sign_out_other_sessions(actor: Actor) -> None:
    operations.sign_out_other_sessions(actor)


@routes.delete("/me/sessions/<uuid:session_id>", access=ALL_ROLES)
def sign_out_session(actor: Actor, session_id: UUID) -> None:
    operations.sign_out_session(actor, session_id)


@routes.get("/invites", access=OWNERS | MANAGERS)
def list_invites(actor: Actor, query: InviteListQuery) -> Page[InviteResponse]:
    return queries.list_invites(actor, query)


@routes.get("/invites/<uuid:invite_id>", access=OWNERS | MANAGERS)
def get_invite(actor: Actor, invite_id: UUID) -> InviteResponse:
    return queries.get_invite(actor, invite_id)


@routes.post("/invites/<uuid:invite_id>/revoke", access=OWNERS | MANAGERS)
def revoke_invite(actor: Actor, invite_id: UUID) -> InviteResponse:
    invites.revoke_invite(actor, invite_id)
    return queries.get_invite(actor, invite_id)
