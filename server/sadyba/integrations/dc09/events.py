"""Reads the events in the data of a SIA-DCS or ADM-CID message."""

import re
from typing import NamedTuple

from sadyba.integrations.dc09.frames import Token

# `N` or `O` (new or old event), unless it is the first letter of a code such as `NL`.
FUNCTION_CODE_PATTERN = re.compile(r"^[NO](?=[a-z/]|[A-Z]{2})")
LABEL_PATTERN = re.compile(r"\^[^^]*\^?|\*'[^']*'")
# Lower-case modifiers, such as the area `ri1`, may precede the code and its address.
SIA_EVENT_PATTERN = re.compile(r"(?:[a-z]{2}[0-9:.-]*)*(?P<code>[A-Z]{2})(?P<address>[0-9]{0,9})")
CONTACT_ID_PATTERN = re.compile(r"(?P<code>[0-9]{4}) ?[0-9A-F]{2} ?(?P<address>[0-9]{3})")

# A Contact ID code starts with 1 for an event or a disarming, and 3 for a restore or an arming.
CONTACT_ID_CODES = {
    "MA": "1100 1101 1102",
    "FA": "1110 1111 1112 1114 1115 1116 1117 1158",
    "WA": "1113 1154",
    "PA": "1120 1123",
    "HA": "1121 1122 1124 1125 1146",
    "BA": "1130 1131 1132 1133 1134 1135 1136 1139 1140",
    "TA": "1137 1144 1145 1383",
    "GA": "1151 1162",
    "OP": "1400 1401 1403 1407 1408 1409",
    "CL": "3400 3401 3403 3407 3408 3409",
    "OG": "1402 1456",
    "CG": "3402 3456",
    "NP": "1441 1442",
    "NL": "3441 3442",
    "RP": "1601 1602",
}
SIA_CODES_BY_CONTACT_ID = {
    number: code for code, numbers in CONTACT_ID_CODES.items() for number in numbers.split()
}


class Event(NamedTuple):
    # A two-letter SIA code, or a Contact ID code that has no equivalent here.
    code: str
    # The zone of an alarm or the user of an arming. None for 0, which means the hub itself.
    address: int | None


def parse_events(token: str, data: str) -> list[Event]:
    if token == Token.CONTACT_ID:
        matches = [CONTACT_ID_PATTERN.match(data)]
    else:
        blocks = LABEL_PATTERN.sub("", FUNCTION_CODE_PATTERN.sub("", data)).split("/")
        matches = [SIA_EVENT_PATTERN.match(block) for block in blocks]
    return [
        Event(
            SIA_CODES_BY_CONTACT_ID.get(match["code"], match["code"]),
            int(match["address"] or 0) or None,
        )
        for match in matches
        if match
    ]
