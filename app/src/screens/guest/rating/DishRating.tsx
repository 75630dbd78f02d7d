import type { Rating, RatingInput } from '@tableside/core/api';
import { LIMITS } from '@tableside/core/limits';
import { space } from '@tableside/design';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { FailureNotice } from '../../../components/FailureNotice';
import { TextBox } from '../../../components/Field';
import { Text } from '../../../components/Text';
import { useTexts } from '../../../locales/texts';
import { useRate } from '../../../services/ratings';
import { StarPicker, Stars } from './Stars';

interface Props {
  name: string;
  /** The table's rating, once it has given one. */
  given: Rating | undefined;
  draft: RatingInput;
  onChange: (draft: RatingInput) => void;
}

export function DishRating({ name, given, draft, onChange }: Props) {
  const { t } = useTexts();
  const rate = useRate();
  const mine = rate.isPending || rate.isSuccess;

  return (
    <View style={{ gap: space.sm }}>
      <Text variant="name">{name}</Text>
      {given ? (
        <>
          <Stars stars={given.stars} />
          <Text variant="secondary" role="status">
            {t(mine ? 'rating.thanks' : 'rating.taken')}
          </Text>
        </>
      ) : (
        <StarPicker
          label={name}
          stars={draft.stars}
          onChange={(stars) => onChange({ ...draft, stars })}
        />
      )}
      {!given && draft.stars > 0 && (
        <>
          <TextBox
            label={t('rating.comment')}
            multiline
            maxLength={LIMITS.commentLength}
            value={draft.comment}
            onChangeText={(comment) => onChange({ ...draft, comment })}
          />
          <FailureNotice error={rate.error} />
          <Button
            label={t('rating.send')}
            busy={rate.isPending}
            onPress={() => rate.mutate({ body: draft })}
          />
        </>
      )}
    </View>
  );
}
