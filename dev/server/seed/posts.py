from dev.server.illustrations import draw_landscape
from dev.server.sample_town import SampleTown, add_record, get_past_instant
from sadyba.features.files.models import AttachmentTarget
from sadyba.features.posts.models import Comment, Post, PostRead


def add_post(
    sample: SampleTown,
    login: str,
    hours_ago: float,
    title: str,
    body: str,
    images: tuple[bytes, ...] = (),
) -> Post:
    author = sample.users[login]
    post = add_record(
        Post(
            town_id=sample.town.id,
            author_id=author.id,
            author_role=author.role,
            title=title,
            body=body,
            created_at=get_past_instant(hours=hours_ago),
        )
    )
    for position, image in enumerate(images):
        sample.attach_file(login, AttachmentTarget.POST, post.id, "photo.jpg", image, position)
    return post


def add_comment(sample: SampleTown, post: Post, login: str, hours_ago: float, text: str) -> None:
    post.comment_count += 1
    add_record(
        Comment(
            town_id=post.town_id,
            post_id=post.id,
            author_id=sample.users[login].id,
            text=text,
            created_at=get_past_instant(hours=hours_ago),
        )
    )


def seed_feature(sample: SampleTown) -> None:
    choose_text = sample.choose_text
    path_post = add_post(
        sample,
        "manager",
        2,
        choose_text("Доріжка біля озера відкривається в п’ятницю", "Lakeside path opens on Friday"),
        choose_text(
            "Освітлення й лавки вже стоять уздовж усього берега.\n\n"
            "Відкриваємо о 17:00 біля причалу. Приходьте з дітьми: буде чай і пиріжки.",
            "Lighting and benches are in place along the whole shore.\n\n"
            "We open at 17:00 by the pier. Bring the children: there will be tea and pies.",
        ),
        (draw_landscape("morning", has_lake=True), draw_landscape("evening", 1, has_lake=True)),
    )
    path_post.pinned = True
    add_comment(
        sample,
        path_post,
        "neighbour",
        1.5,
        choose_text("Нарешті! З велосипедом можна?", "At last! Are bicycles allowed?"),
    )
    add_comment(
        sample,
        path_post,
        "manager",
        1.2,
        choose_text("Так, для них є окрема смуга.", "Yes, they have their own lane."),
    )

    waste_post = add_post(
        sample,
        "manager",
        30,
        choose_text("Новий графік вивезення сміття", "New waste collection days"),
        choose_text(
            "З наступного тижня машина приїжджає у вівторок і суботу, до 9:00.",
            "From next week the truck comes on Tuesdays and Saturdays, before 9:00.",
        ),
    )
    add_record(PostRead(post_id=waste_post.id, user_id=sample.users["owner"].id))

    cat_post = add_post(
        sample,
        "neighbour",
        5,
        choose_text("Знайшовся рудий кіт", "Found a ginger cat"),
        choose_text(
            "Із зеленим нашийником, дуже лагідний. Гріється в нас на веранді.",
            "Green collar, very friendly. He is keeping warm on our porch.",
        ),
    )
    add_comment(
        sample,
        cat_post,
        "sofiia",
        4,
        choose_text("Це наш Персик! Уже біжу.", "That's our Peach! On my way."),
    )
    add_post(
        sample,
        "dmytro",
        52,
        choose_text("Хто на ранкову пробіжку?", "Anyone for a morning run?"),
        choose_text(
            "Щосуботи о 8:00 від головних воріт, 5 км у спокійному темпі.",
            "Saturdays at 8:00 from the main gate, 5 km at an easy pace.",
        ),
        (draw_landscape("day", 3),),
    )
