# From the repository's root: docker build -f deploy/Dockerfile .
FROM node:22-bookworm AS build
WORKDIR /source
COPY . .
RUN npm pack --pack-destination /tmp \
  && npm install --global --prefix /opt/tableside /tmp/tableside-*.tgz

FROM node:22-bookworm-slim
COPY --from=build /opt/tableside /opt/tableside
RUN install --directory --owner node --group node /data
USER node
ENV PATH=/opt/tableside/bin:$PATH DATA_DIR=/data PORT=3000
WORKDIR /data
VOLUME /data
EXPOSE 3000
HEALTHCHECK --interval=15s --timeout=5s --start-period=30s \
  CMD ["node", "-e", "fetch(`http://127.0.0.1:${process.env.PORT}/health`).then((reply) => process.exit(reply.ok ? 0 : 1))"]
ENTRYPOINT ["tableside"]
CMD ["serve"]
