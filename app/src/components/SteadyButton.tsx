import {
  createContext,
  use,
  useEffect,
  useState,
  type ComponentProps,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from './Button';

/** As long as systems allow between the two halves of a double tap. */
const SETTLE_MS = 500;

const PlaceContext = createContext('');

/** Tells the steady buttons inside where they are: `at` must change whenever they move. */
export function Place({
  at,
  children,
}: {
  at: string | number;
  children: ReactNode;
}) {
  return (
    <PlaceContext value={`${use(PlaceContext)}/${at}`}>{children}</PlaceContext>
  );
}

/** A button for a step that cannot be undone. Having just appeared or moved, it ignores a tap meant for what was there before. */
export function SteadyButton(button: ComponentProps<typeof Button>) {
  return (
    <Guard key={button.label}>
      <Button size="kitchen" {...button} />
    </Guard>
  );
}

/** Apart from the button, so that a shifting board redraws none of them. */
function Guard({ children }: { children: ReactNode }) {
  const here = use(PlaceContext);
  const [spot, setSpot] = useState({ place: here, settled: false });
  if (spot.place !== here) setSpot({ place: here, settled: false });

  useEffect(() => {
    const settle = () => setSpot({ place: here, settled: true });
    const timer = setTimeout(settle, SETTLE_MS);
    return () => clearTimeout(timer);
  }, [here]);

  return (
    <View aria-disabled={!spot.settled} style={!spot.settled && styles.deaf}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ deaf: { pointerEvents: 'none' } });
