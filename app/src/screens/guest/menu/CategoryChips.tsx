import type { MenuCategory } from '@tableside/core/api';
import { space } from '@tableside/design';
import { memo, useDeferredValue, useEffect, useRef, type Ref } from 'react';
import { Platform, ScrollView, StyleSheet, View } from 'react-native';
import { Chip } from '../../../components/Chip';
import { layout } from '../../../components/layout';
import { useTexts } from '../../../locales/texts';
import { glide } from '../glide';

interface ChipProps {
  id: string;
  name: string;
  selected: boolean;
  onPress: (id: string) => void;
  ref?: Ref<View>;
}

const CategoryChip = memo(function CategoryChip({
  id,
  name,
  selected,
  onPress,
  ref,
}: ChipProps) {
  return (
    <View ref={ref} collapsable={false}>
      <Chip label={name} selected={selected} onPress={() => onPress(id)} />
    </View>
  );
});

interface Props extends Pick<ChipProps, 'onPress'> {
  categories: readonly MenuCategory[];
  selectedId: string | undefined;
  width: number;
}

const SHORT_CHIP_WIDTH = 64;

/** A strip that keeps the selected category in its middle. */
export function CategoryChips({
  categories,
  selectedId,
  width,
  onPress,
}: Props) {
  // Those in view come first: the rest would be a third of the time that the menu takes to appear.
  const drawn = useDeferredValue(
    categories,
    categories.slice(0, Math.ceil(width / SHORT_CHIP_WIDTH)),
  );
  const { t, rtl } = useTexts();
  const scroller = useRef<ScrollView>(null);
  const strip = useRef<View>(null);
  const selected = useRef<View>(null);
  const widths = useRef({ view: 0, strip: 0 });

  useEffect(() => {
    if (!strip.current) return;
    selected.current?.measureLayout(strip.current, (left, _top, chip) => {
      const { view, strip } = widths.current;
      if (view === 0 || strip === 0) return;
      // A browser counts a right-to-left scroll from the right, in negative numbers.
      const origin = rtl && Platform.OS === 'web' ? strip - view : 0;
      void glide(scroller.current, { x: left + (chip - view) / 2 - origin });
    });
  }, [selectedId, drawn, rtl]);

  return (
    <ScrollView
      ref={scroller}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      onLayout={(event) =>
        (widths.current.view = event.nativeEvent.layout.width)
      }
      onContentSizeChange={(strip) => (widths.current.strip = strip)}
      style={styles.scroller}
    >
      <View
        ref={strip}
        role="group"
        aria-label={t('menu.categories')}
        style={styles.strip}
      >
        {drawn.map(({ id, name }) => (
          <CategoryChip
            key={id}
            ref={id === selectedId ? selected : undefined}
            selected={id === selectedId}
            {...{ id, name, onPress }}
          />
        ))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0 },
  strip: {
    ...layout.row,
    paddingHorizontal: space.lg,
    paddingTop: space.md,
    paddingBottom: space.xs,
  },
});
