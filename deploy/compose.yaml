# Put DOMAIN=fleet.example.com and any other settings in deploy/.env. The image has not been built: see docs/deploy.md.
name: field-agent

# Docker's default keeps every line, until the disk is full.
x-logging: &rotated
  driver: local

services:
  server:
    build:
      context: ..
      dockerfile: deploy/Dockerfile
    restart: unless-stopped
    logging: *rotated
    # As process 1, a command would ignore Ctrl-C.
    init: true
    # A worker process that runs out of memory leaves no dump of customers' data.
    ulimits:
      core: 0
    env_file: .env
    environment:
      PUBLIC_URL: https://${DOMAIN:?Set DOMAIN in .env}
      # Where Caddy and the health check look, whatever .env says.
      HOST: 0.0.0.0
      PORT: 4000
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
    logging: *rotated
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
