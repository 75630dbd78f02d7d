import { radius, sizes, space, tones } from '@tableside/design';
import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Button } from './Button';
import { layout } from './layout';
import { Text } from './Text';

const KINDS = {
  warning: { tone: tones.warning, icon: TriangleAlert, role: 'alert' },
  error: { tone: tones.cancelled, icon: CircleAlert, role: 'alert' },
  success: { tone: tones.served, icon: CircleCheck, role: 'status' },
  info: { tone: tones.neutral, icon: Info, role: 'status' },
} as const;

export interface Action {
  label: string;
  onPress: () => void;
  busy?: boolean;
}

interface Props {
  kind?: keyof typeof KINDS;
  icon?: LucideIcon;
  title: string;
  message?: string;
  action?: Action;
  style?: StyleProp<ViewStyle>;
}

export function Notice({
  kind = 'warning',
  icon,
  title,
  message,
  action,
  style,
}: Props) {
  const { tone, role, icon: usualIcon } = KINDS[kind];
  const Icon = icon ?? usualIcon;
  return (
    <View
      role={role}
      style={[
        styles.notice,
        { backgroundColor: tone.fill, borderColor: tone.edge },
        style,
      ]}
    >
      <View style={styles.words}>
        <Icon size={sizes.smallIcon} color={tone.text} />
        <View style={layout.fill}>
          <Text variant="secondary" weight="bold" color={tone.text}>
            {title}
          </Text>
          {!!message && (
            <Text variant="secondary" color={tone.text}>
              {message}
            </Text>
          )}
        </View>
      </View>
      {action && <Button look="outlined" {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    ...layout.wrap,
    justifyContent: 'flex-end',
    padding: space.md,
    borderRadius: radius.field,
    borderWidth: 1,
  },
  words: {
    ...layout.row,
    gap: space.md,
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 180,
  },
});
