import { AppState } from 'react-native';
import { showToast } from '../../components/Toast';
import { notifications } from '../../platform/notifications';
import { useInbox } from '../../services/alerts';
import { KitchenChimes } from '../kitchen/KitchenChimes';
import { ALERT_KINDS, subjectOf } from './alert-kinds';
import { NotificationBanner } from './NotificationBanner';
import { RefusedTaps } from './RefusedTaps';
import { useArrivals } from './use-arrivals';
import { useChime } from './use-chime';
import { ALERTED_ROLES, useHolds } from './use-holds';
import { useNotifications } from './use-notifications';

/** What must reach staff whichever screen they are on. */
export function AlertListener() {
  const alerted = useHolds(...ALERTED_ROLES);
  const cooks = useHolds('chef');
  return (
    <>
      <RefusedTaps />
      {alerted && <Announcer />}
      {cooks && <KitchenChimes />}
    </>
  );
}

function Announcer() {
  const chime = useChime();
  const notifying = useNotifications();
  useArrivals(
    useInbox().data,
    (entry) => entry.key,
    (arrived) => {
      const [newest, ...others] = arrived;
      const { title } = ALERT_KINDS[newest.kind];
      const more = others.length > 0 ? `, and ${others.length} more` : '';
      const body = subjectOf(newest) + more;
      showToast(`${title}: ${body}`);
      const [sound] = arrived.flatMap(
        ({ kind }) => ALERT_KINDS[kind].chime ?? [],
      );
      if (sound) chime(sound);
      const away = AppState.currentState !== 'active';
      if (away && notifying.permission === 'granted')
        void notifications.show(title, body);
    },
  );
  return <NotificationBanner {...notifying} />;
}
