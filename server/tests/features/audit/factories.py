def list_sentences(manager, **query):
    """Return the log's sentences, oldest first."""
    return [entry["text"] for entry in reversed(manager.list_items("/audit-entries", **query))]


def get_last_entry(manager):
    return manager.list_items("/audit-entries")[0]
