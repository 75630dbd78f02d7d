import { colors, signInArt, space, surfaces, widths } from '@tableside/design';
import type { ReactNode } from 'react';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import Svg, { Path } from 'react-native-svg';
import { KeyboardFrame } from '../../components/KeyboardFrame';
import { Text } from '../../components/Text';

const [RUST, AMBER, OLIVE, SAGE] = signInArt;
const OUTER_BLOB =
  'M0 0h100c2 15-9 22-22 27-14 5-15 17-27 26C38 63 24 56 14 66 9 71 5 76 0 77z';
const INNER_BLOB = 'M0 0h62c3 11-6 17-16 20-11 3-12 13-21 19C17 44 8 41 0 47z';

function Corner({
  outer,
  inner,
  side,
  flipped,
}: {
  outer: string;
  inner: string;
  side: number;
  flipped?: boolean;
}) {
  return (
    <View aria-hidden style={flipped ? styles.bottomCorner : styles.topCorner}>
      <Svg width={side} height={side} viewBox="0 0 100 100">
        <Path d={OUTER_BLOB} fill={outer} />
        <Path d={INNER_BLOB} fill={inner} />
      </Svg>
    </View>
  );
}

/** The page behind every way of signing in. Its art scrolls with the form, so the two never overlap. */
export function SignInBackdrop({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}) {
  const { width, height } = useWindowDimensions();
  const side = Math.min(Math.max(width / 3.2, 170), height / 2);
  const beside = width > widths.form + 1.6 * side;
  return (
    <KeyboardFrame style={styles.page}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[
          styles.content,
          { paddingVertical: beside ? space.xl : side * 0.7 },
        ]}
      >
        <Corner outer={AMBER} inner={RUST} side={side} />
        <Corner outer={SAGE} inner={OLIVE} side={side} flipped />
        <SafeAreaView role="main" style={styles.column}>
          <Text variant="metric" color={colors.green} centred>
            Tableside
          </Text>
          <Text variant="section" heading={1} centred>
            {title}
          </Text>
          {children}
        </SafeAreaView>
      </ScrollView>
    </KeyboardFrame>
  );
}

const styles = StyleSheet.create({
  page: { backgroundColor: surfaces.staff.page },
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: space.lg,
  },
  column: {
    width: '100%',
    maxWidth: widths.form,
    alignSelf: 'center',
    gap: space.md,
  },
  topCorner: { position: 'absolute', top: 0, left: 0 },
  bottomCorner: {
    position: 'absolute',
    bottom: 0,
    right: 0,
    transform: [{ rotate: '180deg' }],
  },
});
