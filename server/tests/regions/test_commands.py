import pytest


def run_command(app, *arguments):
    return app.test_cli_runner().invoke(args=["regions", *arguments])


def test_adding_an_existing_region_renames_it(app):
    run_command(app, "add", "moscow", "Москва")

    assert "moscow\tМосква" in run_command(app, "list").output.splitlines()


@pytest.mark.parametrize(
    ("region_id", "name", "expected_parameter"),
    [("Tver", "Tver", "REGION_ID"), ("tver", " ", "NAME")],
)
def test_an_invalid_argument_is_named(app, region_id, name, expected_parameter):
    result = run_command(app, "add", region_id, name)

    assert f"Invalid value for {expected_parameter}" in result.output
