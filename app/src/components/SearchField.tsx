import { colors, radius, sizes, space, typeScale } from '@tableside/design';
import debounce from 'lodash.debounce';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useEffect, useMemo, useState } from 'react';
import {
  StyleSheet,
  TextInput,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useTexts } from '../locales/texts';
import { font } from '../platform/fonts';
import { IconButton } from './IconButton';
import { layout } from './layout';
import { SEARCH_DEBOUNCE_MS } from './search-debounce';
import { useSurface } from './Theme';

interface Props {
  label: string;
  /** The search in force. Setting it from outside, as "clear filters" does, replaces the typed text. */
  value: string;
  /** Called after a pause in typing. Keep it stable, as a state setter is. */
  onChange: (text: string) => void;
  style?: StyleProp<ViewStyle>;
}

export function SearchField({ label, value, onChange, style }: Props) {
  const { t, rtl } = useTexts();
  const [typed, setTyped] = useState(value);
  const [reported, setReported] = useState(value);
  const [lastValue, setLastValue] = useState(value);
  if (value !== lastValue) {
    setLastValue(value);
    setReported(value);
    if (value !== reported) setTyped(value);
  }

  const report = useMemo(
    () =>
      debounce((text: string) => {
        setReported(text);
        onChange(text);
      }, SEARCH_DEBOUNCE_MS),
    [onChange],
  );
  useEffect(() => report.flush, [report]);

  function type(text: string) {
    setTyped(text);
    report(text);
    if (text === '') report.flush();
  }

  return (
    <View style={[styles.pill, { backgroundColor: useSurface().field }, style]}>
      <View style={styles.icon}>
        <Search size={sizes.smallIcon} color={colors.placeholder} />
      </View>
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.placeholder}
        value={typed}
        onChangeText={type}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={[
          styles.input,
          rtl ? layout.rightToLeftInput : typed === '' && styles.noClear,
        ]}
      />
      {typed !== '' && (
        <IconButton
          icon={X}
          label={t('common.clearSearch')}
          onPress={() => type('')}
          style={styles.clear}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  pill: { justifyContent: 'center', borderRadius: radius.pill },
  icon: { position: 'absolute', start: space.lg, pointerEvents: 'none' },
  clear: { position: 'absolute', end: 0 },
  noClear: { paddingRight: space.sm },
  input: {
    ...font('regular'),
    fontSize: typeScale.body.fontSize,
    color: colors.ink,
    minHeight: sizes.touch,
    paddingHorizontal: sizes.touch,
    borderRadius: radius.pill,
  },
});
