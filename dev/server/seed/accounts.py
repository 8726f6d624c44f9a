from dev.server.sample_town import SampleTown, add_record
from sadyba.core.access import Role
from sadyba.features.accounts.invites import build_invite


def seed_feature(sample: SampleTown) -> None:
    town_id, houses, users = sample.town.id, sample.houses, sample.users
    add_record(build_invite(town_id, Role.OWNER, houses["5"], users["manager"].id))
    add_record(build_invite(town_id, Role.RESIDENT, houses["12"], users["owner"].id))
