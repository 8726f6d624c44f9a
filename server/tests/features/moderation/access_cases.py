from types import SimpleNamespace

from tests.features.moderation.factories import build_report_fields, create_report
from tests.features.posts.factories import PostFactory
from tests.support.access import RESIDENTS, AccessCase
from tests.support.factories import UserFactory


def create_author(community):
    return UserFactory(house=community.neighbour_house)


def create_post(community):
    return PostFactory(author=create_author(community))


def create_open_report(community):
    return SimpleNamespace(**create_report(community.owner, create_post(community).id).json)


def create_blocked_author(community):
    author = create_author(community)
    community.owner.put(f"/blocked-authors/{author.id}")
    return author


CASES = [
    AccessCase("listReports", ("manager",), create_open_report),
    AccessCase("getReport", ("manager",), create_open_report),
    AccessCase(
        "createReport",
        RESIDENTS,
        create_post,
        build_request=lambda post: {"json": build_report_fields(post.id)},
        is_record_in_request=True,
    ),
    AccessCase(
        "updateReportStatus",
        ("manager",),
        create_open_report,
        build_request=lambda _report: {"json": {"status": "hidden"}},
    ),
    AccessCase("listBlockedAuthors", ("owner",), create_blocked_author),
    AccessCase("blockAuthor", RESIDENTS, create_author),
    AccessCase("unblockAuthor", RESIDENTS, create_blocked_author),
]
