# Settings come from .env in this folder; start from .env.example. Only the proxy's ports are published.
name: school-wallet

x-service: &service
  restart: unless-stopped
  logging: { driver: local }

services:
  proxy:
    <<: *service
    image: caddy:2
    ports: ['80:80', '443:443']
    environment:
      DOMAIN: ${DOMAIN:?}
      TLS_CERTIFICATE:
      TLS_KEY:
    # Where those two files are looked for.
    working_dir: /tls
    volumes:
      - ./tls:/tls:ro
      - ./Caddyfile:/etc/caddy/Caddyfile:ro
      - certificates:/data
    networks: [front]

  backend:
    <<: *service
    build: { context: .., dockerfile: deploy/Dockerfile }
    init: true
    stop_grace_period: 30s
    depends_on:
      database: { condition: service_healthy }
    environment:
      DATABASE_URL: postgres://wallet:${POSTGRES_PASSWORD:?}@database/wallet
      SECRET_KEY: ${SECRET_KEY:?}
      PUBLIC_URL: https://${DOMAIN:?}
      TRUST_PROXY: uniquelocal
      METRICS_HOST: 0.0.0.0
      METRICS_PORT: 9464
      KANNEL_URL: http://kannel:13013
      KANNEL_REPORT_URL: http://backend:3000
      KANNEL_PASSWORD: ${KANNEL_PASSWORD:?}
      SMS_SENDER: ${SMS_SENDER:?}
      # Passed on from .env when they are set there.
      LOG_LEVEL:
      RATE_LIMIT_PER_MINUTE:
      APP_LINK:
      MTN_ENVIRONMENT:
      MTN_URL:
      MTN_SUBSCRIPTION_KEY:
      MTN_API_USER:
      MTN_API_KEY:
      MTN_QUERIES_PER_SECOND:
      TELECEL_ENVIRONMENT:
      TELECEL_URL:
      TELECEL_API_KEY:
      TELECEL_PUBLIC_KEY:
      TELECEL_SHORT_CODE:
      TELECEL_ORIGIN:
      TELECEL_SESSION_MINUTES:
      TELECEL_QUERIES_PER_SECOND:
      AIRTELTIGO_ENVIRONMENT:
      AIRTELTIGO_URL:
      AIRTELTIGO_TOKEN_URL:
      AIRTELTIGO_CLIENT_ID:
      AIRTELTIGO_CLIENT_SECRET:
      AIRTELTIGO_MERCHANT_ACCOUNT:
      AIRTELTIGO_API_KEY:
      AIRTELTIGO_QUERIES_PER_SECOND:
    networks: [front, data, sms]

  database:
    <<: *service
    image: postgres:15
    shm_size: 256mb
    environment:
      POSTGRES_USER: wallet
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?}
      POSTGRES_INITDB_ARGS: --data-checksums
    healthcheck:
      # Over TCP, since the server that sets up a new database answers on its socket and then restarts.
      test: [CMD, pg_isready, --host=127.0.0.1, --username=wallet]
      interval: 5s
      retries: 12
    volumes:
      - database:/var/lib/postgresql/data
    networks: [data]

  kannel:
    <<: *service
    build: kannel
    init: true
    environment:
      KANNEL_PASSWORD: ${KANNEL_PASSWORD:?}
      SMPP_HOST: ${SMPP_HOST:?}
      SMPP_PORT: ${SMPP_PORT:?}
      SMPP_USERNAME: ${SMPP_USERNAME:?}
      SMPP_PASSWORD: ${SMPP_PASSWORD:?}
      SMPP_SYSTEM_TYPE:
    networks: [sms]

networks:
  front:
  sms:
  data: { internal: true }

volumes:
  certificates:
  database:
