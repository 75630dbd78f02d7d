import { hash } from 'node:crypto';
import type { FastifyInstance } from 'fastify';
import type { Config } from '../config';

/**
 * The Content-Security-Policy of a page. One with inline scripts passes their text and sets the
 * header itself. Nothing here asks for https, since a restaurant's own network has none.
 */
export function pagePolicy(
  config: Config,
  inlineScripts: string[] = [],
): string {
  const hashes = inlineScripts.map(
    (script) => `'sha256-${hash('sha256', script, 'base64')}'`,
  );
  const crashReports = config.SENTRY_DSN
    ? [new URL(config.SENTRY_DSN).origin]
    : [];
  return Object.entries({
    'default-src': ["'self'", 'data:', 'blob:'],
    // The QR scanner is WebAssembly.
    'script-src': ["'self'", "'wasm-unsafe-eval'", ...hashes],
    // React Native for Web writes its styles into the page.
    'style-src': ["'self'", "'unsafe-inline'"],
    // Safari before 15.4 does not count sockets as 'self'.
    'connect-src': ["'self'", 'ws:', 'wss:', 'data:', 'blob:', ...crashReports],
    'object-src': ["'none'"],
    'base-uri': ["'none'"],
    'form-action': ["'self'"],
    'frame-ancestors': ["'none'"],
  })
    .map(([directive, sources]) => [directive, ...sources].join(' '))
    .join('; ');
}

export function addSecurityHeaders(app: FastifyInstance, config: Config): void {
  const policy = pagePolicy(config);
  const forPages = {
    // A page's address can hold a table's code.
    'referrer-policy': 'no-referrer',
    'x-frame-options': 'DENY',
    'permissions-policy': 'camera=(self), microphone=(), geolocation=()',
    ...(config.PUBLIC_URL?.startsWith('https:') && {
      'strict-transport-security': 'max-age=15552000',
    }),
  };

  app.addHook('onSend', (_request, reply, payload, done) => {
    reply.header('x-content-type-options', 'nosniff');
    if (!reply.hasHeader('cache-control'))
      reply.header('cache-control', 'no-store');
    if (String(reply.getHeader('content-type')).startsWith('text/html')) {
      reply.headers(forPages);
      if (!reply.hasHeader('content-security-policy'))
        reply.header('content-security-policy', policy);
    }
    done(null, payload);
  });
}
