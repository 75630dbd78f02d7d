import type { OrderItem } from '@tableside/core/api';
import { QueryObserver } from '@tanstack/react-query';
import fc from 'fast-check';
import { expect, onTestFinished, test, vi } from 'vitest';
import type { Request } from '../services/client';
import { createQueryClient } from '../services/query-client';
import { orderItem } from '../testing/records';
import { createItemCache } from './item-cache';

const STEPS = ['new', 'preparing', 'ready', 'served'] as const;

const at = (rev: number, position = 0) =>
  orderItem({
    id: `i${position}`,
    position,
    rev,
    status: STEPS[rev],
    onBoard: rev < 3,
  });

function start() {
  const queryClient = createQueryClient();
  let answer: (items: OrderItem[]) => void = () => {};
  const request = () => new Promise((resolve) => (answer = resolve));
  const cache = createItemCache(queryClient, request as Request);
  const query = cache.query('board');
  return {
    accept: cache.accept,
    board: () => queryClient.getQueryData(query.queryKey),
    /** Starts a fetch, and gives the function that answers it. */
    fetch() {
      const done = queryClient.fetchQuery(query);
      return (items: OrderItem[]) => (answer(items), done);
    },
  };
}

test('a slow list neither undoes a move, nor drops a new item, nor brings back a served one', async () => {
  const { accept, board, fetch } = start();
  const answer = fetch();
  accept(at(1, 0), at(3, 1), at(0, 2));
  await answer([at(0, 0), at(2, 1)]);
  expect(board()).toEqual([at(1, 0), at(0, 2)]);
});

test('a late reply does not bring back an item that left while the socket was down', async () => {
  const { accept, board, fetch } = start();
  await fetch()([at(1)]);
  await fetch()([]);
  accept(at(2));
  expect(board()).toEqual([]);
});

test('a list that missed changes while out of sight is fetched when shown, although a frame has touched it since', async () => {
  const queryClient = createQueryClient();
  const request = async () => [at(1, 0), at(0, 1)];
  const { query, accept } = createItemCache(queryClient, request as Request);
  queryClient.setQueryData(query('mine').queryKey, [at(0, 0)]);
  await queryClient.invalidateQueries();
  accept(at(0, 1));

  const screen = new QueryObserver(queryClient, query('mine'));
  onTestFinished(screen.subscribe(() => {}));
  await vi.waitFor(() =>
    expect(screen.getCurrentResult().data).toEqual([at(1, 0), at(0, 1)]),
  );
});

test('in whatever order revisions arrive, the board ends with the newest of each', async () => {
  const revision = fc.record({ rev: fc.nat(3), position: fc.nat(3) });
  await fc.assert(
    fc.asyncProperty(
      fc.array(revision),
      fc.nat(10),
      async (arrivals, answerAfter) => {
        const { accept, board, fetch } = start();
        const answer = fetch();
        const items = arrivals.map(({ rev, position }) => at(rev, position));
        items.slice(0, answerAfter).forEach((item) => accept(item));
        await answer([0, 1, 2, 3].map((position) => at(0, position)));
        items.slice(answerAfter).forEach((item) => accept(item));

        const newest = [0, 1, 2, 3].map((position) =>
          at(
            Math.max(
              0,
              ...arrivals
                .filter((one) => one.position === position)
                .map((one) => one.rev),
            ),
            position,
          ),
        );
        expect(board()).toEqual(newest.filter((item) => item.onBoard));
      },
    ),
    { seed: 7 },
  );
});
