# Put DOMAIN=fleet.example.com and any other settings in deploy/.env. The image has not been built: see docs/deploy.md.
name: field-agent

services:
  server:
    build:
      context: ..
      dockerfile: deploy/Dockerfile
    restart: unless-stopped
    env_file: .env
    environment:
      PUBLIC_URL: https://${DOMAIN:?Set DOMAIN in .env}
      # Caddy calls from Docker's private network. Nobody else can, since the port is not published.
      TRUSTED_PROXIES: uniquelocal
    volumes:
      - data:/data
      # Both must belong to the image's user, 1000.
      - ${BACKUP_FOLDER:-./backups}:/backups
      - ./keys:/keys:ro

  caddy:
    image: caddy:2
    restart: unless-stopped
    environment:
      DOMAIN: ${DOMAIN}
      NODES: server:4000
    ports:
      - 80:80
      - 443:443
      - 443:443/udp
    volumes:
      - ./Caddyfile:/etc/caddy/Caddyfile:ro
      - certificates:/data

volumes:
  data:
  certificates:
