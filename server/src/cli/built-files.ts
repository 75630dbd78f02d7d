import { fileURLToPath } from 'node:url';

/** The server's bundle sits in a folder of dist/, next to these. */
const beside = (folder: string) =>
  fileURLToPath(new URL(`../${folder}`, import.meta.url));

export const WEB_DIR = beside('web');
export const DEMO_PICTURES_DIR = beside('demo-pictures');
