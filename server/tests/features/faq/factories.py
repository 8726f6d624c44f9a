from factory import Dict, LazyAttribute, Sequence

from sadyba.features.faq.models import FaqItem
from tests.support.factories import RecordFactory

FAQ_FIELDS = {
    "question": {"uk": "Де паркуватися?", "en": "Where do I park?"},
    "answer": {"uk": "Біля воріт.", "en": "By the gate."},
}


class FaqItemFactory(RecordFactory):
    """Takes `town`."""

    class Meta:
        model = FaqItem

    class Params:
        town = None

    town_id = LazyAttribute(lambda item: item.town.id)
    question = Dict(FAQ_FIELDS["question"])
    answer = Dict(FAQ_FIELDS["answer"])
    position = Sequence(int)
