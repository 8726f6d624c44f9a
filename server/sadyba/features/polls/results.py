"""The result of a closed poll, as a sentence and as a PDF. Both show totals only."""

from babel.dates import format_datetime
from babel.numbers import format_percent
from flask_babel import get_locale
from flask_babel import gettext as _

from sadyba.core.access import Actor
from sadyba.core.errors import ConflictError
from sadyba.documents.pdf import Document, SummaryBlock, TableBlock, TableColumn, TextBlock
from sadyba.features.polls.models import PollStatus, get_quorum_count
from sadyba.features.polls.schemas import PollResponse


def describe_result(vote_counts: dict[str, int], quorum_count: int | None) -> str:
    """`vote_counts` maps the label of each option to its votes."""
    highest_count = max(vote_counts.values())
    winners = [label for label, count in vote_counts.items() if count == highest_count]
    if sum(vote_counts.values()) < (quorum_count or 0):
        return _("No quorum")
    if highest_count == 0:
        return _("Poll closed with no votes")
    if len(winners) > 1:
        return _("Poll ended in a tie")
    return _("Poll result: %(label)s", label=winners[0])


def format_share(count: int, total_count: int) -> str:
    return format_percent(count / total_count if total_count else 0, "0.#%", get_locale())


def build_result_document(actor: Actor, poll: PollResponse) -> Document:
    if poll.status is not PollStatus.CLOSED:
        raise ConflictError("poll_not_closed", _("The result is ready once the poll closes."))
    vote_counts = {option.label: option.vote_count or 0 for option in poll.options}
    quorum_count = get_quorum_count(poll.quorum_percent, poll.eligible_count)
    table = TableBlock(
        [
            TableColumn(_("Option"), 5),
            TableColumn(_("Votes"), 1, is_numeric=True),
            TableColumn(_("Share"), 1, is_numeric=True),
        ],
        [
            (label, str(count), format_share(count, poll.vote_count))
            for label, count in vote_counts.items()
        ],
    )
    voter_label = _("Houses with a vote") if poll.per_house else _("Residents with a vote")
    figures = [(voter_label, str(poll.eligible_count))]
    if quorum_count is not None:
        figures.append((_("Quorum"), f"{quorum_count} ({poll.quorum_percent}%)"))
    turnout = format_share(poll.vote_count, poll.eligible_count)
    figures.append((_("Voted"), f"{poll.vote_count} ({turnout})"))
    closed_at = format_datetime(
        poll.closes_at, "d MMMM y, HH:mm", tzinfo=actor.timezone, locale=get_locale()
    )
    return Document(
        issuer=actor.town_name,
        title=poll.question,
        subtitle=_("Voting closed on %(time)s.", time=closed_at),
        blocks=[
            TextBlock(describe_result(vote_counts, quorum_count), is_heading=True),
            table,
            SummaryBlock(figures),
            TextBlock(_("Votes are confidential, so this document shows totals only.")),
        ],
    )
