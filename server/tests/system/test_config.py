import pytest

from tillfinch.config import load_settings

REQUIRED_VARIABLES = {
    "SECRET_KEY": "s" * 32,
    "DATABASE_URL": "postgres://tillfinch@127.0.0.1/tillfinch",
    "REDIS_URL": "redis://127.0.0.1",
    "UPLOADS_DIRECTORY": "uploads",
    "MAIL_SERVER": "127.0.0.1",
    "MAIL_SENDER": "hello@example.com",
}


@pytest.fixture(autouse=True)
def set_required_variables(monkeypatch):
    for name, value in REQUIRED_VARIABLES.items():
        monkeypatch.setenv(name, value)


def test_database_url_selects_psycopg():
    assert load_settings().database_url == "postgresql+psycopg://tillfinch@127.0.0.1/tillfinch"


@pytest.mark.parametrize("name", REQUIRED_VARIABLES)
def test_missing_variable_is_named(monkeypatch, name):
    monkeypatch.delenv(name)

    with pytest.raises(SystemExit, match=f"{name}: Field required"):
        load_settings()


def test_short_secret_key_is_refused(monkeypatch):
    monkeypatch.setenv("SECRET_KEY", "s" * 31)

    with pytest.raises(SystemExit, match="SECRET_KEY"):
        load_settings()
