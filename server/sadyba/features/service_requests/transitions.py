"""The status changes that each role may make."""

from sadyba.core.access import Role
from sadyba.features.service_requests.models import RequestStatus

NEW = RequestStatus.NEW
IN_PROGRESS = RequestStatus.IN_PROGRESS
WAITING_RESIDENT = RequestStatus.WAITING_RESIDENT
RESOLVED = RequestStatus.RESOLVED
CLOSED = RequestStatus.CLOSED

OPEN_STATUSES = (NEW, IN_PROGRESS, WAITING_RESIDENT)

MANAGER_TRANSITIONS = {
    NEW: (IN_PROGRESS, WAITING_RESIDENT, RESOLVED, CLOSED),
    IN_PROGRESS: (WAITING_RESIDENT, RESOLVED, CLOSED),
    WAITING_RESIDENT: (IN_PROGRESS, RESOLVED, CLOSED),
    RESOLVED: (IN_PROGRESS, CLOSED),
}
TECHNICIAN_TRANSITIONS = {
    NEW: (IN_PROGRESS, WAITING_RESIDENT, RESOLVED),
    IN_PROGRESS: (WAITING_RESIDENT, RESOLVED),
    WAITING_RESIDENT: (IN_PROGRESS, RESOLVED),
    RESOLVED: (IN_PROGRESS,),
}
REPORTER_TRANSITIONS = {
    NEW: (CLOSED,),
    IN_PROGRESS: (CLOSED,),
    WAITING_RESIDENT: (CLOSED,),
    RESOLVED: (IN_PROGRESS, CLOSED),
}


def get_allowed_statuses(role: Role, status: RequestStatus) -> tuple[RequestStatus, ...]:
    if role is Role.MANAGER:
        return MANAGER_TRANSITIONS.get(status, ())
    if role is Role.TECHNICIAN:
        return TECHNICIAN_TRANSITIONS.get(status, ())
    return REPORTER_TRANSITIONS.get(status, ())
