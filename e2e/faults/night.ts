import { setTimeout as sleep } from 'node:timers/promises';
import { lineFor } from '../../app/src/ordering/cart-lines';
import { carts } from '../../app/src/store/carts';
import { CART, cartOf } from './devices';
import { dice } from './dice';

const NEXT_STEP = {
  new: 'preparing',
  preparing: 'ready',
  ready: 'served',
  cancelled: 'dismissed',
};

/** Guests, cooks and networks that act at random until `end`, and a record of what the guests did. */
export function startNight(seed, { menu, phones, screens, networks }) {
  // Every line has a note of its own, by which it is traced from cart to database.
  const [written, takenBack, acknowledged, outcomes] = [[], [], [], {}];
  let serviceIsOn = true;

  function orderSomething(phone, chance) {
    const { lines, pending } = cartOf(phone);
    const { store, sender } = phone.app;
    if (!pending && !sender.state.get().sending) {
      const added = Array.from(
        { length: lines.length > 3 ? 0 : 1 + chance.below(3) },
        () => {
          const note = `line ${written.length}`;
          written.push(note);
          return lineFor(note, chance.pick(menu), {
            note,
            qty: 1 + chance.below(2),
          });
        },
      );
      takenBack.push(
        ...lines.filter((line) => line.excluded).map(({ note }) => note),
      );
      store.dispatch(
        carts.actions.linesChanged({
          cartId: CART,
          lines: [...lines.filter((line) => !line.excluded), ...added],
        }),
      );
    }
    if (chance.oneIn(3)) void sender.send();
    void sender.send().then((result) => {
      outcomes[result?.kind] = (outcomes[result?.kind] ?? 0) + 1;
      if (result?.kind === 'sent') acknowledged.push(...result.order.items);
    });
  }

  function tapSomething({ app }, chance) {
    if (app.taps.state.get().waiting.length > 20) return;
    for (const item of app
      .shown()
      ?.filter(() => chance.oneIn(4))
      .slice(0, 8) ?? []) {
      const to =
        item.status === 'new' && chance.oneIn(10)
          ? 'cancelled'
          : NEXT_STEP[item.status];
      app.taps.push({ id: item.id, to, subject: item.name });
    }
  }

  async function keepBusy(device, act, chance, pauseMs) {
    while (serviceIsOn) {
      await sleep(chance.below(pauseMs));
      if (chance.oneIn(25)) await device.restart();
      else act(device, chance);
    }
  }

  async function keepFailing(network, chance) {
    const faults = [
      network.cut,
      network.drop,
      network.blackhole,
      () => network.delay(chance.below(400)),
      () => network.loseReplyTo(/^(POST|PATCH) /),
    ];
    while (serviceIsOn) {
      await sleep(chance.below(4000));
      void chance.pick(faults)();
      await sleep(chance.below(2000));
      network.restore();
    }
  }

  const activity = [
    ...phones.map((phone, n) =>
      keepBusy(phone, orderSomething, dice(seed * 1000 + n), 8000),
    ),
    ...screens.map((screen, n) =>
      keepBusy(screen, tapSomething, dice(seed * 1000 + 100 + n), 300),
    ),
    ...networks.map((network, n) =>
      keepFailing(network, dice(seed * 1000 + 200 + n)),
    ),
  ];

  return {
    /** Returns at the first answer, when the server is in the middle of writing the rest. */
    async startRush(chance) {
      const answered = acknowledged.length;
      for (const phone of phones)
        if (chance.oneIn(3)) orderSomething(phone, chance);
      for (let ms = 0; acknowledged.length === answered && ms < 1000; ms++)
        await sleep(1);
    },
    async end() {
      serviceIsOn = false;
      await Promise.all(activity);
      return { written, takenBack, acknowledged, outcomes };
    },
  };
}
