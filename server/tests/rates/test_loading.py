from functools import partial
from http.server import HTTPServer, SimpleHTTPRequestHandler
from threading import Thread

import pytest

from tallyday.rates.loading import load_rates
from tallyday.rates.parsing import RateSourceError
from tallyday.rates.tasks import refresh_rates
from tests.support.rates import build_json_rates, fetch_rates

EUR_RATE = ("2027-01-08", "EUR", "0.9")


@pytest.fixture
def source_file(tmp_path, settings, monkeypatch):
    """The path of the file that RATES_SOURCE_URL serves. It does not exist yet."""
    handler = partial(SimpleHTTPRequestHandler, directory=tmp_path)
    with HTTPServer(("127.0.0.1", 0), handler) as server:
        Thread(target=server.serve_forever, kwargs={"poll_interval": 0.01}).start()
        source_url = f"http://127.0.0.1:{server.server_port}/rates.json"
        monkeypatch.setattr(settings, "rates_source_url", source_url)
        yield tmp_path / "rates.json"
        server.shutdown()


def invoke_load_command(app, *arguments):
    return app.test_cli_runner().invoke(args=["rates", "load", *arguments])


def test_daily_job_stores_the_downloaded_rates(owner, source_file):
    source_file.write_bytes(build_json_rates(EUR_RATE))
    refresh_rates.run()
    assert fetch_rates(owner, date="2027-01-08") == [EUR_RATE]


def test_daily_job_without_a_source_stores_nothing(owner):
    refresh_rates.run()
    assert fetch_rates(owner, date="2027-01-08") == []


@pytest.mark.parametrize(
    "content", [b"", b"[]", build_json_rates(("2027-01-08", "EUR", 5), ("2027-01-08", "JPY", -1))]
)
def test_bad_download_keeps_the_stored_rates(owner, source_file, content):
    load_rates(build_json_rates(EUR_RATE))
    source_file.write_bytes(content)
    with pytest.raises(RateSourceError):
        refresh_rates.run()
    assert fetch_rates(owner, date="2027-01-08") == [EUR_RATE]


def test_corrected_rate_replaces_the_stored_one(owner):
    load_rates(build_json_rates(("2027-01-08", "EUR", "9")))
    load_rates(build_json_rates(EUR_RATE))
    assert fetch_rates(owner, date="2027-01-08") == [EUR_RATE]


def test_command_loads_a_file(app, owner, tmp_path):
    (tmp_path / "rates.json").write_bytes(build_json_rates(EUR_RATE))
    invoke_load_command(app, str(tmp_path / "rates.json"))
    assert fetch_rates(owner, date="2027-01-08") == [EUR_RATE]


def test_command_without_a_file_loads_the_source(app, owner, source_file):
    source_file.write_bytes(build_json_rates(EUR_RATE))
    invoke_load_command(app)
    assert fetch_rates(owner, date="2027-01-08") == [EUR_RATE]


def test_command_reports_a_failed_download(app, source_file):
    result = invoke_load_command(app)
    assert result.exit_code == 1
    assert "download failed with HTTP 404" in result.output


def test_command_without_a_file_or_source_names_both(app):
    result = invoke_load_command(app)
    assert result.exit_code == 2
    assert "Pass FILE or set RATES_SOURCE_URL" in result.output
