import type { FastifyInstance } from 'fastify';
import { tablePath } from '@tableside/core/table-code';
import { ApiError } from '../http/api-error';
import { compress, negotiate } from '../http/compressed';
import { currentMenu } from '../menu/current-menu';
import { servedLang } from '../menu/guest-menu';
import type { Services } from '../services';
import { pagePolicy } from '../system/security-headers';
import { readWebBuild } from './web-build';

/** "pt-BR,en;q=0.8" as "pt-BR,en". Browsers list their languages best first. */
const wishesIn = (acceptLanguage = ''): string =>
  acceptLanguage.replace(/;[^,]*|\s/g, '');

/** A table's link: the app's page with the first dishes already in it. Fetching it opens no Session. */
export function serveFirstScreen(
  app: FastifyInstance,
  { config, findTable, catalogs, clock }: Services,
  webDir: string,
): void {
  let reading: ReturnType<typeof readWebBuild> | undefined;

  app.get<{ Params: { code: string } }>(
    tablePath(':code'),
    { config: { allow: ['anyone'] } },
    async (request, reply) => {
      const build = await (reading ??= readWebBuild(webDir));
      const table = await findTable(request.params.code, request.ip).catch(
        (error: unknown) => {
          if (error instanceof ApiError) return error;
          throw error;
        },
      );
      const type = 'text/html; charset=utf-8';
      // The app explains a wrong code in the guest's language, and offers to type another.
      if (table instanceof ApiError)
        return reply.code(table.status).type(type).send(build.page);

      const catalog = await catalogs.get(table.restaurantId);
      const wishes = wishesIn(request.headers['accept-language']);
      const { menu } = currentMenu(
        catalog,
        servedLang(catalog, wishes),
        clock(),
      );
      const { tablePage } = await import('./page');
      const page = await compress(tablePage(build, menu, table));
      reply
        .type(type)
        .header('link', build.preloads)
        .header('content-security-policy', pagePolicy(config, [build.script]));
      return negotiate(page, request, reply);
    },
  );
}
