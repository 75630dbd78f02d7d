import type { MenuChoice, MenuGroup } from '@tableside/core/api';
import type { MoneyFormat } from '@tableside/core/money';
import { colors, space } from '@tableside/design';
import Asterisk from 'lucide-react-native/icons/asterisk';
import Check from 'lucide-react-native/icons/check';
import type { Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../../components/Badge';
import { ChoiceRow } from '../../../components/ChoiceRow';
import { layout } from '../../../components/layout';
import { Text } from '../../../components/Text';
import { useTexts } from '../../../locales/texts';
import { countIn, isOneOf } from './selection';

interface Props {
  group: MenuGroup;
  choiceIds: readonly string[];
  /** Add has been tried, so a broken rule is an error now. */
  showProblem: boolean;
  money: MoneyFormat;
  onTap: (choiceId: string) => void;
  ref?: Ref<View>;
}

export function OptionGroup({
  group,
  choiceIds,
  showProblem,
  money,
  onTap,
  ref,
}: Props) {
  const { t } = useTexts();
  const { name, min, max } = group;
  const count = countIn(group, choiceIds);
  const met = count >= min && count <= max;
  const kind = isOneOf(group) ? 'radio' : 'checkbox';

  function row(choice: MenuChoice, soldOut: boolean) {
    const { id, priceDeltaMinor: delta } = choice;
    const checked = choiceIds.includes(id);
    // The plus goes wherever the language writes its minus.
    const price = delta > 0 ? money(-delta).replace(/[-−]/, '+') : money(delta);
    const aside = soldOut ? t('menu.soldOut') : delta !== 0 && price;
    return (
      <ChoiceRow
        key={id}
        kind={kind}
        label={choice.name}
        detail={choice.allergens
          ?.map((allergen) => t(`allergen.${allergen}`))
          .join(t('menu.listSeparator'))}
        checked={checked}
        disabled={soldOut || (!checked && max !== 1 && count >= max)}
        onPress={() => onTap(id)}
        trailing={aside && <Text variant="secondary">{aside}</Text>}
      />
    );
  }

  return (
    <View ref={ref} collapsable={false} style={styles.group}>
      <View style={styles.title}>
        <Text variant="name" heading={2} style={layout.shrink}>
          {name}
        </Text>
        {min === 0 ? (
          <Text variant="secondary">{t('dish.upTo', { max })}</Text>
        ) : (
          <Badge
            tone={met ? 'new' : showProblem ? 'cancelled' : 'neutral'}
            icon={met ? Check : Asterisk}
            label={
              min === max
                ? t('dish.required', { count: min })
                : t('dish.requiredRange', { min, max })
            }
          />
        )}
      </View>
      {showProblem && !met && (
        <Text variant="secondary" role="alert" color={colors.error}>
          {count < min
            ? t('dish.tooFew', { group: name, count: min })
            : t('dish.tooMany', { group: name, count: max })}
        </Text>
      )}
      <View role={kind === 'radio' ? 'radiogroup' : 'group'} aria-label={name}>
        {group.choices.map((choice) => row(choice, false))}
        {group.soldOutChoices.map((choice) => row(choice, true))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: space.xs },
  title: { ...layout.spread, flexWrap: 'wrap', rowGap: space.xs },
});
