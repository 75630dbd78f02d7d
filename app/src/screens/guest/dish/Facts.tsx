import type { DishFact } from '@tableside/core/menu-wording';
import { colors, sizes, space } from '@tableside/design';
import type { LucideIcon } from 'lucide-react-native';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Clock from 'lucide-react-native/icons/clock';
import Flame from 'lucide-react-native/icons/flame';
import Leaf from 'lucide-react-native/icons/leaf';
import Sprout from 'lucide-react-native/icons/sprout';
import Star from 'lucide-react-native/icons/star';
import User from 'lucide-react-native/icons/user';
import Weight from 'lucide-react-native/icons/weight';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { layout } from '../../../components/layout';
import { Text } from '../../../components/Text';

const ICONS: Record<DishFact['kind'], LucideIcon> = {
  rating: Star,
  time: Clock,
  servings: User,
  weight: Weight,
  vegetarian: Leaf,
  vegan: Sprout,
  halal: BadgeCheck,
  spicy: Flame,
};

interface Props {
  facts: readonly DishFact[];
  /** Larger and darker, for the dish's own page. */
  prominent?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Facts({ facts, prominent, style }: Props) {
  if (facts.length === 0) return null;
  return (
    <View style={[styles.facts, style]}>
      {facts.map(({ kind, text, spoken }) => {
        const Icon = ICONS[kind];
        const warm = kind === 'rating' || kind === 'spicy';
        return (
          <View
            key={kind}
            {...(spoken && { role: 'img', 'aria-label': spoken })}
            style={styles.fact}
          >
            <Icon
              size={sizes.tinyIcon}
              color={warm ? colors.star : colors.green}
              fill={kind === 'rating' ? colors.star : 'none'}
            />
            <Text
              variant={prominent ? 'secondary' : 'caption'}
              color={prominent ? colors.ink : undefined}
            >
              {text}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  facts: {
    ...layout.wrap,
    columnGap: space.md,
    rowGap: 0,
    paddingVertical: 2,
  },
  fact: { ...layout.row, gap: space.xs },
});
