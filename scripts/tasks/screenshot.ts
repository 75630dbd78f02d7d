import { join } from 'node:path';
import { parseArgs } from 'node:util';
import { chromium, type Page } from '@playwright/test';
import { ROLES } from '@tableside/core/roles';
import { launchOptions } from '../../e2e/support/chromium';
import { startDemo } from '../../e2e/support/demo';
import { buildProduct } from '../build/product';

const VIEWERS = [...ROLES, 'guest', 'visitor'] as const;
const USAGE = `Usage: npm run screenshot -- [--out FOLDER] [--size 390x844] [--locale ar] SHOT...
A shot is a viewer and then steps, each a path to open or a text to tap:
  chef    "admin > /app/tables"    "guest > Garden burger"
Viewers: ${VIEWERS.join(', ')}`;

const { values, positionals } = parseArgs({
  allowPositionals: true,
  options: {
    out: { type: 'string', default: 'test-results/screenshots' },
    size: { type: 'string', multiple: true, default: ['390x844', '1280x800'] },
    locale: { type: 'string', default: 'en-GB' },
  },
});

function usage(): never {
  console.error(USAGE);
  process.exit(1);
}

const shots = positionals.map((shot) => {
  const [name, ...steps] = shot.split('>').map((part) => part.trim());
  const viewer = VIEWERS.find((known) => known === name) ?? usage();
  return {
    viewer,
    steps,
    name: shot.toLowerCase().replace(/[^\p{L}\d]+/gu, '-'),
  };
});
if (shots.length === 0) usage();

async function settle(page: Page): Promise<void> {
  await page.waitForLoadState('networkidle');
  await page.waitForTimeout(800);
}

await buildProduct();
const demo = await startDemo();
const browser = await chromium.launch(launchOptions);
try {
  for (const { viewer, steps, name } of shots) {
    for (const size of values.size) {
      const [width = 0, height = 0] = size.split('x').map(Number);
      const page = await demo.open(browser, viewer, {
        viewport: { width, height },
        locale: values.locale,
      });
      await settle(page);
      for (const step of steps) {
        const target = page
          .getByText(step, { exact: true })
          .or(page.getByLabel(step, { exact: true }));
        await (step.startsWith('/')
          ? page.goto(step)
          : target.filter({ visible: true }).last().click());
        await settle(page);
      }
      const path = join(values.out, `${name}-${width}.png`);
      await page.screenshot({ path });
      console.log(path);
      await page.context().close();
    }
  }
} finally {
  await browser.close();
  await demo.stop();
}
