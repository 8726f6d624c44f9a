from contextlib import suppress
from random import Random

import pytest

from sadyba.integrations.dc09.content import create_cipher, decrypt_content
from sadyba.integrations.dc09.events import parse_events
from sadyba.integrations.dc09.frames import InvalidFrameError, parse_frame
from tests.features.alarms.sia.frames import FakeHub, wrap_message

KEY = "A" * 16
FUZZ_SEED = 9
FUZZ_CASE_COUNT = 5000


# Both frames are from pysiaalarm's test cases. Only the link test is encrypted with KEY.
LINK_TEST_FRAME = (
    b'\n76D80055"*NULL"0000R0L0#AAAB['
    b"B4BC8B40D0E6D959D6BEA78E88CC0B2155741A3C44FBB96D476A3E557CAD64D9\r"
)
OTHER_KEY_FRAME = (
    b'\n60AB0078"*SIA-DCS"5994L0#AAA[5AB718E008C616BF16F6468033A11326'
    b"B0F7546CAB230910BCA10E4DEBA42283C436E4F8EFF50931070DDE36D5BB5F0C\r"
)


def test_third_party_link_test_is_decrypted():
    content = decrypt_content(parse_frame(LINK_TEST_FRAME), KEY.encode())

    assert (content.data, content.sent_at.isoformat()) == ("", "2020-07-05T18:24:52+00:00")


def test_third_party_frame_under_another_key_is_refused():
    frame = parse_frame(OTHER_KEY_FRAME)

    with pytest.raises(InvalidFrameError, match="key is wrong"):
        decrypt_content(frame, KEY.encode())


@pytest.mark.parametrize(
    ("data", "expected"),
    [
        ("Nri1CL0^VX FRONTE ^", [("CL", None)]),
        ("Nri04/OP001NM", [("OP", 1)]),
        ("NFA129", [("FA", 129)]),
        ("NNL501", [("NL", 501)]),
        ("NL501", [("NL", 501)]),
        ("Nti12:30/id5/ri1/BA01/FA02", [("BA", 1), ("FA", 2)]),
        ("Nri1/CL1^Hall/BA^", [("CL", 1)]),
    ],
)
def test_sia_data_variants(data, expected):
    assert parse_events("SIA-DCS", data) == expected


def test_wrong_crc_is_refused():
    frame = FakeHub(None, "AAA", KEY).build_frame("Nri1/CL1")

    with pytest.raises(InvalidFrameError):
        parse_frame(frame.replace(b"L0#", b"L1#"))


def mutate_bytes(random, data):
    start = random.randrange(len(data))
    punctuation = bytes(random.choices(b'|[]#/^_"*:0N', k=random.randrange(4)))
    insertion = random.choice([punctuation, random.randbytes(random.randrange(4))])
    return data[:start] + insertion + data[start + random.randrange(4) :]


def test_mutated_frames_raise_only_invalid_frame_error():
    random, parsed_count = Random(FUZZ_SEED), 0
    for _index in range(FUZZ_CASE_COUNT):
        plaintext = mutate_bytes(random, b"|#AAA|Nri1/BA01^Hall^][X1]_09:41:50,01-11-2027")
        body = create_cipher(KEY.encode()).encryptor().update(plaintext.rjust(64, b"0")).hex()
        message = f'"*SIA-DCS"0001R0L0#AAA[{body}'
        mutated_message = mutate_bytes(random, message.encode()).decode("latin-1")
        frames = [wrap_message(message), wrap_message(mutated_message)]
        for data in [*frames, mutate_bytes(random, frames[0]), random.randbytes(80)]:
            with suppress(InvalidFrameError):
                frame = parse_frame(data)
                content = decrypt_content(frame, KEY.encode())
                parse_events("ADM-CID", content.data)
                parsed_count += bool(parse_events(frame.token, content.data))

    assert parsed_count > FUZZ_CASE_COUNT / 10
