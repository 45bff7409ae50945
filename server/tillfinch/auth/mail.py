import smtplib
import ssl

import structlog
from flask import Flask, current_app
from flask_mail import Connection, Mail, Message

from tillfinch.config import Settings, get_settings
from tillfinch.errors import ApiError
from tillfinch.logs import describe_exception

SMTP_TIMEOUT_SECONDS = 5

logger = structlog.get_logger()


class VerifiedConnection(Connection):
    """Adds the timeout and the certificate check that Flask-Mail's connection lacks."""

    def configure_host(self) -> smtplib.SMTP:
        settings = get_settings()
        address = (settings.mail_server, settings.mail_port)
        host: smtplib.SMTP
        if settings.mail_security == "tls":
            host = smtplib.SMTP_SSL(
                *address, timeout=SMTP_TIMEOUT_SECONDS, context=ssl.create_default_context()
            )
        else:
            host = smtplib.SMTP(*address, timeout=SMTP_TIMEOUT_SECONDS)
        if settings.mail_security == "starttls":
            host.starttls(context=ssl.create_default_context())
        if settings.mail_username and settings.mail_password:
            host.login(settings.mail_username, settings.mail_password.get_secret_value())
        return host


def register_mail(app: Flask, settings: Settings) -> None:
    app.config.update(MAIL_DEFAULT_SENDER=settings.mail_sender, MAIL_SUPPRESS_SEND=False)
    Mail(app)


def send_sign_in_code(email: str, code: str, lifetime_minutes: int) -> None:
    message = Message(
        subject=f"{code} is your Tillfinch code",
        recipients=[email],
        body=(
            f"Your Tillfinch sign-in code is {code}.\n\n"
            f"It works once, for {lifetime_minutes} minutes. "
            "If you didn't ask for it, you can ignore this email.\n"
        ),
    )
    try:
        with VerifiedConnection(current_app.extensions["mail"]) as connection:
            connection.send(message)
    except smtplib.SMTPRecipientsRefused:
        raise ApiError(422, "email_refused", "We can't send mail to that address.") from None
    except OSError as error:
        logger.error("mail_unavailable", **describe_exception(error))
        raise ApiError(
            503, "mail_unavailable", "We couldn't send the code. Try again in a moment."
        ) from None
