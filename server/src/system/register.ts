import type { FastifyInstance } from 'fastify';
import { sendsMail } from '../accounts/mail';
import { serveFirstScreen } from '../first-screen/routes';
import { createRouter } from '../http/router';
import type { Services } from '../services';
import { publicUrl } from './addresses';
import { addSecurityHeaders } from './security-headers';
import { serveWebApp } from './web-app';

export interface SystemOptions {
  /** The exported web app. Without it only the API is served. */
  webDir?: string;
  /** Set by the demo alone. */
  demo?: { tableCode: string };
}

/** Runs before the domains' routes are added, so hooks added here cover them all. */
export async function registerSystem(
  app: FastifyInstance,
  services: Services,
  { webDir, demo }: SystemOptions,
): Promise<void> {
  const { config, db } = services;
  addSecurityHeaders(app, config);
  if (config.CORS_ORIGIN) {
    await app.register(import('@fastify/cors'), {
      origin: config.CORS_ORIGIN,
      methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
      exposedHeaders: ['content-disposition', 'date', 'etag', 'retry-after'],
    });
  }
  if (webDir) {
    await serveWebApp(app, webDir);
    serveFirstScreen(app, services, webDir);
  }

  app.get('/openapi.json', { config: { allow: ['anyone'] } }, async () =>
    (await import('./openapi')).describeApi(),
  );

  const route = createRouter(app);

  route('GET /health', async () => {
    await db.selectFrom('schema_version').select('version').execute();
    return { status: 'ok' as const };
  });

  route('GET /server-info', async () => ({
    publicUrl: publicUrl(app, config),
    publicUrlIsSet: config.PUBLIC_URL !== undefined,
    sendsMail: await sendsMail(db, config),
    hasCardGateway: config.CARD_GATEWAY !== undefined,
    googleClientIds: {
      web: config.GOOGLE_WEB_CLIENT_ID,
      ios: config.GOOGLE_IOS_CLIENT_ID,
      android: config.GOOGLE_ANDROID_CLIENT_ID,
    },
    facebookAppId:
      (config.FACEBOOK_APP_SECRET && config.FACEBOOK_APP_ID) || null,
    sentryDsn: config.SENTRY_DSN ?? null,
    demo: demo ?? null,
  }));
}
