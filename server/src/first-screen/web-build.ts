import { readdir, readFile } from 'node:fs/promises';
import { join, sep } from 'node:path';

export interface WebBuild {
  page: string;
  /** The app's first-screen-script.ts, built, which stands in until the app has loaded. */
  script: string;
  /** The address of the built file whose name starts with `name`; a hash follows it. */
  urlOf: (name: string, extension: string) => string | undefined;
}

export async function readWebBuild(webDir: string): Promise<WebBuild> {
  const [page, script, files] = await Promise.all([
    readFile(join(webDir, 'index.html'), 'utf8'),
    readFile(join(webDir, 'first-screen.js'), 'utf8'),
    readdir(webDir, { recursive: true }),
  ]);
  const urls = files.map((file) => `/${file.replaceAll(sep, '/')}`);
  return {
    page,
    script,
    urlOf: (name, extension) =>
      urls.find((url) => url.includes(`/${name}`) && url.endsWith(extension)),
  };
}
