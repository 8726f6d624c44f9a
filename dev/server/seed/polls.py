from dev.server.sample_town import SampleTown, add_record, get_local_instant
from sadyba.core.db.database import db
from sadyba.features.polls.models import Poll, PollOption, Vote


def add_poll(sample: SampleTown, poll: Poll, logins_by_label: dict[str, list[str]]) -> None:
    """Add `poll` with one option for each label, and the votes of the users listed under it."""
    poll.town_id = sample.town.id
    poll.vote_count = sum(map(len, logins_by_label.values()))
    add_record(poll)
    for position, (label, logins) in enumerate(logins_by_label.items()):
        option = add_record(
            PollOption(poll_id=poll.id, position=position, label=label, vote_count=len(logins))
        )
        for user in (sample.users[login] for login in logins):
            voter_key = user.house_id if poll.per_house else user.account_id
            db.session.add(
                Vote(poll_id=poll.id, voter_key=voter_key, user_id=user.id, option_id=option.id)
            )


def seed_feature(sample: SampleTown) -> None:
    choose_text = sample.choose_text
    add_poll(
        sample,
        Poll(
            question=choose_text(
                "Що збудуємо біля озера цього літа?",
                "What should we build by the lake this summer?",
            ),
            per_house=True,
            live_results=True,
            quorum_percent=50,
            opened_at=get_local_instant(-4, 10),
            closes_at=get_local_instant(3, 21),
            remind_at=get_local_instant(2, 21),
        ),
        {
            choose_text("Дитячий майданчик", "A playground"): ["owner", "sofiia", "oksana"],
            choose_text("Вуличні тренажери", "An outdoor gym"): ["dmytro", "bohdan"],
            choose_text("Причал для човнів", "A boat pier"): ["viktor"],
        },
    )
    add_poll(
        sample,
        Poll(
            question=choose_text(
                "Коли має починатися тиша у вихідні?", "When should quiet hours start at weekends?"
            ),
            per_house=False,
            live_results=False,
            opened_at=get_local_instant(-1, 10),
            closes_at=get_local_instant(9, 21),
            remind_at=get_local_instant(8, 21),
        ),
        {
            choose_text("О 22:00", "At 22:00"): ["oksana", "viktor"],
            choose_text("О 23:00", "At 23:00"): ["dmytro"],
        },
    )
    add_poll(
        sample,
        Poll(
            question=choose_text(
                "Чи купувати генератор для насосної станції?",
                "Should we buy a generator for the pump station?",
            ),
            per_house=True,
            live_results=False,
            quorum_percent=25,
            opened_at=get_local_instant(-30, 10),
            closes_at=get_local_instant(-16, 21),
            result_announced_at=get_local_instant(-16, 21),
            final_eligible_count=len(sample.houses),
        ),
        {
            choose_text("Так", "Yes"): ["owner", "neighbour", "dmytro", "sofiia", "oksana"],
            choose_text("Ні", "No"): ["bohdan"],
            choose_text("Утримуюся", "Abstain"): ["viktor"],
        },
    )
    add_poll(
        sample,
        Poll(
            question=choose_text(
                "Які дерева посадимо на головній алеї?",
                "Which trees should we plant along the main avenue?",
            ),
            per_house=False,
            live_results=True,
            closes_at=get_local_instant(21, 21),
        ),
        {choose_text("Липи", "Lindens"): [], choose_text("Клени", "Maples"): []},
    )
