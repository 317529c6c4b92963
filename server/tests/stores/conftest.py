import pytest


@pytest.fixture
def import_files(app, tmp_path):
    """Write `{file name: text or bytes}` and run `flask stores import` on those files."""

    def run_import(contents_by_name):
        for name, content in contents_by_name.items():
            (tmp_path / name).write_bytes(content.encode() if isinstance(content, str) else content)
        paths = [str(tmp_path / name) for name in contents_by_name]
        runner = app.test_cli_runner()
        return runner.invoke(args=["stores", "import", *paths], catch_exceptions=False)

    return run_import
