import { colors, radius, space, widths } from '@tableside/design';
import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { useErrorText } from '../locales/error-text';
import { useTexts } from '../locales/texts';
import { hasCode } from '../services/api-error';
import { Button } from './Button';
import { Text } from './Text';

export function Loading() {
  const { t } = useTexts();
  return (
    <View
      role="progressbar"
      aria-label={t('common.loading')}
      style={styles.centre}
    >
      <View aria-hidden>
        <ActivityIndicator size={space.xxl} />
      </View>
    </View>
  );
}

interface EmptyProps {
  icon: LucideIcon;
  title: string;
  message?: string;
  /** Buttons that say what to do next. */
  children?: ReactNode;
}

export function Empty({ icon: Icon, title, message, children }: EmptyProps) {
  return (
    <View style={styles.centre}>
      <View style={styles.disc}>
        <Icon size={space.xxl} color={colors.deepGreen} />
      </View>
      <Text variant="name" centred style={styles.words}>
        {title}
      </Text>
      {!!message && (
        <Text color={colors.secondaryOnPanel} centred style={styles.words}>
          {message}
        </Text>
      )}
      {children}
    </View>
  );
}

export function Failure({
  error,
  onRetry,
}: {
  error: unknown;
  onRetry: () => void;
}) {
  const { t } = useTexts();
  const errorText = useErrorText();
  return (
    <View role="alert" style={styles.grow}>
      <Empty
        icon={hasCode(error, 'unreachable') ? WifiOff : CircleAlert}
        title={errorText(error)}
      >
        <Button label={t('common.retry')} onPress={onRetry} />
      </Empty>
    </View>
  );
}

interface Loadable<T> {
  data: T | undefined;
  error: unknown;
  isFetching: boolean;
  refetch: () => unknown;
}

interface QueryStateProps<T> {
  query: Loadable<T>;
  children: (data: T) => ReactNode;
}

/** Progress, then the data or the failure with a retry. Data already here stays when a refetch fails. */
export function QueryState<T>({ query, children }: QueryStateProps<T>) {
  if (query.data !== undefined) return children(query.data);
  if (query.error && !query.isFetching)
    return <Failure error={query.error} onRetry={() => void query.refetch()} />;
  return <Loading />;
}

const styles = StyleSheet.create({
  grow: { flexGrow: 1 },
  centre: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.md,
    padding: space.xl,
  },
  disc: {
    padding: space.lg,
    borderRadius: radius.pill,
    backgroundColor: colors.brandTint,
  },
  words: { maxWidth: widths.form },
});
