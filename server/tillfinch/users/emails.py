from email_validator import EmailNotValidError, validate_email


def normalize_email(email: str) -> str:
    """Return the lower-case ASCII form that identifies an account and any SMTP server accepts.

    Raises `ValueError` with a message for the user.
    """
    try:
        result = validate_email(
            email.strip().lower(), check_deliverability=False, allow_smtputf8=False
        )
    except EmailNotValidError:
        raise ValueError("That doesn't look like an email address.") from None
    return str(result.ascii_email)
