"""Creates a sample town, dated relative to today. Each module here seeds one feature."""

from collections.abc import Iterable
from importlib import import_module
from pkgutil import iter_modules

from dev.server.sample_town import SampleTown, create_sample_town
from sadyba.core.db.database import db
from sadyba.core.text.i18n import Language


def list_features() -> list[str]:
    return [module.name for module in iter_modules(__path__)]


def seed_town(
    language: Language = Language.UK,
    email_domain: str = "sadyba.test",
    features: Iterable[str] | None = None,
) -> SampleTown:
    """Create the town with its people, and the records of `features` (by default, of all)."""
    sample = create_sample_town(language, email_domain)
    for feature in list_features() if features is None else features:
        import_module(f"{__name__}.{feature}").seed_feature(sample)
        db.session.flush()
    db.session.commit()
    return sample
