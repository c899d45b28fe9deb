# This image has not been built. `npm run test:install` checks the packing and installing that it does.
FROM node:24-slim AS package
WORKDIR /source
COPY . .
RUN npm pack --pack-destination /tmp

FROM node:24-slim
RUN --mount=from=package,source=/tmp,target=/package \
    npm install --global /package/field-agent-delivery-*.tgz \
    && npm cache clean --force \
    && install --directory --owner node --mode 700 /data
ENV HOST=0.0.0.0 DATA_DIR=/data
USER node
WORKDIR /data
VOLUME /data
EXPOSE 4000
HEALTHCHECK CMD ["node", "--eval", "fetch('http://127.0.0.1:4000/ready').then(({ ok }) => process.exit(ok ? 0 : 1))"]
CMD ["field-agent", "serve"]
