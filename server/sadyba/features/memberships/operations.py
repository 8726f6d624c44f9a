from uuid import UUID

from sadyba.core.access import Actor
from sadyba.core.db.queries import load_record
from sadyba.core.db.transaction import commit_transaction
from sadyba.features.accounts.memberships import lock_town_memberships
from sadyba.features.accounts.models import EndReason, User
from sadyba.features.households.members import end_membership


def leave_membership(actor: Actor, membership_id: UUID) -> None:
    """A retry succeeds, because a membership that has already ended stays in the account."""
    is_target = (User.id == membership_id) & (User.account_id == actor.account_id)
    town_id = load_record(User, is_target).town_id
    # Releases the account lock that authentication took, which comes after the town's.
    commit_transaction()
    lock_town_memberships(town_id)
    member = load_record(User, is_target)
    if member.removed_at is None:
        end_membership(member, EndReason.LEFT, member.id)
