from datetime import timedelta

from sadyba.core.db.database import db
from sadyba.core.time.clock import get_now
from sadyba.features.posts.summary import select_unread_post_count
from tests.features.files.factories import upload_photo
from tests.features.posts.factories import PostFactory
from tests.support.locks import commit_once_blocked
from tests.support.recorders import record_statements
from tests.support.summaries import fetch_summary


def list_titles(client, **query):
    return [post["title"] for post in client.list_items("/posts", **query)]


def test_feed_orders_pinned_then_management_then_residents(owner, manager):
    PostFactory(author=owner.user, title="pinned", pinned=True)
    PostFactory(author=manager.user, title="older management")
    PostFactory(author=manager.user, title="newer management")
    PostFactory(author=owner.user, title="resident")

    assert list_titles(owner) == ["pinned", "newer management", "older management", "resident"]


def test_source_filter_separates_management_from_residents(owner, manager):
    PostFactory(author=manager.user, title="management")
    PostFactory(author=owner.user, title="resident", pinned=True)

    assert list_titles(owner, source="management") == ["management"]
    assert list_titles(owner, source="residents") == ["resident"]


def test_statement_count_does_not_grow_with_the_page(owner):
    for _index in range(5):
        owner.post("/posts", {"title": "A", "body": "B", "fileIds": [upload_photo(owner)]})

    with record_statements() as small_page_statements:
        owner.get("/posts?limit=1")
    with record_statements() as large_page_statements:
        owner.get("/posts?limit=200")

    assert len(small_page_statements) == len(large_page_statements) == 2


def test_hidden_post_is_listed_for_its_author_and_managers_only(owner, neighbour, manager):
    PostFactory(author=owner.user, title="hidden", hidden=True)

    assert list_titles(owner) == list_titles(manager) == ["hidden"]
    assert list_titles(neighbour) == []


def test_post_is_unread_until_marked_read(owner, manager):
    post = PostFactory(author=manager.user)
    assert owner.get(f"/posts/{post.id}").json["isUnread"]

    owner.post(f"/posts/{post.id}/read")

    assert not owner.get(f"/posts/{post.id}").json["isUnread"]


def test_marking_all_read_affects_only_the_caller(owner, neighbour, manager):
    PostFactory.create_batch(2, author=manager.user)

    owner.post("/posts/read")

    assert [post["isUnread"] for post in owner.list_items("/posts")] == [False, False]
    assert [post["isUnread"] for post in neighbour.list_items("/posts")] == [True, True]


def test_own_and_old_posts_are_not_unread(owner, manager):
    PostFactory(author=owner.user)
    PostFactory(author=manager.user, created_at=get_now() - timedelta(days=15))

    assert [post["isUnread"] for post in owner.list_items("/posts")] == [False, False]


def test_neighbour_sees_name_and_house_but_no_email(owner, neighbour):
    PostFactory(author=owner.user)

    response = neighbour.get("/posts")

    assert response.json["items"][0]["authorName"] == owner.user.display_name
    assert response.json["items"][0]["authorHouseNumber"] == "12"
    assert owner.user.email not in response.text


def test_summary_counts_unread_posts(owner, manager):
    read_post, *_unread_posts = PostFactory.create_batch(3, author=manager.user)

    owner.post(f"/posts/{read_post.id}/read")

    assert fetch_summary(owner, select_unread_post_count) == 2


def test_marking_all_read_skips_a_post_that_is_being_deleted(owner, neighbour):
    db.session.delete(PostFactory(author=neighbour.user))
    db.session.flush()

    response = commit_once_blocked(lambda: owner.post("/posts/read"))

    assert response.status_code == 204


def test_management_post_sorts_by_date_after_30_days(owner, manager):
    for title, day_count in [("recent", 29), ("old", 31)]:
        PostFactory(author=manager.user, title=title, created_at=get_now() - timedelta(day_count))
    PostFactory(author=owner.user, title="older", created_at=get_now() - timedelta(days=40))
    PostFactory(author=owner.user, title="dog loose")

    assert list_titles(owner) == ["recent", "dog loose", "old", "older"]


def test_pages_list_every_post_once_across_the_ranks(owner, manager):
    for day_count in (1, 2, 50, 60):
        created_at = get_now() - timedelta(day_count)
        PostFactory(author=manager.user, created_at=created_at)
        PostFactory(author=owner.user, created_at=created_at)
        PostFactory(author=owner.user, created_at=created_at, pinned=True)

    pages = [owner.get("/posts?limit=1").json]
    while cursor := pages[-1]["nextCursor"]:
        pages.append(owner.get("/posts", query_string={"limit": 1, "cursor": cursor}).json)

    assert [page["items"][0]["title"] for page in pages] == list_titles(owner)
    assert len(pages) == 12
