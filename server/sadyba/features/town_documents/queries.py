from uuid import UUID

from sqlalchemy import ColumnElement, and_, false, or_, select

from sadyba.core.access import HOUSEHOLD, Actor, Role
from sadyba.core.db.pagination import Page, PageQuery, SortKeys, fetch_page
from sadyba.core.db.queries import AnySelect, build_json_array, build_json_object, fetch_one
from sadyba.features.files.models import File
from sadyba.features.files.queries import select_files
from sadyba.features.town_documents.models import DocumentGroup, DocumentVersion, TownDocument
from sadyba.features.town_documents.schemas import DocumentResponse
from sadyba.features.towns.models import House

IS_TOWN_WIDE = TownDocument.household_id.is_(None)


def build_document_scope(actor: Actor) -> ColumnElement[bool]:
    """A household reads the town's documents and its own; a guard reads only the town's rules."""
    in_town = TownDocument.town_id == actor.town_id
    if actor.is_manager:
        return in_town
    if actor.role in HOUSEHOLD:
        return and_(in_town, or_(IS_TOWN_WIDE, TownDocument.household_id == actor.household_id))
    if actor.role is Role.GUARD:
        return and_(in_town, IS_TOWN_WIDE, TownDocument.group == DocumentGroup.RULES)
    return false()


def select_versions() -> AnySelect:
    """Select the versions of the enclosing statement's document, newest first."""
    file = select_files().where(File.target_id == DocumentVersion.id).correlate(DocumentVersion)
    return (
        select(DocumentVersion.id, DocumentVersion.dated_on, build_json_object(file).label("file"))
        .where(DocumentVersion.document_id == TownDocument.id)
        .order_by(DocumentVersion.number.desc())
        .correlate(TownDocument)
    )


def select_documents(actor: Actor) -> AnySelect:
    versions = select_versions()
    return (
        select(
            TownDocument.id,
            TownDocument.title,
            TownDocument.group,
            TownDocument.house_id,
            House.address.label("house_number"),
            House.household_id.is_distinct_from(TownDocument.household_id).label(
                "is_for_former_household"
            ),
            build_json_object(versions.limit(1)).label("current_version"),
            build_json_array(versions.offset(1)).label("replaced_versions"),
        )
        .outerjoin_from(TownDocument, House, House.id == TownDocument.house_id)
        .where(build_document_scope(actor))
    )


def list_documents(actor: Actor, query: PageQuery) -> Page[DocumentResponse]:
    sort_keys: SortKeys = [TownDocument.created_at, TownDocument.id]
    return fetch_page(Page[DocumentResponse], select_documents(actor), sort_keys, query)


def get_document(actor: Actor, document_id: UUID) -> DocumentResponse:
    return fetch_one(
        DocumentResponse, select_documents(actor).where(TownDocument.id == document_id)
    )
