import type { ImportReport } from '@tableside/core/api';
import Check from 'lucide-react-native/icons/check';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import { View } from 'react-native';
import { Badge } from '../../../components/Badge';
import { layout } from '../../../components/layout';
import { Text } from '../../../components/Text';

export const STATUSES = {
  new: { tone: 'new', icon: Plus, label: 'New' },
  changed: { tone: 'preparing', icon: Pencil, label: 'Changed' },
  same: { tone: 'neutral', icon: Check, label: 'Unchanged' },
} as const;

/** What an import does, in figures. */
export function Outcome({ report }: { report: ImportReport }) {
  const counts = [
    [STATUSES.new, report.created],
    [STATUSES.changed, report.updated],
    [STATUSES.same, report.unchanged],
  ] as const;
  return (
    <>
      <View style={layout.wrap}>
        {counts.map(
          ([status, count]) =>
            count > 0 && (
              <Badge
                key={status.label}
                {...status}
                label={`${count.toLocaleString('en')} ${status.label.toLowerCase()}`}
              />
            ),
        )}
      </View>
      {report.otherChanges.map((change) => (
        <Text key={change} variant="secondary">
          {change}
        </Text>
      ))}
    </>
  );
}
