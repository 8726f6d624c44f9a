import asyncio
import resource
import sys
from urllib.parse import urlsplit

import click
from flask.cli import AppGroup, ScriptInfo, pass_script_info

from sadyba.features.alarms.sia.accounts import get_offline_timeout
from sadyba.features.alarms.sia.listener import Listener
from sadyba.features.alarms.sia.receiver import Receiver

# Each connection is an open file, and many systems allow 1,024 by default.
OPEN_FILE_LIMIT = 65_536
# An incident's thread waits this long for the GIL after each statement. The default is 5 ms.
SWITCH_INTERVAL_SECONDS = 0.0002

sia_commands = AppGroup("sia", help="Receive the alarm hubs' SIA DC-09 messages.")


def parse_address(address: str) -> tuple[str, int]:
    try:
        parts = urlsplit(f"//{address}")
        if parts.hostname and parts.port:
            return parts.hostname, parts.port
    except ValueError:
        pass
    raise click.BadParameter(f"expected HOST:PORT, got {address!r}", param_hint="--bind")


def increase_open_file_limit() -> None:
    soft_limit, hard_limit = resource.getrlimit(resource.RLIMIT_NOFILE)
    maximum = OPEN_FILE_LIMIT if hard_limit == resource.RLIM_INFINITY else hard_limit
    limit = max(soft_limit, min(OPEN_FILE_LIMIT, maximum))
    resource.setrlimit(resource.RLIMIT_NOFILE, (limit, hard_limit))


async def run_listener(listener: Listener, host: str, port: int) -> None:
    try:
        server = await listener.start_server(host, port)
    except OSError as error:
        raise click.ClickException(f"Cannot listen on {host}:{port}: {error.strerror}") from None
    click.echo(f"Listening for DC-09 on {host}:{port}")
    await server.serve_forever()


@sia_commands.command("listen")
@click.option("--bind", required=True, metavar="HOST:PORT", help="The TCP address to listen on.")
@pass_script_info
def listen_for_hubs(script_info: ScriptInfo, bind: str) -> None:
    """Receive hubs' messages until the process is stopped."""
    host, port = parse_address(bind)
    increase_open_file_limit()
    sys.setswitchinterval(SWITCH_INTERVAL_SECONDS)
    listener = Listener(Receiver(script_info.load_app()), get_offline_timeout().total_seconds())
    asyncio.run(run_listener(listener, host, port))
