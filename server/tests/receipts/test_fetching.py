from contextlib import ExitStack
from datetime import timedelta
from threading import Event

import httpx
import pytest
from kombu.exceptions import OperationalError
from pydantic import SecretStr
from sqlalchemy import select, update

from dev.ports import find_free_port
from dev.processes import (
    WAIT_TIMEOUT_SECONDS,
    build_environment,
    kill_process_group,
    run_celery,
    run_gunicorn,
    run_redis,
    wait_until,
)
from tests.receipts.documents import CODE, build_document, build_line
from tests.receipts.factories import add_item, create_receipt, get_items
from tillfinch.database import db, get_utc_now
from tillfinch.receipts import tasks
from tillfinch.receipts.lookup import MAX_RESPONSE_BYTES
from tillfinch.receipts.models import Receipt, ReceiptState

NOT_READY = {"code": 2, "data": "Not ready yet"}


@pytest.fixture
def receipt_url(member_client):
    return create_receipt(member_client, docNumber=CODE.doc_number)


@pytest.fixture
def fetch_receipt(member_client, receipt_url, lookup, run_queued_tasks):
    """Fetches the receipt's items from a lookup that gives `responses`, and returns the receipt."""

    def fetch(*responses):
        lookup.responses[:] = responses
        member_client.post(f"{receipt_url}/fetch-items")
        run_queued_tasks()
        return member_client.get(receipt_url).json

    return fetch


def get_outcome(receipt):
    return receipt["state"], receipt["fetchFailure"]


def expire_fetch_deadlines():
    db.session.execute(update(Receipt).values(fetch_deadline=get_utc_now() - timedelta(seconds=1)))
    db.session.commit()


def test_a_fetch_itemizes_the_receipt_and_names_the_store(fetch_receipt):
    lines = [build_line("Бананы", 11616, price=8000, quantity=1.452), build_line("Хлеб", 18384)]

    receipt = fetch_receipt(build_document(items=lines))

    assert (receipt["state"], receipt["storeName"]) == ("itemized", "Рябина")
    assert [(item["qty"], item["sumMinor"], item["category"]) for item in receipt["items"]] == [
        (1.452, 11616, "fruit_vegetables"),
        (1, 18384, "bakery"),
    ]


def test_the_request_holds_the_code_and_the_token(fetch_receipt, lookup, override_settings):
    override_settings(receipt_lookup_token=SecretStr("operator-token"))

    fetch_receipt(build_document())

    assert lookup.requests[0]["authorization"].token == "operator-token"
    assert lookup.requests[0]["body"] == {
        "t": "20240105T123000",
        "s": "300.00",
        "fn": "9999078900001235",
        "i": "12345",
        "fp": "3456789012",
        "n": "1",
    }


def test_a_repeated_request_enqueues_one_task(member_client, receipt_url, lookup, queued_tasks):
    states = [member_client.post(f"{receipt_url}/fetch-items").json["state"] for _ in range(2)]

    assert states == ["fetching", "fetching"]
    assert len(queued_tasks) == 1


def test_a_redelivered_task_adds_no_items(
    member_client, receipt_url, lookup, queued_tasks, run_queued_tasks
):
    lookup.responses[:] = [build_document()]
    member_client.post(f"{receipt_url}/fetch-items")
    queued_tasks.append(queued_tasks[0])

    run_queued_tasks()

    assert len(get_items(member_client, receipt_url)) == 1


def test_fetched_items_are_not_fetched_again(fetch_receipt, lookup):
    fetch_receipt(build_document())

    assert len(fetch_receipt(build_document())["items"]) == 1
    assert len(lookup.requests) == 1


def test_the_owner_hears_of_the_result(
    member, member_client, receipt_url, lookup, run_queued_tasks, connect_socket
):
    lookup.responses[:] = [build_document()]
    member_client.post(f"{receipt_url}/fetch-items")
    socket = connect_socket(member)

    run_queued_tasks()

    assert [event["args"][0]["topic"] for event in socket.get_received()] == ["receipts"]


@pytest.mark.parametrize("response", [NOT_READY, {"code": 3}, ("", 202), ("", 429)])
def test_a_transient_answer_is_retried(fetch_receipt, response):
    assert fetch_receipt(response, response, build_document())["state"] == "itemized"


def test_retries_back_off_and_stop(member_client, receipt_url, lookup, run_queued_tasks):
    lookup.responses[:] = [("", 429, {"Retry-After": "3"}), NOT_READY]
    member_client.post(f"{receipt_url}/fetch-items")

    assert run_queued_tasks() == [0, 3, 4, 8, 16]
    assert get_outcome(member_client.get(receipt_url).json) == ("fetchFailed", "notReady")


@pytest.mark.parametrize(
    ("response", "expected_failure"),
    [
        ({"code": 0, "data": "Invalid receipt"}, "noDocument"),
        (build_document(items=[]), "noDocument"),
        pytest.param(" " * (MAX_RESPONSE_BYTES + 1), "noDocument", id="oversized"),
        (("", 404), "noDocument"),
        (("", 503), "unreachable"),
        (("", 429, {"Retry-After": "3600"}), "rateLimited"),
        (build_document(totalSum=29999), "mismatch"),
    ],
)
def test_a_final_answer_fails_at_once_and_keeps_the_total(
    fetch_receipt, lookup, response, expected_failure
):
    receipt = fetch_receipt(response)

    assert get_outcome(receipt) == ("fetchFailed", expected_failure)
    assert (receipt["totalMinor"], receipt["items"], len(lookup.requests)) == (30000, [], 1)


def test_an_unreachable_endpoint_fails_at_once(fetch_receipt, override_settings):
    override_settings(receipt_lookup_url=f"http://127.0.0.1:{find_free_port()}/")

    assert get_outcome(fetch_receipt()) == ("fetchFailed", "unreachable")


def test_a_server_without_an_endpoint_fails_cleanly(fetch_receipt, override_settings):
    override_settings(receipt_lookup_url=None)

    assert get_outcome(fetch_receipt()) == ("fetchFailed", "notConfigured")


def test_an_unavailable_broker_fails_the_fetch(member_client, receipt_url, lookup, monkeypatch):
    def refuse_message(*args, **kwargs):
        raise OperationalError

    monkeypatch.setattr(tasks.fetch_items, "apply_async", refuse_message)

    assert member_client.post(f"{receipt_url}/fetch-items").json["state"] == "fetchFailed"


def test_a_retry_keeps_the_edits_and_counts_an_entered_item_once(
    member_client, receipt_url, fetch_receipt
):
    fetch_receipt(("", 503))
    member_client.patch(receipt_url, json={"storeName": "Corner shop"})
    add_item(member_client, receipt_url, name="Tip", sumMinor=500)
    add_item(member_client, receipt_url, name="Cat's milk", sumMinor=10000, category="pets")

    lines = [build_line("Хлеб", 20000), build_line("Молоко", 10000)]
    receipt = fetch_receipt(build_document(items=lines))

    assert receipt["storeName"] == "Corner shop"
    assert [item["name"] for item in receipt["items"]] == ["Хлеб", "Cat's milk", "Tip"]
    assert receipt["items"][1]["category"] == "pets"


def test_the_sweep_times_out_an_overdue_fetch(member_client, receipt_url, lookup, queued_tasks):
    member_client.post(f"{receipt_url}/fetch-items")
    expire_fetch_deadlines()

    tasks.fail_overdue_fetches()

    assert db.session.scalar(select(Receipt.state)) is ReceiptState.FETCH_FAILED


def test_the_list_times_out_an_overdue_fetch(member_client, receipt_url, lookup, queued_tasks):
    member_client.post(f"{receipt_url}/fetch-items")
    expire_fetch_deadlines()

    assert member_client.get("/receipts?month=2024-01").json["items"][0]["state"] == "fetchFailed"


def test_a_killed_worker_leaves_no_receipt_fetching(app, member_client, receipt_url, lookup):
    is_worker_killed = Event()
    lookup.responses[:] = [lambda: is_worker_killed.wait() and ("", 503), build_document()]

    with ExitStack() as stack:
        stack.callback(is_worker_killed.set)
        environment = build_environment(
            app.config["SETTINGS"], redis_url=stack.enter_context(run_redis())
        )
        api_url = stack.enter_context(run_gunicorn(environment))
        headers = {"Authorization": member_client.environ_base["HTTP_AUTHORIZATION"]}
        worker = stack.enter_context(run_celery(environment, "worker", "--concurrency", "1"))
        httpx.post(
            f"{api_url}{receipt_url}/fetch-items", headers=headers, timeout=WAIT_TIMEOUT_SECONDS
        )
        wait_until(lambda: lookup.requests)

        kill_process_group(worker)
        assert member_client.get(receipt_url).json["state"] == "fetching"
        expire_fetch_deadlines()
        assert get_outcome(member_client.get(receipt_url).json) == ("fetchFailed", "timeout")

        stack.enter_context(run_celery(environment, "worker", "--concurrency", "1"))
        httpx.post(
            f"{api_url}{receipt_url}/fetch-items", headers=headers, timeout=WAIT_TIMEOUT_SECONDS
        )
        wait_until(lambda: member_client.get(receipt_url).json["state"] != "fetching")
        assert len(get_items(member_client, receipt_url)) == 1
