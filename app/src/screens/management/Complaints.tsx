import type { Complaint } from '@tableside/core/api';
import { colors } from '@tableside/design';
import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Chips } from '../../components/Chip';
import { layout } from '../../components/layout';
import { QueryState } from '../../components/States';
import { Text } from '../../components/Text';
import { useStaffName } from '../../services/formats';
import { useComplaints } from '../../services/ratings';
import { AnswerDialog } from './AnswerDialog';
import { ComplaintWords } from './ComplaintWords';
import { Panel, PanelEntry } from './Panel';

const STATUSES = [
  { value: 'open', label: 'Open' },
  { value: 'resolved', label: 'Resolved' },
] as const;

const SHOWN_AT_FIRST = 3;

export function Complaints() {
  const nameOf = useStaffName();
  const [status, setStatus] = useState<'open' | 'resolved'>('open');
  const [showAll, setShowAll] = useState(false);
  const [answering, setAnswering] = useState<Complaint>();
  const query = useComplaints(status);
  const hidden = showAll ? 0 : (query.data?.length ?? 0) - SHOWN_AT_FIRST;

  return (
    <>
      <Panel
        title="Complaints"
        actions={
          <Chips
            label="Complaints"
            options={STATUSES}
            selected={status}
            onPress={setStatus}
          />
        }
        empty={
          query.data?.length === 0 &&
          `No ${status} complaints. A rating of 1 or 2 stars is one.`
        }
      >
        <QueryState query={query}>
          {(complaints) =>
            complaints
              .slice(0, showAll ? undefined : SHOWN_AT_FIRST)
              .map((complaint) => (
                <PanelEntry key={complaint.id}>
                  <View style={layout.fill}>
                    <ComplaintWords complaint={complaint} />
                    {!!complaint.answer && (
                      <Text variant="secondary" color={colors.green}>
                        Answered: {complaint.answer}
                      </Text>
                    )}
                  </View>
                  <Button
                    look="outlined"
                    label="Answer"
                    aria-label={`Answer about ${nameOf(complaint.dishNames)}`}
                    onPress={() => setAnswering(complaint)}
                  />
                </PanelEntry>
              ))
          }
        </QueryState>
        {hidden > 0 && (
          <Button
            look="plain"
            label={`Show ${hidden} more`}
            onPress={() => setShowAll(true)}
          />
        )}
      </Panel>
      {answering && (
        <AnswerDialog
          complaint={answering}
          onClose={() => setAnswering(undefined)}
        />
      )}
    </>
  );
}
