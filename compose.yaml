# PostgreSQL for development and tests: docker compose up -d postgres
name: dormer-dev

services:
  postgres:
    image: postgres:15
    environment:
      POSTGRES_USER: dormer
      POSTGRES_PASSWORD: dormer
    ports:
      - 127.0.0.1:5432:5432
    volumes:
      - postgres:/var/lib/postgresql/data

volumes:
  postgres:
