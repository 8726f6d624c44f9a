"""Describes changes of the house register for the audit log. A `house` must be flushed."""

from collections.abc import Mapping

from flask_babel import gettext as _
from pydantic.alias_generators import to_camel

from sadyba.core.db.audit import AuditChange, describe_differences, select_differences
from sadyba.features.households.schemas import HouseFields
from sadyba.features.towns.models import House

API_NAMES = {name: to_camel(name) for name in HouseFields.model_fields}


def get_audited_values(house: House) -> dict[str, object]:
    return {api_name: getattr(house, name) for name, api_name in API_NAMES.items()}


def get_filled_values(house: House) -> dict[str, object]:
    return {name: value for name, value in get_audited_values(house).items() if value is not None}


def get_field_labels() -> dict[str, str]:
    return {
        "number": _("house number"),
        "street": _("street"),
        "accountNumber": _("account number"),
        "alarmHubId": _("alarm hub"),
        "plotArea": _("plot area, m²"),
        "floorArea": _("floor area, m²"),
        "residentCount": _("number of residents"),
        "contactName": _("contact name"),
        "contactPhone": _("contact phone"),
    }


def describe_creation(house: House, *, is_imported: bool = False) -> AuditChange:
    def render_text() -> str:
        if is_imported:
            return _("House %(number)s was added by an import", number=house.address)
        return _("House %(number)s was added", number=house.address)

    after = get_filled_values(house)
    return AuditChange("house.created", render_text, house.id, house.id, after=after)


def describe_update(
    house: House, previous_values: Mapping[str, object], *, is_imported: bool = False
) -> AuditChange:
    before, after = select_differences(previous_values, get_audited_values(house))

    def render_text() -> str:
        template = (
            _("House %(number)s was changed by an import — %(changes)s")
            if is_imported
            else _("House %(number)s was changed — %(changes)s")
        )
        changes = describe_differences(get_field_labels(), before, after)
        return template % {"number": house.address, "changes": changes}

    return AuditChange("house.updated", render_text, house.id, house.id, before=before, after=after)


def describe_archiving(house: House) -> AuditChange:
    return AuditChange(
        "house.archived",
        lambda: _("House %(number)s was archived", number=house.address),
        house.id,
        house.id,
        before={"isArchived": False},
        after={"isArchived": True},
    )


def describe_restoration(house: House) -> AuditChange:
    return AuditChange(
        "house.restored",
        lambda: _("House %(number)s was restored", number=house.address),
        house.id,
        house.id,
        before={"isArchived": True},
        after={"isArchived": False},
    )


def describe_transfer(house: House) -> AuditChange:
    """Call it while `house` still has the previous owner's contact."""
    before, after = select_differences(
        get_audited_values(house), {"contactName": None, "contactPhone": None}
    )
    return AuditChange(
        "house.transferred",
        lambda: _("House %(number)s was transferred to a new owner", number=house.address),
        house.id,
        house.id,
        before=before,
        after=after,
    )


def describe_import(new_count: int, updated_count: int) -> AuditChange:
    return AuditChange(
        "house.imported",
        lambda: _(
            "Houses were imported. Added: %(new)s, changed: %(updated)s",
            new=new_count,
            updated=updated_count,
        ),
        after={"newCount": new_count, "updatedCount": updated_count},
    )


def describe_invite_sheet(invite_count: int) -> AuditChange:
    return AuditChange(
        "invite.sheet_created",
        lambda: _("Owners' invites were issued for the sheet: %(count)s", count=invite_count),
        after={"inviteCount": invite_count},
    )


def describe_deletion(house: House) -> AuditChange:
    return AuditChange(
        "house.deleted",
        lambda: _("House %(number)s was deleted", number=house.address),
        house.id,
        house.id,
        before=get_filled_values(house),
    )
