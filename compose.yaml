# Needs a .env beside it with DOMAIN and POSTGRES_PASSWORD. Any other setting of the server can go there too.
name: classroom

services:
  classroom:
    build: .
    init: true
    restart: unless-stopped
    stop_grace_period: 30s
    env_file: .env
    environment:
      PUBLIC_URL: https://${DOMAIN:?Set DOMAIN in .env, such as families.example.org}
      DATABASE_URL: postgres://classroom:${POSTGRES_PASSWORD}@postgres/classroom
      NIGHTLY_BACKUPS: ${NIGHTLY_BACKUPS:-7}
      # Docker's own networks. The port is not published, so requests come only from Caddy.
      TRUSTED_PROXIES: 10.0.0.0/8,172.16.0.0/12,192.168.0.0/16
    volumes:
      - data:/data
      - backups:/backups
    depends_on:
      postgres:
        condition: service_healthy

  postgres:
    image: postgres:17
    restart: unless-stopped
    shm_size: 256mb
    environment:
      POSTGRES_USER: classroom
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?Set POSTGRES_PASSWORD in .env to letters and digits}
    volumes:
      - postgres:/var/lib/postgresql/data
    healthcheck:
      test: pg_isready --host 127.0.0.1 --username classroom
      interval: 5s
      retries: 20

  # Gets the certificate for DOMAIN, and renews it.
  caddy:
    image: caddy:2
    restart: unless-stopped
    command: caddy reverse-proxy --from ${DOMAIN} --to classroom:3000
    ports:
      - "80:80"
      - "443:443"
    volumes:
      - certificates:/data

volumes:
  data:
  backups:
  postgres:
  certificates:
