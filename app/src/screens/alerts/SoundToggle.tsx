import { sizes } from '@tableside/design';
import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeX from 'lucide-react-native/icons/volume-x';
import { useEffect } from 'react';
import { IconButton } from '../../components/IconButton';
import { speaker } from '../../platform/speaker';
import { usePreference } from '../../store/hooks';
import { useSoundBlocked } from './SoundPrompt';
import { ALERTED_ROLES, useHolds } from './use-holds';

export function SoundToggle() {
  return useHolds(...ALERTED_ROLES, 'manager') && <Toggle />;
}

function Toggle() {
  const [wanted, setSound] = usePreference('sound');
  const blocked = useSoundBlocked();
  const sound = wanted && !blocked;
  useEffect(() => speaker.prepare(), []);

  return (
    <IconButton
      role="switch"
      aria-checked={sound}
      label="Sound"
      icon={sound ? Volume2 : VolumeX}
      iconSize={sizes.icon}
      onPress={() => {
        setSound(!sound);
        if (!sound) speaker.play('ready');
      }}
    />
  );
}
