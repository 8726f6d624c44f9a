from sadyba.core.database import db
from sadyba.features.accounts.models import SignInCode
from sadyba.features.accounts.sign_in import hash_code
from tests.support.client import ApiClient


def build_verification(email, invite_code):
    """Store a sign-in code for `email` and return the body of `POST /auth/verify`."""
    db.session.add(SignInCode(email=email, code_hash=hash_code(email, "123456")))
    db.session.commit()
    return {"email": email, "code": "123456", "inviteCode": invite_code}


def join_house(manager, house, email="buyer@sadyba.test", role="owner"):
    """Invite `email` to `house` and return the new member's client."""
    invite = manager.post("/invites", {"role": role, "houseId": house.id}).json
    response = ApiClient().post("/auth/verify", build_verification(email, invite["code"]))
    assert response.status_code == 200, response.json
    return ApiClient(response.json["token"])
