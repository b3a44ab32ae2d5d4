name: tallyday

x-server: &server
  build: .
  env_file: .env
  environment:
    DATABASE_URL: postgresql://tallyday:${POSTGRES_PASSWORD:?}@postgres/tallyday
    REDIS_URL: redis://redis:6379/0
    WEB_CONCURRENCY: ${WEB_CONCURRENCY:-2}
  restart: unless-stopped
  depends_on:
    migration: { condition: service_completed_successfully }
    redis: { condition: service_healthy }

services:
  api:
    <<: *server
    # A reverse proxy on the host terminates TLS.
    ports: ['127.0.0.1:8000:8000']
    healthcheck:
      test: python -c "import urllib.request; urllib.request.urlopen('http://127.0.0.1:8000/ready')"

  # Each channel has its own worker, so a gateway that hangs delays no other channel.
  worker:
    <<: *server
    command: celery --app tallyday.worker:celery worker --queues celery
  telegram-worker:
    <<: *server
    command: celery --app tallyday.worker:celery worker --queues telegram
  sms-worker:
    <<: *server
    command: celery --app tallyday.worker:celery worker --queues sms
  email-worker:
    <<: *server
    command: celery --app tallyday.worker:celery worker --queues email

  beat:
    <<: *server
    command: celery --app tallyday.worker:celery beat --schedule /home/tallyday/celerybeat-schedule

  migration:
    <<: *server
    command: flask db upgrade
    restart: 'no'
    depends_on:
      postgres: { condition: service_healthy }

  postgres:
    image: postgres:17
    restart: unless-stopped
    environment:
      POSTGRES_USER: tallyday
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?}
    volumes: [postgres-data:/var/lib/postgresql/data]
    healthcheck:
      test: pg_isready --host 127.0.0.1 --username tallyday
      interval: 5s

  redis:
    image: redis:7
    restart: unless-stopped
    healthcheck:
      test: redis-cli ping
      interval: 5s

volumes:
  postgres-data:
