from dev.server.sample_town import SampleTown, add_record, get_past_instant
from dev.server.seed.posts import add_post
from sadyba.features.moderation.models import Report, ReportReason


def seed_feature(sample: SampleTown) -> None:
    choose_text = sample.choose_text
    post = add_post(
        sample,
        "viktor",
        24 * 15,
        choose_text("Паркани під ключ, знижка 20%", "Fences supplied and fitted, 20% off"),
        choose_text(
            "Лише цього місяця! Пишіть у коментарях.", "This month only! Ask in the comments."
        ),
    )
    add_record(
        Report(
            town_id=sample.town.id,
            post_id=post.id,
            reporter_id=sample.users["oksana"].id,
            author_id=post.author_id,
            post_title=post.title,
            text=post.body,
            reason=ReportReason.SPAM,
            details=choose_text("Це реклама, а не оголошення.", "This is an advert, not a notice."),
            created_at=get_past_instant(hours=3),
        )
    )
