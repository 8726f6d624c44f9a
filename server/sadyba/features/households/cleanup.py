"""Ends and erases what a departing member has in the other features."""

from uuid import UUID

from sqlalchemy import delete, select, update

from sadyba.core.db.audit import AuditEntry, erase_personal_values
from sadyba.core.db.database import db
from sadyba.features.accounts.models import User
from sadyba.features.bookings.operations import end_member_bookings
from sadyba.features.cars.operations import end_member_cars, erase_member_cars
from sadyba.features.entry_requests.operations import erase_member_entry_requests
from sadyba.features.events.operations import end_member_attendances
from sadyba.features.files.attachments import delete_unattached_files
from sadyba.features.files.models import File
from sadyba.features.meters.readings import erase_member_meter_photos
from sadyba.features.moderation.operations import erase_member_reports
from sadyba.features.notifications.models import InboxEntry, MutedCategory
from sadyba.features.passes.operations import end_member_passes, erase_member_passes
from sadyba.features.polls.operations import end_member_votes
from sadyba.features.posts.operations import erase_member_posts
from sadyba.features.service_orders.operations import end_member_orders, erase_member_orders
from sadyba.features.service_requests.operations import end_member_assignments
from sadyba.features.sharing.operations import end_member_borrows, erase_member_borrows


def end_member_records(user_ids: list[UUID]) -> None:
    end_member_passes(user_ids)
    end_member_cars(user_ids)
    end_member_bookings(user_ids)
    end_member_borrows(user_ids)
    end_member_orders(user_ids)
    end_member_assignments(user_ids)
    end_member_attendances(user_ids)
    end_member_votes(user_ids)
    db.session.execute(delete(InboxEntry).where(InboxEntry.user_id.in_(user_ids)))
    db.session.execute(delete(MutedCategory).where(MutedCategory.user_id.in_(user_ids)))


def erase_member_audit_values(user: User) -> None:
    """Erase the contacts and payers that the member's house had until the membership ended."""
    if user.house_id:
        removed_at = select(User.removed_at).where(User.id == user.id).scalar_subquery()
        is_before_removal = AuditEntry.created_at <= removed_at
        erase_personal_values((AuditEntry.house_id == user.house_id) & is_before_removal)


def erase_member_data(user: User) -> None:
    """Erase the personal data that the ended membership `user` left in its town."""
    db.session.execute(update(User).where(User.id == user.id).values(former_name=None))
    erase_member_audit_values(user)
    erase_member_posts(user.id)
    erase_member_reports(user.id)
    erase_member_orders(user.id)
    erase_member_borrows(user.id)
    erase_member_passes(user.id)
    erase_member_cars(user.id)
    erase_member_entry_requests(user.id)
    erase_member_meter_photos(user.id)
    # Last, because the calls above detach the photos of the records that they erase.
    delete_unattached_files(File.uploader_id == user.id)
