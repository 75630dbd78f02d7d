import WifiOff from 'lucide-react-native/icons/wifi-off';
import { Notice } from '../../components/Notice';
import { useLiveStatus } from '../../live/hooks';
import { useTexts } from '../../locales/texts';

export function StaleNotice() {
  const { t } = useTexts();
  if (useLiveStatus() !== 'offline') return null;
  return (
    <Notice
      icon={WifiOff}
      title={t('common.noConnection')}
      message={t('table.stale')}
    />
  );
}
