from concurrent.futures import ThreadPoolExecutor
from datetime import datetime
from uuid import uuid4

import pytest

from tests.factories.accounts import build_auth_headers, create_user
from tests.factories.finder import SEARCH_BODY, create_finder_job
from tests.factories.market import create_coin
from tests.support.queue import take_queued_tasks
from wickline.core.jobs import JobStatus
from wickline.core.queue import Queue
from wickline.finder.quota import compute_quota
from wickline.plans.limits import Plan


def submit_search(client, headers, **changes):
    return client.post("/finder/jobs", json=SEARCH_BODY | changes, headers=headers)


def get_quota(client, headers):
    return client.get("/finder/quota", headers=headers).json()


def test_a_submission_queues_one_job_and_uses_one_search(client, headers, coin):
    response = submit_search(client, headers, symbol=" ethusdt ")

    job = response.json()
    assert response.status_code == 201
    assert (job["symbol"], job["status"], job["candidates"]) == ("ETHUSDT", "queued", [])
    assert take_queued_tasks(Queue.JOBS) == [("finder.run_search", [job["id"]])]
    assert get_quota(client, headers)["remaining"] == 2


def test_a_fourth_search_on_the_free_plan_is_refused(client, session, user, headers, coin):
    for _ in range(3):
        create_finder_job(session, user)

    response = submit_search(client, headers)

    assert (response.status_code, response.json()["limit"]) == (403, "finderSearches")
    assert "limit reached" in response.json()["message"]
    assert get_quota(client, headers)["remaining"] == 0


def test_concurrent_submissions_do_not_overdraw_the_quota(client, headers, coin):
    with ThreadPoolExecutor(8) as executor:
        responses = executor.map(lambda _: submit_search(client, headers), range(8))

    assert sorted(response.status_code for response in responses) == [201] * 3 + [403] * 5


def test_a_repeated_id_is_the_same_job_even_at_the_limit(client, session, user, headers, coin):
    for _ in range(2):
        create_finder_job(session, user)
    job_id = str(uuid4())

    with ThreadPoolExecutor(4) as executor:
        responses = executor.map(lambda _: submit_search(client, headers, id=job_id), range(4))

    assert [response.json()["id"] for response in responses] == [job_id] * 4
    assert get_quota(client, headers)["used"] == 3
    assert len(take_queued_tasks(Queue.JOBS)) == 1


@pytest.mark.parametrize(
    ("plan", "limit", "remaining"),
    [(Plan.FREE, 3, 0), (Plan.PRO, 30, 26), (Plan.PLATINUM, None, None)],
)
def test_the_quota_follows_the_plan(client, session, plan, limit, remaining):
    user = create_user(session, plan=plan)
    for _ in range(4):
        create_finder_job(session, user)

    quota = get_quota(client, build_auth_headers(user))

    assert (quota["limit"], quota["used"], quota["remaining"]) == (limit, 4, remaining)


def test_only_the_users_own_unfailed_jobs_of_this_month_use_quota(client, session, user, headers):
    create_finder_job(session, user, status=JobStatus.FAILED)
    create_finder_job(session, user, month="2020-01")
    create_finder_job(session, create_user(session))

    assert get_quota(client, headers)["used"] == 0


@pytest.mark.parametrize(
    ("now", "expected_used", "expected_reset"),
    [
        ("2026-12-31T23:59Z", 1, "2027-01-01T00:00Z"),
        ("2027-01-01T00:30+02:00", 1, "2027-01-01T00:00Z"),
        ("2027-01-01T00:00Z", 0, "2027-02-01T00:00Z"),
    ],
)
def test_the_quota_resets_with_the_utc_month(session, user, now, expected_used, expected_reset):
    create_finder_job(session, user, month="2026-12")

    quota = compute_quota(session, user, datetime.fromisoformat(now))

    assert (quota.used, quota.resets_at) == (expected_used, datetime.fromisoformat(expected_reset))


@pytest.mark.parametrize(
    ("coin_options", "changes", "status", "code"),
    [
        ({}, {}, 409, "history_too_short"),
        ({"history_ready": False}, {}, 409, "history_loading"),
        ({"active": False}, {}, 409, "coin_delisted"),
        ({}, {"symbol": "NOPEUSDT"}, 404, "unknown_coin"),
        ({}, {"timeframe": "30m"}, 403, "limit_reached"),
        ({}, {"direction": "up"}, 422, "invalid_input"),
    ],
)
def test_a_refusal_uses_no_quota(client, session, headers, coin_options, changes, status, code):
    create_coin(session, **coin_options)

    response = submit_search(client, headers, **changes)

    assert (response.status_code, response.json()["code"]) == (status, code)
    assert get_quota(client, headers)["used"] == 0


def test_platinum_can_search_the_30m_timeframe(client, session, coin):
    headers = build_auth_headers(create_user(session, plan=Plan.PLATINUM))

    assert submit_search(client, headers, timeframe="30m").status_code == 201


def test_submissions_are_rate_limited(client, headers, override_settings):
    override_settings(job_submissions_per_minute=1)
    submit_search(client, headers)

    assert submit_search(client, headers).status_code == 429


def test_another_users_job_is_not_found(client, session, headers):
    job = create_finder_job(session, create_user(session))

    assert client.get(f"/finder/jobs/{job.id}", headers=headers).status_code == 404


def test_the_id_of_another_users_job_is_refused(client, session, headers, coin):
    job = create_finder_job(session, create_user(session))

    assert submit_search(client, headers, id=str(job.id)).status_code == 404


def test_the_list_holds_the_users_searches_newest_first(client, session, user, headers):
    older, newer = create_finder_job(session, user), create_finder_job(session, user)
    create_finder_job(session, create_user(session))

    jobs = client.get("/finder/jobs", headers=headers).json()

    assert [job["id"] for job in jobs] == [str(newer.id), str(older.id)]
