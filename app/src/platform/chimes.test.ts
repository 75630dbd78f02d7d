import { expect, test } from 'vitest';
import { SAMPLE_RATE, samplesOf, wavOf } from './chimes';

test.each(['order', 'call', 'ready', 'trouble'] as const)(
  'the %s chime is loud without clipping, and ends without a click',
  (chime) => {
    const levels = [...samplesOf(chime)].map(Math.abs);
    const peak = levels.reduce((a, b) => Math.max(a, b));
    expect(peak).toBeGreaterThan(0.8);
    expect(peak).toBeLessThan(1);
    expect(Math.max(...levels.slice(-100))).toBeLessThan(0.02);
  },
);

test('a WAV file’s header describes its samples', () => {
  const file = Buffer.from(wavOf('order'));
  expect(file.toString('latin1', 0, 40)).toMatch(
    /^RIFF.{4}WAVEfmt .{20}data$/s,
  );
  expect(file.readUInt32LE(4)).toBe(file.length - 8);
  expect(file.readUInt32LE(24)).toBe(SAMPLE_RATE);
  expect(file.readUInt32LE(40)).toBe(samplesOf('order').length * 2);
});
