FROM node:20-bookworm-slim AS build
WORKDIR /dormer
COPY . .
# The browser app learns where to report crashes when it is built.
ARG SENTRY_DSN
RUN npm ci && EXPO_NO_TELEMETRY=1 npm run build

FROM node:20-bookworm-slim
WORKDIR /dormer
ENV NODE_ENV=production
COPY package.json package-lock.json ./
COPY domain/package.json domain/
COPY backend/package.json backend/
RUN npm ci --omit=dev --workspace backend && npm cache clean --force
RUN install -d -o node /var/lib/dormer
COPY database database/
COPY --from=build /dormer/backend/dist backend/dist/
COPY --from=build /dormer/frontend/dist/web frontend/dist/web/
COPY --from=build /dormer/portal/dist portal/dist/
USER node
EXPOSE 4000
CMD ["node", "--enable-source-maps", "backend/dist/server.js"]
