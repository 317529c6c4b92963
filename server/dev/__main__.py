"""`python -m dev`. gevent must patch the standard library before anything else imports it."""

from gevent import monkey

monkey.patch_all()

from dev.server import main  # noqa: E402

main()
