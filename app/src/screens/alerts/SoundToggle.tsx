import { sizes } from '@tableside/design';
import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeX from 'lucide-react-native/icons/volume-x';
import { useEffect } from 'react';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { useIsWide } from '../../components/layout';
import { useObservable } from '../../live/use-observable';
import { speaker } from '../../platform/speaker';
import { usePreference } from '../../store/hooks';
import { ALERTED_ROLES, useHolds } from './use-holds';

export function SoundToggle() {
  return useHolds(...ALERTED_ROLES, 'manager') && <Toggle />;
}

function Toggle() {
  const [sound, setSound] = usePreference('sound');
  const blocked = useObservable(speaker.blocked);
  const wide = useIsWide();
  useEffect(() => speaker.prepare(), []);

  // Any tap unblocks sound. The prompt is here, not over the board, so that no ticket moves when it goes.
  if (sound && blocked)
    return (
      <Button
        look="dark"
        icon={wide ? VolumeX : undefined}
        label={wide ? 'Tap for sound' : 'Unmute'}
        onPress={() => setSound(true)}
      />
    );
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
