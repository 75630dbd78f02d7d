import { once } from 'node:events';
import { connect } from 'node:net';
import { promisify } from 'node:util';
import { describe, expect, onTestFinished, test } from 'vitest';
import { startRestaurant, startServer } from '../testing/test-server';

const FILE_PART =
  '--b\r\ncontent-disposition: form-data; name="file"; filename="a"\r\n\r\n';

test('a body may be 1 MB and no more', async () => {
  const { anyone } = await startServer();
  const statusOf = async (bytes) =>
    (await anyone.attempt('POST /auth/verify', { body: 'x'.repeat(bytes - 2) }))
      .status;
  expect([await statusOf(2 ** 20), await statusOf(2 ** 20 + 1)]).toEqual([
    400, 413,
  ]);
});

describe.each(['keep-alive', 'close'])('with Connection: %s', (connection) => {
  test.each([
    ['/dishes', 'application/json', '', '1 MB'],
    ['/menu/import', 'multipart/form-data; boundary=b', FILE_PART, '5 MB'],
  ])(
    'a client that sends all of too large a body to %s before it reads gets the refusal',
    async (path, type, start, limit) => {
      const { server, owner } = await startRestaurant();
      const body = `${start}${'x'.repeat(40_000_000)}\r\n--b--\r\n`;
      const head = [
        `POST ${path} HTTP/1.1`,
        'host: localhost',
        `authorization: Bearer ${owner.token}`,
        `connection: ${connection}`,
        `content-type: ${type}`,
        `content-length: ${body.length}`,
      ].join('\r\n');
      const socket = connect(new URL(server.url).port, '127.0.0.1');
      onTestFinished(() => void socket.destroy());
      socket.pause().on('error', () => undefined);

      await promisify(socket.write).call(socket, `${head}\r\n\r\n${body}`);
      const [reply] = await once(socket.resume(), 'data');
      expect(String(reply)).toMatch(new RegExp(`^HTTP/1.1 413.*${limit}`, 's'));
    },
  );
});
