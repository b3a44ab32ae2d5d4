"""Gunicorn reads this file from the working directory. WEB_CONCURRENCY sets the process count."""

worker_class = "gthread"
# Within SQLAlchemy's default pool of five connections per process.
threads = 4
