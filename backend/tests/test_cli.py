"""What the `jacaranda` command says when it cannot do its job."""

import asyncio

import pytest
from typer.testing import CliRunner

from jacaranda.cli import app
from jacaranda.core.settings import ProcessSettings, S3Settings, Settings
from tests.support.production import find_free_ports, open_empty_database

VARIABLE_NAMES = [
    name.upper()
    for settings_class in (Settings, S3Settings, ProcessSettings)
    for name in settings_class.model_fields
]
USER_ARGUMENTS = ["create-support-user", "--name", "Inés", "--email", "ines@example.com"]


@pytest.fixture
def run_command(database_url, tmp_path):
    environment = dict.fromkeys(VARIABLE_NAMES) | {
        "DATABASE_URL": database_url,
        "SECRET_KEY": "k" * 32,
        "FILE_STORAGE_URL": tmp_path.as_uri(),
        "SMTP_URL": f"smtp://127.0.0.1:{find_free_ports(1)[0]}",
        "MAIL_FROM": "hola@example.com",
        "PASSWORD_HASH_ROUNDS": "4",
    }

    async def invoke_command(*arguments, typed_input=None, **variables):
        # The command runs an event loop of its own.
        return await asyncio.to_thread(
            CliRunner().invoke, app, arguments, typed_input, environment | variables
        )

    return invoke_command


async def test_serve_names_every_missing_variable(run_command):
    result = await run_command("serve", **dict.fromkeys(VARIABLE_NAMES))

    assert result.exit_code == 1
    assert result.output.splitlines() == [
        f"{name} is not set"
        for name in ("DATABASE_URL", "SECRET_KEY", "FILE_STORAGE_URL", "SMTP_URL", "MAIL_FROM")
    ]


async def test_serve_names_the_variables_that_an_s3_store_needs(run_command):
    result = await run_command("serve", FILE_STORAGE_URL="s3://jacaranda")

    assert result.output.splitlines() == [
        f"{name} is not set"
        for name in ("AWS_ENDPOINT_URL", "AWS_ACCESS_KEY_ID", "AWS_SECRET_ACCESS_KEY")
    ]


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("SECRET_KEY", "hunter2"),
        ("DATABASE_URL", "sqlite:///hunter2"),
        ("SMTP_URL", "imap://user:hunter2@127.0.0.1"),
        ("FILE_STORAGE_URL", "files"),
        ("MAIL_FROM", "Jacaranda"),
        ("CARD_GATEWAY", "missing_package:create_gateway"),
        ("TRUSTED_PROXIES", "*"),
    ],
)
async def test_serve_names_an_invalid_variable_without_its_secret(run_command, name, value):
    result = await run_command("serve", **{name: value})

    assert result.output.startswith(f"{name} is invalid: ")
    assert "hunter2" not in result.output


async def test_serve_refuses_a_missing_file_directory(run_command, tmp_path):
    result = await run_command("serve", FILE_STORAGE_URL=(tmp_path / "unmounted").as_uri())

    assert result.output.startswith("The store at FILE_STORAGE_URL is not writable")


async def test_serve_refuses_a_database_that_is_not_migrated(run_command):
    async with open_empty_database() as database_url:
        result = await run_command("serve", DATABASE_URL=database_url)

    assert result.output.endswith("Run `jacaranda migrate`.\n")


async def test_migrate_names_an_unreachable_database_without_its_password(run_command):
    database_url = f"postgresql://user:hunter2@127.0.0.1:{find_free_ports(1)[0]}/jacaranda"

    result = await run_command("migrate", DATABASE_URL=database_url)

    assert result.output.startswith("The database at DATABASE_URL is not usable")
    assert "hunter2" not in result.output


async def test_create_support_user_prompts_for_the_password(run_command, harness):
    await run_command(*USER_ARGUMENTS, typed_input="correct horse\ncorrect horse\n")

    credentials = {"email": "ines@example.com", "password": "correct horse"}
    response = await harness.client.post("/auth/login", json=credentials)
    assert response.json()["user"]["role"] == "support"


async def test_create_support_user_refuses_a_short_password(run_command):
    result = await run_command(*USER_ARGUMENTS, SUPPORT_PASSWORD="short")

    assert (result.exit_code, "--password" in result.output) == (2, True)


@pytest.mark.usefixtures("harness")
async def test_create_support_user_refuses_an_email_that_has_an_account(run_command):
    await run_command(*USER_ARGUMENTS, SUPPORT_PASSWORD="correct horse")

    result = await run_command(*USER_ARGUMENTS, SUPPORT_PASSWORD="correct horse")

    assert result.output == "No account was created: email belongs to an account\n"


@pytest.mark.usefixtures("harness")
async def test_train_classifier_keeps_the_model_without_confirmed_requests(run_command):
    result = await run_command("train-classifier")

    first_line, _, last_line = result.output.splitlines()
    assert (first_line, last_line) == ("Confirmed requests: 0", "The model was kept.")
