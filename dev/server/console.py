"""The console page with its test logins, and the town fixture of the end-to-end tests."""

from typing import Any
from uuid import UUID, uuid4

from flask import Blueprint, redirect, render_template, request
from sqlalchemy import select
from werkzeug import Response

from dev.server.sample_town import TEST_LOGINS
from dev.server.seed import seed_town
from dev.server.seed.memberships import MEMBERSHIP_LOGINS
from dev.server.settings import get_dev_settings
from dev.server.stand_ins import load_stand_ins
from sadyba.core.db.database import db, get_one
from sadyba.core.text.i18n import Language
from sadyba.features.accounts.models import User
from sadyba.features.accounts.sessions import create_session, create_token
from sadyba.features.towns.models import Town

LOGINS = (*TEST_LOGINS, *MEMBERSHIP_LOGINS)

blueprint = Blueprint("console", __name__)


def issue_token(user: User) -> str:
    token = create_token(create_session(user, "Browser preview"))
    db.session.commit()
    return token


@blueprint.get("/")
def show_console() -> str:
    town = get_one(select(Town).order_by(Town.created_at).limit(1))
    emails = [f"{login}@sadyba.test" for login in LOGINS]
    users = db.session.scalars(select(User).where(User.email.in_(emails)).order_by(User.created_at))
    # An account signs in with its oldest membership.
    oldest_users: dict[str | None, User] = {}
    for user in users:
        oldest_users.setdefault(user.email, user)
    panels = [stand_in.render_panel(town) for stand_in in load_stand_ins()]
    return render_template("console.html", town=town, users=oldest_users.values(), panels=panels)


@blueprint.post("/console/logins/<uuid:user_id>")
def open_preview(user_id: UUID) -> Response:
    token = issue_token(db.session.get_one(User, user_id))
    return redirect(f"{get_dev_settings().preview_url}/#token={token}")


@blueprint.post("/console/towns")
def create_test_town() -> dict[str, Any]:
    """Seed a separate town. The body takes `language` and, to seed only some, `features`."""
    options = request.get_json()
    email_domain = f"town-{uuid4().hex[:8]}.test"
    sample = seed_town(Language(options["language"]), email_domain, options.get("features"))
    return {
        "id": sample.town.id,
        "emailDomain": email_domain,
        "houseIds": {number: house.id for number, house in sample.houses.items()},
        "logins": {
            login: {"id": user.id, "email": user.email, "token": issue_token(user)}
            for login, user in sample.users.items()
            if login in LOGINS
        },
    }
