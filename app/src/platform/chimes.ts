export const SAMPLE_RATE = 22_050;

const RING_SECONDS = 0.7;
const LOUDEST = 0.9;

/** Pitches in hertz, struck `gap` seconds apart. Each has its own shape, to be told apart across a noisy room. */
const TUNES = {
  order: { pitches: [659, 831, 988], gap: 0.13 },
  call: { pitches: [1568, 1568], gap: 0.28 },
  ready: { pitches: [1175], gap: 0 },
  trouble: { pitches: [587, 415, 587, 415], gap: 0.17 },
};
export type Chime = keyof typeof TUNES;

/** A small bell: a quick attack, then a note and two overtones that die away. */
function bell(pitch: number, seconds: number): number {
  if (seconds < 0) return 0;
  const partial = (ratio: number, strength: number) =>
    strength *
    Math.sin(2 * Math.PI * pitch * ratio * seconds) *
    Math.exp(-7 * ratio * seconds);
  const attack = Math.min(1, seconds / 0.004);
  return attack * (partial(1, 1) + partial(2, 0.45) + partial(3, 0.2));
}

export function samplesOf(chime: Chime): Float32Array<ArrayBuffer> {
  const { pitches, gap } = TUNES[chime];
  const seconds = gap * (pitches.length - 1) + RING_SECONDS;
  const samples = Float32Array.from(
    { length: Math.round(seconds * SAMPLE_RATE) },
    (_, index) =>
      pitches.reduce(
        (sum, pitch, beat) =>
          sum + bell(pitch, index / SAMPLE_RATE - beat * gap),
        0,
      ),
  );
  const peak = samples.reduce((most, one) => Math.max(most, Math.abs(one)), 0);
  return samples.map((sample) => (sample / peak) * LOUDEST);
}

/** The chime as a 16-bit mono WAV file. */
export function wavOf(chime: Chime): Uint8Array {
  const pcm = Int16Array.from(samplesOf(chime), (sample) => sample * 0x7fff);
  const word = (text: string) => [...text].map((one) => one.charCodeAt(0));
  const int = (value: number, bytes: number) =>
    Array.from({ length: bytes }, (_, at) => (value >> (8 * at)) & 0xff);
  const header = [
    [word('RIFF'), int(36 + pcm.byteLength, 4), word('WAVE')],
    // The chunk's length, then: uncompressed, one channel.
    [word('fmt '), int(16, 4), int(1, 2), int(1, 2)],
    // Samples and bytes a second, then bytes and bits a sample.
    [int(SAMPLE_RATE, 4), int(SAMPLE_RATE * 2, 4), int(2, 2), int(16, 2)],
    [word('data'), int(pcm.byteLength, 4)],
  ].flat(2);
  const file = new Uint8Array(header.length + pcm.byteLength);
  file.set(header);
  file.set(new Uint8Array(pcm.buffer), header.length);
  return file;
}
