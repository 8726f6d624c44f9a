"""Tries every route of the OpenAPI file anonymously, from another town and from another house."""

import re
from uuid import uuid4

import pytest

from sadyba.core.access import Anonymous
from tests.support.access import EVERYONE
from tests.support.community import Community
from tests.support.routes import CASES, ROUTES, build_path_parameters, create_record

PUBLIC_OPERATIONS = {
    "getHealth",
    "getJobHealth",
    "requestSignInCode",
    "verifySignInCode",
    "getPrivacyNotice",
    "getPrivacyPage",
    "getAccountDeletionPage",
    "getJoinPage",
    "getPageAsset",
    "getAppleAssociation",
    "getAndroidAssociation",
}

for_each_case = pytest.mark.parametrize("case", CASES, ids=lambda case: case.operation_id)


def call_route(client, case, record):
    method, path = ROUTES[case.operation_id]
    path = path.format(**build_path_parameters(case, record))
    options = case.build_request(record) if case.build_request else {}
    return client.send_request(method, path, **options)


def has_path_parameters(case):
    return "{" in ROUTES[case.operation_id][1]


def is_record_named(case):
    return has_path_parameters(case) or case.is_record_in_request


def test_every_route_has_an_access_case(app):
    signed_route_count = sum(
        view.access is Anonymous.SIGNED for view in app.view_functions.values()
    )
    signed_operations = {
        operation_id
        for operation_id, (_method, path) in ROUTES.items()
        if path.startswith(("/webhooks/", "/streams/"))
    }
    covered_operations = {case.operation_id for case in CASES}

    assert len(signed_operations) == signed_route_count
    assert set(ROUTES) - PUBLIC_OPERATIONS - signed_operations == covered_operations


@pytest.mark.parametrize("operation_id", sorted(set(ROUTES) - PUBLIC_OPERATIONS))
def test_anonymous_request_returns_401(operation_id, anonymous, town):
    method, path = ROUTES[operation_id]
    path = re.sub(r"{\w+}", str(uuid4()), path.replace("{town_id}", str(town.id)))

    response = anonymous.send_request(method, path, json={})

    assert response.status_code == 401


@for_each_case
def test_allowed_member_succeeds(case, community):
    record = create_record(case, community)

    response = call_route(getattr(community, case.allowed[0]), case, record)

    assert response.status_code < 300, response.json
    if record and not is_record_named(case):
        assert str(record.id) in response.text


@for_each_case
def test_other_house_or_role_gets_no_access(case, community):
    record = create_record(case, community)

    for name in set(EVERYONE) - set(case.allowed):
        response = call_route(getattr(community, name), case, record)

        if record is None or is_record_named(case):
            assert response.status_code in (403, 404), name
        else:
            assert response.status_code < 500, name
            assert str(record.id) not in response.text, name


@for_each_case
def test_other_town_gets_no_access(case, community):
    record = create_record(case, community)
    private_ids = [community.town.id, community.house.id, *([record.id] if record else [])]
    other_community = Community()

    for name in EVERYONE:
        response = call_route(getattr(other_community, name), case, record)

        if has_path_parameters(case):
            assert response.status_code == 404, name
        elif case.is_record_in_request:
            assert response.status_code in (403, 404), name
        else:
            assert response.status_code < 500, name
            assert not [value for value in private_ids if str(value).encode() in response.data], (
                name
            )
