import { MINUTE_MS } from '@tableside/core/durations';
import { space, widths } from '@tableside/design';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Notice } from '../../../components/Notice';
import { useLiveStatus } from '../../../live/hooks';
import { useTexts } from '../../../locales/texts';
import { useOrderingMenu } from '../../../ordering/ordering-context';

/** Says how old the menu is while it cannot be kept up to date. */
export function OfflineNotice() {
  const { error, dataUpdatedAt } = useOrderingMenu();
  const offline = useLiveStatus() === 'offline';
  return offline || error ? <MenuAge since={dataUpdatedAt} /> : null;
}

function MenuAge({ since }: { since: number }) {
  const { t } = useTexts();
  // The device's clock, since that is the one which stamped the menu's arrival.
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), MINUTE_MS / 4);
    return () => clearInterval(timer);
  }, []);
  const minutes = Math.max(1, Math.round((now - since) / MINUTE_MS));
  return (
    <Notice
      icon={WifiOff}
      title={t('common.noConnection')}
      message={
        minutes < 60
          ? t('menu.ageMinutes', { count: minutes })
          : t('menu.ageHours', { count: Math.round(minutes / 60) })
      }
      style={styles.notice}
    />
  );
}

const styles = StyleSheet.create({
  notice: {
    width: '100%',
    maxWidth: widths.dialog,
    marginVertical: space.xs,
    paddingVertical: space.xs,
  },
});
