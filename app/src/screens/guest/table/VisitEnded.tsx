import { space, widths } from '@tableside/design';
import Heart from 'lucide-react-native/icons/heart';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { FailureNotice } from '../../../components/FailureNotice';
import { Notice } from '../../../components/Notice';
import { Page } from '../../../components/Page';
import { Empty } from '../../../components/States';
import { useTexts } from '../../../locales/texts';
import { useAppNavigation } from '../../../navigation/hooks';
import { useCart } from '../../../ordering/use-cart';
import type { Visit } from '../../../services/credentials';
import { useOrderItems, useRestaurant } from '../../../services/reads';
import { useJoinTable } from '../../../services/visit';
import { BillButton } from '../bill/BillButton';
import { RatingAnswers } from '../rating/RatingAnswers';
import { RateButton } from './RateButton';

/** Stands in for the whole guest app. The table may have a new party, so joining again takes a tap. */
export function VisitEnded({ visit }: { visit: Visit }) {
  const { t } = useTexts();
  const navigation = useAppNavigation();
  const join = useJoinTable();
  const hasUnsent = useCart((cart) => cart.lines.length > 0 && !cart.pending);

  return (
    <Page
      title={useRestaurant().data?.name ?? 'Tableside'}
      maxWidth={widths.cart}
    >
      {hasUnsent && <Notice kind="info" title={t('ended.unsent')} />}
      <Empty icon={Heart} title={t('ended.title')} message={t('ended.thanks')}>
        <View style={styles.actions}>
          {!visit.expired && <RateServed />}
          {!visit.expired && <BillButton />}
          <FailureNotice error={join.error} />
          <Button
            label={t('ended.joinAgain')}
            busy={join.isPending}
            onPress={() => join.mutate(visit.code)}
          />
          <Button
            look="plain"
            label={t('ended.otherTable')}
            onPress={() => navigation.navigate('Join')}
          />
        </View>
      </Empty>
      {!visit.expired && <RatingAnswers />}
    </Page>
  );
}

function RateServed() {
  const served =
    useOrderItems('mine').data?.filter((item) => item.status === 'served') ??
    [];
  return served.length > 0 && <RateButton items={served} />;
}

const styles = StyleSheet.create({
  actions: {
    width: '100%',
    maxWidth: widths.form,
    gap: space.sm,
    marginTop: space.md,
  },
});
