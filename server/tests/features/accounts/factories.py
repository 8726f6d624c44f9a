from sadyba.core.access import Role
from sadyba.core.database import db
from sadyba.features.accounts.invites import build_invite


def create_invite(house, role=Role.RESIDENT):
    invite = build_invite(house.town_id, role, house)
    db.session.add(invite)
    db.session.commit()
    return invite
