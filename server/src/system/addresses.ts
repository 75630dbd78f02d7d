import type { AddressInfo } from 'node:net';
import { networkInterfaces } from 'node:os';
import type { FastifyInstance } from 'fastify';
import type { Config } from '../config';

/** Bridges of containers and virtual machines, which no phone can reach. */
const VIRTUAL_INTERFACE = /^(docker|br-|veth|virbr|vmnet|vboxnet|bridge)/i;

const isWildcard = (address: string) => ['0.0.0.0', '::'].includes(address);
const isLoopback = (address: string) => /^(127\.|::1$)/.test(address);
const toUrl = (host: string, port: number) =>
  `http://${host.includes(':') ? `[${host}]` : host}:${port}`;

function boundTo(app: FastifyInstance): AddressInfo {
  const bound = app.server.address();
  if (bound === null || typeof bound === 'string')
    throw new Error('The server is not listening on a port.');
  return bound;
}

/** Where this computer's own browser finds the server. */
export function localUrl(app: FastifyInstance): string {
  const { address, port } = boundTo(app);
  return toUrl(isWildcard(address) ? 'localhost' : address, port);
}

/** Where other devices on the network find it. */
export function networkUrls(app: FastifyInstance): string[] {
  const { address, port } = boundTo(app);
  if (isLoopback(address)) return [];
  if (!isWildcard(address)) return [toUrl(address, port)];
  return Object.entries(networkInterfaces())
    .flatMap(([name, entries = []]) =>
      VIRTUAL_INTERFACE.test(name) ? [] : entries,
    )
    .filter(
      (entry) =>
        entry.family === 'IPv4' &&
        !entry.internal &&
        !entry.address.startsWith('169.254.'),
    )
    .map((entry) => toUrl(entry.address, port));
}

/** The address that QR codes carry. */
export function publicUrl(app: FastifyInstance, config: Config): string | null {
  return config.PUBLIC_URL ?? networkUrls(app)[0] ?? null;
}
