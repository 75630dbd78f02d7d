import {
  createAudioPlayer,
  setAudioModeAsync,
  type AudioPlayer,
} from 'expo-audio';
import { File, Paths } from 'expo-file-system';
import { observable } from '../live/observable';
import { wavOf, type Chime } from './chimes';

const players = new Map<Chime, AudioPlayer>();

function playerOf(chime: Chime): AudioPlayer {
  const known = players.get(chime);
  if (known) return known;
  const file = new File(Paths.cache, `${chime}.wav`);
  file.create({ overwrite: true });
  file.write(wavOf(chime));
  const player = createAudioPlayer({ uri: file.uri });
  players.set(chime, player);
  return player;
}

export const speaker = {
  /** Only browsers hold sound back. */
  blocked: observable(false),
  /** The kitchen's radio keeps playing, and the mute switch does not silence an order. */
  prepare(): void {
    void setAudioModeAsync({
      playsInSilentMode: true,
      interruptionMode: 'mixWithOthers',
    });
  },
  play(chime: Chime): void {
    const player = playerOf(chime);
    void player.seekTo(0).then(() => player.play());
  },
};
