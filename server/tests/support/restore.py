def mark_restored(app):
    result = app.test_cli_runner().invoke(args=["sync", "advance-revisions"])
    assert result.exit_code == 0, result.output
