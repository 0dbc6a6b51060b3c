FROM node:26-slim AS build
WORKDIR /source
COPY . .
RUN node scripts/install.js && npm pack --pack-destination /tmp

FROM node:26-slim
RUN --mount=from=build,source=/tmp,target=/packed \
    npm install --global /packed/classroom-family-messaging-*.tgz \
    && npm cache clean --force \
    && install -d -o node -g node -m 700 /data /backups
USER node
WORKDIR /data
ENV HOST=0.0.0.0 PORT=3000 DATA_DIR=/data BACKUP_DIR=/backups
VOLUME /data /backups
EXPOSE 3000
HEALTHCHECK --start-period=60s CMD ["node", "-e", "fetch(`http://127.0.0.1:${process.env.PORT}/api/health`).then(({ ok }) => process.exit(ok ? 0 : 1))"]
CMD ["classroom", "serve"]
