import ChefHat from 'lucide-react-native/icons/chef-hat';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useIsWide } from '../../components/layout';
import { Page } from '../../components/Page';
import { Empty, QueryState } from '../../components/States';
import { useLiveStatus } from '../../live/hooks';
import { useBoardItems } from '../../services/board';
import { AllDay } from './AllDay';
import { Board } from './Board';
import { PauseButton, PausedNotice } from './Pause';
import { ReadingLanguage } from './ReadingLanguage';
import { StationChips } from './StationChips';
import { atStation } from './tickets';
import { useStation } from './use-station';

export function QueueScreen() {
  const wide = useIsWide();
  const board = useBoardItems();
  const filter = useStation(board.data);
  const current = useLiveStatus() === 'live' && !board.error;
  const chips = <StationChips {...filter} />;

  return (
    <Page
      title="Kitchen queue"
      maxWidth="100%"
      scroll={false}
      actions={
        <>
          {wide && chips}
          <ReadingLanguage />
          <PauseButton compact />
        </>
      }
    >
      {!wide && chips}
      <PausedNotice />
      <QueryState query={board}>
        {(everything) => {
          const items = atStation(everything, filter.station);
          if (items.length > 0)
            return (
              <>
                <AllDay items={items} />
                <Board items={items} current={current} />
              </>
            );
          return current ? (
            <Empty icon={ChefHat} title="Queue clear" />
          ) : (
            <Empty icon={WifiOff} title="Orders may be waiting" />
          );
        }}
      </QueryState>
    </Page>
  );
}
