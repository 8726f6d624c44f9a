"""Describes invites and changes of roles for the audit log. An invite's code is never recorded."""

from flask_babel import gettext as _

from sadyba.core.access import Role
from sadyba.core.db.audit import MEMBER_PLACEHOLDER, AuditChange
from sadyba.core.db.database import db
from sadyba.features.accounts.models import EndReason, Invite, User
from sadyba.features.towns.models import House


def describe_access(record: Invite | User, role: Role | None = None) -> str:
    """Return `owner, house 12` or `guard`. `role` replaces that of `record`."""
    role_name = {
        Role.RESIDENT: _("resident"),
        Role.OWNER: _("owner"),
        Role.MANAGER: _("manager"),
        Role.GUARD: _("guard"),
        Role.ACCOUNTANT: _("accountant"),
        Role.TECHNICIAN: _("technician"),
    }[role or record.role]
    if record.house_id is None:
        return role_name
    address = db.session.get_one(House, record.house_id).address
    return _("%(role)s, house %(number)s", role=role_name, number=address)


def describe_invite(invite: Invite) -> AuditChange:
    return AuditChange(
        "invite.created",
        lambda: _("An invite was issued (%(access)s)", access=describe_access(invite)),
        invite.id,
        invite.house_id,
        after={"role": invite.role, "endDate": invite.end_date},
    )


def describe_revocation(invite: Invite) -> AuditChange:
    return AuditChange(
        "invite.revoked",
        lambda: _("An invite was revoked (%(access)s)", access=describe_access(invite)),
        invite.id,
        invite.house_id,
        before={"role": invite.role},
    )


def describe_joining(member: User) -> AuditChange:
    def render_text() -> str:
        access = describe_access(member)
        return _("%(member)s joined (%(access)s)", member=MEMBER_PLACEHOLDER, access=access)

    after = {"role": member.role, "endDate": member.end_date}
    return AuditChange(
        "member.joined", render_text, member.id, member.house_id, member.id, after=after
    )


def describe_role_change(member: User, role: Role) -> AuditChange:
    """Call it while `member` still has the previous role."""

    def render_text() -> str:
        access = describe_access(member, role)
        return _("%(member)s has a new role: %(access)s", member=MEMBER_PLACEHOLDER, access=access)

    return AuditChange(
        "member.role_changed",
        render_text,
        member.id,
        member.house_id,
        member.id,
        before={"role": member.role},
        after={"role": role},
    )


def describe_departure(member: User, reason: EndReason) -> AuditChange:
    def render_text() -> str:
        template = {
            EndReason.REMOVED: _("%(member)s was removed (%(access)s)"),
            EndReason.HOUSE_SOLD: _("%(member)s lost access with the sale (%(access)s)"),
            EndReason.EXPIRED: _("%(member)s reached the end date (%(access)s)"),
        }.get(reason, _("%(member)s left (%(access)s)"))
        return template % {"member": MEMBER_PLACEHOLDER, "access": describe_access(member)}

    return AuditChange(
        "member.removed",
        render_text,
        member.id,
        member.house_id,
        member.id,
        before={"role": member.role},
        after={"role": None, "endReason": reason},
    )
