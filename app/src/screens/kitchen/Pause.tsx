import { zodResolver } from '@hookform/resolvers/zod';
import { restaurantEndpoints } from '@tableside/core/api/restaurant';
import { LIMITS } from '@tableside/core/limits';
import { colors } from '@tableside/design';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import Pause from 'lucide-react-native/icons/pause';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { Button } from '../../components/Button';
import { TextField } from '../../components/form/fields';
import { FormDialog } from '../../components/form/FormDialog';
import { IconButton } from '../../components/IconButton';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { useFailureToast } from '../../components/use-failure-toast';
import { useRestaurant } from '../../services/reads';
import { useSetOrdering } from '../../services/restaurant';

const TITLE = 'Pause ordering';

export function PauseButton({ compact }: { compact?: boolean }) {
  const [asking, setAsking] = useState(false);
  const paused = useRestaurant().data?.orderingPaused ?? true;
  const button = { icon: Pause, label: TITLE, onPress: () => setAsking(true) };
  return (
    <>
      {!paused && compact && <IconButton {...button} fill={colors.card} />}
      {!paused && !compact && <Button {...button} look="outlined" />}
      {asking && <PauseDialog onClose={() => setAsking(false)} />}
    </>
  );
}

function PauseDialog({ onClose }: { onClose: () => void }) {
  const setOrdering = useSetOrdering();
  const form = useForm({
    resolver: zodResolver(restaurantEndpoints['PUT /restaurant/ordering'].body),
    defaultValues: { paused: true, message: '' },
  });
  return (
    <FormDialog
      title={TITLE}
      saveLabel="Pause"
      form={form}
      onSave={(body) => setOrdering.mutateAsync({ body })}
      onClose={onClose}
    >
      <Text>
        Guests can still read the menu and call a waiter, but cannot send
        orders.
      </Text>
      <TextField
        control={form.control}
        name="message"
        label="Message for guests (optional)"
        placeholder="Back in 15 minutes"
        maxLength={LIMITS.noteLength}
      />
    </FormDialog>
  );
}

export function PausedNotice() {
  const restaurant = useRestaurant().data;
  const setOrdering = useSetOrdering();
  const showFailure = useFailureToast();
  if (!restaurant?.orderingPaused) return null;
  const resume = () =>
    setOrdering.mutate({ body: { paused: false } }, { onError: showFailure });
  return (
    <Notice
      icon={CirclePause}
      title="Guest ordering is paused"
      message={restaurant.pauseMessage}
      action={{ label: 'Resume', busy: setOrdering.isPending, onPress: resume }}
    />
  );
}
