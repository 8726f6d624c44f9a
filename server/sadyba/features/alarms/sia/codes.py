"""What each SIA code means for a house."""

from sadyba.features.alarms.models import AlarmMode, IncidentKind, SecurityEventType

MODES = {
    **dict.fromkeys(["CL", "CF", "CA", "CP", "CQ", "CS"], AlarmMode.ARMED),
    **dict.fromkeys(["OP", "OA", "OQ", "OR", "OS"], AlarmMode.DISARMED),
    **dict.fromkeys(["NL", "NF", "NC"], AlarmMode.NIGHT),
}
NIGHT_OFF_CODES = {"NP", "NO"}
INCIDENTS = {
    "BA": (SecurityEventType.ALARM, IncidentKind.BURGLARY),
    "BV": (SecurityEventType.ALARM, IncidentKind.BURGLARY),
    "FA": (SecurityEventType.ALARM, IncidentKind.FIRE),
    # A heat detector.
    "KA": (SecurityEventType.ALARM, IncidentKind.FIRE),
    "GA": (SecurityEventType.ALARM, IncidentKind.GAS),
    "WA": (SecurityEventType.ALARM, IncidentKind.LEAK),
    "PA": (SecurityEventType.PANIC, None),
    "MA": (SecurityEventType.PANIC, IncidentKind.MEDICAL),
    "QA": (SecurityEventType.PANIC, IncidentKind.MEDICAL),
    "HA": (SecurityEventType.PANIC, IncidentKind.DURESS),
    "TA": (SecurityEventType.TAMPER, None),
}
# Tests, and the arming or disarming of one group, which is not the house's mode.
IGNORED_CODES = {"RP", "RX", "CG", "OG"}
