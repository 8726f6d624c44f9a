"""A hub that builds its frames with pysiaalarm's cipher and CRC instead of ours."""

import re
import socket
from datetime import timedelta
from itertools import count

from pysiaalarm import SIAAccount, SIAEvent

from sadyba.core.time.clock import get_now

REPLY_TIMEOUT_SECONDS = 30


def wrap_message(message):
    return f"\n{SIAEvent._crc_calc(message)}{len(message):04X}{message}\r".encode()


class FakeHub:
    def __init__(self, address, account, key):
        self.address, self.account, self.key = address, account, key
        self.sequences = count(1)

    def build_frame(self, data, *, token="SIA-DCS", age_seconds=0, sequence=None, padding=""):
        sent_at = get_now() - timedelta(seconds=age_seconds)
        content = (f"|#{self.account}|{data}" if data else "") + f"]_{sent_at:%H:%M:%S,%m-%d-%Y}"
        cipher = SIAEvent(sia_account=SIAAccount(self.account, self.key))
        body = cipher.encrypt_content(padding + content)
        sequence = sequence or next(self.sequences)
        return wrap_message(f'"*{token}"{sequence:04}L0#{self.account}[{body}')

    def connect(self):
        return socket.create_connection(self.address, REPLY_TIMEOUT_SECONDS)

    def send_bytes(self, data):
        """Return the tokens of all replies, such as `["*ACK"]`."""
        with self.connect() as connection:
            connection.sendall(data)
            return read_tokens(connection)

    def send_data(self, data, **options):
        return self.send_bytes(self.build_frame(data, **options))


def read_tokens(connection):
    connection.shutdown(socket.SHUT_WR)
    return re.findall(r'"(.+?)"', connection.makefile().read())
