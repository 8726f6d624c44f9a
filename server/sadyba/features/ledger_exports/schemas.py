from sadyba.core.schemas import Schema
from sadyba.core.time.months import Period


class MonthExportQuery(Schema):
    period: Period
