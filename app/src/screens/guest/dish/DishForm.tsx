import type { MenuDish } from '@tableside/core/api';
import { LIMITS } from '@tableside/core/limits';
import { unitPrice } from '@tableside/core/options';
import { space } from '@tableside/design';
import { useRef, useState } from 'react';
import { StyleSheet, View, type ScrollView } from 'react-native';
import { Button } from '../../../components/Button';
import { TextBox } from '../../../components/Field';
import { layout } from '../../../components/layout';
import { Notice } from '../../../components/Notice';
import { Stepper } from '../../../components/Stepper';
import { Text } from '../../../components/Text';
import { useTexts } from '../../../locales/texts';
import { useMoney } from '../../../services/formats';
import { glide } from '../glide';
import { AllergenList } from './AllergenList';
import { DishSheet } from './DishSheet';
import { DishSummary } from './DishSummary';
import { OptionGroup } from './OptionGroup';
import { afterTap } from './selection';
import { useDishDraft } from './use-dish-draft';

interface Props {
  dish: MenuDish;
  lineId?: string;
  /** It can no longer be ordered. */
  gone: boolean;
  onClose: () => void;
}

export function DishForm({ dish, lineId, gone, onClose }: Props) {
  const { t, lang } = useTexts();
  const money = useMoney();
  const draft = useDishDraft(dish, lineId);
  const { choiceIds, problem, qty, note } = draft;
  const [tried, setTried] = useState(false);
  const [saving, setSaving] = useState(false);
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const unmetGroup = useRef<View>(null);
  const unmetId = problem && 'groupId' in problem ? problem.groupId : null;
  const price = unitPrice(dish, choiceIds);

  async function add() {
    if (problem) {
      setTried(true);
      if (content.current)
        unmetGroup.current?.measureLayout(content.current, (_left, top) =>
          glide(scroller.current, { y: Math.max(0, top - HEADROOM) }),
        );
      return;
    }
    setSaving(true);
    if (await draft.save()) onClose();
    else setSaving(false);
  }

  const footer = (
    <>
      {gone && <Notice title={t('dish.gone')} />}
      {!gone && draft.lostAChoice && <Notice title={t('dish.choiceGone')} />}
      <View style={layout.wrap}>
        <Stepper name={dish.name} value={qty} min={1} onChange={draft.setQty} />
        <Button
          size="large"
          label={`${t(draft.editing ? 'dish.update' : 'menu.add')} · ${money(price * qty)}`}
          disabled={gone}
          busy={saving}
          onPress={() => void add()}
          style={styles.add}
        />
      </View>
    </>
  );

  return (
    <DishSheet {...{ dish, scroller, content, footer, onClose }}>
      <DishSummary dish={dish} price={money(price)} />
      <AllergenList dish={dish} choiceIds={choiceIds} />
      {dish.optionGroups.map((group) => (
        <OptionGroup
          key={group.id}
          ref={group.id === unmetId ? unmetGroup : undefined}
          {...{ group, choiceIds, money }}
          showProblem={tried}
          onTap={(id) => draft.setChoiceIds(afterTap(choiceIds, group, id))}
        />
      ))}
      <View style={styles.note}>
        <View style={layout.spread}>
          <Text variant="name" heading={2} style={layout.shrink}>
            {t('dish.note')}
          </Text>
          <Text variant="secondary">
            {[note.length, LIMITS.noteLength]
              .map((count) => count.toLocaleString(lang))
              .join('/')}
          </Text>
        </View>
        <TextBox
          hideLabel
          multiline
          label={t('dish.note')}
          placeholder={t('dish.noteExample')}
          maxLength={LIMITS.noteLength}
          value={note}
          onChangeText={draft.setNote}
        />
      </View>
    </DishSheet>
  );
}

/** Leaves the group's title clear of the back button. */
const HEADROOM = 72;

const styles = StyleSheet.create({
  add: { flexGrow: 1 },
  note: { gap: space.xs },
});
