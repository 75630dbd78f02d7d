import type { Complaint } from '@tableside/core/api';
import { tableName } from '@tableside/core/table-name';
import { View } from 'react-native';
import { layout } from '../../components/layout';
import { Text } from '../../components/Text';
import { useStaffName } from '../../services/formats';
import { useRestaurant } from '../../services/reads';
import { Stars } from '../guest/rating/Stars';

export function ComplaintWords({ complaint }: { complaint: Complaint }) {
  const { dishNames, stars, tableLabel, createdAt, comment } = complaint;
  const when = new Date(createdAt).toLocaleString('en-GB', {
    day: 'numeric',
    month: 'short',
    hour: '2-digit',
    minute: '2-digit',
    timeZone: useRestaurant().data?.timeZone,
  });
  return (
    <View>
      <View style={[layout.wrap, { rowGap: 0 }]}>
        <Text weight="semibold" style={layout.shrink}>
          {useStaffName()(dishNames)}
        </Text>
        <Stars stars={stars} />
      </View>
      <Text variant="secondary">
        {tableName(tableLabel)} · {when}
      </Text>
      {!!comment && <Text>{comment}</Text>}
    </View>
  );
}
