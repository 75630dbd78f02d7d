import { observable } from '../live/observable';
import { SAMPLE_RATE, samplesOf, type Chime } from './chimes';

/** A context that is allowed to play still starts out suspended, for a moment. */
const STARTUP_MS = 500;

const blocked = observable(false);
const buffers = new Map<Chime, AudioBuffer>();
let audio: AudioContext | undefined;

function bufferOf(context: AudioContext, chime: Chime): AudioBuffer {
  const known = buffers.get(chime);
  if (known) return known;
  const samples = samplesOf(chime);
  const buffer = context.createBuffer(1, samples.length, SAMPLE_RATE);
  buffer.copyToChannel(samples, 0);
  buffers.set(chime, buffer);
  return buffer;
}

export const speaker = {
  /** True until the person has touched the page, and again after the system interrupts. */
  blocked,
  prepare(): void {
    if (audio) return;
    const context = (audio = new AudioContext());
    const report = () => blocked.set(context.state !== 'running');
    context.addEventListener('statechange', report);
    setTimeout(report, STARTUP_MS);
    for (const gesture of ['click', 'keydown'])
      window.addEventListener(gesture, () => void context.resume(), true);
  },
  play(chime: Chime): void {
    // A suspended context would save its chimes up and play them all at the first touch.
    if (audio?.state !== 'running') return;
    const source = audio.createBufferSource();
    source.buffer = bufferOf(audio, chime);
    source.connect(audio.destination);
    source.start();
  },
};
