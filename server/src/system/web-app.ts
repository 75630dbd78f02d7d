import staticFiles from '@fastify/static';
import type { FastifyInstance } from 'fastify';

/** The app's own pages, which all load the one HTML file. Every other path is the API's. */
const PAGES = ['/', '/guest', '/guest/*', '/app', '/app/*'];

/** The bundler names these files after their content, so that a name never means anything else. */
const HASHED = /[\\/]assets[\\/][^\\/]+$/;

const OPEN = { config: { allow: ['anyone'] } } as const;

export async function serveWebApp(
  app: FastifyInstance,
  webDir: string,
): Promise<void> {
  await app.register(async (site) => {
    await site.register(staticFiles, {
      root: webDir,
      serve: false,
      preCompressed: true,
      cacheControl: false,
      setHeaders(response, path) {
        response.setHeader('vary', 'accept-encoding');
        response.setHeader(
          'cache-control',
          HASHED.test(path)
            ? 'public, max-age=31536000, immutable'
            : 'no-cache',
        );
      },
    });
    for (const page of PAGES) {
      site.get(page, OPEN, (_request, reply) => reply.sendFile('index.html'));
    }
    site.get<{ Params: { '*': string } }>('/*', OPEN, (request, reply) =>
      reply.sendFile(request.params['*']),
    );
  });
}
