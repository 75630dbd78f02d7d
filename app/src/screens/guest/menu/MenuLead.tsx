import type { Restaurant } from '@tableside/core/api';
import type { QuickPick } from '@tableside/core/quick-picks';
import { colors, space } from '@tableside/design';
import Star from 'lucide-react-native/icons/star';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import Zap from 'lucide-react-native/icons/zap';
import { ScrollView, StyleSheet } from 'react-native';
import { Chip } from '../../../components/Chip';
import { Notice } from '../../../components/Notice';
import { useTexts } from '../../../locales/texts';

const ICONS = { popular: TrendingUp, rated: Star, fastest: Zap };

interface Props {
  restaurant: Restaurant;
  picks: readonly QuickPick[];
  pick: QuickPick | undefined;
  onPick: (pick?: QuickPick) => void;
}

/** What stands above the first dishes and scrolls away with them. */
export function MenuLead({ restaurant, picks, pick, onPick }: Props) {
  const { t } = useTexts();
  return (
    <>
      {restaurant.orderingPaused && (
        <Notice
          title={t('menu.paused')}
          message={restaurant.pauseMessage}
          style={styles.notice}
        />
      )}
      {picks.length > 0 && (
        <ScrollView
          horizontal
          role="group"
          aria-label={t('pick.title')}
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.picks}
        >
          {picks.map((offered) => (
            <Chip
              key={offered}
              icon={ICONS[offered]}
              label={t(`pick.${offered}`)}
              selected={offered === pick}
              onPress={() => onPick(offered === pick ? undefined : offered)}
              style={[styles.pick, offered !== pick && styles.idle]}
            />
          ))}
        </ScrollView>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: space.lg, marginVertical: space.xs },
  picks: { gap: space.sm, paddingHorizontal: space.lg, paddingTop: space.xs },
  pick: { gap: space.xs, paddingHorizontal: space.md },
  idle: {
    backgroundColor: 'transparent',
    boxShadow: `inset 0 0 0 1px ${colors.line}`,
  },
});
