"""Lets whoever may read a request join its `request:{id}` room."""

from sadyba.core.messaging.realtime import room_scopes
from sadyba.features.service_requests.announcements import REQUEST_ROOM_PREFIX
from sadyba.features.service_requests.scopes import load_request

room_scopes[REQUEST_ROOM_PREFIX] = load_request
