from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from sadyba.core.schemas import Schema, limit_text
from sadyba.features.notifications.models import NotificationCategory


class NotificationResponse(Schema):
    id: UUID
    category: NotificationCategory
    title: str
    body: str
    path: Annotated[str, Field(description="The app route that a tap opens.")]
    is_read: bool
    created_at: datetime


Categories = Annotated[list[NotificationCategory], Field(max_length=len(NotificationCategory))]


class NotificationSettings(Schema):
    muted_categories: Categories


class NotificationSettingsUpdate(Schema):
    mute: Categories = Field(default_factory=list)
    unmute: Categories = Field(default_factory=list)


class PushStatusResponse(Schema):
    has_gateway: Annotated[bool, Field(description="The server has a push gateway.")]
    has_token: Annotated[bool, Field(description="The calling session has a device token.")]
    unreachable_guard_names: Annotated[
        list[str], Field(description="For a manager: the guards with no device token.")
    ]


class UnreadPathsResponse(Schema):
    paths: list[str]


class NotificationPath(Schema):
    path: Annotated[str, limit_text(500)]
