import { useFocusEffect } from '@react-navigation/native';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ComponentProps } from 'react';
import { Notice } from '../../components/Notice';
import { Page } from '../../components/Page';
import { Place } from '../../components/SteadyButton';
import { useLiveStatus } from '../../live/hooks';
import { useObservable } from '../../live/use-observable';
import { stayAwake } from '../../platform/stay-awake';
import { useTapQueue, useTaps } from '../../services/board';
import { SoundPrompt, useSoundBlocked } from '../alerts/SoundPrompt';
import { counted } from '../counted';

type Props = Pick<
  ComponentProps<typeof Page>,
  'title' | 'actions' | 'children'
>;

/** A page that is watched all through service: it stays awake, and says when taps have yet to be sent. */
export function BoardPage({ children, ...page }: Props) {
  useFocusEffect(stayAwake);
  const { waiting, refused } = useTaps();
  const stalled = useObservable(useTapQueue().stalled);
  const offline = useLiveStatus() === 'offline';
  const silent = useSoundBlocked();
  const held = offline || stalled ? waiting.length : 0;
  return (
    <Page
      {...page}
      maxWidth="100%"
      scroll={false}
      footer={
        (held > 0 || silent) && (
          <>
            {silent && <SoundPrompt />}
            {held > 0 && (
              <Notice
                icon={CloudUpload}
                title={`${counted(held, 'tap')} saved on this device, to be sent when the connection is back`}
              />
            )}
          </>
        )
      }
    >
      {/* The banners for these two push the whole board down. */}
      <Place at={`${offline}.${refused.length}`}>{children}</Place>
    </Page>
  );
}
