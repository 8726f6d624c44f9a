from tests.support.live_server import post_json, run_api
from tests.support.recorders import run_due_jobs


def test_api_starts_and_stores_jobs_without_redis(redis, settings, mail_inbox, manager):
    with redis.stop_temporarily(), run_api(settings) as api_url:
        post_response = post_json(f"{api_url}/posts", manager, {"title": "A", "body": "B"})
        code_response = post_json(f"{api_url}/auth/request", manager, {"email": "new@sadyba.test"})
    run_due_jobs()

    assert (post_response.status_code, code_response.status_code) == (201, 200)
    assert len(mail_inbox) == 1
