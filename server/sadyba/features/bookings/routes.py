from uuid import UUID

from sadyba.core.access import HOUSEHOLD, MANAGERS, Actor
from sadyba.core.db.pagination import Page, PageQuery
from sadyba.core.http.router import Router
from sadyba.features.bookings import operations, queries
from sadyba.features.bookings.schemas import (
    BookingCancellation,
    BookingCreate,
    BookingListQuery,
    BookingResponse,
    FacilityCreate,
    FacilityResponse,
    FacilityUpdate,
    MaintenanceBlockCreate,
    SlotListQuery,
    SlotResponse,
)

READERS = HOUSEHOLD | MANAGERS

routes = Router("bookings")


@routes.get("/facilities", access=READERS)
def list_facilities(actor: Actor, query: PageQuery) -> Page[FacilityResponse]:
    """In order of creation. Only managers get the inactive ones."""
    return queries.list_facilities(actor, query)


@routes.post("/facilities", access=MANAGERS, status=201)
def create_facility(actor: Actor, json: FacilityCreate) -> FacilityResponse:
    return queries.get_facility(actor, operations.create_facility(actor, json))


@routes.get("/facilities/<uuid:facility_id>", access=READERS)
def get_facility(actor: Actor, facility_id: UUID) -> FacilityResponse:
    return queries.get_facility(actor, facility_id)


@routes.patch("/facilities/<uuid:facility_id>", access=MANAGERS, scope=operations.load_facility)
def update_facility(actor: Actor, facility_id: UUID, json: FacilityUpdate) -> FacilityResponse:
    operations.update_facility(actor, facility_id, json)
    return queries.get_facility(actor, facility_id)


@routes.get("/facilities/<uuid:facility_id>/slots", access=READERS)
def list_slots(actor: Actor, facility_id: UUID, query: SlotListQuery) -> Page[SlotResponse]:
    """All slots of one day in town time, on one page."""
    return queries.list_slots(actor, facility_id, query.date)


@routes.post(
    "/facilities/<uuid:facility_id>/blocks",
    access=MANAGERS,
    scope=operations.load_facility,
    status=201,
)
def create_maintenance_block(
    actor: Actor, facility_id: UUID, json: MaintenanceBlockCreate
) -> BookingResponse:
    """The block is a booking of kind `maintenance`; cancelling it frees the time."""
    return queries.get_booking(actor, operations.create_maintenance_block(actor, facility_id, json))


@routes.get("/bookings", access=READERS)
def list_bookings(actor: Actor, query: BookingListQuery) -> Page[BookingResponse]:
    """Earliest first with `date` or `isUpcoming=true`, otherwise latest first."""
    return queries.list_bookings(actor, query)


@routes.post("/bookings", access=HOUSEHOLD, status=201)
def create_booking(actor: Actor, json: BookingCreate) -> BookingResponse:
    return queries.get_booking(actor, operations.create_booking(actor, json))


@routes.get("/bookings/<uuid:booking_id>", access=READERS)
def get_booking(actor: Actor, booking_id: UUID) -> BookingResponse:
    return queries.get_booking(actor, booking_id)


@routes.post("/bookings/<uuid:booking_id>/cancel", access=READERS)
def cancel_booking(actor: Actor, booking_id: UUID, json: BookingCancellation) -> BookingResponse:
    operations.cancel_booking(actor, booking_id, json.reason)
    return queries.get_booking(actor, booking_id)
