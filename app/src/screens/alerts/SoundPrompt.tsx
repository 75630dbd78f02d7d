import VolumeX from 'lucide-react-native/icons/volume-x';
import { Notice } from '../../components/Notice';
import { useObservable } from '../../live/use-observable';
import { speaker } from '../../platform/speaker';
import { usePreference } from '../../store/hooks';

/** Sound is wanted, but the browser is waiting for a first tap. */
export function useSoundBlocked(): boolean {
  const [sound] = usePreference('sound');
  return useObservable(speaker.blocked) && sound;
}

/** For a page's footer: the tap that removes it then moves nothing else. */
export function SoundPrompt() {
  return <Notice icon={VolumeX} title="Tap anywhere to turn on sound" />;
}
