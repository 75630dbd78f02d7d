import { QueryObserver } from '@tanstack/react-query';
import { expect, onTestFinished, test, vi } from 'vitest';
import { createQueryClient } from '../services/query-client';
import { keys } from '../services/query-keys';
import { createRefresher } from './refresher';

function start() {
  const queryClient = createQueryClient();
  const server = { version: 1 };
  const queryFn = vi.fn(async () => {
    const { version } = server;
    await new Promise((resolve) => setTimeout(resolve, 5));
    return version;
  });
  onTestFinished(
    new QueryObserver(queryClient, { queryKey: keys.menu, queryFn }).subscribe(
      () => {},
    ),
  );
  const shows = (version: number) =>
    vi.waitFor(() => expect(queryClient.getQueryData(keys.menu)).toBe(version));
  return { server, queryFn, shows, ...createRefresher(queryClient) };
}

test('a change during the first load is not lost', async () => {
  const { server, refresh, shows } = start();
  server.version = 2;
  refresh(keys.menu);
  await shows(2);
});

test('a burst of changes costs two refetches and ends with the last', async () => {
  const { server, refresh, shows, queryFn } = start();
  await shows(1);
  while (server.version < 50) {
    server.version += 1;
    refresh(keys.menu);
  }
  await shows(50);
  expect(queryFn).toHaveBeenCalledTimes(3);
});
