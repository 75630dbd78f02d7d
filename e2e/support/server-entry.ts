// The product's own `serve`, with a clock that the test's process sets.
import { serve } from '../../server/src/cli/serve';

let offsetMs = Number(process.env.CLOCK_OFFSET_MS);

process.on('message', (message: number) => {
  offsetMs = message;
  process.send?.('set');
});
process.on('disconnect', () => process.exit());

await serve({ clock: () => Date.now() + offsetMs });
