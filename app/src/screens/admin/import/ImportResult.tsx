import type { ImportReport } from '@tableside/core/api';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { Card } from '../../../components/Card';
import { Empty } from '../../../components/States';
import { dishCount } from '../../counted';
import { ProblemList } from './ProblemList';

interface Props {
  report: ImportReport;
  /** Buttons for what to do next. */
  children: ReactNode;
}

export function ImportResult({
  report: { created, updated, problems },
  children,
}: Props) {
  const leftOut = problems.filter(({ skipped }) => skipped);
  const advice =
    leftOut.length > 0
      ? ' Fix the rows below in your file and import it again, or add them by hand.'
      : '';
  return (
    <>
      <Card flush role="status">
        <Empty
          icon={CircleCheck}
          title="Your menu is live"
          message={`${dishCount(created)} added, ${updated.toLocaleString('en')} changed.${advice}`}
        >
          {children}
        </Empty>
      </Card>
      <ProblemList problems={leftOut} />
    </>
  );
}
