"""The TCP server of `flask sia listen`."""

import asyncio
from contextlib import suppress

from sadyba.core.logs import log_exception
from sadyba.features.alarms.sia.receiver import Receiver
from sadyba.integrations.dc09.frames import (
    FRAME_END,
    MAX_FRAME_BYTES,
    InvalidFrameError,
    Token,
    encode_frame,
    parse_frame,
)

ACCEPT_BACKLOG = 4096
# A connection is anonymous until one of its frames is acknowledged.
ANONYMOUS_TIMEOUT_SECONDS = 30
MAX_ANONYMOUS_CONNECTIONS = 5000
MAX_CONSECUTIVE_FAILURES = 50
# Reading buffered frames does not yield, so without a delay a faulty sender would stall the rest.
FAILURE_DELAY_SECONDS = 0.1


class Listener:
    def __init__(self, receiver: Receiver, idle_timeout_seconds: float) -> None:
        self.receiver = receiver
        self.idle_timeout_seconds = idle_timeout_seconds
        # An ordered set, oldest first.
        self.anonymous_writers: dict[asyncio.StreamWriter, None] = {}

    async def start_server(self, host: str, port: int) -> asyncio.Server:
        return await asyncio.start_server(
            self.serve_connection, host, port, limit=MAX_FRAME_BYTES, backlog=ACCEPT_BACKLOG
        )

    def admit_connection(self, writer: asyncio.StreamWriter) -> None:
        """At the limit, drop the oldest anonymous connection, so idle ones never lock a hub out."""
        if len(self.anonymous_writers) >= MAX_ANONYMOUS_CONNECTIONS:
            oldest_writer = next(iter(self.anonymous_writers))
            del self.anonymous_writers[oldest_writer]
            oldest_writer.transport.abort()
        self.anonymous_writers[writer] = None

    async def answer_next_frame(
        self, reader: asyncio.StreamReader, writer: asyncio.StreamWriter
    ) -> bool:
        """Return whether the frame was acknowledged. A damaged frame gets no reply."""
        try:
            frame = parse_frame(await reader.readuntil(FRAME_END))
        except InvalidFrameError:
            return False
        reply = await self.receiver.answer_frame(frame)
        writer.write(encode_frame(reply))
        await writer.drain()
        return reply.token == Token.ACK

    async def answer_frames(
        self, reader: asyncio.StreamReader, writer: asyncio.StreamWriter
    ) -> None:
        failure_count = 0
        async with asyncio.timeout(ANONYMOUS_TIMEOUT_SECONDS) as timeout:
            while failure_count < MAX_CONSECUTIVE_FAILURES:
                if await self.answer_next_frame(reader, writer):
                    failure_count = 0
                    self.anonymous_writers.pop(writer, None)
                    timeout.reschedule(
                        asyncio.get_running_loop().time() + self.idle_timeout_seconds
                    )
                else:
                    failure_count += 1
                    await asyncio.sleep(FAILURE_DELAY_SECONDS)

    async def serve_connection(
        self, reader: asyncio.StreamReader, writer: asyncio.StreamWriter
    ) -> None:
        self.admit_connection(writer)
        try:
            with suppress(OSError, asyncio.IncompleteReadError, asyncio.LimitOverrunError):
                await self.answer_frames(reader, writer)
        except Exception as error:
            # The hub gets no ACK, so it sends the frame again.
            log_exception("A DC-09 frame", error)
        finally:
            self.anonymous_writers.pop(writer, None)
            writer.transport.abort()
