import type { MenuDish } from '@tableside/core/api';
import { colors, radius, sizes, space, surfaces } from '@tableside/design';
import type { ReactNode, Ref } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { BackButton } from '../../../components/BackButton';
import { DishPhoto } from '../../../components/DishPhoto';
import { KeyboardFrame } from '../../../components/KeyboardFrame';

const SHEET_WIDTH = 640;

interface Props {
  dish: MenuDish;
  scroller: Ref<ScrollView>;
  /** Everything that scrolls, to measure a part of it against. */
  content: Ref<View>;
  footer: ReactNode;
  onClose: () => void;
  children: ReactNode;
}

/** The photo, a white sheet that overlaps it, and a footer that stays in view. */
export function DishSheet({
  dish,
  scroller,
  content,
  footer,
  onClose,
  children,
}: Props) {
  const floating = dish.photoUrl !== null;
  return (
    <KeyboardFrame style={styles.page}>
      <View style={styles.column}>
        <View style={floating ? styles.floatingBack : styles.back}>
          <BackButton
            onPress={onClose}
            fill={floating ? colors.card : surfaces.card.field}
          />
        </View>
        <ScrollView ref={scroller} keyboardShouldPersistTaps="handled">
          <View ref={content} collapsable={false}>
            {floating && (
              <DishPhoto dish={dish} size="detail" style={styles.photo} />
            )}
            <View style={styles.sheet}>{children}</View>
          </View>
        </ScrollView>
        <View style={styles.footer}>{footer}</View>
      </View>
    </KeyboardFrame>
  );
}

const styles = StyleSheet.create({
  page: { backgroundColor: surfaces.guest.page },
  column: {
    flex: 1,
    width: '100%',
    maxWidth: SHEET_WIDTH,
    alignSelf: 'center',
    backgroundColor: colors.card,
  },
  back: { paddingHorizontal: space.lg, paddingTop: space.md },
  floatingBack: {
    position: 'absolute',
    zIndex: 1,
    top: space.lg,
    start: space.lg,
    borderRadius: sizes.touch,
    boxShadow: `0 0 0 1px ${colors.hairline}`,
  },
  photo: { aspectRatio: 1.8, marginBottom: -radius.card, borderRadius: 0 },
  sheet: {
    gap: space.lg,
    padding: space.lg,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
    backgroundColor: colors.card,
  },
  footer: {
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderTopWidth: 1,
    borderTopColor: colors.line,
  },
});
