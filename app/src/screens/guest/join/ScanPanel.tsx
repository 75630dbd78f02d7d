import { useIsFocused } from '@react-navigation/native';
import { tableCodeIn } from '@tableside/core/table-code';
import { colors, radius, space } from '@tableside/design';
import Camera from 'lucide-react-native/icons/camera';
import QrCode from 'lucide-react-native/icons/qr-code';
import Scan from 'lucide-react-native/icons/scan';
import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { useTexts } from '../../../locales/texts';
import { lazyScreen } from '../../../navigation/lazy-screen';

const QrCamera = lazyScreen(async () => (await import('./QrCamera')).QrCamera);

const FRAME = 200;
const PICTURE = 96;

type State = 'off' | 'on' | 'foreignCode' | 'unavailable';

/** The camera with a centred frame. It is asked for only on a tap. */
export function ScanPanel({ onCode }: { onCode: (code: string) => void }) {
  const { t } = useTexts();
  const [state, setState] = useState<State>('off');
  const focused = useIsFocused();
  const giveUp = useCallback(() => setState('unavailable'), []);

  function read(text: string) {
    const code = tableCodeIn(text);
    setState(code ? 'off' : 'foreignCode');
    if (code) onCode(code);
  }

  if (state === 'unavailable')
    return <Notice kind="info" title={t('join.noCamera')} />;
  return (
    <>
      <View style={styles.panel}>
        {state === 'off' || !focused ? (
          <>
            <QrCode size={PICTURE} color={colors.deepGreen} strokeWidth={1.5} />
            <Button
              look="dark"
              icon={Camera}
              label={t('join.scan')}
              onPress={() => setState('on')}
            />
          </>
        ) : (
          <>
            <View style={StyleSheet.absoluteFill}>
              <QrCamera onRead={read} onUnavailable={giveUp} />
            </View>
            <View style={styles.frame}>
              <Scan size={FRAME} color={colors.white} strokeWidth={0.5} />
            </View>
          </>
        )}
      </View>
      {state === 'foreignCode' && <Notice title={t('join.notATable')} />}
    </>
  );
}

const styles = StyleSheet.create({
  panel: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.lg,
    minHeight: FRAME + 2 * space.lg,
    padding: space.lg,
    borderRadius: radius.card,
    overflow: 'hidden',
    backgroundColor: colors.brandTint,
  },
  frame: { pointerEvents: 'none' },
});
