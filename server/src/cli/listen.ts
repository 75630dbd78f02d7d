import type { FastifyInstance } from 'fastify';
import type { Config } from '../config';
import type { Services } from '../services';
import { StartupError } from '../startup-error';
import { localUrl, networkUrls } from '../system/addresses';

/** How long requests in flight get to finish before their connections are closed. */
const GRACE_MS = 5000;

function explain(error: NodeJS.ErrnoException, { HOST, PORT }: Config): Error {
  switch (error.code) {
    case 'EADDRINUSE':
      return new StartupError(
        `Port ${PORT} is in use. Stop the program that has it, or set PORT to another.`,
      );
    case 'EACCES':
      return new StartupError(
        `This user may not open port ${PORT}. Set PORT to one above 1023.`,
      );
    case 'EADDRNOTAVAIL':
    case 'ENOTFOUND':
    case 'EAI_AGAIN':
    case 'EINVAL':
      return new StartupError(
        `HOST ${HOST} is not an address of this computer.`,
      );
    default:
      return error;
  }
}

function closeOnSignal(app: FastifyInstance): void {
  let closing: Promise<void> | undefined;
  async function close(): Promise<void> {
    setTimeout(() => app.server.closeAllConnections(), GRACE_MS).unref();
    await app.close();
    app.log.info('stopped');
    process.exit();
  }
  // Under npm, one Ctrl-C arrives twice: from the terminal and passed on by npm.
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => void (closing ??= close()));
  }
}

/** Listens until a signal comes, and tells the console where. */
export async function listen(
  app: FastifyInstance,
  { config, print }: Services,
): Promise<void> {
  try {
    await app.listen({
      port: config.PORT,
      host: config.HOST,
      listenTextResolver: () => 'listening',
    });
  } catch (error) {
    await app.close();
    throw explain(error as NodeJS.ErrnoException, config);
  }
  closeOnSignal(app);

  const forPhones = config.PUBLIC_URL ? [config.PUBLIC_URL] : networkUrls(app);
  print(
    [
      'Tableside is running.',
      `  On this computer: ${localUrl(app)}`,
      ...forPhones.map((url) => `  On phones:        ${url}`),
    ].join('\n'),
  );
}
