import { View } from 'react-native';
import { layout } from '../../components/layout';
import { Text } from '../../components/Text';
import { useMoney } from '../../services/formats';

export function Figure({ label, minor }: { label: string; minor: number }) {
  return (
    <View testID={label} style={layout.spread}>
      <Text variant="name">{label}</Text>
      <Text variant="title">{useMoney()(minor)}</Text>
    </View>
  );
}
