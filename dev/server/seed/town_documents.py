from dev.server.sample_town import SampleTown, add_record, get_day
from dev.server.seed.posts import add_post
from sadyba.documents.pdf import Document, TextBlock, encode_pdf, register_fonts
from sadyba.features.files.models import AttachmentTarget
from sadyba.features.town_documents.models import DocumentGroup, DocumentVersion, TownDocument


def add_document(
    sample: SampleTown,
    group: DocumentGroup,
    titles: tuple[str, str],
    texts_by_age_days: dict[int, tuple[str, str]],
    login: str | None = None,
) -> TownDocument:
    """Add a version for each text, oldest first. With `login`, it is for that user's house."""
    title = sample.choose_text(*titles)
    columns = sample.get_household_columns(login) if login else {"town_id": sample.town.id}
    document = add_record(TownDocument(title=title, group=group, **columns))
    for number, (age_days, texts) in enumerate(texts_by_age_days.items(), start=1):
        day = get_day(-age_days)
        version = add_record(DocumentVersion(document_id=document.id, number=number, dated_on=day))
        blocks = [TextBlock(sample.choose_text(*texts))]
        content = encode_pdf([Document(sample.town.name, title, f"{day:%d.%m.%Y}", blocks)])
        sample.attach_file(
            "manager", AttachmentTarget.DOCUMENT_VERSION, version.id, f"{title}.pdf", content
        )
    return document


def seed_feature(sample: SampleTown) -> None:
    register_fonts()
    add_document(
        sample,
        DocumentGroup.RULES,
        ("Правила проживання", "House rules"),
        {280: ("Тиша з 22:00 до 8:00.", "Quiet hours are from 22:00 to 8:00.")},
    )
    tariffs = add_document(
        sample,
        DocumentGroup.TARIFFS,
        ("Тарифи на воду", "Water tariff"),
        {
            380: ("28,00 грн за кубометр.", "UAH 28.00 a cubic metre."),
            20: ("32,50 грн за кубометр.", "UAH 32.50 a cubic metre."),
        },
    )
    add_document(
        sample,
        DocumentGroup.REPORTS,
        ("Звіт про витрати", "Spending report"),
        {45: ("Відремонтовано 1,2 км доріг.", "We resurfaced 1.2 km of roads.")},
    )
    add_document(
        sample,
        DocumentGroup.MINUTES,
        ("Протокол загальних зборів", "Minutes of the general meeting"),
        {60: ("Затверджено кошторис.", "The budget was approved.")},
    )
    add_document(
        sample,
        DocumentGroup.OTHER,
        ("Договір на обслуговування", "Service contract"),
        {290: ("Договір діє три роки.", "The contract runs for three years.")},
        "owner",
    )
    post = add_post(
        sample,
        "manager",
        24 * 20,
        sample.choose_text("Новий тариф на воду", "The new water tariff"),
        sample.choose_text("Діє з наступного рахунку.", "It applies from the next bill."),
    )
    post.document_id = tariffs.id
