import { space } from '@tableside/design';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { layout } from '../../../components/layout';
import { Text } from '../../../components/Text';

interface Props {
  hint?: string | false;
  actions?: ReactNode;
  children: ReactNode;
}

/** The scrolling body of a tab whose list is short. */
export function TabScroll({ hint, actions, children }: Props) {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      {!!hint && (
        <View style={layout.wrap}>
          <Text variant="secondary" style={styles.hint}>
            {hint}
          </Text>
          {actions}
        </View>
      )}
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: space.md, paddingBottom: space.lg },
  hint: { flexGrow: 1, flexShrink: 1, flexBasis: 240 },
});
