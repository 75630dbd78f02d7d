import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { ShippedLang } from '@tableside/core/guest-texts/catalogue';

export interface WebBuild {
  page: string;
  /** A `Link` header for the page's scripts, so that a phone asks for them before it has read the page. */
  preloads: string;
  /** The app's first-screen-script.ts, built, which stands in until the app has loaded. */
  script: string;
  /** The address of the app's texts in a language. English has none: it is part of the app. */
  textsUrl: (lang: ShippedLang) => string | undefined;
}

export async function readWebBuild(webDir: string): Promise<WebBuild> {
  const [page, script, files] = await Promise.all([
    readFile(join(webDir, 'index.html'), 'utf8'),
    readFile(join(webDir, 'first-screen.js'), 'utf8'),
    readdir(join(webDir, 'assets')),
  ]);
  return {
    page,
    preloads: (page.match(/\/assets\/[^"]+\.js/g) ?? [])
      .map((url) => `<${url}>; rel=modulepreload`)
      .join(', '),
    script,
    textsUrl(lang) {
      const file = files.find((name) => name.startsWith(`texts-${lang}-`));
      return file && `/assets/${file}`;
    },
  };
}
