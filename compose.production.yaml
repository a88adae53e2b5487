# Two API processes and a worker behind nginx. docs/deploying.md walks through it.
name: dormer

x-settings: &settings
  DATABASE_URL: postgres://dormer:${POSTGRES_PASSWORD:?Set it in .env}@postgres/dormer
  STORAGE_DIR: /var/lib/dormer
  TRUST_PROXY: 1
  METRICS_HOST: 0.0.0.0
  METRICS_PORT: 9464

x-process: &process
  build:
    context: .
    args: [SENTRY_DSN]
  env_file: .env
  volumes: [files:/var/lib/dormer]
  init: true
  restart: unless-stopped
  stop_grace_period: 60s
  depends_on:
    postgres:
      condition: service_healthy

services:
  api-1: &api
    <<: *process
    environment:
      <<: *settings
      PROCESS_ROLE: api
    healthcheck:
      test:
        [
          CMD,
          node,
          -e,
          "fetch('http://127.0.0.1:4000/health').then((reply) => process.exit(reply.ok ? 0 : 1))",
        ]
      interval: 10s

  api-2: *api

  worker:
    <<: *process
    environment:
      <<: *settings
      PROCESS_ROLE: worker

  nginx:
    image: nginx:1.28
    command: [nginx, -c, /etc/dormer/nginx.conf, -g, daemon off;]
    ports: ['80:80', '443:443']
    volumes: [./nginx:/etc/dormer:ro]
    restart: unless-stopped
    depends_on:
      # nginx looks their addresses up once, so it restarts with them.
      api-1: &healthy
        condition: service_healthy
        restart: true
      api-2: *healthy

  postgres:
    image: postgres:15
    environment:
      POSTGRES_USER: dormer
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD}
    volumes: [postgres:/var/lib/postgresql/data]
    restart: unless-stopped
    healthcheck:
      test: [CMD, pg_isready, -h, 127.0.0.1, -U, dormer]
      interval: 5s

  prometheus:
    image: prom/prometheus:v3.5.0
    profiles: [monitoring]
    ports: ['127.0.0.1:9090:9090']
    volumes: [./monitoring:/etc/prometheus:ro]
    restart: unless-stopped

volumes:
  files:
  postgres:
