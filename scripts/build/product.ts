import { demoPictures } from './demo-pictures';
import { server } from './server';
import { buildIfChanged } from './target';
import { web } from './web';

export async function buildProduct(): Promise<void> {
  for (const target of [server, demoPictures, web])
    await buildIfChanged(target);
}
