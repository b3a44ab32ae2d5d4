FROM python:3.12-slim AS packages
WORKDIR /app
RUN pip install --no-cache-dir 'poetry>=2.2,<3'
COPY pyproject.toml poetry.lock poetry.toml ./
RUN poetry install --only main --no-interaction

FROM python:3.12-slim
WORKDIR /app
ENV PATH=/app/.venv/bin:$PATH PYTHONUNBUFFERED=1 FLASK_APP=tallyday.wsgi
RUN useradd --create-home tallyday
COPY --from=packages /app/.venv .venv
COPY gunicorn.conf.py ./
COPY migrations migrations
COPY tallyday tallyday
USER tallyday
EXPOSE 8000
CMD ["gunicorn", "--bind", "0.0.0.0:8000", "tallyday.wsgi:app"]
