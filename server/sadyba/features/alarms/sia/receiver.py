"""Answers one frame. Database work runs in threads, and an incident waits behind nothing else."""

import asyncio
import logging
from collections.abc import Callable
from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta
from typing import TypeVar

from flask import Flask

from sadyba.core.time.clock import get_now
from sadyba.features.alarms.sia.messages import HubMessage, fetch_keys, store_message
from sadyba.integrations.dc09.content import (
    build_ack,
    build_nak,
    build_unsupported_reply,
    decrypt_content,
    ends_with_ack,
)
from sadyba.integrations.dc09.events import parse_events
from sadyba.integrations.dc09.frames import Frame, InvalidFrameError, Token

# The protocol's time window.
MAX_FRAME_AGE = timedelta(seconds=40)
MAX_CLOCK_LEAD = timedelta(seconds=20)
SUPPORTED_TOKENS = {Token.SIA, Token.CONTACT_ID, Token.LINK_TEST}
INCIDENT_THREAD_COUNT = 4
ROUTINE_THREAD_COUNT = 2

ArgumentT = TypeVar("ArgumentT")
ResultT = TypeVar("ResultT")

logger = logging.getLogger(__name__)


def authenticate_frame(frame: Frame, key: str) -> HubMessage:
    content = decrypt_content(frame, key.encode())
    if ends_with_ack(frame, key.encode()):
        raise InvalidFrameError("The timestamp is copied from an ACK")
    age = get_now() - content.sent_at
    if not -MAX_CLOCK_LEAD <= age <= MAX_FRAME_AGE:
        raise InvalidFrameError(f"The timestamp is {age.total_seconds():.0f} s old")
    events = [] if frame.token == Token.LINK_TEST else parse_events(frame.token, content.data)
    if not events and frame.token != Token.LINK_TEST:
        logger.warning("Account %s sent %s data with no code", frame.account, frame.token)
    return HubMessage(frame.account.upper(), key, frame.sequence, content, events)


class Receiver:
    def __init__(self, app: Flask) -> None:
        self.app = app
        self.key_executor = ThreadPoolExecutor(1)
        self.incident_executor = ThreadPoolExecutor(INCIDENT_THREAD_COUNT)
        self.routine_executor = ThreadPoolExecutor(ROUTINE_THREAD_COUNT)
        self.key_query_lock = asyncio.Lock()
        self.pending_numbers: set[str] = set()
        self.next_key_query: asyncio.Task[dict[str, str]] | None = None

    async def run_in_context(
        self,
        executor: ThreadPoolExecutor,
        function: Callable[[ArgumentT], ResultT],
        argument: ArgumentT,
    ) -> ResultT:
        def call_function() -> ResultT:
            with self.app.app_context():
                return function(argument)

        return await asyncio.get_running_loop().run_in_executor(executor, call_function)

    async def query_pending_keys(self) -> dict[str, str]:
        async with self.key_query_lock:
            numbers, self.pending_numbers, self.next_key_query = self.pending_numbers, set(), None
            return await self.run_in_context(self.key_executor, fetch_keys, numbers)

    async def find_key(self, account_number: str) -> str | None:
        """The frames that arrive during one query share the next, so a burst forms no queue."""
        self.pending_numbers.add(account_number)
        if self.next_key_query is None:
            self.next_key_query = asyncio.create_task(self.query_pending_keys())
        return (await asyncio.shield(self.next_key_query)).get(account_number)

    async def answer_frame(self, frame: Frame) -> Frame:
        """Return an ACK only after the message is committed."""
        if frame.token not in SUPPORTED_TOKENS:
            return build_unsupported_reply(frame)
        key = await self.find_key(frame.account.upper())
        if key is None:
            return build_nak(get_now())
        try:
            message = authenticate_frame(frame, key)
        except InvalidFrameError as error:
            logger.warning("Refused a frame of account %s: %s", frame.account, error)
            return build_nak(get_now())
        executor = self.incident_executor if message.has_incident else self.routine_executor
        if await self.run_in_context(executor, store_message, message):
            return build_ack(frame, key.encode(), get_now())
        return build_nak(get_now())
