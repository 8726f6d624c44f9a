import pytest

from sadyba.core.db.database import db
from sadyba.core.text.i18n import Language
from sadyba.features.notifications.models import Notification
from sadyba.features.notifications.tasks import get_translation
from tests.features.notifications.factories import list_notification_titles, send_notification

for_each_fallback = pytest.mark.parametrize(
    ("texts", "expected_text"), [({"uk": "Текст"}, "Текст"), ({}, "")]
)


@for_each_fallback
def test_inbox_falls_back(owner, texts, expected_text):
    notification = db.session.get_one(Notification, send_notification(owner.user).id)
    notification.title = notification.body = texts
    db.session.commit()

    assert list_notification_titles(owner) == [expected_text]


@for_each_fallback
def test_push_text_falls_back(texts, expected_text):
    assert get_translation(texts, Language.EN) == expected_text
