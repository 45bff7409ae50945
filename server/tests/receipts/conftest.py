from dataclasses import replace

import pytest
from flask import Flask, request

from dev.servers import serve_in_background
from tests.receipts.documents import CODE, build_document
from tests.receipts.factories import create_receipt
from tillfinch.receipts import tasks


class ScriptedLookup:
    """Answers with each of `responses` in turn, then repeats the last. A callable is called."""

    def __init__(self):
        self.responses = []
        self.requests = []
        app = Flask(__name__)
        app.post("/")(self.respond)
        self.server = serve_in_background(app)
        self.url = f"http://127.0.0.1:{self.server.port}/"

    def respond(self):
        self.requests.append({"body": request.json, "authorization": request.authorization})
        response = self.responses.pop(0) if len(self.responses) > 1 else self.responses[0]
        return response() if callable(response) else response


@pytest.fixture(scope="session")
def running_lookup():
    lookup = ScriptedLookup()
    yield lookup
    lookup.server.shutdown()


@pytest.fixture
def lookup(running_lookup, override_settings):
    running_lookup.responses.clear()
    running_lookup.requests.clear()
    override_settings(receipt_lookup_url=running_lookup.url)
    return running_lookup


@pytest.fixture
def queued_tasks(monkeypatch):
    """Replaces the broker with a list of (arguments, countdown) pairs."""
    messages = []
    monkeypatch.setattr(
        tasks.fetch_items,
        "apply_async",
        lambda arguments, countdown: messages.append((arguments, countdown)),
    )
    return messages


@pytest.fixture
def run_queued_tasks(queued_tasks):
    """Runs tasks until none is queued, without waiting, and returns their countdowns."""

    def run():
        countdowns = []
        while queued_tasks:
            arguments, countdown = queued_tasks.pop(0)
            countdowns.append(countdown)
            tasks.fetch_items(*arguments)
        return countdowns

    return run


@pytest.fixture
def create_fetched_receipt(member_client, lookup, run_queued_tasks):
    """Creates a receipt, fetches `lines` for it and returns its URL."""

    def create(*lines, client=member_client, **fields):
        total_minor = sum(line["sum"] for line in lines)
        receipt_url = create_receipt(client, totalMinor=total_minor, **fields)
        receipt = client.get(receipt_url).json
        code = replace(
            CODE,
            fiscal_drive=receipt["fiscalDrive"],
            doc_number=receipt["docNumber"],
            total_minor=total_minor,
        )
        lookup.responses[:] = [build_document(code, items=lines)]
        client.post(f"{receipt_url}/fetch-items")
        run_queued_tasks()
        return receipt_url

    return create
