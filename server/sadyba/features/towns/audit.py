"""Describes a change of a town's settings for the audit log."""

from collections.abc import Mapping
from urllib.parse import urlsplit
from uuid import UUID

from flask_babel import gettext as _

from sadyba.core.db.audit import (
    AuditChange,
    describe_differences,
    record_changes,
    select_differences,
)
from sadyba.features.towns.models import Town

SECRET_FIELDS = {"cameraGatewaySecret"}
URL_FIELDS = {"paymentUrlTemplate", "hubGatewayUrl", "cameraGatewayUrl", "securityCompanyUrl"}


def get_audited_settings(town: Town) -> dict[str, object]:
    return {
        "name": town.name,
        "timezone": town.timezone,
        "officePhone": town.office_phone,
        "guardPhone": town.guard_phone,
        "normalRequestHours": town.normal_request_hours,
        "urgentRequestHours": town.urgent_request_hours,
        "address": town.address,
        "directions": town.directions,
        "paymentUrlTemplate": town.payment_url_template,
        "hubGatewayUrl": town.hub_gateway_url,
        "cameraGatewayUrl": town.camera_gateway_url,
        "cameraGatewaySecret": town.camera_gateway_secret,
        "securityCompanyUrl": town.security_company_url,
    }


def get_setting_labels() -> dict[str, str]:
    return {
        "name": _("town name"),
        "timezone": _("time zone"),
        "officePhone": _("management's phone"),
        "guardPhone": _("guard desk's phone"),
        "normalRequestHours": _("hours for a normal request"),
        "urgentRequestHours": _("hours for an urgent request"),
        "address": _("town address"),
        "directions": _("directions"),
        "paymentUrlTemplate": _("payment page"),
        "hubGatewayUrl": _("alarm hub gateway"),
        "cameraGatewayUrl": _("camera gateway"),
        "cameraGatewaySecret": _("camera gateway's secret"),
        "securityCompanyUrl": _("security company"),
    }


def redact_value(name: str, value: object) -> object:
    """Keep only the host of a URL, because the rest can hold a password, a key or a token."""
    if value and name in URL_FIELDS:
        return f"{urlsplit(str(value)).hostname}/…"
    return "…" if value and name in SECRET_FIELDS else value


def redact_settings(settings: Mapping[str, object]) -> dict[str, object]:
    return {name: redact_value(name, value) for name, value in settings.items()}


def record_town_change(town: Town, actor_id: UUID | None, before: Mapping[str, object]) -> None:
    """Record how `town` differs from `before`, which is empty for a new town."""
    is_new = not before
    before, after = map(redact_settings, select_differences(before, get_audited_settings(town)))

    def render_text() -> str:
        if is_new:
            return _("The town was created")
        changes = describe_differences(get_setting_labels(), before, after)
        return _("The town's settings were changed — %(changes)s", changes=changes)

    if after:
        action = "town.created" if is_new else "town.updated"
        change = AuditChange(action, render_text, town.id, before=before, after=after)
        record_changes(town.id, actor_id, [change])
