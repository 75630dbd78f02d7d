import { CLOSE_SIGNED_OUT, HEARTBEAT_MS } from '@tableside/core/live';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { createSocket, type WireClass } from './socket';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

function start(catchUp = vi.fn(async () => true)) {
  const wires: FakeWire[] = [];
  class FakeWire extends EventTarget {
    openedAt = Date.now();
    closed = false;
    constructor() {
      super();
      wires.push(this);
    }
    close() {
      this.closed = true;
    }
    beat() {
      const data = JSON.stringify({ type: 'heartbeat', now: 0 });
      this.dispatchEvent(Object.assign(new Event('message'), { data }));
    }
    drop(code = 1006) {
      this.dispatchEvent(Object.assign(new Event('close'), { code }));
    }
  }
  const onFrame = vi.fn();
  const onRefused = vi.fn();
  const socket = createSocket({
    url: 'ws://localhost/live',
    WebSocket: FakeWire as unknown as WireClass,
    onFrame,
    onRefused,
    catchUp,
  });
  socket.reopen();
  return { socket, wires, onFrame, onRefused, catchUp };
}

test('it is live only once what was missed has been fetched', async () => {
  let caughtUp: (done: boolean) => void = () => {};
  const { socket, wires } = start(
    vi.fn(() => new Promise<boolean>((done) => (caughtUp = done))),
  );
  wires[0]?.beat();
  await vi.advanceTimersByTimeAsync(100);
  expect(socket.status.get()).toBe('connecting');
  caughtUp(true);
  await vi.advanceTimersByTimeAsync(0);
  expect(socket.status.get()).toBe('live');
});

test('it is offline while what was missed cannot be fetched', async () => {
  const { socket, wires } = start(vi.fn(async () => false));
  wires[0]?.beat();
  await vi.advanceTimersByTimeAsync(500);
  expect([socket.status.get(), wires.length]).toEqual(['offline', 2]);
});

test('heartbeats keep it live, and silence ends it within 15 s', async () => {
  const { socket, wires, catchUp } = start();
  for (let beat = 0; beat < 10; beat++) {
    wires[0]?.beat();
    await vi.advanceTimersByTimeAsync(HEARTBEAT_MS);
  }
  expect([socket.status.get(), wires.length]).toEqual(['live', 1]);

  await vi.advanceTimersByTimeAsync(15_000 - HEARTBEAT_MS);
  expect([socket.status.get(), wires[0]?.closed]).toEqual(['offline', true]);

  wires[1]?.beat();
  await vi.advanceTimersByTimeAsync(0);
  expect(socket.status.get()).toBe('live');
  expect(catchUp).toHaveBeenCalledTimes(2);
});

test('it backs off, but never by more than 5 s', () => {
  const { wires } = start();
  const waits = Array.from({ length: 12 }, () => {
    const droppedAt = Date.now();
    wires.at(-1)?.drop();
    vi.advanceTimersToNextTimer();
    return (wires.at(-1)?.openedAt ?? NaN) - droppedAt;
  });
  expect(waits[0]).toBeLessThanOrEqual(500);
  expect(Math.min(...waits.slice(5))).toBeGreaterThanOrEqual(2500);
  expect(Math.max(...waits)).toBeLessThanOrEqual(5000);
});

test('a replaced socket is no longer heard, and a closed one stays closed', () => {
  const { socket, wires, onFrame } = start();
  socket.reopen();
  wires[0]?.beat();
  wires[0]?.drop();
  expect(onFrame).not.toHaveBeenCalled();
  expect(socket.status.get()).toBe('connecting');

  socket.close();
  wires[1]?.drop();
  vi.advanceTimersByTime(60_000);
  expect(wires).toHaveLength(2);
});

test.each([
  ['a socket closed as signed out', true, CLOSE_SIGNED_OUT, 1],
  ['one that never opened', false, 1006, 1],
  ['not one that merely dropped', true, 1006, 0],
])('the token is put in doubt by %s', (_, heard, code, times) => {
  const { wires, onRefused } = start();
  if (heard) wires[0]?.beat();
  wires[0]?.drop(code);
  expect(onRefused).toHaveBeenCalledTimes(times);
});
