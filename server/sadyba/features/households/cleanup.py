"""Ends and erases what a departing member has in the other features."""

from uuid import UUID

from flask_babel import gettext as _
from sqlalchemy import delete

from sadyba.core.db.database import db
from sadyba.features.accounts.models import SignInCode, SignInFailure, User
from sadyba.features.bookings.operations import end_member_bookings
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
    end_member_bookings(user_ids)
    end_member_borrows(user_ids)
    end_member_orders(user_ids)
    end_member_assignments(user_ids)
    end_member_attendances(user_ids)
    end_member_votes(user_ids)
    db.session.execute(delete(InboxEntry).where(InboxEntry.user_id.in_(user_ids)))
    db.session.execute(delete(MutedCategory).where(MutedCategory.user_id.in_(user_ids)))


def erase_member_data(user: User, email: str) -> None:
    """Erase the personal data of `user`, whose address was `email` until the membership ended."""
    user.display_name = _("Deleted account")
    db.session.execute(delete(SignInCode).where(SignInCode.email == email))
    db.session.execute(delete(SignInFailure).where(SignInFailure.email == email))
    erase_member_posts(user.id)
    erase_member_reports(user.id)
    erase_member_orders(user.id)
    erase_member_borrows(user.id)
    erase_member_passes(user.id)
    erase_member_entry_requests(user.id)
    erase_member_meter_photos(user.id)
    # Last, because the calls above detach the photos of the records that they erase.
    delete_unattached_files(File.uploader_id == user.id)
