import type { OrderItem } from '@tableside/core/api';
import Star from 'lucide-react-native/icons/star';
import { useState } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { Button } from '../../../components/Button';
import { useTexts } from '../../../locales/texts';
import { RatingDialog } from '../rating/RatingDialog';

export function RateButton({
  items,
  style,
}: {
  items: OrderItem[];
  style?: StyleProp<ViewStyle>;
}) {
  const { t } = useTexts();
  const [rating, setRating] = useState(false);
  return (
    <>
      <Button
        look="outlined"
        icon={Star}
        label={t('table.rate')}
        onPress={() => setRating(true)}
        style={style}
      />
      {rating && (
        <RatingDialog items={items} onClose={() => setRating(false)} />
      )}
    </>
  );
}
