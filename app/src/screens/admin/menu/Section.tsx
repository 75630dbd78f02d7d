import type { ReactNode } from 'react';
import { Card } from '../../../components/Card';
import { layout } from '../../../components/layout';
import { Text } from '../../../components/Text';

export function Section({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}) {
  return (
    <Card style={layout.stack}>
      <Text variant="name" heading={2}>
        {title}
      </Text>
      {children}
    </Card>
  );
}
