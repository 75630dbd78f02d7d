import type { ImportProblem } from '@tableside/core/api';
import { sizes, tones } from '@tableside/design';
import CircleX from 'lucide-react-native/icons/circle-x';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { layout } from '../../../components/layout';
import { Text } from '../../../components/Text';

const SHOWN_AT_FIRST = 3;
const SHOWN_PER_STEP = 100;

const KINDS = [
  {
    skipped: true,
    tone: tones.cancelled,
    Icon: CircleX,
    title: 'Left out',
  },
  {
    skipped: false,
    tone: tones.warning,
    Icon: TriangleAlert,
    title: 'To check',
  },
];

export function ProblemList({ problems }: { problems: ImportProblem[] }) {
  return KINDS.map((kind) => {
    const ofKind = problems.filter(({ skipped }) => skipped === kind.skipped);
    return (
      ofKind.length > 0 && (
        <Group key={String(kind.skipped)} kind={kind} problems={ofKind} />
      )
    );
  });
}

interface GroupProps {
  kind: (typeof KINDS)[number];
  problems: ImportProblem[];
}

function Group({ kind: { tone, Icon, title }, problems }: GroupProps) {
  const [shown, setShown] = useState(SHOWN_AT_FIRST);
  const more = Math.min(problems.length - shown, SHOWN_PER_STEP);
  return (
    <Card stripe={tone.edge}>
      <View style={layout.row}>
        <Icon size={sizes.smallIcon} color={tone.text} />
        <Text weight="semibold" heading={2} color={tone.text}>
          {`${title} · ${problems.length}`}
        </Text>
      </View>
      {problems.slice(0, shown).map(({ row, sheet, message }, index) => (
        <Text key={index} variant="secondary">
          <Text variant="secondary" weight="bold" color={tone.text}>
            {sheet ? `${sheet}, row ${row}` : `Row ${row}`}
          </Text>
          {`  ${message}`}
        </Text>
      ))}
      {more > 0 && (
        <Button
          look="plain"
          label={`Show ${more} more`}
          onPress={() => setShown(shown + more)}
          style={styles.more}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ more: { alignSelf: 'flex-start' } });
