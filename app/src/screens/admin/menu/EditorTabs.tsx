import { colors, sizes, space } from '@tableside/design';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useIsWide } from '../../../components/layout';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';

const TABS = [
  ['dishes', 'Dishes'],
  ['categories', 'Categories'],
  ['slots', 'Time slots'],
  ['translations', 'Translations'],
] as const;
export type EditorTab = (typeof TABS)[number][0];

export const tabNamed = (name: string | undefined): EditorTab =>
  TABS.find(([tab]) => tab === name)?.[0] ?? 'dishes';

export function EditorTabs({
  current,
  onChange,
}: {
  current: EditorTab;
  onChange: (tab: EditorTab) => void;
}) {
  const wide = useIsWide();
  return (
    <View style={styles.bar}>
      <ScrollView horizontal showsHorizontalScrollIndicator={false}>
        <View
          role="tablist"
          aria-label="Parts of the menu"
          style={[styles.tabs, wide && styles.roomy]}
        >
          {TABS.map(([tab, label]) => (
            <Touchable
              key={tab}
              role="tab"
              aria-selected={tab === current}
              onPress={() => onChange(tab)}
              style={[styles.tab, tab === current && styles.current]}
            >
              <Text
                weight={tab === current ? 'bold' : 'regular'}
                color={
                  tab === current ? colors.deepGreen : colors.secondaryOnPanel
                }
              >
                {label}
              </Text>
            </Touchable>
          ))}
        </View>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    borderBottomWidth: 1,
    borderBottomColor: colors.line,
    marginTop: -space.sm,
  },
  tabs: { flexDirection: 'row', gap: space.lg },
  roomy: { gap: space.xl },
  tab: {
    justifyContent: 'center',
    minHeight: sizes.touch,
    borderBottomWidth: 3,
    borderBottomColor: 'transparent',
  },
  current: { borderBottomColor: colors.green },
});
