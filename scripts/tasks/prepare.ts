// npm runs this before it packs Tableside, and when it installs Tableside from a git URL.
import {
  existsSync,
  lstatSync,
  mkdirSync,
  realpathSync,
  rmSync,
} from 'node:fs';
import { basename, join } from 'node:path';
import { buildProduct } from '../build/product';
import { ROOT } from '../command';

/**
 * For `npm install --global <git URL>`, npm links its temporary clone into the global folder,
 * unpacks the package through that link, and deletes the clone. A real folder there survives.
 */
function replaceLinkToTemporaryClone(prefix: string): void {
  const lib = process.platform === 'win32' ? '' : 'lib';
  const installed = join(prefix, lib, 'node_modules/tableside');
  if (
    basename(ROOT).startsWith('git-clone') &&
    existsSync(installed) &&
    lstatSync(installed).isSymbolicLink() &&
    realpathSync(installed) === realpathSync(ROOT)
  ) {
    rmSync(installed);
    mkdirSync(installed);
  }
}

await buildProduct();
const { npm_config_global_prefix: prefix } = process.env;
if (prefix) replaceLinkToTemporaryClone(prefix);
