"""The development server: the API with a mail sink, a receipt lookup stand-in and demo data."""

import os
from threading import Thread

import click
from celery import Celery
from celery.beat import Scheduler, Service
from celery.contrib.testing.worker import start_worker
from flask_cors import CORS
from flask_migrate import upgrade

from dev.databases import create_database_if_missing, drop_database
from dev.demo.accounts import TEST_LOGINS
from dev.demo.catalogue import get_demo_products
from dev.demo.loading import load_demo_data
from dev.mail_sink import MailSink, ReceivedMessage, create_mailbox_app
from dev.receipt_lookup import create_lookup_app
from dev.servers import serve_in_background
from dev.settings import create_dev_settings, get_database_url
from tillfinch.app import create_app


def _print_message(message: ReceivedMessage) -> None:
    click.echo(f"Mail to {message.to}: {message.subject}")


def _print_addresses(host: str, port: int, mailbox_port: int) -> None:
    barcodes = ", ".join(product.gtin for product in get_demo_products()[:3])
    click.echo(f"API            http://{host}:{port}")
    click.echo(f"Sign-in codes  http://127.0.0.1:{mailbox_port}")
    click.echo(f"Test logins    {', '.join(TEST_LOGINS)}")
    click.echo(f"Demo barcodes  {barcodes}")


def _start_beat(celery: Celery) -> None:
    beat = Service(celery, scheduler_cls=Scheduler)
    Thread(target=beat.start, daemon=True).start()


@click.command()
@click.option("--host", default="127.0.0.1", envvar="API_HOST", show_default=True)
@click.option("--port", default=8000, envvar="API_PORT", show_default=True)
@click.option("--smtp-port", default=8026, show_default=True)
@click.option("--mailbox-port", default=8025, show_default=True)
@click.option("--drop-database", "should_drop", is_flag=True, help="Drop the database and exit.")
def run_server(host: str, port: int, smtp_port: int, mailbox_port: int, should_drop: bool) -> None:
    if should_drop:
        drop_database(get_database_url())
        return
    create_database_if_missing(get_database_url())

    mail_sink = MailSink(smtp_port, on_message=_print_message)
    mail_sink.start()
    serve_in_background(create_mailbox_app(mail_sink), mailbox_port)
    lookup_server = serve_in_background(create_lookup_app())

    app = create_app(
        create_dev_settings(
            redis_url=os.environ.get("REDIS_URL"),
            mail_port=smtp_port,
            receipt_lookup_url=f"http://127.0.0.1:{lookup_server.port}/",
        )
    )
    # The browser preview is served from another origin. Phones send no preflight requests.
    CORS(app, max_age=600)
    with app.app_context():
        upgrade()
        load_demo_data()

    celery = app.extensions["celery"]
    with start_worker(celery, pool="threads", concurrency=4, perform_ping_check=False):
        _start_beat(celery)
        _print_addresses(host, port, mailbox_port)
        app.extensions["socketio"].run(app, host, port, allow_unsafe_werkzeug=True)


if __name__ == "__main__":
    run_server()
