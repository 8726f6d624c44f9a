from sadyba.core.schemas import Schema


class NoticeSection(Schema):
    name: str
    title: str
    paragraphs: list[str]


class NoticeResponse(Schema):
    title: str
    introduction: str
    sections: list[NoticeSection]
