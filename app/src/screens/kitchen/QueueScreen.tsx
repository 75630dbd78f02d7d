import type { OrderItem } from '@tableside/core/api';
import ChefHat from 'lucide-react-native/icons/chef-hat';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { Button } from '../../components/Button';
import { useIsWide } from '../../components/layout';
import { Empty, QueryState } from '../../components/States';
import { Place } from '../../components/SteadyButton';
import { useLiveStatus } from '../../live/hooks';
import { useBoardItems } from '../../services/board';
import { useRestaurant } from '../../services/reads';
import { useHolds } from '../alerts/use-holds';
import { AllDay } from './AllDay';
import { Board } from './Board';
import { atStation } from './board-items';
import { BoardPage } from './BoardPage';
import { KitchenChimes } from './KitchenChimes';
import { PauseButton, PausedNotice } from './Pause';
import { ReadingLanguage } from './ReadingLanguage';
import { StationChips } from './StationChips';
import { useStation } from './use-station';

export function QueueScreen() {
  const wide = useIsWide();
  const board = useBoardItems();
  const filter = useStation(board.data);
  const current = useLiveStatus() === 'live' && !board.error;
  const paused = useRestaurant().data?.orderingPaused;
  const chimesEverywhere = useHolds('chef');
  const chips = <StationChips {...filter} />;

  function content(everything: OrderItem[]) {
    const items = atStation(everything, filter.station);
    if (items.length > 0)
      return (
        <Place at={String(paused)}>
          <AllDay items={items} />
          <Board items={items} current={current} />
        </Place>
      );
    if (!current)
      return (
        <Empty
          icon={WifiOff}
          title="Orders may be waiting"
          message="They will show as soon as the server answers."
        />
      );
    if (everything.length > 0)
      return (
        <Empty icon={ChefHat} title={`Nothing for ${filter.station}`}>
          <Button
            look="outlined"
            label={`Show the ${everything.length} at other stations`}
            onPress={() => filter.setStation(null)}
          />
        </Empty>
      );
    return (
      <Empty
        icon={ChefHat}
        title="Queue clear"
        message="Orders appear here the moment they are sent."
      />
    );
  }

  return (
    <BoardPage
      title="Kitchen queue"
      actions={
        <>
          {wide && chips}
          <ReadingLanguage />
          <PauseButton compact />
        </>
      }
    >
      {!chimesEverywhere && <KitchenChimes />}
      {!wide && chips}
      <PausedNotice />
      <QueryState query={board}>{content}</QueryState>
    </BoardPage>
  );
}
