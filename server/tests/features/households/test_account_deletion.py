from sqlalchemy import func, select

from sadyba.core.db.database import db
from sadyba.features.accounts.models import Account, SignInCode
from sadyba.features.moderation.models import Report
from tests.features.bills.factories import BillFactory, record_payment
from tests.features.entry_requests.factories import EntryRequestFactory
from tests.features.files.factories import upload_photo
from tests.features.households.factories import join_house
from tests.features.meters.factories import MeterFactory, submit_reading
from tests.features.moderation.factories import create_report
from tests.features.passes.factories import PassFactory
from tests.features.posts.factories import PostFactory
from tests.features.service_orders.factories import ServiceItemFactory, ServiceOrderFactory
from tests.features.service_requests.factories import create_request
from tests.features.sharing.factories import BorrowFactory, SharedItemFactory


def test_deleted_account_gets_401(resident):
    resident.delete("/me")

    assert resident.get("/me").status_code == 401


def test_deletion_erases_name_email_and_phone(resident):
    resident.patch("/me", {"phone": "+380670000000"})

    resident.delete("/me")

    assert (db.session.scalar(select(Account)), resident.user.former_name) == (None, None)


def test_deletion_erases_the_sign_in_codes_of_the_email(house, manager):
    join_house(manager, house).delete("/me")

    assert db.session.scalar(select(func.count(SignInCode.id))) == 0


def test_owner_with_other_members_gets_409(owner, resident):
    response = owner.delete("/me")

    assert (response.status_code, response.json["code"]) == (409, "owner_has_members")


def test_previous_owner_deletes_the_account_after_a_handover(owner, resident):
    owner.post(f"/members/{resident.id}/ownership")

    assert owner.delete("/me").status_code == 204


def test_owner_who_lives_alone_deletes_the_account(owner):
    assert owner.delete("/me").status_code == 204


def test_last_manager_gets_409(manager):
    assert manager.delete("/me").json["code"] == "last_manager"


def test_request_history_stays_without_the_name(resident, manager):
    request = create_request(resident)

    resident.delete("/me")

    messages = manager.list_items(f"{request.path}/messages")
    assert [message["authorName"] for message in messages] == ["Deleted account"]


def test_bills_stay(house, owner, manager):
    record_payment(manager, BillFactory(house=house))

    owner.delete("/me")

    assert len(manager.list_items("/bills")) == 1


def test_posts_are_deleted(resident, manager):
    PostFactory(author=resident.user)

    resident.delete("/me")

    assert manager.list_items("/posts") == []


def test_photo_of_a_post_is_deleted_from_storage(resident, settings):
    file_id = upload_photo(resident)
    resident.post("/posts", {"title": "A", "body": "B", "fileIds": [file_id]})

    resident.delete("/me")

    assert list(settings.upload_directory.rglob(f"{file_id}*")) == []


def test_photo_of_a_meter_reading_is_deleted(house, resident, manager):
    file_id = upload_photo(resident)
    submit_reading(resident, MeterFactory(house=house), "12", fileIds=[file_id])
    assert manager.get(f"/files/{file_id}").status_code == 200

    resident.delete("/me")

    assert manager.get(f"/files/{file_id}").status_code == 404


def test_guest_of_a_pass_is_erased(resident):
    guest_pass = PassFactory(issuer=resident.user, plate="KA4821BI")

    resident.delete("/me")

    assert (guest_pass.guest_name, guest_pass.plate) == ("", None)


def test_visitor_of_an_answered_entry_request_is_erased(house, resident, guard):
    entry_request = EntryRequestFactory(house=house, guard_id=guard.id)
    resident.put(f"/entry-requests/{entry_request.id}/decision", {"approved": True})

    resident.delete("/me")

    assert entry_request.guest_name == ""


def test_comment_of_an_order_is_erased(town, house, resident):
    order = ServiceOrderFactory(
        service=ServiceItemFactory(town=town), house=house, user=resident.user, comment="Call Olena"
    )

    resident.delete("/me")

    assert order.comment == ""


def test_comment_of_a_borrow_is_erased(town, resident):
    borrow = BorrowFactory(
        item=SharedItemFactory(town=town), user=resident.user, comment="For Ivan"
    )

    resident.delete("/me")

    assert borrow.comment == ""


def test_details_of_a_report_are_erased(resident, neighbour):
    create_report(resident, PostFactory(author=neighbour.user).id, details="It names me")

    resident.delete("/me")

    assert db.session.scalars(select(Report.details)).all() == [""]
