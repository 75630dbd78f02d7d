import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { useTexts } from '../locales/texts';
import { IconButton } from './IconButton';

export function BackButton({
  onPress,
  fill,
}: {
  onPress: () => void;
  fill?: string;
}) {
  const { t, rtl } = useTexts();
  return (
    <IconButton
      icon={rtl ? ArrowRight : ArrowLeft}
      label={t('common.back')}
      fill={fill}
      onPress={onPress}
    />
  );
}
