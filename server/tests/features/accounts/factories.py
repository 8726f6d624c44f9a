from sadyba.core.access import Role
from sadyba.core.db.database import db
from sadyba.features.accounts.codes import hash_code
from sadyba.features.accounts.invites import build_invite
from sadyba.features.accounts.models import SignInCode


def create_invite(house, role=Role.RESIDENT):
    invite = build_invite(house.town_id, role, house)
    db.session.add(invite)
    db.session.commit()
    return invite


def build_verification(email, invite_code):
    """Store a sign-in code for `email` and return the body of `POST /auth/verify`."""
    db.session.add(SignInCode(email=email, code_hash=hash_code(email, "123456")))
    db.session.commit()
    return {"email": email, "code": "123456", "inviteCode": invite_code}
