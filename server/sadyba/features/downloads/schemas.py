from sadyba.core.schemas import Schema


class DownloadQuery(Schema):
    thumbnail: bool = False
