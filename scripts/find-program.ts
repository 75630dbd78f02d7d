import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

/** The full path of the first of these programs that is installed. */
export function findProgram(
  names: string[],
  debianPackage: string,
  otherFolders: string[] = [],
): string {
  const folders = [
    ...(process.env.PATH ?? '').split(delimiter),
    ...otherFolders,
  ];
  const found = names
    .flatMap((name) => folders.map((folder) => join(folder, name)))
    .find((path) => existsSync(path));
  if (found) return found;
  throw new Error(
    `${names[0]} is not on the PATH. On Debian: sudo apt-get install ${debianPackage}`,
  );
}
