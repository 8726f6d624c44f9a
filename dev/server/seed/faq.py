from dev.server.sample_town import SampleTown
from sadyba.core.db.database import db
from sadyba.features.faq.models import FaqItem

# Ukrainian question and answer, then English question and answer.
ITEMS = [
    (
        "Як пропустити гостя?",
        "Створіть перепустку в «Безпеці» й надішліть гостю код. Його перевірить охорона.",
        "How do I let a guest in?",
        "Create a pass on the Security tab and send your guest the code. The guard checks it.",
    ),
    (
        "Коли вивозять сміття?",
        "У вівторок і суботу до 9:00. Виставте бак за ворота напередодні ввечері.",
        "When is waste collected?",
        "On Tuesdays and Saturdays before 9:00. Put your bin out the evening before.",
    ),
    (
        "Що робити, якщо зникло світло?",
        "Погляньте, чи є оголошення на головному екрані. Якщо немає, створіть звернення.",
        "What should I do if the power goes out?",
        "Look for a notice on the Home screen. If there is none, send us a request.",
    ),
    (
        "Коли можна шуміти?",
        "Гучні роботи дозволені з понеділка до суботи, з 9:00 до 19:00.",
        "When is noisy work allowed?",
        "Monday to Saturday, from 9:00 to 19:00.",
    ),
    (
        "Як додати члена сім’ї?",
        "Власник будинку створює запрошення на вкладці «Ще» й надсилає код.",
        "How do I add a family member?",
        "The owner of the house creates an invite on the More tab and shares its code.",
    ),
    (
        "Де вигулювати собаку?",
        "На повідку — усюди, без повідка — на майданчику за футбольним полем.",
        "Where can I walk my dog?",
        "Anywhere on a lead, and off the lead in the enclosure behind the football field.",
    ),
]


def seed_feature(sample: SampleTown) -> None:
    db.session.add_all(
        FaqItem(
            town_id=sample.town.id,
            question={"uk": uk_question, "en": en_question},
            answer={"uk": uk_answer, "en": en_answer},
            position=position,
        )
        for position, (uk_question, uk_answer, en_question, en_answer) in enumerate(ITEMS)
    )
