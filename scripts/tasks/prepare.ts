// npm runs this before it packs Tableside, and when it installs Tableside from a git URL.
import {
  existsSync,
  mkdirSync,
  realpathSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { basename, join, relative } from 'node:path';
import { dependencies } from '../../package.json';
import { buildProduct } from '../build/product';
import { ROOT, run } from '../command';

/**
 * For `npm install --global <git URL>`, npm swaps the folder that it is filling for a link to its
 * temporary clone, and later deletes the clone. This puts the folder and its dependencies back.
 */
async function mendGlobalInstall(prefix: string): Promise<void> {
  const lib = process.platform === 'win32' ? '' : 'lib';
  const installed = join(prefix, lib, 'node_modules/tableside');
  const isLinkToClone =
    basename(ROOT).startsWith('git-clone') &&
    existsSync(installed) &&
    realpathSync(installed) === realpathSync(ROOT);
  if (!isLinkToClone) return;
  rmSync(installed);
  mkdirSync(installed);
  writeFileSync(
    join(installed, 'package.json'),
    JSON.stringify({ dependencies }),
  );
  // npm goes on to run their install scripts itself.
  await run(
    [
      'npm',
      'install',
      '--global=false',
      '--ignore-scripts',
      '--no-package-lock',
    ],
    { cwd: relative(ROOT, installed) },
  );
}

await buildProduct();
const { npm_config_global_prefix: prefix } = process.env;
if (prefix) await mendGlobalInstall(prefix);
