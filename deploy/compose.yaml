# Tableside on PostgreSQL, behind Caddy, which gets and renews the https certificate.
# Put DOMAIN, POSTGRES_PASSWORD and any other settings in deploy/.env, then: docker compose up -d
name: tableside

services:
  proxy:
    image: caddy:2
    restart: unless-stopped
    environment:
      DOMAIN: ${DOMAIN:?Set DOMAIN to the public name of this server}
    ports: ['80:80', '443:443', '443:443/udp']
    volumes: ['./Caddyfile:/etc/caddy/Caddyfile:ro', 'certificates:/data']
    networks: [front]
    depends_on: [tableside]

  tableside:
    build: { context: .., dockerfile: deploy/Dockerfile }
    restart: unless-stopped
    init: true
    env_file: .env
    environment:
      PUBLIC_URL: https://${DOMAIN}
      DATABASE_URL: postgres://tableside:${POSTGRES_PASSWORD}@database/tableside
      # No port is published, so the only private address that can connect is the proxy's.
      TRUST_PROXY: uniquelocal
    volumes: ['backups:/data']
    networks: [front, back]
    depends_on:
      database: { condition: service_healthy }

  database:
    image: postgres:15
    restart: unless-stopped
    environment:
      POSTGRES_USER: tableside
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?Set POSTGRES_PASSWORD, using letters and digits only}
    volumes: ['database:/var/lib/postgresql/data']
    networks: [back]
    healthcheck:
      test: pg_isready --host 127.0.0.1 --username tableside
      interval: 5s
      retries: 20

networks:
  front:
  back: { internal: true }

volumes:
  backups:
  certificates:
  database:
